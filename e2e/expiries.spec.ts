import { buildExpiryItem, buildVehicle, TEST_DATE } from '../dev/sampleData/recordBuilders';
import { addDays, HOUR_MS } from '../src/domain/dates';
import { expect, test } from './support/fixtures';
import { openSetting } from './support/openSetting';

test('warns of an inspection due in 59 days but not of insurance due in 31 @acceptance-08', async ({
  startApp,
}) => {
  const phone = await startApp();
  const { page } = phone;
  await openSetting(phone, 'Expiries');

  for (const [kind, daysLeft] of [
    ['Vehicle inspection', 59],
    ['Insurance', 31],
  ] as const) {
    await page.getByRole('button', { name: `${kind}, Warns` }).click();
    await phone.pickDateTime(
      page.getByRole('button', { name: 'Due date' }),
      addDays(TEST_DATE, daysLeft),
    );
    await page.getByRole('button', { name: 'Save expiry' }).click();
  }

  await expect(
    page.getByRole('button', { name: 'Vehicle inspection, Warning, 59 days left' }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Insurance, OK, 31 days left' })).toBeVisible();
});

test('notifies at 09:00 on the first day of the warning window and opens the item', async ({
  startApp,
}) => {
  const { page, advanceTime } = await startApp({
    records: [buildVehicle(), buildExpiryItem({ dueDate: addDays(TEST_DATE, 60) })],
  });
  await page.waitForFunction(
    () => window.keirokuPreview.notifications.listScheduled().length === 2,
  );

  await advanceTime(HOUR_MS);

  await page.getByRole('button', { name: 'Vehicle inspection is due in 60 days' }).click();
  await expect(page.getByRole('button', { name: 'Renewed' })).toBeVisible();
});
