import type { Clock } from '../../src/services/device/core';
import type {
  NotificationChannel,
  NotificationPermissions,
  NotificationRequest,
  Notifications,
} from '../../src/services/device/notifications';
import { getNextDeliveryTime } from './getNextDeliveryTime';
import { createMemoryTable, type Table } from './Table';

type TapData = NotificationRequest['data'];

interface ScheduledNotification {
  request: NotificationRequest;
  deliveryTime: number;
}

interface NotificationState {
  permissions: NotificationPermissions;
  scheduled: ScheduledNotification[];
  launchTap: TapData | null;
}

export interface MemoryNotifications extends Notifications {
  /** The user's answer to the system's permission prompts. */
  promptAnswer: 'granted' | 'denied';
  channelNames: Record<NotificationChannel, string> | null;
  readonly delivered: readonly NotificationRequest[];
  /** Acts as a change in the system settings. */
  setPermissions: (permissions: Partial<NotificationPermissions>) => Promise<void>;
  listScheduled: () => NotificationRequest[];
  /** Appends to `delivered` each request whose trigger the clock has reached. */
  deliverDueNotifications: () => Promise<void>;
  /** Taps a notification while the app is running. */
  tap: (data: TapData) => void;
  /** Taps a notification while the app is closed: the next subscriber receives it. */
  setLaunchTap: (data: TapData) => Promise<void>;
}

const STATE_KEY = 'state';
const INITIAL_STATE: NotificationState = {
  permissions: { status: 'undetermined', canScheduleExactAlarms: true },
  scheduled: [],
  launchTap: null,
};

export function createMemoryNotifications(
  clock: Clock,
  table: Table<NotificationState> = createMemoryTable(),
): MemoryNotifications {
  const tapListeners = new Set<(data: TapData) => void>();
  const delivered: NotificationRequest[] = [];

  function getState(): NotificationState {
    return table.rows.get(STATE_KEY) ?? INITIAL_STATE;
  }

  function updateState(changes: Partial<NotificationState>): Promise<void> {
    return table.write([[STATE_KEY, { ...getState(), ...changes }]]);
  }

  function setPermissions(changes: Partial<NotificationPermissions>): Promise<void> {
    return updateState({ permissions: { ...getState().permissions, ...changes } });
  }

  function listScheduled(): NotificationRequest[] {
    return getState().scheduled.map(({ request }) => request);
  }

  /** Drops a request that has no future delivery, as a phone does. */
  function planDeliveries(requests: NotificationRequest[]): ScheduledNotification[] {
    return requests.flatMap((request) => {
      const deliveryTime = getNextDeliveryTime(request.trigger, clock.now());
      return deliveryTime === null ? [] : [{ request, deliveryTime }];
    });
  }

  async function deliverDueNotifications(): Promise<void> {
    const { scheduled, permissions } = getState();
    const due = scheduled.filter(({ deliveryTime }) => deliveryTime <= clock.now());
    if (due.length === 0) {
      return;
    }
    due.sort((first, second) => first.deliveryTime - second.deliveryTime);
    const dueRequests = due.map(({ request }) => request);
    if (permissions.status === 'granted') {
      delivered.push(...dueRequests);
    }
    const notDue = scheduled.filter((entry) => !due.includes(entry));
    await updateState({ scheduled: [...notDue, ...planDeliveries(dueRequests)] });
  }

  async function replaceRequest(id: string, replacements: NotificationRequest[]): Promise<void> {
    // A phone has already shown a due notification by the time the app cancels it.
    await deliverDueNotifications();
    const others = getState().scheduled.filter(({ request }) => request.id !== id);
    await updateState({ scheduled: [...others, ...planDeliveries(replacements)] });
  }

  const notifications: MemoryNotifications = {
    promptAnswer: 'granted',
    channelNames: null,
    delivered,
    setPermissions,
    listScheduled,
    deliverDueNotifications,
    tap: (data) => tapListeners.forEach((listener) => listener(data)),
    setLaunchTap: (data) => updateState({ launchTap: data }),
    async configureChannels(names) {
      notifications.channelNames = names;
    },
    getPermissions: async () => getState().permissions,
    async requestPermission() {
      if (getState().permissions.status === 'undetermined') {
        await setPermissions({ status: notifications.promptAnswer });
      }
    },
    requestExactAlarmPermission: () =>
      setPermissions({ canScheduleExactAlarms: notifications.promptAnswer === 'granted' }),
    async listScheduledIds() {
      await deliverDueNotifications();
      return listScheduled().map(({ id }) => id);
    },
    schedule: (request) => replaceRequest(request.id, [request]),
    cancel: (id) => replaceRequest(id, []),
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      const { launchTap } = getState();
      if (launchTap) {
        void updateState({ launchTap: null });
        listener(launchTap);
      }
      return () => void tapListeners.delete(listener);
    },
  };
  return notifications;
}
