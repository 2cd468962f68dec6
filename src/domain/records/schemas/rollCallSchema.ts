import { boolean, object } from 'yup';

import {
  forbidValue,
  optionalDate,
  optionalDecimal,
  optionalInstant,
  optionalInteger,
  optionalText,
  requiredChoice,
} from '../../validation/fieldSchemas';
import { MAX_NAME_LENGTH, originFields, requiredVehicleId } from './sharedFields';

export const ROLL_CALL_PHASES = ['pre', 'post'] as const;
export const ROLL_CALL_METHODS = ['face_to_face', 'phone', 'self'] as const;
export const HEALTH_LEVELS = ['good', 'fair', 'poor'] as const;
export const FATIGUE_LEVELS = [1, 2, 3, 4, 5] as const;

export const rollCallSchema = object({
  vehicleId: requiredVehicleId,
  date: optionalDate.required(),
  phase: requiredChoice(ROLL_CALL_PHASES),
  at: optionalInstant.required(),
  method: requiredChoice(ROLL_CALL_METHODS),
  detectorUsed: boolean().required('validation.choose'),
  alcoholMgL: optionalDecimal(2).when('detectorUsed', {
    is: true,
    then: (schema) => schema.required('validation.alcoholReading'),
    otherwise: forbidValue,
  }),
  health: requiredChoice(HEALTH_LEVELS),
  fatigue: optionalInteger(5).min(1).required('validation.choose'),
  sleepHours: optionalDecimal(24).when('phase', { is: 'post', then: forbidValue }),
  note: optionalText(2000),
  conductorName: optionalText(MAX_NAME_LENGTH),
  instructions: optionalText(500),
  inspectionConfirmed: boolean().nullable(),
  operationReport: optionalText(500),
  ...originFields,
}).required();
