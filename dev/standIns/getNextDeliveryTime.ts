import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';
import { setDay } from 'date-fns/setDay';

import type { NotificationTrigger } from '../../src/services/device/notifications';

/** The first time after `now` at which `trigger` fires, or null if there is none. */
export function getNextDeliveryTime(trigger: NotificationTrigger, now: number): number | null {
  if (trigger.type === 'date') {
    return trigger.epochMs > now ? trigger.epochMs : null;
  }
  const timeThisWeek = set(setDay(now, trigger.weekday), {
    hours: trigger.hour,
    minutes: trigger.minute,
    seconds: 0,
    milliseconds: 0,
  }).getTime();
  return timeThisWeek > now ? timeThisWeek : addDays(timeThisWeek, 7).getTime();
}
