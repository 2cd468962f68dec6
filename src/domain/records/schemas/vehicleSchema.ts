import { boolean, object } from 'yup';

import { optionalInstant, requiredText } from '../../validation/fieldSchemas';
import { MAX_PLATE_LENGTH, optionalMeter } from './sharedFields';

export const vehicleSchema = object({
  plate: requiredText(MAX_PLATE_LENGTH),
  name: requiredText(60),
  initialOdometer: optionalMeter,
  isDefault: boolean().required(),
  deletedAt: optionalInstant,
  createdAt: optionalInstant,
}).required();
