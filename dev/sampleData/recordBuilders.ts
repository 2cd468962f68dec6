import { combineDateAndTime, toInstant, type Instant, type IsoDate } from '../../src/domain/dates';
import { CHECKLIST } from '../../src/domain/inspection/checklist';
import { getInspectionId, getRollCallId } from '../../src/domain/records/recordIds';
import type {
  InspectionItem,
  RecordContent,
  RecordDataMap,
  RecordType,
} from '../../src/domain/records/recordTypes';

// Each builder returns a valid record. By default it belongs to TEST_VEHICLE_ID and TEST_DATE.

export type SampleRecord<T extends RecordType = RecordType> = RecordContent<T> & { id: string };

type Overrides<T extends RecordType> = Partial<RecordDataMap[T]>;
type OverridesWithId<T extends RecordType> = Overrides<T> & { id?: string };

/** A Monday. */
export const TEST_DATE = '2027-03-15';
export const TEST_NOW = combineDateAndTime(TEST_DATE, '08:00');
export const TEST_VEHICLE_ID = '00000000-0000-4000-8000-000000000001';
export const SECOND_VEHICLE_ID = '00000000-0000-4000-8000-000000000002';

const TEST_PLATE = '品川 480 り 12-34';
const ORIGIN = { driverName: 'Test Driver', plate: TEST_PLATE };

/** `time` on `date` in Japan, as records store it. */
export function buildInstant(date: IsoDate, time: string): Instant {
  return toInstant(combineDateAndTime(date, time));
}

export function buildVehicle({
  id = TEST_VEHICLE_ID,
  ...overrides
}: OverridesWithId<'vehicle'> = {}): SampleRecord<'vehicle'> {
  const isDefault = id === TEST_VEHICLE_ID;
  const data = { plate: TEST_PLATE, name: 'Every', initialOdometer: 52_000, isDefault };
  return { type: 'vehicle', id, data: { ...data, ...overrides } };
}

/** The whole checklist. Each item is OK unless `exceptions` has its code. */
export function buildInspectionItems(...exceptions: InspectionItem[]): InspectionItem[] {
  return CHECKLIST.map(
    ({ code }) => exceptions.find((item) => item.code === code) ?? { code, result: 'ok' },
  );
}

export function buildInspection(
  overrides: Overrides<'inspection'> = {},
): SampleRecord<'inspection'> {
  const { vehicleId = TEST_VEHICLE_ID, date = TEST_DATE } = overrides;
  return {
    type: 'inspection',
    id: getInspectionId(vehicleId, date),
    data: {
      ...ORIGIN,
      vehicleId,
      date,
      items: buildInspectionItems(),
      createdAt: buildInstant(date, '07:20'),
      ...overrides,
    },
  };
}

export function buildRollCall(overrides: Overrides<'roll_call'> = {}): SampleRecord<'roll_call'> {
  const { vehicleId = TEST_VEHICLE_ID, date = TEST_DATE, phase = 'pre' } = overrides;
  const { at = buildInstant(date, phase === 'pre' ? '07:30' : '18:00') } = overrides;
  const phaseFields =
    phase === 'pre'
      ? { sleepHours: 7, inspectionConfirmed: true }
      : { operationReport: '異常なし' };
  return {
    type: 'roll_call',
    id: getRollCallId(vehicleId, date, phase),
    data: {
      ...ORIGIN,
      ...phaseFields,
      vehicleId,
      date,
      phase,
      at,
      method: 'self',
      conductorName: ORIGIN.driverName,
      detectorUsed: true,
      alcoholMgL: 0,
      health: 'good',
      fatigue: 1,
      createdAt: at,
      ...overrides,
    },
  };
}

/** A finished report. Pass `endMeter: null` for one in progress. */
export function buildWorkReport({
  id = crypto.randomUUID(),
  ...overrides
}: OverridesWithId<'work_report'> = {}): SampleRecord<'work_report'> {
  const { date = TEST_DATE } = overrides;
  return {
    type: 'work_report',
    id,
    data: {
      ...ORIGIN,
      vehicleId: TEST_VEHICLE_ID,
      date,
      startMeter: 52_000,
      endMeter: 52_120,
      deliveries: 80,
      salesYen: 18_000,
      expenses: [],
      segments: [],
      createdAt: buildInstant(date, '07:40'),
      ...overrides,
    },
  };
}

export function buildRouteTemplate({
  id = crypto.randomUUID(),
  ...overrides
}: OverridesWithId<'route_template'> = {}): SampleRecord<'route_template'> {
  const data = { name: '港区ルート', routeText: '大井 → 芝浦 → 六本木 → 大井', useCount: 0 };
  return { type: 'route_template', id, data: { ...data, ...overrides } };
}

export function buildAccident({
  id = crypto.randomUUID(),
  ...overrides
}: OverridesWithId<'accident'> = {}): SampleRecord<'accident'> {
  const { occurredAt = buildInstant(TEST_DATE, '07:50') } = overrides;
  return {
    type: 'accident',
    id,
    data: {
      ...ORIGIN,
      vehicleId: TEST_VEHICLE_ID,
      occurredAt,
      location: '港区芝浦3丁目',
      description: '後退中に駐車場のポールへ接触',
      severity: 'minor',
      photoUrls: [],
      createdAt: occurredAt,
      ...overrides,
    },
  };
}

/** Vehicle inspection and insurance belong to a vehicle; the other kinds belong to the driver. */
export function buildExpiryItem({
  id = crypto.randomUUID(),
  ...overrides
}: OverridesWithId<'expiry_item'> = {}): SampleRecord<'expiry_item'> {
  const { kind = 'vehicle_inspection' } = overrides;
  const vehicleId = kind === 'vehicle_inspection' || kind === 'insurance' ? TEST_VEHICLE_ID : null;
  return {
    type: 'expiry_item',
    id,
    data: { kind, vehicleId, dueDate: '2028-03-15', ...overrides },
  };
}

export function buildReminderRule({
  id = crypto.randomUUID(),
  ...overrides
}: OverridesWithId<'reminder_rule'> = {}): SampleRecord<'reminder_rule'> {
  return {
    type: 'reminder_rule',
    id,
    data: {
      recordType: 'work_report',
      weekdays: [1, 3],
      time: '18:00',
      enabled: true,
      ...overrides,
    },
  };
}
