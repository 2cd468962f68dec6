import { getInstantDate, type IsoDate } from '../dates';
import type { DatedRecordType, RecordContent } from './recordTypes';

/** The work date, or for an accident the Japan date on which it occurred. */
export function getRecordDate(record: RecordContent<DatedRecordType>): IsoDate {
  return record.type === 'accident' ? getInstantDate(record.data.occurredAt) : record.data.date;
}
