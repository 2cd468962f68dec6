import { array, object, string, type Schema } from 'yup';

import {
  optionalDate,
  optionalInstant,
  optionalInteger,
  optionalText,
  requiredChoice,
  requiredText,
} from '../../validation/fieldSchemas';
import { isPhotoUrl } from '../photoUrls';
import { originFields, requiredVehicleId } from './sharedFields';

const ACCIDENT_SEVERITIES = ['minor', 'serious'] as const;
export const MAX_PHOTO_COUNT = 5;

function requireWhenSerious<Field extends Schema>(field: Field): Field {
  return field.test(
    'requiredWhenSerious',
    'validation.requiredWhenSerious',
    (value, { parent }) => parent.severity !== 'serious' || String(value ?? '').trim() !== '',
  );
}

const photoUrlSchema = string()
  .required()
  .test('photoUrl', 'validation.invalid', (text) => isPhotoUrl(text));

export const accidentSchema = object({
  vehicleId: requiredVehicleId,
  occurredAt: optionalInstant.required(),
  location: requiredText(200),
  description: requiredText(4000),
  severity: requiredChoice(ACCIDENT_SEVERITIES),
  injuredCount: requireWhenSerious(optionalInteger(999)),
  damage: requireWhenSerious(optionalText(2000)),
  photoUrls: array(photoUrlSchema).required().max(MAX_PHOTO_COUNT),
  otherPartyNames: optionalText(500),
  cause: optionalText(2000),
  preventionMeasures: optionalText(2000),
  reportedOn: optionalDate,
  ...originFields,
}).required();
