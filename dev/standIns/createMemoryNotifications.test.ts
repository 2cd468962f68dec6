import { createMemoryClock } from './createMemoryClock';
import { createMemoryNotifications } from './createMemoryNotifications';

// Weekly triggers are in the phone's time zone, so these dates are local.
const MONDAY_NOON = new Date(2027, 2, 8, 12).getTime();
const MONDAY_EVENING = new Date(2027, 2, 8, 18).getTime();
const NEXT_MONDAY_EVENING = new Date(2027, 2, 15, 18).getTime();

const CONTENT = { id: 'first', channel: 'reminder', title: 'Title', body: 'Body', data: {} };
const DATE_REQUEST = { ...CONTENT, trigger: { type: 'date', epochMs: MONDAY_EVENING } };
const WEEKLY_REQUEST = { ...CONTENT, trigger: { type: 'weekly', weekday: 1, hour: 18, minute: 0 } };

let clock;
let notifications;

beforeEach(async () => {
  clock = createMemoryClock(MONDAY_NOON);
  notifications = createMemoryNotifications(clock);
  await notifications.requestPermission();
});

async function countDeliveredAt(epochMs) {
  clock.setNow(epochMs);
  await notifications.deliverDueNotifications();
  return notifications.delivered.length;
}

it('delivers a date trigger once, at its time', async () => {
  await notifications.schedule(DATE_REQUEST);

  expect(await countDeliveredAt(MONDAY_EVENING - 1)).toBe(0);
  expect(await countDeliveredAt(MONDAY_EVENING)).toBe(1);
  expect(await countDeliveredAt(NEXT_MONDAY_EVENING)).toBe(1);
});

it('delivers a weekly trigger each week', async () => {
  await notifications.schedule(WEEKLY_REQUEST);

  expect(await countDeliveredAt(MONDAY_EVENING)).toBe(1);
  expect(await countDeliveredAt(NEXT_MONDAY_EVENING - 1)).toBe(1);
  expect(await countDeliveredAt(NEXT_MONDAY_EVENING)).toBe(2);
});

it('delivers nothing without permission', async () => {
  await notifications.schedule(DATE_REQUEST);
  await notifications.setPermissions({ status: 'denied' });

  expect(await countDeliveredAt(MONDAY_EVENING)).toBe(0);
});

it('drops a request whose date has passed', async () => {
  clock.setNow(MONDAY_EVENING);

  await notifications.schedule(DATE_REQUEST);

  expect(await notifications.listScheduledIds()).toEqual([]);
});

it('replaces a request that has the same id', async () => {
  await notifications.schedule(DATE_REQUEST);

  await notifications.schedule(WEEKLY_REQUEST);

  expect(notifications.listScheduled()).toEqual([WEEKLY_REQUEST]);
});

it('delivers a request that was due before the app cancelled it', async () => {
  await notifications.schedule(DATE_REQUEST);
  clock.setNow(MONDAY_EVENING);

  await notifications.cancel(DATE_REQUEST.id);

  expect(notifications.delivered).toEqual([DATE_REQUEST]);
});

it('reports a launch tap to the first subscriber only', async () => {
  const listener = jest.fn();
  await notifications.setLaunchTap({ screen: 'inspection' });

  notifications.subscribeToTaps(listener);
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ screen: 'inspection' }]]);
});
