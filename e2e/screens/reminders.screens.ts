import { buildReminderRule, buildVehicle } from '../../dev/sampleData/recordBuilders';
import { openSetting } from '../support/openSetting';
import { scene } from '../support/scene';

scene('first reminder', async ({ startApp, capture }) => {
  const phone = await startApp();
  const { page, t } = phone;
  await openSetting(phone, t('settings.reminders'));
  await capture('empty');

  await page.getByRole('button', { name: t('reminders.addAction') }).click();
  await capture('form');

  await page.evaluate(() => (window.keirokuPreview.notifications.promptAnswer = 'denied'));
  await phone.setAirplaneMode(true);
  await page.getByRole('button', { name: t('reminders.save') }).click();
  await page.getByRole('button', { name: t('common.openSystemSettings') }).waitFor();
  await capture('denied-and-pending');
});

scene('list', async ({ startApp, capture }) => {
  const phone = await startApp({
    records: [
      buildVehicle(),
      buildReminderRule({ recordType: 'inspection', time: '07:30', weekdays: [1, 2, 3, 4, 5, 6] }),
      buildReminderRule({
        recordType: 'pre_roll_call',
        time: '07:45',
        weekdays: [0, 1, 2, 4, 5, 6],
      }),
      buildReminderRule(),
      buildReminderRule({ recordType: 'post_roll_call', time: '19:00', enabled: false }),
    ],
  });
  const { page, t } = phone;
  await openSetting(phone, t('settings.reminders'));
  await capture('list');

  await page.getByRole('button', { name: t('reminders.recordTypes.work_report') }).click();
  await capture('edit');

  await page.evaluate(() =>
    window.keirokuPreview.notifications.setPermissions({ canScheduleExactAlarms: false }),
  );
  await phone.restart();
  await page.getByRole('tab', { name: t('common.tabs.settings') }).click();
  await capture('inexact-alarms');
});

scene('over the limit', async ({ startApp, capture }) => {
  const rules = Array.from({ length: 9 }, (_, index) =>
    buildReminderRule({ time: `${10 + index}:00`, weekdays: [0, 1, 2, 3, 4, 5, 6] }),
  );
  const phone = await startApp({ records: [buildVehicle(), ...rules] });
  await openSetting(phone, phone.t('settings.reminders'));
  await capture('over-limit');
});
