import { buildCompleteDay, buildCompleteDays } from '../../../dev/sampleData/completeDay';
import {
  buildAccident,
  buildInspection,
  buildInspectionItems,
  buildRollCall,
  SECOND_VEHICLE_ID,
  TEST_DATE,
  type SampleRecord,
} from '../../../dev/sampleData/recordBuilders';
import { addRecords, createStoreWithRecords } from '../../../dev/testing/createStoreWithRecords';
import { countRecords } from '../../domain/recordList/recordDays';
import { NO_FILTER, selectRecordDays, selectRecordDaysInMonth } from './recordDays';

function listDays(records: SampleRecord[], filter = NO_FILTER) {
  return selectRecordDays(createStoreWithRecords(records).getState(), filter);
}

it('lists the newest date first, across months and years', () => {
  const days = listDays(
    ['2027-01-05', '2026-12-31', '2027-01-20'].map((date) => buildInspection({ date })),
  );

  expect(days.map(({ date }) => date)).toEqual(['2027-01-20', '2027-01-05', '2026-12-31']);
});

it('orders the records of a date as the day produces them', () => {
  const { inspection, preRollCall, report, postRollCall } = buildCompleteDay(TEST_DATE);
  const accident = buildAccident();

  const [day] = listDays([postRollCall, accident, report, preRollCall, inspection]);

  expect(day?.records.map(({ id }) => id)).toEqual(
    [inspection, preRollCall, report, accident, postRollCall].map(({ id }) => id),
  );
});

it('gives a date one dot for each type', () => {
  const [day] = listDays([buildRollCall(), buildRollCall({ phase: 'post' }), buildAccident()]);

  expect(day?.types).toEqual(['roll_call', 'accident']);
});

it('puts an accident on its date in Japan', () => {
  const [day] = listDays([buildAccident({ occurredAt: '2027-01-31T20:30:00Z' })]);

  expect(day?.date).toBe('2027-02-01');
});

it.each([
  ['a flagged roll call', buildRollCall({ fatigue: 4 }), true],
  [
    'a legal NG',
    buildInspection({ items: buildInspectionItems({ code: 'brake_pedal', result: 'ng' }) }),
    true,
  ],
  [
    'a recommended NG',
    buildInspection({ items: buildInspectionItems({ code: 'fan_belt', result: 'ng' }) }),
    false,
  ],
  ['an ordinary roll call', buildRollCall(), false],
])('decides whether a date with %s has a warning', (_name, record, expected) => {
  expect(listDays([record])[0]?.hasWarning).toBe(expected);
});

it('applies the type and the vehicle filter together', () => {
  const expected = buildRollCall({ vehicleId: SECOND_VEHICLE_ID });
  const records = [expected, buildRollCall(), buildInspection({ vehicleId: SECOND_VEHICLE_ID })];

  const days = listDays(records, { type: 'roll_call', vehicleId: SECOND_VEHICLE_ID });

  expect(days).toMatchObject([{ records: [{ id: expected.id }] }]);
});

it('regroups only the month of a saved record', () => {
  const store = createStoreWithRecords(buildCompleteDays(60));
  const february = selectRecordDaysInMonth(store.getState(), '2027-02', NO_FILTER);

  addRecords(store, [buildInspection()]);

  expect(selectRecordDaysInMonth(store.getState(), '2027-02', NO_FILTER)).toBe(february);
  expect(selectRecordDaysInMonth(store.getState(), '2027-03', NO_FILTER)[0]?.date).toBe(TEST_DATE);
});

it('reads only the visible month of 6,000 records', () => {
  const state = createStoreWithRecords(buildCompleteDays(1500)).getState();
  const readMonths = new Set();
  const buckets = Object.fromEntries(
    Object.entries(state.records.buckets).map(([type, bucketsByMonth]) => [
      type,
      new Proxy(bucketsByMonth, {
        get(target, month) {
          readMonths.add(month);
          return Reflect.get(target, month);
        },
      }),
    ]),
  );

  const days = selectRecordDaysInMonth(
    { ...state, records: { ...state.records, buckets } },
    '2025-06',
    NO_FILTER,
  );

  expect(countRecords(days)).toBe(120);
  expect([...readMonths]).toEqual(['2025-06']);
});
