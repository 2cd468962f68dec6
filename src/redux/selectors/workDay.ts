import { addDays, getJapanDate, getMonth, type IsoDate } from '../../domain/dates';
import { getInspectionId, getRollCallId } from '../../domain/records/recordIds';
import { isReportFinished, isShiftOpen, type WorkDay } from '../../domain/workDay/workDay';
import type { RootState } from '../store';
import { selectLocalValue } from './localValues';
import { selectRecord, selectRecordsInMonth } from './records';

/** The local value that holds the work date which the driver left with "Start today instead". */
export const DISMISSED_WORK_DATE_KEY = 'dismissedWorkDate';

/** Returns a new object on each call: compare results with `shallowEqual`. */
export function selectWorkDay(state: RootState, vehicleId: string, date: IsoDate): WorkDay {
  const reports = selectRecordsInMonth(state, 'work_report', getMonth(date)).filter(
    ({ data }) => data.date === date && data.vehicleId === vehicleId,
  );
  return {
    vehicleId,
    date,
    inspection: selectRecord(state, 'inspection', getInspectionId(vehicleId, date)),
    preRollCall: selectRecord(state, 'roll_call', getRollCallId(vehicleId, date, 'pre')),
    report: reports.find((report) => !isReportFinished(report)) ?? reports.at(-1),
    postRollCall: selectRecord(state, 'roll_call', getRollCallId(vehicleId, date, 'post')),
  };
}

/** Yesterday's date while its shift runs past midnight, and otherwise null. */
export function selectOpenShiftDate(
  state: RootState,
  vehicleId: string,
  now: number,
): IsoDate | null {
  const yesterday = addDays(getJapanDate(now), -1);
  return isShiftOpen(selectWorkDay(state, vehicleId, yesterday), now) ? yesterday : null;
}

/** The date that Home shows and that new records default to. */
export function selectWorkDate(state: RootState, vehicleId: string, now: number): IsoDate {
  const today = getJapanDate(now);
  const openShiftDate = selectOpenShiftDate(state, vehicleId, now);
  if (openShiftDate === null) return today;
  const { inspection, preRollCall } = selectWorkDay(state, vehicleId, today);
  const isDismissed = selectLocalValue(state, DISMISSED_WORK_DATE_KEY) === openShiftDate;
  return isDismissed || inspection || preRollCall ? today : openShiftDate;
}
