import { act, screen } from '@testing-library/react-native';

import { buildReminderRule, buildVehicle, TEST_DATE } from '../../../dev/sampleData/recordBuilders';
import { renderApp } from '../../../dev/testing/renderApp';
import { combineDateAndTime } from '../../domain/dates';

async function openReminders(...rules: ReturnType<typeof buildReminderRule>[]) {
  const app = await renderApp({ records: [buildVehicle(), ...rules] });
  await app.press('Settings', 'tab');
  await app.press('Reminders');
  return app;
}

it('saves a rule with the usual time of its record type', async () => {
  const { press, driver } = await openReminders();
  await press('Add a reminder');
  await press('Post roll call', 'radio');
  await press('Every day', 'radio');

  await press('Save reminder');

  expect(await driver.listRecords('reminder_rule')).toMatchObject([
    {
      data: {
        recordType: 'post_roll_call',
        time: '19:00',
        weekdays: [0, 1, 2, 3, 4, 5, 6],
        enabled: true,
      },
    },
  ]);
});

it('keeps a picked time when the record type changes', async () => {
  const { press, services } = await openReminders();
  await press('Add a reminder');
  await press('Time, 7:30');
  await act(() =>
    services.DatePicker.getOpenPicker().onConfirm(combineDateAndTime(TEST_DATE, '05:10')),
  );

  await press('Work report', 'radio');

  expect(screen.getByRole('button', { name: 'Time, 5:10' })).toBeOnTheScreen();
});

it('blocks saving a rule without a weekday', async () => {
  const { press, driver } = await openReminders(buildReminderRule({ weekdays: [1] }));
  await press(/^Work report, 18:00/);
  await press('Mon', 'checkbox');

  await press('Save reminder');

  expect(screen.getByText('Choose at least one day')).toBeOnTheScreen();
  expect(await driver.listRecords('reminder_rule')).toMatchObject([{ data: { weekdays: [1] } }]);
});

it('cancels the notifications of a rule that is switched off', async () => {
  const { press, services } = await openReminders(buildReminderRule());

  await press('Work report at 18:00', 'switch');

  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(services.notifications.listScheduled()).toEqual([]);
});

it('deletes a rule', async () => {
  const { press, driver } = await openReminders(buildReminderRule());
  await press(/^Work report, 18:00/);
  await press('Delete this reminder');

  await press('Delete');

  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
  expect(await driver.listRecords('reminder_rule')).toEqual([]);
});

it('saves a rule although the driver declines notifications', async () => {
  const { press, driver, services } = await openReminders();
  services.notifications.promptAnswer = 'denied';
  await press('Add a reminder');

  await press('Save reminder');

  expect(screen.getByText('Notifications are off')).toBeOnTheScreen();
  expect(await driver.listRecords('reminder_rule')).toHaveLength(1);
});

it('marks the rules that exceed the limit of the phone', async () => {
  await openReminders(
    ...Array.from({ length: 10 }, (_, index) =>
      buildReminderRule({ time: `${10 + index}:00`, weekdays: [0, 1, 2, 3, 4, 5, 6] }),
    ),
  );

  expect(screen.getByText('Some reminders could not be scheduled')).toBeOnTheScreen();
  expect(screen.getAllByText('Not scheduled')).toHaveLength(2);
});
