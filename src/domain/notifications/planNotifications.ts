import { combineDateAndTime, type TimeOfDay } from '../dates';
import { getWarningStartDate } from '../expiries/expiryStatus';
import type { TrackedExpiry } from '../expiries/trackedExpiries';
import type { ReminderRule, StoredRecord } from '../records/recordTypes';

/** iOS silently drops the pending requests beyond this number. */
const MAX_PENDING_COUNT = 64;
/** Always reserved, so that starting a drive never displaces a reminder. */
const DRIVING_SLOT_COUNT = 2;
const EXPIRY_TIME: TimeOfDay = '09:00';

interface DrivingNotification {
  id: string;
  kind: 'driving';
  stage: 'warning' | 'alert';
  epochMs: number;
}

interface ExpiryNotification {
  id: string;
  kind: 'expiry';
  stage: 'warning' | 'due';
  epochMs: number;
  expiry: TrackedExpiry;
}

interface ReminderNotification {
  id: string;
  kind: 'reminder';
  recordType: ReminderRule['recordType'];
  weekday: number;
  time: TimeOfDay;
}

/** The id includes the trigger, so a moved notification is a different one. */
export type PlannedNotification = DrivingNotification | ExpiryNotification | ReminderNotification;

export interface NotificationSources {
  drivingDeadlines: { warningAt: number; alertAt: number } | null;
  expiries: readonly TrackedExpiry[];
  rules: readonly StoredRecord<'reminder_rule'>[];
}

interface NotificationPlan {
  /** In priority order: the 430 rule, expiries by date, reminders. */
  notifications: PlannedNotification[];
  /** Still valid, but their time has passed. Android may yet deliver them, so they must stay. */
  elapsedIds: string[];
  unscheduledRuleIds: string[];
}

function listDrivingNotifications(
  deadlines: NotificationSources['drivingDeadlines'],
): DrivingNotification[] {
  if (!deadlines) return [];
  const { warningAt, alertAt } = deadlines;
  return [
    { id: `driving/alert/${alertAt}`, kind: 'driving', stage: 'alert', epochMs: alertAt },
    { id: `driving/warning/${warningAt}`, kind: 'driving', stage: 'warning', epochMs: warningAt },
  ];
}

function listExpiryNotifications(expiry: TrackedExpiry): ExpiryNotification[] {
  const { id, data } = expiry.record;
  const dates = { warning: getWarningStartDate(data), due: data.dueDate };
  return (['warning', 'due'] as const).map((stage) => ({
    id: `expiry/${id}/${stage}/${dates[stage]}`,
    kind: 'expiry',
    stage,
    epochMs: combineDateAndTime(dates[stage], EXPIRY_TIME),
    expiry,
  }));
}

/** The id omits the rule, so two rules that overlap notify once. */
function listReminderNotifications({
  recordType,
  weekdays,
  time,
}: ReminderRule): ReminderNotification[] {
  return weekdays.map((weekday) => ({
    id: `reminder/${recordType}/${weekday}/${time}`,
    kind: 'reminder',
    recordType,
    weekday,
    time,
  }));
}

/** Takes whole rules, oldest first: a rule that works on only some of its days would mislead. */
function fitRules(
  rules: NotificationSources['rules'],
  slotCount: number,
): Omit<NotificationPlan, 'elapsedIds'> {
  const notifications: PlannedNotification[] = [];
  const unscheduledRuleIds: string[] = [];
  const enabledRules = rules
    .filter(({ data }) => data.enabled)
    .sort((left, right) => left.updatedAt - right.updatedAt);
  for (const rule of enabledRules) {
    const additions = listReminderNotifications(rule.data).filter(
      (addition) => !notifications.some(({ id }) => id === addition.id),
    );
    if (notifications.length + additions.length <= slotCount) {
      notifications.push(...additions);
    } else {
      unscheduledRuleIds.push(rule.id);
    }
  }
  return { notifications, unscheduledRuleIds };
}

/** Every notification that should be pending on the phone at `now`. */
export function planNotifications(sources: NotificationSources, now: number): NotificationPlan {
  const isUpcoming = ({ epochMs }: { epochMs: number }): boolean => epochMs > now;
  const slotCount = MAX_PENDING_COUNT - DRIVING_SLOT_COUNT;
  const driving = listDrivingNotifications(sources.drivingDeadlines);
  const expiries = sources.expiries.flatMap(listExpiryNotifications);
  const upcomingExpiries = expiries
    .filter(isUpcoming)
    .sort((left, right) => left.epochMs - right.epochMs)
    .slice(0, slotCount);
  const reminders = fitRules(sources.rules, slotCount - upcomingExpiries.length);

  return {
    notifications: [...driving.filter(isUpcoming), ...upcomingExpiries, ...reminders.notifications],
    elapsedIds: [...driving, ...expiries].filter((entry) => !isUpcoming(entry)).map(({ id }) => id),
    unscheduledRuleIds: reminders.unscheduledRuleIds,
  };
}
