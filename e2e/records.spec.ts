import { buildCompleteDays } from '../dev/sampleData/completeDay';
import { buildInstant, buildRollCall, buildVehicle } from '../dev/sampleData/recordBuilders';
import { expect, test } from './support/fixtures';

test('asks about the retention duty before deleting a 3-month-old roll call @acceptance-09', async ({
  startApp,
}) => {
  const { page, driver } = await startApp({
    records: [buildVehicle(), buildRollCall({ date: '2026-12-15' })],
  });
  await page.getByRole('tab', { name: 'Records' }).click();
  await page.getByRole('button', { name: /^Pre roll call, / }).click();

  await page.getByRole('button', { name: 'Delete this record' }).click();

  await expect(page.getByRole('dialog')).toContainText('kept for 1 year');
  await expect(page.getByRole('dialog')).toContainText('15 Dec 2027');
  expect(await driver.listRecords('roll_call')).toHaveLength(1);

  await page.getByRole('button', { name: 'Delete anyway' }).click();

  await expect(page.getByRole('heading', { name: 'No records yet' })).toBeVisible();
  await expect.poll(() => driver.listRecords('roll_call')).toEqual([]);
});

test('shows a record on its date in Japan on a phone set to Los Angeles', async ({ startApp }) => {
  const rollCall = buildRollCall({ date: '2027-03-01', at: buildInstant('2027-03-01', '05:30') });
  const { page } = await startApp({
    records: [buildVehicle(), rollCall],
    timeZone: 'America/Los_Angeles',
  });
  await page.getByRole('tab', { name: 'Records' }).click();
  await page.getByRole('radio', { name: 'Calendar' }).click();

  await page.getByRole('radio', { name: 'Mon, 1 March, Roll call' }).click();

  await expect(page.getByRole('button', { name: /^Pre roll call, 5:30/ })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Mon, 15 March, Today' })).toHaveText('15');
});

test('mounts only the visible rows of 6,000 records, also after scrolling', async ({
  startApp,
}) => {
  test.slow();
  const { page } = await startApp({ records: [buildVehicle(), ...buildCompleteDays(1500)] });
  const rows = page.getByRole('button', {
    name: /^(Inspection|(Pre|Post) roll call|Work report), /,
  });
  await page.getByRole('tab', { name: 'Records' }).click();
  await expect(page.getByText('6,000 records')).toBeVisible();

  await rows.first().hover();
  await page.mouse.wheel(0, 200_000);

  await expect(page.getByRole('heading', { name: / 202[345]$/ }).first()).toBeAttached();
  expect(await rows.count()).toBeLessThan(60);
});
