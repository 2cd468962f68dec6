import { screen } from '@testing-library/react-native';

import { buildReminderRule, buildVehicle } from '../../../dev/sampleData/recordBuilders';
import type { MemoryNotifications } from '../../../dev/standIns/createMemoryNotifications';
import { renderApp } from '../../../dev/testing/renderApp';
import { returnToForeground } from '../../../dev/testing/returnToForeground';

async function openSettings(arrange: (notifications: MemoryNotifications) => unknown) {
  const app = await renderApp({
    records: [buildVehicle(), buildReminderRule()],
    arrange: ({ services }) => arrange(services.notifications),
  });
  await app.user.press(screen.getByRole('tab', { name: 'Settings' }));
  return app;
}

it('opens the system settings when notifications are denied', async () => {
  const { user, services } = await openSettings((notifications) =>
    notifications.setPermissions({ status: 'denied' }),
  );

  await user.press(screen.getByRole('button', { name: 'Open settings' }));

  expect(services.systemSettings.openCount).toBe(1);
});

it('clears, and schedules the rules, on a return with the permission granted', async () => {
  const { services } = await openSettings((notifications) =>
    notifications.setPermissions({ status: 'denied' }),
  );

  await services.notifications.setPermissions({ status: 'granted' });
  await returnToForeground();

  expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen();
  expect(services.notifications.listScheduled()).toHaveLength(2);
});

it('offers the exact-alarm permission until it is granted', async () => {
  const { user } = await openSettings((notifications) =>
    notifications.setPermissions({ canScheduleExactAlarms: false }),
  );

  await user.press(screen.getByRole('button', { name: 'Allow alarms' }));

  expect(screen.queryByText('Notifications may arrive late')).not.toBeOnTheScreen();
});

it('says when the phone refuses a request', async () => {
  await openSettings((notifications) =>
    jest.spyOn(notifications, 'schedule').mockRejectedValue(new Error('refused')),
  );

  expect(screen.getByText('Some notifications could not be scheduled')).toBeOnTheScreen();
});
