import { readFile } from 'node:fs/promises';

import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';

import { buildWorkDays } from '../dev/sampleData/exportContent';
import {
  buildAccident,
  buildInstant,
  buildRollCall,
  buildVehicle,
  buildWorkReport,
  SECOND_VEHICLE_ID,
} from '../dev/sampleData/recordBuilders';
import { CHECKLIST } from '../src/domain/inspection/checklist';
import { expect, test } from './support/fixtures';

const VEHICLES = [buildVehicle(), buildVehicle({ id: SECOND_VEHICLE_ID, name: 'Hijet' })];
const MARCH = '2027-03-01_2027-03-31';

async function pressAndReadSharedFile(page, buttonName) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  return readFile(await (await downloadEvent).path());
}

function parseCsv(bytes) {
  return Papa.parse(strFromU8(bytes), {
    header: true,
    dynamicTyping: (name) => /\(|Deliveries/.test(name),
  }).data;
}

async function listMarchData(driver, type) {
  const records = await driver.listRecords(type);
  return records.map(({ data }) => data).filter(({ date }) => date.startsWith('2027-03'));
}

test(
  'exports March as one CSV per type, with rows that match the records',
  { tag: '@acceptance-11' },
  async ({ startApp }) => {
    const { page, driver } = await startApp({
      now: Date.parse('2027-04-05T09:00:00+09:00'),
      timeZone: 'America/Los_Angeles',
      records: [
        ...VEHICLES,
        ...buildWorkDays({ from: '2027-02-27', to: '2027-04-01' }),
        buildAccident({
          occurredAt: buildInstant('2027-03-31', '23:50'),
          description: '港区,"A"便\n2行目',
        }),
        buildAccident({ occurredAt: buildInstant('2027-04-01', '00:10') }),
      ],
    });
    await page.getByRole('button', { name: 'Export' }).click();
    await page.getByRole('radio', { name: 'Last month' }).click();
    await page.getByRole('radio', { name: 'CSV' }).click();

    const files = unzipSync(await pressAndReadSharedFile(page, 'Export CSV'));

    expect(Object.keys(files)).toEqual(
      ['inspections', 'roll-calls', 'work-reports', 'accidents'].map(
        (name) => `${name}_${MARCH}.csv`,
      ),
    );
    for (const bytes of Object.values(files))
      expect([...bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
    const [inspections, rollCalls, reports, accidents] = Object.values(files).map(parseCsv);
    const getOrigin = (data) => ({
      Date: data.date,
      'Plate number': data.plate,
      Driver: data.driverName,
    });
    expect(reports).toHaveLength(27);
    expect(inspections).toMatchObject(
      (await listMarchData(driver, 'inspection')).map((data) => ({
        ...getOrigin(data),
        Verdict: { permitted: 'Permitted', caution: 'Permitted with caution' }[data.verdict],
        ...Object.fromEntries(
          data.items.map(({ result }, index) => [CHECKLIST[index].label.en, result.toUpperCase()]),
        ),
      })),
    );
    expect(rollCalls).toMatchObject(
      (await listMarchData(driver, 'roll_call')).map((data) => ({
        ...getOrigin(data),
        'Pre or post': { pre: 'Pre roll call', post: 'Post roll call' }[data.phase],
        Time: data.at,
        'Conducted by': data.conductorName,
        'Alcohol reading (mg/L)': data.alcoholMgL,
        'Fatigue (1–5)': data.fatigue,
        'Sleep (hours)': data.sleepHours ?? null,
        Note: data.note ?? '',
        Flagged: data.flagged ? 'Yes' : 'No',
        'Keep until': data.retainUntil,
      })),
    );
    expect(reports).toMatchObject(
      (await listMarchData(driver, 'work_report')).map((data) => ({
        ...getOrigin(data),
        'Start time': data.startedAt,
        'End time': data.endedAt,
        'Main points passed': data.routeText,
        'Start meter (km)': data.startMeter,
        'End meter (km)': data.endMeter,
        'Distance (km)': data.distanceKm,
        Deliveries: data.deliveries,
        'Sales (JPY)': data.salesYen,
        'Total expenses (JPY)': data.expenses.reduce((sum, { amountYen }) => sum + amountYen, 0),
      })),
    );
    expect(accidents).toMatchObject([
      {
        'Date and time': '2027-03-31T23:50:00+09:00',
        Description: '港区,"A"便\n2行目',
        'Keep until': '2030-03-31',
      },
    ]);
  },
);

test('leaves sales and expenses out of the ZIP and the separate CSV', async ({ startApp }) => {
  const report = buildWorkReport({
    salesYen: 18_765,
    expenses: [{ category: 'fuel', amountYen: 4321 }],
  });
  const { page } = await startApp({ records: [buildVehicle(), report] });
  await page.getByRole('button', { name: 'Export' }).click();
  await page.getByRole('radio', { name: 'CSV' }).click();
  await page.getByRole('switch', { name: 'Leave out sales and expenses' }).click();

  const zipBytes = await pressAndReadSharedFile(page, 'Export CSV');
  const csvBytes = await pressAndReadSharedFile(page, 'Share Work report');

  const text = [...Object.values(unzipSync(zipBytes)), csvBytes]
    .map((bytes) => strFromU8(bytes))
    .join();
  expect(text.match(/52120/g)).toHaveLength(2);
  expect(text).not.toMatch(/18765|4321|JPY/);
});

test('asks for a retry while offline, and exports after reconnecting', async ({ startApp }) => {
  const { page, t, setAirplaneMode } = await startApp({
    records: [buildVehicle(), buildRollCall()],
  });
  await page.getByRole('button', { name: 'Export' }).click();
  await setAirplaneMode(true);
  await page.getByRole('button', { name: 'Export PDF' }).click();
  await expect(page.getByRole('alert')).toHaveText(t('errors.network'));

  await setAirplaneMode(false);
  const html = await pressAndReadSharedFile(page, 'Try again');

  expect(html.toString()).toContain('Roll Call Record');
});

test('asks for a retry and shares nothing when the server refuses', async ({ startApp }) => {
  const { page, t, failRequests } = await startApp({ records: [buildVehicle(), buildRollCall()] });
  await page.getByRole('button', { name: 'Export' }).click();
  await failRequests('/sync');

  await page.getByRole('button', { name: 'Export PDF' }).click();

  await expect(page.getByRole('alert')).toHaveText(t('errors.service_unavailable'));
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  expect(await page.evaluate(() => window.keirokuPreview.sharing.sharedFiles.length)).toBe(0);
});

test('prints an accident with its text as typed and its photo from the server', async ({
  createDriver,
  openPhone,
  page: viewer,
}) => {
  const description = '<img src=x onerror=alert(1)>';
  const driver = await createDriver();
  const photoUrl = await driver.uploadPhoto(await readFile('assets/notification-icon.png'));
  await driver.putRecords([buildAccident({ description, photoUrls: [photoUrl] })]);
  const { page } = await openPhone({ driver });
  await page.getByRole('button', { name: 'Export' }).click();

  await viewer.setContent((await pressAndReadSharedFile(page, 'Export PDF')).toString());

  await expect(viewer.getByRole('cell', { name: description })).toBeVisible();
  expect(await viewer.locator('img').evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
});
