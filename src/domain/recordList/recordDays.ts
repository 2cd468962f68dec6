import type { IsoDate } from '../dates';
import { getRecordDate } from '../records/recordDate';
import {
  DATED_RECORD_TYPES,
  type DatedRecordType,
  type RecordContent,
  type StoredRecord,
} from '../records/recordTypes';

export type DatedRecord = StoredRecord<DatedRecordType>;

/** The records of one date, with what the calendar shows for it. */
export interface RecordDay {
  date: IsoDate;
  /** In the order in which a working day produces them. */
  records: DatedRecord[];
  types: DatedRecordType[];
  hasWarning: boolean;
}

const WORK_ORDER = ['inspection', 'pre', 'work_report', 'accident', 'post'] as const;

function getWorkOrder(record: DatedRecord): number {
  return WORK_ORDER.indexOf(record.type === 'roll_call' ? record.data.phase : record.type);
}

/** True for a not-permitted inspection and a flagged roll call. */
export function hasWarning(record: RecordContent): boolean {
  if (record.type === 'inspection') return record.data.verdict === 'not_permitted';
  return record.type === 'roll_call' && record.data.flagged === true;
}

/** Newest date first. Records of the same type keep their order within a date. */
export function groupRecordsByDate(records: readonly DatedRecord[]): RecordDay[] {
  const recordsByDate = new Map<IsoDate, DatedRecord[]>();
  for (const record of records) {
    const date = getRecordDate(record);
    recordsByDate.set(date, [...(recordsByDate.get(date) ?? []), record]);
  }
  return Array.from(recordsByDate, ([date, dayRecords]) => ({
    date,
    records: dayRecords.sort((first, second) => getWorkOrder(first) - getWorkOrder(second)),
    types: DATED_RECORD_TYPES.filter((type) => dayRecords.some((record) => record.type === type)),
    hasWarning: dayRecords.some(hasWarning),
  })).sort((first, second) => (first.date < second.date ? 1 : -1));
}

export function countRecords(days: readonly RecordDay[]): number {
  return days.reduce((count, day) => count + day.records.length, 0);
}
