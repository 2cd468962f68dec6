import type { ReminderRule } from '../records/recordTypes';
import type { DayStep } from '../workDay/workDay';

/** The step of the working day that each type of reminder is for. */
export const REMINDER_STEPS: Record<ReminderRule['recordType'], DayStep> = {
  inspection: 'inspection',
  pre_roll_call: 'preRollCall',
  post_roll_call: 'postRollCall',
  work_report: 'report',
};
