import * as ExpoNotifications from 'expo-notifications';

import type { KeyValueStorage } from '../services/device/core';
import type {
  NotificationChannel,
  NotificationPermissions,
  NotificationRequest,
  Notifications,
} from '../services/device/notifications';

const { AndroidImportance, SchedulableTriggerInputTypes } = ExpoNotifications;

const PERMISSION_REQUESTED_KEY = 'notificationPermissionRequested';

// iOS truncates a trigger's date to whole seconds, and rejects it unless it is still in the future.
const MIN_LEAD_TIME_MS = 2000;

const CHANNELS: [NotificationChannel, ExpoNotifications.AndroidImportance][] = [
  ['driving', AndroidImportance.MAX],
  ['expiry', AndroidImportance.HIGH],
  ['reminder', AndroidImportance.HIGH],
];

function toExpoTrigger({
  channel,
  trigger,
}: NotificationRequest): ExpoNotifications.NotificationTriggerInput {
  const androidOptions = {
    channelId: channel,
    delivery: channel === 'driving' ? 'alarmClock' : 'bestEffort',
  } as const;
  if (trigger.type === 'date') {
    const date = Math.max(trigger.epochMs, Date.now() + MIN_LEAD_TIME_MS);
    return { type: SchedulableTriggerInputTypes.DATE, date, ...androidOptions };
  }
  return {
    type: SchedulableTriggerInputTypes.WEEKLY,
    // Expo numbers weekdays from 1, which is Sunday.
    weekday: trigger.weekday + 1,
    hour: trigger.hour,
    minute: trigger.minute,
    ...androidOptions,
  };
}

async function scheduleNotification(request: NotificationRequest): Promise<void> {
  const { id, channel, title, body, data, trigger } = request;
  if (trigger.type === 'date' && trigger.epochMs <= Date.now()) {
    await ExpoNotifications.cancelScheduledNotificationAsync(id);
    return;
  }
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data,
      sound: true,
      interruptionLevel: channel === 'driving' ? 'timeSensitive' : 'active',
    },
    trigger: toExpoTrigger(request),
  });
}

function subscribeToTaps(listener: (data: Record<string, unknown>) => void): () => void {
  function reportTap({ notification }: ExpoNotifications.NotificationResponse): void {
    // Expo keeps the last response, which the next subscriber would take for a launch tap.
    ExpoNotifications.clearLastNotificationResponse();
    listener(notification.request.content.data ?? {});
  }

  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) {
    reportTap(launchResponse);
  }
  return () => subscription.remove();
}

export function createNotifications(storage: KeyValueStorage): Notifications {
  // Without a handler, a notification that fires while the app is open is not shown.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  async function getPermissionStatus(): Promise<NotificationPermissions['status']> {
    const { status, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
    // Android 13 and later give the same answer before the first prompt as after one refusal.
    if (status === 'denied' && canAskAgain) {
      return (await storage.getItem(PERMISSION_REQUESTED_KEY)) ? 'denied' : 'undetermined';
    }
    return status;
  }

  return {
    async configureChannels(names) {
      for (const [channel, importance] of CHANNELS) {
        await ExpoNotifications.setNotificationChannelAsync(channel, {
          name: names[channel],
          importance,
          enableVibrate: true,
        });
      }
    },
    getPermissions: async () => ({
      status: await getPermissionStatus(),
      canScheduleExactAlarms: (await ExpoNotifications.getExactAlarmPermissionsAsync()).granted,
    }),
    async requestPermission() {
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      await ExpoNotifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
    },
    async requestExactAlarmPermission() {
      await ExpoNotifications.requestExactAlarmPermissionsAsync();
    },
    async listScheduledIds() {
      const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
      return requests.map(({ identifier }) => identifier);
    },
    schedule: scheduleNotification,
    cancel: (id) => ExpoNotifications.cancelScheduledNotificationAsync(id),
    subscribeToTaps,
  };
}
