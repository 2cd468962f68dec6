import { weakMapMemoize } from '@reduxjs/toolkit';

import { addDays, getJapanDate, parseInstant, type IsoDate } from '../../domain/dates';
import { getDrivingDeadlines, type DrivingDeadlines } from '../../domain/driving/continuousDriving';
import { listDriveWarnings, type DriveWarning } from '../../domain/driving/driveWarnings';
import {
  collectDrivingActivity,
  getDrivingLog,
  getTimerState,
  type DrivingActivity,
  type TimerState,
} from '../../domain/driving/timerState';
import type { Segment } from '../../domain/records/recordTypes';
import type { ReportTarget } from '../../domain/workReport/prefillReport';
import type { RootState } from '../store';
import { findLatestRecord, selectRecordsInRange } from './records';
import { selectWorkDay } from './workDay';

/** Long enough to find a timer that was forgotten before a holiday, and independent of the history's size. */
const ACTIVITY_WINDOW_DAYS = 31;
/** A segment starts on its report's date or the next day, and lasts at most a day. */
const MAX_SEGMENT_SPAN_DAYS = 2;

const collectActivity = weakMapMemoize(collectDrivingActivity);

/** The segments and roll calls of the month that ends with the latest report. Memoized. */
export function selectDrivingActivity(state: RootState, now: number): DrivingActivity {
  const today = getJapanDate(now);
  const lastDate = findLatestRecord(state, 'work_report', today)?.data.date ?? today;
  const firstDate = addDays(lastDate, -ACTIVITY_WINDOW_DAYS);
  return collectActivity(
    selectRecordsInRange(state, 'work_report', firstDate, today),
    selectRecordsInRange(state, 'roll_call', firstDate, today),
  );
}

/** Returns a new object on each call: compare results with `shallowEqual`. */
export function selectTimerState(state: RootState, now: number): TimerState {
  return getTimerState(selectDrivingActivity(state, now), now);
}

/** Null unless a drive is running. The values stay the same while it runs. */
export function selectDrivingDeadlines(state: RootState, now: number): DrivingDeadlines | null {
  const activity = selectDrivingActivity(state, now);
  const segment = getTimerState(activity, now).running?.segment;
  if (segment?.kind !== 'drive') return null;
  return getDrivingDeadlines(getDrivingLog(activity, now), parseInstant(segment.start));
}

/** The segments of other reports that a segment of the report `reportId` on `date` could overlap. */
export function selectNearbySegments(state: RootState, reportId: string, date: IsoDate): Segment[] {
  return selectRecordsInRange(
    state,
    'work_report',
    addDays(date, -MAX_SEGMENT_SPAN_DAYS),
    addDays(date, MAX_SEGMENT_SPAN_DAYS),
  )
    .filter(({ id }) => id !== reportId)
    .flatMap(({ data }) => data.segments);
}

/** The reasons not to drive the vehicle on the work date, gravest first. */
export function selectDriveWarnings(
  state: RootState,
  { vehicleId, date }: ReportTarget,
): DriveWarning[] {
  const { inspection, preRollCall } = selectWorkDay(state, vehicleId, date);
  const driverRollCalls = selectRecordsInRange(state, 'roll_call', date, date).map(
    ({ data }) => data,
  );
  return listDriveWarnings({
    inspection: inspection?.data,
    preRollCall: preRollCall?.data,
    driverRollCalls,
  });
}
