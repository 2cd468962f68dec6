import type { TFunction } from 'i18next';

import type { DateRange } from '../../domain/export/dateRange';
import type { DatedRecordType } from '../../domain/records/recordTypes';

/** The name, without an extension, of a file that holds the records of `types`. */
export function getFileName(
  t: TFunction,
  types: readonly DatedRecordType[],
  { from, to }: DateRange,
): string {
  const [firstType] = types;
  const subject = firstType && types.length === 1 ? firstType : 'all';
  return `${t(`exportRecords.fileNames.${subject}`)}_${from}_${to}`;
}
