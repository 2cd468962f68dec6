import type { Clock } from '../device/core';
import type {
  NotificationChannel,
  NotificationPermissions,
  NotificationRequest,
  Notifications,
} from '../device/notifications';
import { createLock } from '../storage/createLock';
import { isDeliveryImminent } from './isDeliveryImminent';

interface ExpectedNotifications {
  channelNames: Record<NotificationChannel, string>;
  /** In priority order. */
  requests: NotificationRequest[];
  /** Neither scheduled nor cancelled. */
  elapsedIds: string[];
}

/** Resolves to false if the phone refused a call. The next run repeats that call. */
type Reconcile = (expected: ExpectedNotifications) => Promise<boolean>;

function hasSucceeded(call: Promise<unknown>): Promise<boolean> {
  return call.then(
    () => true,
    () => false,
  );
}

/** Makes the phone's pending notifications match the expected ones, one run at a time. */
export function createReconciler(notifications: Notifications, clock: Clock): Reconcile {
  // Empty at launch, so that every request is scheduled again: Android drops an app's alarms on a
  // force stop or a revoked exact-alarm permission, and still lists their requests.
  const fingerprintsById = new Map<string, string>();
  const lock = createLock();

  async function scheduleIfChanged(
    request: NotificationRequest,
    isPending: boolean,
    permissions: NotificationPermissions,
  ): Promise<void> {
    // An alarm that was set without the exact-alarm permission stays inexact until it is set again.
    const fingerprint = JSON.stringify([request, permissions.canScheduleExactAlarms]);
    const isUnchanged = fingerprintsById.get(request.id) === fingerprint;
    if (isPending && (isUnchanged || isDeliveryImminent(request.trigger, clock.now()))) return;
    await notifications.schedule(request);
    fingerprintsById.set(request.id, fingerprint);
  }

  async function applyChanges(expected: ExpectedNotifications): Promise<boolean> {
    await notifications.configureChannels(expected.channelNames);
    const permissions = await notifications.getPermissions();
    const pendingIds = await notifications.listScheduledIds();
    const validIds = new Set([...expected.requests.map(({ id }) => id), ...expected.elapsedIds]);
    const results: boolean[] = [];

    // Cancelling comes first, so that the phone never holds more than its limit.
    for (const id of pendingIds.filter((pendingId) => !validIds.has(pendingId))) {
      results.push(await hasSucceeded(notifications.cancel(id)));
    }
    // iOS rejects requests until the permission is granted.
    for (const request of permissions.status === 'granted' ? expected.requests : []) {
      const isPending = pendingIds.includes(request.id);
      results.push(await hasSucceeded(scheduleIfChanged(request, isPending, permissions)));
    }
    return results.every(Boolean);
  }

  return (expected) => lock(() => applyChanges(expected)).catch(() => false);
}
