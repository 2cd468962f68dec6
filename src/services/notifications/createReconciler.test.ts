import { createMemoryClock } from '../../../dev/standIns/createMemoryClock';
import { createMemoryNotifications } from '../../../dev/standIns/createMemoryNotifications';
import { HOUR_MS, MINUTE_MS } from '../../domain/dates';
import type { NotificationRequest } from '../device/notifications';
import { createReconciler } from './createReconciler';

/** A Saturday, in the phone's zone. */
const NOW = new Date(2027, 2, 13, 23, 0).getTime();
const CHANNEL_NAMES = { driving: 'Driving', expiry: 'Expiry', reminder: 'Reminder' };
const ALERT: NotificationRequest = {
  id: 'alert',
  channel: 'driving',
  title: 'Stop',
  body: '',
  trigger: { type: 'date', epochMs: NOW + HOUR_MS },
  data: {},
};
const REMINDER: NotificationRequest = {
  ...ALERT,
  id: 'reminder',
  channel: 'reminder',
  trigger: { type: 'weekly', weekday: 6, hour: 23, minute: 50 },
};

async function createPhone() {
  const clock = createMemoryClock(NOW);
  const notifications = createMemoryNotifications(clock);
  await notifications.setPermissions({ status: 'granted' });
  function launchApp() {
    const reconcile = createReconciler(notifications, clock);
    return (requests: NotificationRequest[], elapsedIds: string[] = []) =>
      reconcile({ channelNames: CHANNEL_NAMES, requests, elapsedIds });
  }
  return {
    clock,
    notifications,
    launchApp,
    reconcile: launchApp(),
    schedule: jest.spyOn(notifications, 'schedule'),
  };
}

it('schedules the expected requests', async () => {
  const { notifications, reconcile } = await createPhone();
  expect(await reconcile([ALERT, REMINDER])).toBe(true);
  expect(notifications.listScheduled()).toEqual([ALERT, REMINDER]);
});

it('cancels a request that is no longer expected', async () => {
  const { notifications, reconcile } = await createPhone();
  await reconcile([ALERT, REMINDER]);
  await reconcile([REMINDER]);
  expect(notifications.listScheduled()).toEqual([REMINDER]);
});

it('leaves an unchanged request alone', async () => {
  const { reconcile, schedule } = await createPhone();
  await reconcile([ALERT]);
  await reconcile([ALERT]);
  expect(schedule).toHaveBeenCalledTimes(1);
});

it('replaces a request whose text has changed', async () => {
  const { notifications, reconcile } = await createPhone();
  await reconcile([ALERT]);
  await reconcile([{ ...ALERT, title: '休憩' }]);
  expect(notifications.listScheduled()).toMatchObject([{ title: '休憩' }]);
});

it('schedules again at launch, because Android may have dropped the alarm', async () => {
  const { reconcile, launchApp, schedule } = await createPhone();
  await reconcile([ALERT]);
  await launchApp()([ALERT]);
  expect(schedule).toHaveBeenCalledTimes(2);
});

it('schedules again once exact alarms are allowed', async () => {
  const { notifications, reconcile, schedule } = await createPhone();
  await notifications.setPermissions({ canScheduleExactAlarms: false });
  await reconcile([ALERT]);
  await notifications.setPermissions({ canScheduleExactAlarms: true });
  await reconcile([ALERT]);
  expect(schedule).toHaveBeenCalledTimes(2);
});

it('does not replace a request in the second before it fires', async () => {
  const { clock, reconcile, launchApp, schedule } = await createPhone();
  await reconcile([ALERT]);
  clock.advance(HOUR_MS - 1000);
  await launchApp()([ALERT]);
  expect(schedule).toHaveBeenCalledTimes(1);
});

it('does not cancel an elapsed request that Android has yet to deliver', async () => {
  const { notifications, reconcile } = await createPhone();
  await reconcile([ALERT]);
  await reconcile([], [ALERT.id]);
  expect(notifications.listScheduled()).toEqual([ALERT]);
});

it('does not move a delayed weekly reminder to the next week', async () => {
  const { clock, reconcile, launchApp, schedule } = await createPhone();
  await reconcile([REMINDER]);
  clock.advance(70 * MINUTE_MS);
  await launchApp()([REMINDER]);
  expect(schedule).toHaveBeenCalledTimes(1);
});

it('schedules nothing without the permission', async () => {
  const { notifications, reconcile } = await createPhone();
  await notifications.setPermissions({ status: 'denied' });
  await reconcile([ALERT]);
  expect(notifications.listScheduled()).toEqual([]);
});

it('reports a refused request and schedules the others', async () => {
  const { notifications, reconcile, schedule } = await createPhone();
  schedule.mockRejectedValueOnce(new Error('refused'));
  expect(await reconcile([ALERT, REMINDER])).toBe(false);
  expect(notifications.listScheduled()).toEqual([REMINDER]);
});

it('recovers in the run after a failure', async () => {
  const { notifications, reconcile } = await createPhone();
  jest.spyOn(notifications, 'listScheduledIds').mockRejectedValueOnce(new Error('refused'));
  expect(await Promise.all([reconcile([ALERT]), reconcile([ALERT])])).toEqual([false, true]);
  expect(notifications.listScheduled()).toEqual([ALERT]);
});

it('ends with the requests of the last of two overlapping runs', async () => {
  const { notifications, reconcile } = await createPhone();
  await Promise.all([reconcile([ALERT]), reconcile([REMINDER])]);
  expect(notifications.listScheduled()).toEqual([REMINDER]);
});
