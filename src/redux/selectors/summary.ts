import { createSelector } from '@reduxjs/toolkit';

import { shiftMonth, type IsoDate, type IsoMonth } from '../../domain/dates';
import type { StoredRecord, WorkReport } from '../../domain/records/recordTypes';
import { summarizeMonth, summarizeYear } from '../../domain/summary/periodSummary';
import type { RootState } from '../store';
import { selectRecordsInMonth, selectRecordsInRange } from './records';

function toReports(records: readonly StoredRecord<'work_report'>[]): WorkReport[] {
  return records.map(({ data }) => data);
}

function selectReportsInYear(
  state: RootState,
  year: number,
): readonly StoredRecord<'work_report'>[] {
  return selectRecordsInRange(state, 'work_report', `${year}-01-01`, `${year}-12-31`);
}

export const selectMonthSummary = createSelector(
  [
    (state: RootState, month: IsoMonth) => selectRecordsInMonth(state, 'work_report', month),
    (state: RootState, month: IsoMonth) =>
      selectRecordsInMonth(state, 'work_report', shiftMonth(month, -1)),
    (_state: RootState, month: IsoMonth) => month,
    (_state: RootState, _month: IsoMonth, today: IsoDate) => today,
  ],
  (records, previousRecords, month, today) =>
    summarizeMonth(month, {
      reports: toReports(records),
      previousReports: toReports(previousRecords),
      today,
    }),
);

export const selectYearSummary = createSelector(
  [
    selectReportsInYear,
    (state: RootState, year: number) => selectReportsInYear(state, year - 1),
    (_state: RootState, year: number) => year,
    (_state: RootState, _year: number, today: IsoDate) => today,
  ],
  (records, previousRecords, year, today) =>
    summarizeYear(year, {
      reports: toReports(records),
      previousReports: toReports(previousRecords),
      today,
    }),
);
