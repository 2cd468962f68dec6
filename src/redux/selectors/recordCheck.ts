import { lruMemoize } from '@reduxjs/toolkit';

import { addDays, type IsoMonth } from '../../domain/dates';
import { isDayUnderWay, listOmissions, type Omission } from '../../domain/recordCheck/checkWorkDay';
import type { WorkDay } from '../../domain/workDay/workDay';
import type { RootState } from '../store';
import { NO_FILTER, selectRecordDaysInMonth } from './recordDays';
import { selectWorkDay } from './workDay';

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
