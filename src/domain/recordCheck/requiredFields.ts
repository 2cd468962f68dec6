import { parseInstant } from '../dates';
import { MIN_COUNTED_REST_MS } from '../driving/continuousDriving';
import type {
  DatedRecordType,
  RecordContent,
  RollCall,
  Segment,
  WorkReport,
} from '../records/recordTypes';

// The fields that the law requires but the forms let a driver leave for later.

export type RequiredField =
  | 'driverName'
  | 'plate'
  | 'conductorName'
  | 'instructions'
  | 'inspectionConfirmed'
  | 'operationReport'
  | 'startedAt'
  | 'endedAt'
  | 'startLocation'
  | 'endLocation'
  | 'routeText'
  | 'restLocation'
  | 'otherPartyNames'
  | 'cause'
  | 'preventionMeasures';

const ROLL_CALL_FIELDS = {
  pre: ['conductorName', 'inspectionConfirmed', 'instructions'],
  post: ['conductorName', 'operationReport'],
} as const satisfies Record<RollCall['phase'], RequiredField[]>;
const REPORT_FIELDS = [
  'startedAt',
  'endedAt',
  'startLocation',
  'endLocation',
  'routeText',
] as const;
const ACCIDENT_FIELDS = ['otherPartyNames', 'cause', 'preventionMeasures'] as const;

function listEmptyFields<Field extends RequiredField>(
  data: { [Key in NoInfer<Field>]?: string | boolean | null },
  fields: readonly Field[],
): Field[] {
  return fields.filter((field) => !data[field]);
}

/** A stop that is too short to count as a rest needs no location. */
function isRestWithoutLocation({ kind, start, end, location }: Segment): boolean {
  if (kind !== 'rest' || location || !end) return false;
  return parseInstant(end) - parseInstant(start) >= MIN_COUNTED_REST_MS;
}

function listMissingReportFields(report: WorkReport): RequiredField[] {
  const fields = listEmptyFields(report, REPORT_FIELDS);
  return report.segments.some(isRestWithoutLocation) ? [...fields, 'restLocation'] : fields;
}

export function listMissingFields({ type, data }: RecordContent<DatedRecordType>): RequiredField[] {
  const originFields = listEmptyFields(data, ['driverName', 'plate']);
  switch (type) {
    case 'inspection':
      return originFields;
    case 'roll_call':
      return [...originFields, ...listEmptyFields(data, ROLL_CALL_FIELDS[data.phase])];
    case 'work_report':
      return [...originFields, ...listMissingReportFields(data)];
    case 'accident':
      return [...originFields, ...listEmptyFields(data, ACCIDENT_FIELDS)];
  }
}
