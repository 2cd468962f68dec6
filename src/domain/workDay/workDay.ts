import { HOUR_MS, parseInstant, type IsoDate } from '../dates';
import type { StoredRecord } from '../records/recordTypes';

const MAX_SHIFT_MS = 16 * HOUR_MS;

/** One vehicle's records for one work date. */
export interface WorkDay {
  vehicleId: string;
  date: IsoDate;
  inspection: StoredRecord<'inspection'> | undefined;
  preRollCall: StoredRecord<'roll_call'> | undefined;
  /** The report in progress if there is one, and otherwise the latest. */
  report: StoredRecord<'work_report'> | undefined;
  postRollCall: StoredRecord<'roll_call'> | undefined;
}

export const DAY_STEPS = ['inspection', 'preRollCall', 'report', 'postRollCall'] as const;

export type DayStep = (typeof DAY_STEPS)[number];

export function isReportFinished(report: StoredRecord<'work_report'> | undefined): boolean {
  return report?.data.endMeter != null;
}

export function isStepDone(day: WorkDay, step: DayStep): boolean {
  return step === 'report' ? isReportFinished(day.report) : day[step] !== undefined;
}

export function findNextStep(day: WorkDay): DayStep | undefined {
  return DAY_STEPS.find((step) => !isStepDone(day, step));
}

/** True while a pre roll call under 16 hours old lacks its post roll call or finished report. */
export function isShiftOpen(day: WorkDay, now: number): boolean {
  if (!day.preRollCall) return false;
  const isRecent = now - parseInstant(day.preRollCall.data.at) < MAX_SHIFT_MS;
  return isRecent && !(isStepDone(day, 'postRollCall') && isStepDone(day, 'report'));
}
