import { buildReminderRule, buildVehicle } from '../dev/sampleData/recordBuilders';
import { HOUR_MS } from '../src/domain/dates';
import { expect, test } from './support/fixtures';
import { openSetting } from './support/openSetting';

test('shows a Monday and Wednesday reminder on Monday at 18:00 @acceptance-12', async ({
  startApp,
}) => {
  const phone = await startApp();
  const { page } = phone;
  await openSetting(phone, 'Reminders');
  await page.getByRole('button', { name: 'Add a reminder' }).click();
  await page.getByRole('radio', { name: 'Post roll call' }).click();
  await phone.pickDateTime(page.getByRole('button', { name: 'Time' }), '18:00');
  for (const name of ['Tue', 'Thu', 'Fri']) {
    await page.getByRole('checkbox', { name }).click();
  }
  await page.getByRole('button', { name: 'Save reminder' }).click();
  await expect(page.getByRole('button', { name: '18:00 · Mon, Wed' })).toBeVisible();
  await page.waitForFunction(
    () => window.keirokuPreview.notifications.listScheduled().length === 2,
  );

  await phone.advanceTime(10 * HOUR_MS);

  await page.getByRole('button', { name: 'Time for the post roll call' }).click();
  await expect(page.getByRole('heading', { name: 'Post roll call' })).toBeVisible();
});

test('stops a reminder on a second phone when the first switches it off', async ({
  startApp,
  openPhone,
}) => {
  const firstPhone = await startApp({ records: [buildVehicle(), buildReminderRule()] });
  const { page } = await openPhone({ driver: firstPhone.driver });
  const listScheduled = () =>
    page.evaluate(() => window.keirokuPreview.notifications.listScheduled());
  await expect.poll(listScheduled).toHaveLength(2);

  await openSetting(firstPhone, 'Reminders');
  await firstPhone.page.getByRole('switch', { name: 'Work report at 18:00' }).click();

  await expect.poll(listScheduled).toEqual([]);
});

test('opens the form of a reminder that was tapped while the app was closed', async ({
  startApp,
}) => {
  const { page, restart } = await startApp({
    records: [buildVehicle(), buildReminderRule({ recordType: 'inspection', weekdays: [1] })],
  });
  await page.waitForFunction(
    () => window.keirokuPreview.notifications.listScheduled().length === 1,
  );
  await page.evaluate(() => {
    const { notifications } = window.keirokuPreview;
    return Promise.all(
      notifications.listScheduled().map(({ data }) => notifications.setLaunchTap(data)),
    );
  });

  await restart();

  await expect(page.getByRole('button', { name: 'Save inspection' })).toBeVisible();
});
