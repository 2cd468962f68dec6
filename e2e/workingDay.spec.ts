import type { Page } from '@playwright/test';

import type { DriverClient } from '../dev/sampleData/DriverClient';
import {
  buildRouteTemplate,
  buildVehicle,
  buildWorkReport,
  TEST_DATE,
} from '../dev/sampleData/recordBuilders';
import { buildShift, getTestTime } from '../dev/sampleData/shiftBuilders';
import { addDays, HOUR_MS, MINUTE_MS } from '../src/domain/dates';
import { expect, test } from './support/fixtures';
import { answerItem, clickButtons, getButton, getField } from './support/locators';

const YESTERDAY = addDays(TEST_DATE, -1);

async function findTodaysReport(driver: DriverClient) {
  return (await driver.listRecords('work_report')).find(({ data }) => data.date === TEST_DATE)
    ?.data;
}

function listScheduledTriggers(page: Page) {
  return page.evaluate(() =>
    window.keirokuPreview.notifications.listScheduled().map(({ trigger }) => trigger),
  );
}

test('starting a drive while not permitted warns and notes the dismissal @acceptance-03', async ({
  startApp,
}) => {
  const { page, driver } = await startApp();
  await getButton(page, 'Start inspection').click();
  await getButton(page, 'All OK').click();
  await answerItem(page, 'Tire pressure', 'NG');
  await getButton(page, 'Save inspection').click();
  await expect(getButton(page, /^Inspection, Not permitted/)).toBeVisible();

  await getButton(page, 'Start driving').click();
  await expect(
    page.getByRole('heading', { name: 'This vehicle is not permitted to operate' }),
  ).toBeVisible();
  await getButton(page, 'Drive anyway').click();

  await expect
    .poll(async () => (await findTodaysReport(driver))?.note)
    .toMatch(/^15 Mar 8:00 Dismissed the warning.*Not permitted/);
});

test('the start meter carries over from the previous day @acceptance-04', async ({ startApp }) => {
  const { page, restart } = await startApp({ now: getTestTime('18:00') });
  await getButton(page, /^Work report,/).click();
  await getField(page, 'End meter').fill('52340');
  await getButton(page, 'Save report').click();
  await expect(getButton(page, /^Work report, Recorded/)).toBeVisible();

  await restart(getTestTime('18:00') + 14 * HOUR_MS);
  await getButton(page, 'Work report, Not recorded, From 52,340 km').click();

  await expect(getField(page, 'Start meter')).toHaveValue('52,340');
  await expect(page.getByText('Carried over from 15 Mar')).toBeVisible();
});

test('an end meter below the start meter blocks saving @acceptance-05', async ({ startApp }) => {
  const { page, driver, restart } = await startApp();
  await getButton(page, /^Work report,/).click();

  await getField(page, 'End meter').fill('51999');
  await getButton(page, 'Save report').click();

  await expect(page.getByRole('alert')).toHaveText(
    'The end meter cannot be below the start meter (52,000 km)',
  );
  await restart();
  await expect(getButton(page, /^Work report, Not recorded/)).toBeVisible();
  expect(await driver.listRecords('work_report')).toEqual([]);
});

test('a drive warns at 3:30 and notifies at 4:00 @acceptance-07', async ({ startApp }) => {
  const { page, advanceTime } = await startApp({ records: buildShift() });
  await getButton(page, 'Start driving').click();
  await expect.poll(() => listScheduledTriggers(page)).toHaveLength(2);

  await advanceTime(209 * MINUTE_MS);
  await expect(page.getByRole('progressbar')).toHaveAccessibleName(
    'Continuous driving 3:29 of 4:00',
  );
  await expect(page.getByText('Break needed soon')).toBeHidden();
  await advanceTime(MINUTE_MS);
  await expect(page.getByText('Break needed soon')).toBeVisible();

  await advanceTime(30 * MINUTE_MS);
  await expect(page.getByText('4-hour limit reached')).toBeVisible();
  await expect(
    page.getByTestId('system-notification').filter({ hasText: '4 hours of driving' }),
  ).toBeVisible();
});

test('a drive survives the app being killed until 12:05', async ({ startApp }) => {
  const { page, restart } = await startApp({ records: buildShift() });
  await getButton(page, 'Start driving').click();
  await expect.poll(() => listScheduledTriggers(page)).toHaveLength(2);

  await restart(getTestTime('12:05') + 30_000);

  await expect(page.getByRole('progressbar')).toHaveAccessibleName(
    'Continuous driving 4:05 of 4:00',
  );
});

test('an ordinary day takes 16 taps', async ({ startApp }) => {
  const template = buildRouteTemplate();
  const yesterday = buildWorkReport({
    date: YESTERDAY,
    endMeter: 52_340,
    startLocation: 'Depot',
    endLocation: 'Depot',
  });
  const { page, driver, advanceTime } = await startApp({
    records: [buildVehicle(), yesterday, template],
  });
  let tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.evaluate('document.addEventListener("pointerdown", () => countTap(), true)');

  await clickButtons(
    page,
    'Start inspection',
    'All OK',
    'Save inspection',
    'Start pre roll call',
    'As usual',
    'Save roll call',
  );
  await expect(page.getByText('Ready to set off')).toBeVisible();
  await getButton(page, 'Start driving').click();
  await page.getByRole('progressbar').waitFor();
  await advanceTime(3 * HOUR_MS);
  await getButton(page, /^Work report,/).click();
  for (const [name, text] of [
    ['End meter', '52468'],
    ['Deliveries', '112'],
    ['Sales', '19040'],
  ] as const) {
    await getField(page, name).click();
    await page.keyboard.type(text);
  }
  await page.getByRole('radio', { name: template.data.name }).click();
  await clickButtons(page, 'Save report', 'Start post roll call', 'As usual', 'Save roll call');

  await expect(page.getByText('The day is fully recorded')).toBeVisible();
  expect(tapCount).toBe(16);
  await expect
    .poll(() => findTodaysReport(driver))
    .toMatchObject({
      distanceKm: 128,
      deliveries: 112,
      salesYen: 19_040,
      routeText: template.data.routeText,
      startLocation: 'Depot',
      startedAt: expect.stringContaining('T08:00'),
      endedAt: expect.stringContaining('T11:00'),
      segments: [{ kind: 'drive', end: expect.stringContaining('T11:00') }],
    });
});
