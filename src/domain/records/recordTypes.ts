import type { components } from '../../api/schema';

type Schemas = components['schemas'];

export type Vehicle = Schemas['Vehicle'];
export type Inspection = Schemas['Inspection'];
export type InspectionItem = Schemas['InspectionItem'];
export type Verdict = Schemas['Verdict'];
export type RollCall = Schemas['RollCall'];
export type WorkReport = Schemas['WorkReport'];
export type Expense = Schemas['Expense'];
export type Segment = Schemas['Segment'];
export type RouteTemplate = Schemas['RouteTemplate'];
export type Accident = Schemas['Accident'];
export type ExpiryItem = Schemas['ExpiryItem'];
export type ReminderRule = Schemas['ReminderRule'];
export type User = Schemas['User'];

export interface RecordDataMap {
  vehicle: Vehicle;
  inspection: Inspection;
  roll_call: RollCall;
  work_report: WorkReport;
  route_template: RouteTemplate;
  accident: Accident;
  expiry_item: ExpiryItem;
  reminder_rule: ReminderRule;
}

export type RecordType = Schemas['RecordType'];

export const DATED_RECORD_TYPES = ['inspection', 'roll_call', 'work_report', 'accident'] as const;
export type DatedRecordType = (typeof DATED_RECORD_TYPES)[number];

export const RECORD_TYPES: readonly RecordType[] = [
  ...DATED_RECORD_TYPES,
  'vehicle',
  'route_template',
  'expiry_item',
  'reminder_rule',
];

export function isRecordType(type: string): type is RecordType {
  return (RECORD_TYPES as readonly string[]).includes(type);
}

export function isDatedRecordType(type: string): type is DatedRecordType {
  return (DATED_RECORD_TYPES as readonly string[]).includes(type);
}

/** A type with its data, as a union that narrows on `type`. */
export type RecordContent<T extends RecordType = RecordType> = {
  [Type in T]: { type: Type; data: RecordDataMap[Type] };
}[T];

/** The server's reason for refusing a record. */
export interface Rejection {
  code: string;
  field?: string;
}

/** A record on this phone, as a union that narrows on `type`. */
export type StoredRecord<T extends RecordType = RecordType> = {
  [Type in T]: {
    type: Type;
    id: string;
    data: RecordDataMap[Type];
    mutationId: string;
    /** The last mutation of this record that the phone received from the server. */
    syncedMutationId: string | null;
    /** Epoch milliseconds. */
    updatedAt: number;
    /** True until the server has the record and its photos. */
    isPending: boolean;
    hasConflict: boolean;
    rejection: Rejection | null;
  };
}[T];
