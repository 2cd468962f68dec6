import { addDays, getJapanDate, parseInstant } from '../dates';
import type { DatedRecord } from '../recordList/recordDays';
import {
  DAY_STEPS,
  isReportFinished,
  isShiftOpen,
  isStepDone,
  type DayStep,
  type WorkDay,
} from '../workDay/workDay';
import { listMissingFields, type RequiredField } from './requiredFields';

export type Omission =
  | { kind: 'missingRecord'; step: DayStep }
  | { kind: 'unfinishedReport'; record: DatedRecord }
  | { kind: 'missingFields'; record: DatedRecord; fields: RequiredField[] };

interface WorkDayRecords {
  day: WorkDay;
  /** The same vehicle's day before, whose shift may have run past midnight. */
  previousDay: WorkDay;
  /** Every record of the day's vehicle and date, accidents and further reports included. */
  records: readonly DatedRecord[];
}

/** True while the driver can still be expected to record the rest of `day` as it happens. */
export function isDayUnderWay(day: WorkDay, now: number): boolean {
  if (isStepDone(day, 'report') && isStepDone(day, 'postRollCall')) return false;
  const today = getJapanDate(now);
  const isTimerRunning = day.report?.data.segments.some(({ end }) => !end) ?? false;
  const isNightRun = isTimerRunning && day.date === addDays(today, -1);
  return day.date >= today || isNightRun || isShiftOpen(day, now);
}

function isAccidentOfShift(record: DatedRecord, shift: WorkDay): boolean {
  if (record.type !== 'accident') return false;
  const occurredAt = parseInstant(record.data.occurredAt);
  const { postRollCall } = shift;
  return postRollCall
    ? occurredAt <= parseInstant(postRollCall.data.at)
    : isShiftOpen(shift, occurredAt);
}

/** A day on which the checks before departure forbade driving needs no further records. */
function isWorkingDay({ day, previousDay, records }: WorkDayRecords): boolean {
  const ownRecords = records.filter((record) => !isAccidentOfShift(record, previousDay));
  const { inspection, preRollCall } = day;
  const hasDriven = ownRecords.some(({ id }) => id !== inspection?.id && id !== preRollCall?.id);
  const isForbidden =
    inspection?.data.verdict === 'not_permitted' || (preRollCall?.data.alcoholMgL ?? 0) > 0;
  return hasDriven || (ownRecords.length > 0 && !isForbidden);
}

function listRecordOmissions(record: DatedRecord): Omission[] {
  if (record.type === 'work_report' && !isReportFinished(record)) {
    return [{ kind: 'unfinishedReport', record }];
  }
  const fields = listMissingFields(record);
  return fields.length > 0 ? [{ kind: 'missingFields', record, fields }] : [];
}

/** What a finished day lacks: first the missing records, then the incomplete ones. */
export function listOmissions(workDayRecords: WorkDayRecords): Omission[] {
  const { day, records } = workDayRecords;
  const missingSteps = isWorkingDay(workDayRecords) ? DAY_STEPS.filter((step) => !day[step]) : [];
  return [
    ...missingSteps.map((step): Omission => ({ kind: 'missingRecord', step })),
    ...records.flatMap(listRecordOmissions),
  ];
}
