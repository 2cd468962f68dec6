import type { TFunction } from 'i18next';

import { formatInteger } from '../../domain/numberInput';

export function formatRecordCount(t: TFunction, count: number): string {
  return t('exportRecords.recordCount', { count, number: formatInteger(count) });
}
