import { buildRollCall, buildVehicle, TEST_NOW } from '../dev/sampleData/recordBuilders';
import { HOUR_MS } from '../src/domain/dates';
import { expect, test } from './support/fixtures';
import { answerItem, clickButtons } from './support/locators';

test('does not let a later "All OK" hide an NG from another phone', async ({
  startApp,
  openPhone,
}) => {
  const { page: firstPage, driver } = await startApp();
  const second = await openPhone({ driver, now: TEST_NOW + HOUR_MS });
  await second.setAirplaneMode(true);
  await clickButtons(firstPage, 'Start inspection', 'All OK');
  await answerItem(firstPage, 'Brake pedal travel and effect', 'NG');
  await clickButtons(firstPage, 'Save inspection');
  await expect.poll(() => driver.listRecords('inspection')).toHaveLength(1);
  await clickButtons(second.page, 'Start inspection', 'All OK', 'Save inspection');

  await second.setAirplaneMode(false);

  await expect(firstPage.getByRole('alert')).toContainText('Changed on two phones');
  await clickButtons(second.page, 'Compare versions');
  await expect(
    second.page.getByLabel('Brake pedal travel and effect, version A: OK'),
  ).toBeVisible();
  await expect(
    second.page.getByLabel('Brake pedal travel and effect, version B: NG'),
  ).toBeVisible();

  await clickButtons(second.page, 'Keep B', 'Keep this version');

  for (const page of [firstPage, second.page]) {
    await expect(page.getByRole('button', { name: /^Inspection, Not permitted/ })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Compare versions' })).toBeHidden();
  }
});

test('restores an edit that a deletion on another phone replaced', async ({
  startApp,
  openPhone,
}) => {
  const { page: firstPage, driver } = await startApp({
    records: [buildVehicle(), buildRollCall()],
  });
  const second = await openPhone({ driver, now: TEST_NOW + HOUR_MS });
  await second.setAirplaneMode(true);
  await clickButtons(firstPage, /^Pre roll call, /);
  await firstPage.getByRole('radio', { name: 'Fair' }).click();
  await clickButtons(firstPage, 'Save roll call');
  await expect
    .poll(() => driver.listRecords('roll_call'))
    .toMatchObject([{ data: { health: 'fair' } }]);
  await clickButtons(second.page, /^Pre roll call, /, 'Delete this record', 'Delete anyway');

  await second.setAirplaneMode(false);

  await expect(firstPage.getByRole('alert')).toContainText('Deleted on one phone');

  await clickButtons(firstPage, 'Compare versions', 'Keep B', 'Keep this version');

  await expect(second.page.getByRole('button', { name: /^Pre roll call, Recorded/ })).toBeVisible();
  expect(await driver.listRecords('roll_call')).toMatchObject([
    { hasConflict: false, data: { health: 'fair' } },
  ]);
});
