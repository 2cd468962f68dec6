import { weakMapMemoize } from '@reduxjs/toolkit';

import type { IsoMonth } from '../../domain/dates';
import {
  groupRecordsByDate,
  type DatedRecord,
  type RecordDay,
} from '../../domain/recordList/recordDays';
import { DATED_RECORD_TYPES, type DatedRecordType } from '../../domain/records/recordTypes';
import type { RootState } from '../store';
import { selectRecordMonths, selectRecordsInMonth } from './records';

/** A null field matches every record. */
export interface RecordFilter {
  type: DatedRecordType | null;
  vehicleId: string | null;
}

export const NO_FILTER: RecordFilter = { type: null, vehicleId: null };

function listFilteredTypes({ type }: RecordFilter): readonly DatedRecordType[] {
  return type ? [type] : DATED_RECORD_TYPES;
}

// Both caches are keyed by the lists of single months, so a save regroups only its own month.
const groupMonth = weakMapMemoize((vehicleId: string | null, ...recordLists: DatedRecord[][]) =>
  groupRecordsByDate(
    recordLists.flat().filter(({ data }) => vehicleId === null || data.vehicleId === vehicleId),
  ),
);
const joinMonths = weakMapMemoize((...months: RecordDay[][]) => months.flat());

/** Reads no other month. Newest date first. */
export function selectRecordDaysInMonth(
  state: RootState,
  month: IsoMonth,
  filter: RecordFilter,
): RecordDay[] {
  const recordLists = listFilteredTypes(filter).map((type) =>
    selectRecordsInMonth(state, type, month),
  );
  return groupMonth(filter.vehicleId, ...recordLists);
}

/** The whole history, newest date first. */
export function selectRecordDays(state: RootState, filter: RecordFilter): RecordDay[] {
  const months = listFilteredTypes(filter).flatMap((type) => selectRecordMonths(state, type));
  const newestFirst = Array.from(new Set(months)).sort().reverse();
  return joinMonths(...newestFirst.map((month) => selectRecordDaysInMonth(state, month, filter)));
}
