import { array, boolean, object } from 'yup';

import { optionalInteger, optionalTimeOfDay, requiredChoice } from '../../validation/fieldSchemas';

export const REMINDER_RECORD_TYPES = [
  'inspection',
  'pre_roll_call',
  'post_roll_call',
  'work_report',
] as const;

export const reminderRuleSchema = object({
  recordType: requiredChoice(REMINDER_RECORD_TYPES),
  weekdays: array(optionalInteger(6).required())
    .required()
    .min(1, 'validation.weekdays')
    .test(
      'unique',
      'validation.invalid',
      (weekdays = []) => new Set(weekdays).size === weekdays.length,
    ),
  time: optionalTimeOfDay.required(),
  enabled: boolean().required(),
}).required();
