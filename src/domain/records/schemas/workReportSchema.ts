import { array, object, type TestConfig } from 'yup';

import { parseInstant } from '../../dates';
import {
  optionalDate,
  optionalInstant,
  optionalInteger,
  optionalText,
  optionalUuid,
  requiredChoice,
} from '../../validation/fieldSchemas';
import { hasOverlappingSegments } from '../segmentOverlap';
import {
  MAX_ROUTE_LENGTH,
  optionalMeter,
  originFields,
  requiredVehicleId,
  requiredYen,
} from './sharedFields';

export const EXPENSE_CATEGORIES = ['fuel', 'toll', 'parking', 'other'] as const;
export const SEGMENT_KINDS = ['drive', 'rest'] as const;
export const MAX_EXPENSE_COUNT = 50;
export const MAX_SEGMENT_COUNT = 200;

function createNotBeforeTest(startField: string): TestConfig<string | null | undefined> {
  return {
    name: 'notBefore',
    message: 'validation.endBeforeStart',
    // A missing or malformed instant parses to NaN, and its own field reports it.
    test: (end, { parent }) =>
      end == null || !(parseInstant(end) < parseInstant(parent[startField])),
  };
}

const expenseSchema = object({
  category: requiredChoice(EXPENSE_CATEGORIES),
  amountYen: requiredYen,
}).required();

export const segmentSchema = object({
  kind: requiredChoice(SEGMENT_KINDS),
  start: optionalInstant.required(),
  end: optionalInstant.test(createNotBeforeTest('start')),
  location: optionalText(100),
}).required();

export const workReportSchema = object({
  vehicleId: requiredVehicleId,
  date: optionalDate.required(),
  startMeter: optionalMeter.test(
    'requiredByEndMeter',
    'validation.startMeterRequired',
    (startMeter, { parent }) => startMeter != null || parent.endMeter == null,
  ),
  endMeter: optionalMeter.test('notBelowStart', (endMeter, { parent, createError }) => {
    const isBelowStart = endMeter != null && endMeter < parent.startMeter;
    const params = { min: parent.startMeter };
    return !isBelowStart || createError({ message: 'validation.endMeterBelowStart', params });
  }),
  deliveries: optionalInteger(99_999).required(),
  salesYen: requiredYen,
  expenses: array(expenseSchema).required().max(MAX_EXPENSE_COUNT),
  routeText: optionalText(MAX_ROUTE_LENGTH),
  templateId: optionalUuid,
  segments: array(segmentSchema)
    .required()
    .max(MAX_SEGMENT_COUNT)
    .test(
      'noOverlap',
      'validation.segmentsOverlap',
      (segments = []) => !hasOverlappingSegments(segments.filter(Boolean)),
    ),
  startedAt: optionalInstant,
  endedAt: optionalInstant.test(createNotBeforeTest('startedAt')),
  startLocation: optionalText(200),
  endLocation: optionalText(200),
  note: optionalText(4000),
  ...originFields,
}).required();
