import { object } from 'yup';

import {
  optionalDate,
  optionalText,
  optionalUuid,
  requiredChoice,
} from '../../validation/fieldSchemas';

export const EXPIRY_KINDS = [
  'vehicle_inspection',
  'insurance',
  'license',
  'safety_training',
  'aptitude_test',
] as const;

export const expiryItemSchema = object({
  vehicleId: optionalUuid,
  kind: requiredChoice(EXPIRY_KINDS),
  dueDate: optionalDate.required(),
  note: optionalText(500),
}).required();
