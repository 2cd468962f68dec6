import { set } from 'date-fns/set';
import { setDay } from 'date-fns/setDay';

import { HOUR_MS } from '../../domain/dates';
import type { NotificationTrigger } from '../device/notifications';

const LEAD_TIME_MS = 5000;
/** Android delivers an inexact alarm within an hour of its time. */
const MAX_DELAY_MS = HOUR_MS;

/** A weekly trigger follows the phone's zone. The window can cross into another week. */
function listNearbyTimes(trigger: NotificationTrigger, now: number): number[] {
  if (trigger.type === 'date') return [trigger.epochMs];
  const time = { hours: trigger.hour, minutes: trigger.minute, seconds: 0, milliseconds: 0 };
  return [now - MAX_DELAY_MS, now + LEAD_TIME_MS].map((epochMs) =>
    set(setDay(epochMs, trigger.weekday), time).getTime(),
  );
}

/** True while replacing a pending request could skip a delivery that the phone is about to make. */
export function isDeliveryImminent(trigger: NotificationTrigger, now: number): boolean {
  return listNearbyTimes(trigger, now).some(
    (epochMs) => epochMs - LEAD_TIME_MS <= now && now <= epochMs + MAX_DELAY_MS,
  );
}
