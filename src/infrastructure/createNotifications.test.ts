import * as Expo from 'expo-notifications';

import { createMemoryStorage } from '../../dev/standIns/createMemoryStorage';
import { createNotifications } from './createNotifications';

// jest-expo identifies itself as Expo Go, where importing expo-notifications logs a warning.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications');

const NOW = Date.parse('2027-03-08T08:00:00+09:00');
const ALERT = {
  id: 'drive-alert',
  channel: 'driving',
  title: 'Take a break',
  body: 'You have driven for 4 hours.',
  data: { screen: 'workReport' },
  trigger: { type: 'date', epochMs: NOW + 60_000 },
};

let storage;
let notifications;

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: NOW });
  storage = createMemoryStorage();
  notifications = createNotifications(storage);
});

function getScheduledRequest() {
  return Expo.scheduleNotificationAsync.mock.lastCall[0];
}

describe('schedule', () => {
  it('makes a driving alert time-sensitive and an alarm clock', async () => {
    await notifications.schedule(ALERT);

    expect(getScheduledRequest()).toEqual({
      identifier: 'drive-alert',
      content: {
        title: 'Take a break',
        body: 'You have driven for 4 hours.',
        data: { screen: 'workReport' },
        sound: true,
        interruptionLevel: 'timeSensitive',
      },
      trigger: { type: 'date', date: NOW + 60_000, channelId: 'driving', delivery: 'alarmClock' },
    });
  });

  it('makes an expiry warning an ordinary notification', async () => {
    await notifications.schedule({ ...ALERT, channel: 'expiry' });

    expect(getScheduledRequest()).toMatchObject({
      content: { interruptionLevel: 'active' },
      trigger: { channelId: 'expiry', delivery: 'bestEffort' },
    });
  });

  it.each([
    ['Sunday', 0, 1],
    ['Monday', 1, 2],
    ['Saturday', 6, 7],
  ])('converts %s from weekday %i to %i', async (_name, weekday, expectedWeekday) => {
    const trigger = { type: 'weekly', weekday, hour: 18, minute: 30 };

    await notifications.schedule({ ...ALERT, channel: 'reminder', trigger });

    expect(getScheduledRequest().trigger).toEqual({
      type: 'weekly',
      weekday: expectedWeekday,
      hour: 18,
      minute: 30,
      channelId: 'reminder',
      delivery: 'bestEffort',
    });
  });

  it('replaces a request with nothing when the new date has passed', async () => {
    await notifications.schedule({ ...ALERT, trigger: { type: 'date', epochMs: NOW } });

    expect(Expo.cancelScheduledNotificationAsync).toHaveBeenCalledWith('drive-alert');
    expect(Expo.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it('delays a date within the current second, which iOS would reject', async () => {
    await notifications.schedule({ ...ALERT, trigger: { type: 'date', epochMs: NOW + 300 } });

    expect(getScheduledRequest().trigger.date).toBe(NOW + 2000);
  });
});

it('lists the identifiers of the scheduled requests', async () => {
  Expo.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'drive-alert' }]);

  expect(await notifications.listScheduledIds()).toEqual(['drive-alert']);
});

it('cancels a request by its id', async () => {
  await notifications.cancel('drive-alert');

  expect(Expo.cancelScheduledNotificationAsync).toHaveBeenCalledWith('drive-alert');
});

it('creates each Android channel with its name and importance', async () => {
  await notifications.configureChannels({ driving: '連続運転', expiry: '期限', reminder: '記録' });

  expect(Expo.setNotificationChannelAsync.mock.calls).toEqual([
    ['driving', { name: '連続運転', importance: 7, enableVibrate: true }],
    ['expiry', { name: '期限', importance: 6, enableVibrate: true }],
    ['reminder', { name: '記録', importance: 6, enableVibrate: true }],
  ]);
});

it('shows a notification with sound while the app is open', async () => {
  const [handler] = Expo.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  });
});

describe('permissions', () => {
  beforeEach(() => {
    Expo.getExactAlarmPermissionsAsync.mockResolvedValue({ granted: false });
  });

  it.each([
    ['granted', true],
    ['undetermined', true],
    ['denied', false],
  ])('reports the status %s and the exact alarm permission', async (status, canAskAgain) => {
    Expo.getPermissionsAsync.mockResolvedValue({ status, canAskAgain });

    expect(await notifications.getPermissions()).toEqual({ status, canScheduleExactAlarms: false });
  });

  it('reports undetermined on Android 13 before the first prompt', async () => {
    Expo.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

    expect((await notifications.getPermissions()).status).toBe('undetermined');
  });

  it('reports denied on Android 13 after a refusal and a restart', async () => {
    Expo.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

    await notifications.requestPermission();

    expect((await createNotifications(storage).getPermissions()).status).toBe('denied');
  });

  it('asks iOS for alerts and sounds only', async () => {
    await notifications.requestPermission();

    expect(Expo.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  it('opens the system screen for exact alarms', async () => {
    await notifications.requestExactAlarmPermission();

    expect(Expo.requestExactAlarmPermissionsAsync).toHaveBeenCalledTimes(1);
  });
});

describe('subscribeToTaps', () => {
  const response = { notification: { request: { content: { data: ALERT.data } } } };
  const subscription = { remove: jest.fn() };
  const listener = jest.fn();

  beforeEach(() => {
    Expo.addNotificationResponseReceivedListener.mockReturnValue(subscription);
    Expo.clearLastNotificationResponse.mockImplementation(() =>
      Expo.getLastNotificationResponse.mockReturnValue(null),
    );
  });

  it('reports a tap while the app is running', () => {
    notifications.subscribeToTaps(listener);

    Expo.addNotificationResponseReceivedListener.mock.lastCall[0](response);

    expect(listener.mock.calls).toEqual([[ALERT.data]]);
  });

  it('reports the tap that launched the app once', () => {
    Expo.getLastNotificationResponse.mockReturnValue(response);

    notifications.subscribeToTaps(listener);
    notifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[ALERT.data]]);
  });

  it('removes the native listener on unsubscribe', () => {
    notifications.subscribeToTaps(listener)();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
