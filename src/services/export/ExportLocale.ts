import type { TFunction } from 'i18next';

import type { DateRange } from '../../domain/export/dateRange';
import type { Formatter } from '../../i18n/createFormatter';

/** The language of an export's files. */
export interface ExportLocale {
  t: TFunction;
  formatter: Formatter;
}

export function formatRange({ t, formatter }: ExportLocale, { from, to }: DateRange): string {
  return t('exportRecords.period', {
    from: formatter.formatDate(from, 'withYear'),
    to: formatter.formatDate(to, 'withYear'),
  });
}
