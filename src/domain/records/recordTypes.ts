export type Vehicle = {
  plate: string;
  name: string;
  isDefault: boolean;
  initialOdometer?: number | null;
  deletedAt?: string | null;
  createdAt?: string | null;
};
export type Verdict = 'permitted' | 'caution' | 'not_permitted';
export type InspectionItem = { code: string; result: 'ok' | 'ng' | 'na'; note?: string | null };
export type Inspection = {
  vehicleId: string;
  date: string;
  items: InspectionItem[];
  verdict?: Verdict | null;
  driverName?: string | null;
  plate?: string | null;
  createdAt?: string | null;
};
export type RollCall = {
  vehicleId: string;
  date: string;
  phase: 'pre' | 'post';
  at: string;
  method: 'face_to_face' | 'phone' | 'self';
  detectorUsed: boolean;
  health: 'good' | 'fair' | 'poor';
  fatigue: number;
  alcoholMgL?: number | null;
  sleepHours?: number | null;
  note?: string | null;
  conductorName?: string | null;
  instructions?: string | null;
  inspectionConfirmed?: boolean | null;
  operationReport?: string | null;
  flagged?: boolean | null;
  retainUntil?: string | null;
  driverName?: string | null;
  plate?: string | null;
  createdAt?: string | null;
};
export type Expense = { category: 'fuel' | 'toll' | 'parking' | 'other'; amountYen: number };
export type Segment = {
  kind: 'drive' | 'rest';
  start: string;
  end?: string | null;
  location?: string | null;
};
export type WorkReport = {
  vehicleId: string;
  date: string;
  deliveries: number;
  salesYen: number;
  expenses: Expense[];
  segments: Segment[];
  startMeter?: number | null;
  endMeter?: number | null;
  distanceKm?: number | null;
  routeText?: string | null;
  templateId?: string | null;
  startedAt?: string | null;
  endedAt?: string | null;
  startLocation?: string | null;
  endLocation?: string | null;
  note?: string | null;
  retainUntil?: string | null;
  driverName?: string | null;
  plate?: string | null;
  createdAt?: string | null;
};
export type RouteTemplate = { name: string; routeText: string; useCount: number };
export type Accident = {
  vehicleId: string;
  occurredAt: string;
  location: string;
  description: string;
  severity: 'minor' | 'serious';
  photoUrls: string[];
  injuredCount?: number | null;
  damage?: string | null;
  otherPartyNames?: string | null;
  cause?: string | null;
  preventionMeasures?: string | null;
  reportedOn?: string | null;
  retainUntil?: string | null;
  driverName?: string | null;
  plate?: string | null;
  createdAt?: string | null;
};
export type ExpiryItem = {
  kind: 'vehicle_inspection' | 'insurance' | 'license' | 'safety_training' | 'aptitude_test';
  dueDate: string;
  vehicleId?: string | null;
  note?: string | null;
};
export type ReminderRule = {
  recordType: 'inspection' | 'pre_roll_call' | 'post_roll_call' | 'work_report';
  weekdays: number[];
  time: string;
  enabled: boolean;
};
export type User = {
  id: string;
  email: string;
  displayName: string;
  businessName: string;
  createdAt: string;
};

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

export type RecordType = keyof RecordDataMap;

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
