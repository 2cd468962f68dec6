import { addDays, addYears, countDaysBetween, type IsoDate } from '../dates';
import type { ExpiryItem } from '../records/recordTypes';

export type ExpiryKind = ExpiryItem['kind'];
export type ExpiryStatus = 'ok' | 'warning' | 'expired';

interface ExpiryRule {
  warningDayCount: number;
  /** The shortest usual term, so that an unchecked proposal warns early and never late. */
  renewalYearCount: number;
  /** The other kinds belong to the driver. */
  belongsToVehicle: boolean;
}

export const EXPIRY_RULES: Record<ExpiryKind, ExpiryRule> = {
  vehicle_inspection: { warningDayCount: 60, renewalYearCount: 2, belongsToVehicle: true },
  insurance: { warningDayCount: 30, renewalYearCount: 1, belongsToVehicle: true },
  license: { warningDayCount: 30, renewalYearCount: 3, belongsToVehicle: false },
  safety_training: { warningDayCount: 30, renewalYearCount: 2, belongsToVehicle: false },
  aptitude_test: { warningDayCount: 30, renewalYearCount: 3, belongsToVehicle: false },
};

export function getWarningStartDate({ kind, dueDate }: ExpiryItem): IsoDate {
  return addDays(dueDate, -EXPIRY_RULES[kind].warningDayCount);
}

/** The due date itself is still valid. */
export function getExpiryStatus({ kind, dueDate }: ExpiryItem, today: IsoDate): ExpiryStatus {
  const daysLeft = countDaysBetween(today, dueDate);
  if (daysLeft < 0) return 'expired';
  return daysLeft <= EXPIRY_RULES[kind].warningDayCount ? 'warning' : 'ok';
}

/** One term after the due date, or after `today` if that would already have passed. */
export function proposeNextDueDate({ kind, dueDate }: ExpiryItem, today: IsoDate): IsoDate {
  const { renewalYearCount } = EXPIRY_RULES[kind];
  const nextDueDate = addYears(dueDate, renewalYearCount);
  return nextDueDate > today ? nextDueDate : addYears(today, renewalYearCount);
}
