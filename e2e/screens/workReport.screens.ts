import {
  buildInstant,
  buildRouteTemplate,
  buildVehicle,
  buildWorkReport,
  TEST_DATE,
} from '../../dev/sampleData/recordBuilders';
import { buildSegment, buildShift, getTestTime } from '../../dev/sampleData/shiftBuilders';
import { addDays } from '../../src/domain/dates';
import type { Phone } from '../support/Phone';
import { scene } from '../support/scene';

const DEPOT = '品川区八潮 営業所';
const OTA_ROUTE = buildRouteTemplate({
  name: '大田区 宅配',
  routeText: '平和島 → 蒲田 → 大森',
  useCount: 9,
});
const HISTORY = [
  buildWorkReport({
    date: addDays(TEST_DATE, -2),
    endMeter: 152_340,
    startLocation: DEPOT,
    endLocation: DEPOT,
  }),
  OTA_ROUTE,
  buildRouteTemplate({ name: '川崎 午前便', useCount: 4 }),
  buildRouteTemplate({ name: '羽田', useCount: 1 }),
];

async function openReport({ page, t }: Phone) {
  await page.getByRole('button', { name: new RegExp(`^${t('home.steps.report.title')},`) }).click();
}

function getField({ page }: Phone, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

scene('new report', async ({ startApp, capture }) => {
  const phone = await startApp({ records: [...buildShift(), ...HISTORY] });
  const { page, t } = phone;
  const saveButton = page.getByRole('button', { name: t('workReport.save') });
  await openReport(phone);
  await capture('new');

  await getField(phone, t('workReport.meter.start')).fill('152400');
  await getField(phone, t('workReport.meter.end')).fill('152100');
  await getField(phone, t('workReport.sales')).fill('3万');
  await saveButton.click();
  await capture('errors');

  await getField(phone, t('workReport.meter.start')).fill('152340');
  await getField(phone, t('workReport.meter.end')).fill('1524680');
  await getField(phone, t('workReport.sales')).fill('19040');
  await saveButton.click();
  await capture('long-distance');
});

scene('draft and template', async ({ startApp, capture }) => {
  const phone = await startApp();
  const { page, t, restart } = phone;
  await openReport(phone);
  await getField(phone, t('routeTemplates.route')).fill('八潮 → 芝浦 → 白金');
  await page.getByRole('button', { name: t('routeTemplates.saveAs') }).click();
  await capture('save-template');

  await restart();
  await openReport(phone);
  await capture('draft');
});

scene('timer running', async ({ startApp, capture }) => {
  const shift = buildShift(
    buildSegment('drive', '08:00', '10:40'),
    buildSegment('rest', '10:40', '10:52'),
    buildSegment('drive', '10:52'),
  );
  const phone = await startApp({ records: shift, now: getTestTime('11:46') });
  await openReport(phone);
  await getField(phone, phone.t('workReport.meter.end')).fill('52086');
  await capture('running');
});

scene('finished report', async ({ startApp, capture }) => {
  const report = buildWorkReport({
    startMeter: 152_340,
    endMeter: 152_468,
    deliveries: 112,
    salesYen: 19_040,
    expenses: [
      { category: 'fuel', amountYen: 3420 },
      { category: 'parking', amountYen: 600 },
    ],
    routeText: OTA_ROUTE.data.routeText,
    templateId: OTA_ROUTE.id,
    segments: [
      buildSegment('drive', '08:00', '11:30'),
      { ...buildSegment('rest', '11:30', '12:25'), location: '平和島公園 駐車場' },
      buildSegment('drive', '12:25', '16:15'),
    ],
    startedAt: buildInstant(TEST_DATE, '07:45'),
    endedAt: buildInstant(TEST_DATE, '16:20'),
    startLocation: DEPOT,
    endLocation: DEPOT,
  });
  const phone = await startApp({
    records: [buildVehicle(), report, ...HISTORY],
    now: getTestTime('17:00'),
  });
  const { page, t, pickDateTime } = phone;
  await openReport(phone);
  await capture('finished');

  await page.getByRole('button', { name: /^11:30/ }).click();
  await pickDateTime(
    page
      .getByRole('dialog')
      .getByRole('button', { name: `${t('timer.sheet.end')}: ${t('common.time')}` }),
    '12:40',
  );
  await capture('segment-overlap');
});
