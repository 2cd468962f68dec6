import {
  combineDateAndTime,
  countDaysBetween,
  getWeekday,
  MINUTE_MS,
  toInstant,
  type IsoDate,
} from '../../src/domain/dates';
import type { Expense, InspectionItem, Segment } from '../../src/domain/records/recordTypes';
import {
  buildInspection,
  buildInspectionItems,
  buildRollCall,
  buildWorkReport,
  SECOND_VEHICLE_ID,
  TEST_VEHICLE_ID,
  type SampleRecord,
} from './recordBuilders';

// A day's records depend on its date alone, so a later run adds days that fit the earlier ones.

export const DEMO_DRIVER_NAME = 'デモ ドライバー';
export const MAIN_VEHICLE = { id: TEST_VEHICLE_ID, plate: '品川 480 り 12-34', name: 'エブリイ' };
export const SPARE_VEHICLE = {
  id: SECOND_VEHICLE_ID,
  plate: '品川 480 れ 56-78',
  name: 'ハイゼット',
};

const DEPOT = '品川区八潮 営業所';
const SUNDAY = 0;
const SATURDAY = 6;
const ODOMETER_ORIGIN_DATE = '2025-01-06';

export function getDemoId(sequenceNumber: number): string {
  return `00000000-0000-4000-9000-${String(sequenceNumber).padStart(12, '0')}`;
}

const MINATO_ROUTE = {
  id: getDemoId(1),
  name: '港区 宅配',
  routeText: '八潮 → 芝浦 → 麻布十番 → 白金 → 八潮',
  restLocation: '芝浦南ふ頭公園 駐車場',
  hasToll: false,
};
const SETAGAYA_ROUTE = {
  id: getDemoId(2),
  name: '世田谷 宅配',
  routeText: '八潮 → 三軒茶屋 → 用賀 → 二子玉川 → 八潮',
  restLocation: '砧公園 駐車場',
  hasToll: false,
};
const YOKOHAMA_ROUTE = {
  id: getDemoId(3),
  name: '川崎・横浜 企業配',
  routeText: '八潮 → 東扇島 → 鶴見 → みなとみらい → 八潮',
  restLocation: '大黒PA',
  hasToll: true,
};
export const DEMO_ROUTES = [MINATO_ROUTE, SETAGAYA_ROUTE, YOKOHAMA_ROUTE];

type DemoRoute = (typeof DEMO_ROUTES)[number];

function getDayIndex(date: IsoDate): number {
  return countDaysBetween(ODOMETER_ORIGIN_DATE, date);
}

/** A repeatable pseudo-random integer from `min` to `max`. */
function pickInteger(seed: number, min: number, max: number): number {
  const fraction = Math.abs(Math.sin(seed * 12.9898 + max) * 43_758.5453) % 1;
  return min + Math.floor(fraction * (max - min + 1));
}

export function isWorkDay(date: IsoDate): boolean {
  return getWeekday(date) !== SUNDAY;
}

export function getRoute(date: IsoDate): DemoRoute {
  if (getWeekday(date) === SATURDAY) {
    return YOKOHAMA_ROUTE;
  }
  return getWeekday(date) % 2 === 0 ? SETAGAYA_ROUTE : MINATO_ROUTE;
}

/** The spare vehicle runs on Saturdays. Each start reading equals the vehicle's last end reading. */
export function getVehicleUse(date: IsoDate): {
  vehicle: typeof MAIN_VEHICLE;
  startMeter: number;
  endMeter: number;
} {
  const dayIndex = getDayIndex(date);
  const weekIndex = Math.floor(dayIndex / 7);
  const isSpare = getWeekday(date) === SATURDAY;
  const runIndex = isSpare ? weekIndex : weekIndex * 5 + (dayIndex % 7);
  const getReading = (index: number): number =>
    (isSpare ? 71_000 + index * 118 : 9000 + index * 82) + pickInteger(index, 0, 18);
  return {
    vehicle: isSpare ? SPARE_VEHICLE : MAIN_VEHICLE,
    startMeter: getReading(runIndex),
    endMeter: getReading(runIndex + 1),
  };
}

function buildSegments(dayIndex: number, startMs: number, route: DemoRoute): Segment[] {
  const plan = [
    { kind: 'drive', minutes: pickInteger(dayIndex, 165, 200) },
    { kind: 'rest', minutes: pickInteger(dayIndex, 45, 60), location: route.restLocation },
    { kind: 'drive', minutes: pickInteger(dayIndex, 130, 160) },
    { kind: 'rest', minutes: pickInteger(dayIndex, 30, 35), location: DEPOT },
    { kind: 'drive', minutes: pickInteger(dayIndex, 80, 125) },
  ] as const;
  let endMs = startMs;
  return plan.map(({ minutes, ...segment }) => {
    const start = toInstant(endMs);
    endMs += minutes * MINUTE_MS;
    return { ...segment, start, end: toInstant(endMs) };
  });
}

function buildExpenses(dayIndex: number, route: DemoRoute): Expense[] {
  const expenses: Expense[] = [
    { category: 'fuel', amountYen: dayIndex % 3 === 0 ? pickInteger(dayIndex, 3100, 3900) : 0 },
    { category: 'toll', amountYen: route.hasToll ? 1860 : 0 },
    { category: 'parking', amountYen: pickInteger(dayIndex, 0, 2) * 300 },
    { category: 'other', amountYen: dayIndex % 31 === 0 ? 4400 : 0 },
  ];
  return expenses.filter(({ amountYen }) => amountYen > 0);
}

function listDefects(dayIndex: number): InspectionItem[] {
  return dayIndex % 23 === 0
    ? [{ code: 'mirrors_and_glass', result: 'ng', note: '左ミラーに汚れ。給油時に清掃する' }]
    : [];
}

/** An inspection, both roll calls and a finished report. */
export function buildDemoWorkDay(date: IsoDate): SampleRecord[] {
  const dayIndex = getDayIndex(date);
  const route = getRoute(date);
  const { vehicle, startMeter, endMeter } = getVehicleUse(date);
  const common = {
    vehicleId: vehicle.id,
    plate: vehicle.plate,
    driverName: DEMO_DRIVER_NAME,
    date,
  };

  const startMs = combineDateAndTime(date, '07:30') + pickInteger(dayIndex, 0, 25) * MINUTE_MS;
  const startedAt = toInstant(startMs);
  const endedAt = toInstant(startMs + pickInteger(dayIndex, 600, 620) * MINUTE_MS);
  const deliveries = route.hasToll ? pickInteger(dayIndex, 18, 30) : pickInteger(dayIndex, 92, 138);
  const isTiringDay = dayIndex % 29 === 0;

  return [
    buildInspection({ ...common, items: buildInspectionItems(...listDefects(dayIndex)) }),
    buildRollCall({
      ...common,
      at: startedAt,
      conductorName: DEMO_DRIVER_NAME,
      sleepHours: pickInteger(dayIndex, 12, 16) / 2,
    }),
    buildWorkReport({
      ...common,
      id: getDemoId(Number(date.replaceAll('-', ''))),
      startMeter,
      endMeter,
      deliveries,
      salesYen: route.hasToll ? 20_000 : deliveries * 170,
      expenses: buildExpenses(dayIndex, route),
      routeText: route.routeText,
      templateId: route.id,
      segments: buildSegments(dayIndex, startMs + 10 * MINUTE_MS, route),
      startedAt,
      endedAt,
      startLocation: DEPOT,
      endLocation: DEPOT,
      createdAt: startedAt,
    }),
    buildRollCall({
      ...common,
      phase: 'post',
      at: endedAt,
      conductorName: DEMO_DRIVER_NAME,
      fatigue: isTiringDay ? 4 : pickInteger(dayIndex, 1, 3),
      note: isTiringDay ? '再配達が多く疲れ気味。早めに休む' : null,
    }),
  ];
}
