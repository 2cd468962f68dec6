import { array, object } from 'yup';

import { CHECKLIST } from '../../inspection/checklist';
import { listUnansweredLegalItems } from '../../inspection/verdict';
import { optionalDate, optionalText, requiredChoice } from '../../validation/fieldSchemas';
import { originFields, requiredVehicleId } from './sharedFields';

const INSPECTION_RESULTS = ['ok', 'ng', 'na'] as const;

export const inspectionItemSchema = object({
  code: requiredChoice(CHECKLIST.map(({ code }) => code)),
  result: requiredChoice(INSPECTION_RESULTS),
  note: optionalText(500),
}).required();

// Yup tests a list before its elements, so these tests leave malformed elements to their schema.
function hasValidShape(items: readonly ({ code?: string; result?: string } | null)[]): boolean {
  return items.every((item) => CHECKLIST.some(({ code }) => code === item?.code));
}

export const inspectionSchema = object({
  vehicleId: requiredVehicleId,
  date: optionalDate.required(),
  items: array(inspectionItemSchema)
    .required()
    .test(
      'unique',
      'validation.invalid',
      (items = []) =>
        !hasValidShape(items) || new Set(items.map(({ code }) => code)).size === items.length,
    )
    .test(
      'legalItems',
      'validation.legalItems',
      (items = []) => !hasValidShape(items) || listUnansweredLegalItems(items).length === 0,
    ),
  ...originFields,
}).required();
