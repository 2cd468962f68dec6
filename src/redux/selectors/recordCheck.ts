import { lruMemoize } from '@reduxjs/toolkit';

import { addDays, countDaysBetween, type IsoMonth } from '../../domain/dates';
import { isDayUnderWay, listOmissions, type Omission } from '../../domain/recordCheck/checkWorkDay';
import { DAY_STEPS, type WorkDay } from '../../domain/workDay/workDay';
import type { RootState } from '../store';
import { NO_FILTER, selectRecordDaysInMonth } from './recordDays';
import { findLatestRecord } from './records';
import { selectWorkDay } from './workDay';

/** After this, an incomplete day appears only in the record check. */
const INCOMPLETE_DAY_PROMPT_DAY_COUNT = 7;

export interface CheckedDay {
  day: WorkDay;
  omissions: Omission[];
}

interface RecordCheck {
  /** One per vehicle and date that has a record and is over, newest first. */
  checkedDays: CheckedDay[];
  hasDayUnderWay: boolean;
}

function checkMonth(state: RootState, month: IsoMonth, now: number): RecordCheck {
  const days = selectRecordDaysInMonth(state, month, NO_FILTER).flatMap(({ date, records }) => {
    const vehicleIds = new Set(records.map(({ data }) => data.vehicleId));
    return Array.from(vehicleIds, (vehicleId) => ({
      day: selectWorkDay(state, vehicleId, date),
      previousDay: selectWorkDay(state, vehicleId, addDays(date, -1)),
      records: records.filter(({ data }) => data.vehicleId === vehicleId),
    }));
  });
  const finishedDays = days.filter(({ day }) => !isDayUnderWay(day, now));
  return {
    checkedDays: finishedDays.map((records) => ({
      day: records.day,
      omissions: listOmissions(records),
    })),
    hasDayUnderWay: finishedDays.length < days.length,
  };
}

export const selectRecordCheck = lruMemoize(checkMonth);

/**
 * The vehicle's working day before `currentDay`, if it is recent, over, and lacks one of its four
 * records. Returns a new object on each call: compare results with `shallowEqual`.
 */
export function selectIncompletePreviousDay(
  state: RootState,
  currentDay: WorkDay,
  now: number,
): WorkDay | undefined {
  const { vehicleId } = currentDay;
  const date = findLatestRecord(
    state,
    'roll_call',
    addDays(currentDay.date, -1),
    ({ data }) => data.vehicleId === vehicleId,
  )?.data.date;
  if (!date || countDaysBetween(date, currentDay.date) > INCOMPLETE_DAY_PROMPT_DAY_COUNT)
    return undefined;

  const day = selectWorkDay(state, vehicleId, date);
  const omissions = listOmissions({
    day,
    previousDay: selectWorkDay(state, vehicleId, addDays(date, -1)),
    records: DAY_STEPS.flatMap((step) => day[step] ?? []),
  });
  const lacksRecord = omissions.some(({ kind }) => kind !== 'missingFields');
  return lacksRecord && !isDayUnderWay(day, now) ? day : undefined;
}
