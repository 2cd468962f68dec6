import {
  buildAccident,
  buildExpiryItem,
  buildInspection,
  buildInspectionItems,
  buildReminderRule,
  buildRollCall,
  buildRouteTemplate,
  buildVehicle,
  buildWorkReport,
} from '../../../dev/sampleData/recordBuilders';
import { createFormatter } from '../createFormatter';
import { createI18n, type Language } from '../createI18n';
import { createContentComparer } from './createContentComparer';

function createComparer(language: Language = 'en') {
  return createContentComparer(createI18n(language).t, createFormatter(language), () => 'Every');
}

const NG_INSPECTION = buildInspection({
  items: buildInspectionItems({ code: 'brake_pedal', result: 'ng' }),
});

it.each([
  [
    'an inspection',
    buildInspection(),
    NG_INSPECTION,
    ['Brake pedal travel and effect', 'OK', 'NG'],
  ],
  [
    'a roll call',
    buildRollCall(),
    buildRollCall({ alcoholMgL: 0.15 }),
    [expect.any(String), '0.00 mg/L', '0.15 mg/L'],
  ],
  [
    'a work report',
    buildWorkReport(),
    buildWorkReport({ salesYen: 20_000 }),
    ['Sales', '¥18,000', '¥20,000'],
  ],
  ['an accident', buildAccident(), buildAccident({ cause: 'Ice' }), ['Cause', '', 'Ice']],
  [
    'a vehicle',
    buildVehicle(),
    buildVehicle({ initialOdometer: null }),
    ['Initial odometer', '52,000 km', ''],
  ],
  [
    'a route template',
    buildRouteTemplate({ name: 'A' }),
    buildRouteTemplate({ name: 'B' }),
    ['Name', 'A', 'B'],
  ],
  [
    'an expiry',
    buildExpiryItem(),
    buildExpiryItem({ dueDate: '2030-03-15' }),
    ['Due date', '15 Mar 2028', '15 Mar 2030'],
  ],
  [
    'a reminder',
    buildReminderRule(),
    buildReminderRule({ weekdays: [0, 6] }),
    ['Days', 'Mon, Wed', 'Sat, Sun'],
  ],
])('words the one change of %s', (_name, before, after, [label, first, second]) => {
  expect(createComparer()(before, after).differences).toEqual([{ label, first, second }]);
});

it('words a change in Japanese', () => {
  expect(createComparer('ja')(buildInspection(), NG_INSPECTION).differences).toEqual([
    { label: 'ブレーキの踏みしろ・効き', first: '良', second: '否' },
  ]);
});

it('treats a null field and an absent one as the same', () => {
  expect(createComparer()(buildRollCall(), buildRollCall({ note: null })).differences).toEqual([]);
});

it('notices a replaced photo', () => {
  const before = buildAccident({ photoUrls: ['/media/a', '/media/b'] });
  const after = buildAccident({ photoUrls: ['/media/a', '/media/c'] });

  expect(createComparer()(before, after).differences).toEqual([
    { label: 'Attached photos', first: 'Photo 1\nPhoto 2', second: 'Photo 1\nPhoto 3' },
  ]);
});

it('lists every filled field as a difference from a deletion', () => {
  const { differences, matches } = createComparer()(null, buildExpiryItem());

  expect(differences.map(({ second }) => second)).toEqual([
    'Vehicle inspection',
    'Every',
    '15 Mar 2028',
  ]);
  expect(matches).toEqual([]);
});
