import { ValidationError, type Schema } from 'yup';

import { isUuid } from '../validation/fieldSchemas';
import { getInspectionId, getRollCallId } from './recordIds';
import type { RecordDataMap, RecordType } from './recordTypes';
import { accidentSchema } from './schemas/accidentSchema';
import { expiryItemSchema } from './schemas/expiryItemSchema';
import { inspectionSchema } from './schemas/inspectionSchema';
import { reminderRuleSchema } from './schemas/reminderRuleSchema';
import { rollCallSchema } from './schemas/rollCallSchema';
import { routeTemplateSchema } from './schemas/routeTemplateSchema';
import { vehicleSchema } from './schemas/vehicleSchema';
import { workReportSchema } from './schemas/workReportSchema';

export class InvalidRecordError extends Error {
  readonly code = 'validation_failed';
  /** A path inside the record's data, or `id`. */
  readonly field: string;

  constructor(type: RecordType, field: string) {
    super(`The ${type} record has an invalid ${field}`);
    this.field = field;
  }
}

const SCHEMAS: { [T in RecordType]: Schema<RecordDataMap[T]> } = {
  vehicle: vehicleSchema,
  inspection: inspectionSchema,
  roll_call: rollCallSchema,
  work_report: workReportSchema,
  route_template: routeTemplateSchema,
  accident: accidentSchema,
  expiry_item: expiryItemSchema,
  reminder_rule: reminderRuleSchema,
};

const COMPOSITE_IDS: { [T in RecordType]?: (data: RecordDataMap[T]) => string } = {
  inspection: ({ vehicleId, date }) => getInspectionId(vehicleId, date),
  roll_call: ({ vehicleId, date, phase }) => getRollCallId(vehicleId, date, phase),
};

function validateData<T extends RecordType>(type: T, data: unknown): RecordDataMap[T] {
  try {
    const schema: Schema<RecordDataMap[T]> = SCHEMAS[type];
    return schema.validateSync(data, { strict: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    throw new InvalidRecordError(type, error.path || 'data');
  }
}

/** Applies the server's rules, with no casting. Returns `data` or throws `InvalidRecordError`. */
export function validateRecord<T extends RecordType>(
  type: T,
  id: string,
  data: unknown,
): RecordDataMap[T] {
  const validData = validateData(type, data);
  const compositeId = COMPOSITE_IDS[type]?.(validData);
  const isIdValid = compositeId === undefined ? isUuid(id) : id === compositeId;
  if (!isIdValid) throw new InvalidRecordError(type, 'id');
  return validData;
}
