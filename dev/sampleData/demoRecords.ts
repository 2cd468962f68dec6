import { addDays, type IsoDate } from '../../src/domain/dates';
import {
  buildDemoWorkDay,
  DEMO_DRIVER_NAME,
  DEMO_ROUTES,
  getDemoId,
  getRoute,
  getVehicleUse,
  isWorkDay,
  MAIN_VEHICLE,
  SPARE_VEHICLE,
} from './demoWorkDays';
import {
  buildAccident,
  buildExpiryItem,
  buildInstant,
  buildReminderRule,
  buildRouteTemplate,
  buildVehicle,
  type SampleRecord,
} from './recordBuilders';

const HISTORY_DAY_COUNT = 92;

function buildVehicles(workDates: IsoDate[]): SampleRecord[] {
  const uses = workDates.map(getVehicleUse);
  return [MAIN_VEHICLE, SPARE_VEHICLE].map((vehicle) =>
    buildVehicle({
      ...vehicle,
      initialOdometer: uses.find((use) => use.vehicle === vehicle)?.startMeter,
    }),
  );
}

function buildTemplates(workDates: IsoDate[]): SampleRecord[] {
  return DEMO_ROUTES.map(({ id, name, routeText }) => {
    const useCount = workDates.filter((date) => getRoute(date).id === id).length;
    return buildRouteTemplate({ id, name, routeText, useCount });
  });
}

function buildExpiries(today: IsoDate): SampleRecord[] {
  const items = [
    { kind: 'vehicle_inspection', dueDate: addDays(today, 41) },
    { kind: 'insurance', dueDate: addDays(today, 128), note: '任意保険（事業用）' },
    { kind: 'vehicle_inspection', dueDate: addDays(today, 402), vehicleId: SPARE_VEHICLE.id },
    { kind: 'license', dueDate: addDays(today, 615) },
    { kind: 'safety_training', dueDate: addDays(today, 24), note: '安全管理者の定期講習' },
    { kind: 'aptitude_test', dueDate: addDays(today, 290) },
  ] as const;
  return items.map((item, index) => buildExpiryItem({ ...item, id: getDemoId(10 + index) }));
}

function buildReminders(): SampleRecord[] {
  const weekdays = [1, 2, 3, 4, 5, 6];
  return [
    buildReminderRule({ id: getDemoId(20), weekdays, recordType: 'inspection', time: '07:15' }),
    buildReminderRule({ id: getDemoId(21), weekdays, recordType: 'work_report', time: '19:00' }),
  ];
}

function buildMinorAccident(today: IsoDate): SampleRecord {
  const date = addDays(today, isWorkDay(addDays(today, -38)) ? -38 : -37);
  const { vehicle } = getVehicleUse(date);
  return buildAccident({
    id: getDemoId(30),
    vehicleId: vehicle.id,
    plate: vehicle.plate,
    driverName: DEMO_DRIVER_NAME,
    occurredAt: buildInstant(date, '13:20'),
    location: '品川区八潮2丁目 配送先の駐車場',
    description: '後退して駐車する際、左後方のポールに接触した。',
    injuredCount: 0,
    damage: 'リアバンパー左側に擦り傷。ポールに損傷なし。',
    otherPartyNames: 'なし（単独）',
    cause: '雨でミラーが見えにくいまま、降車確認をせずに後退した。',
    preventionMeasures: '狭い場所では、後退の前に降りて後方を確認する。',
  });
}

/** Three months of every record type, up to the day before `today`. */
export function buildDemoRecords(today: IsoDate): SampleRecord[] {
  const workDates = Array.from({ length: HISTORY_DAY_COUNT }, (_, index) =>
    addDays(today, index - HISTORY_DAY_COUNT),
  ).filter(isWorkDay);
  return [
    ...buildVehicles(workDates),
    ...buildTemplates(workDates),
    ...buildExpiries(today),
    ...buildReminders(),
    buildMinorAccident(today),
    ...workDates.flatMap(buildDemoWorkDay),
  ];
}
