import type { TFunction } from 'i18next';

import { EXPIRY_RULES } from '../../domain/expiries/expiryStatus';
import type { PlannedNotification } from '../../domain/notifications/planNotifications';
import type { Formatter } from '../../i18n/createFormatter';
import type { NotificationRequest } from '../device/notifications';

/** Adds the text in the driver's language, and the `data` that a tap reports. */
export function buildNotificationRequest(
  notification: PlannedNotification,
  t: TFunction,
  { formatDate, joinParts }: Formatter,
): NotificationRequest {
  const { id, kind } = notification;
  switch (kind) {
    case 'driving':
      return {
        id,
        channel: kind,
        title: t(`notifications.driving.${notification.stage}.title`),
        body: t(`notifications.driving.${notification.stage}.body`),
        trigger: { type: 'date', epochMs: notification.epochMs },
        data: { kind },
      };
    case 'expiry': {
      const { record, vehicleName } = notification.expiry;
      const dueDate = formatDate(record.data.dueDate, 'withYear');
      return {
        id,
        channel: kind,
        title: t(`notifications.expiry.${notification.stage}`, {
          name: t(`expiries.kinds.${record.data.kind}`),
          dayCount: EXPIRY_RULES[record.data.kind].warningDayCount,
        }),
        body: joinParts(vehicleName, t('expiries.dueOn', { date: dueDate })),
        trigger: { type: 'date', epochMs: notification.epochMs },
        data: { kind, expiryId: record.id },
      };
    }
    case 'reminder': {
      const { recordType, weekday, time } = notification;
      return {
        id,
        channel: kind,
        title: t(`notifications.reminder.${recordType}.title`),
        body: t(`notifications.reminder.${recordType}.body`),
        trigger: {
          type: 'weekly',
          weekday,
          hour: Number(time.slice(0, 2)),
          minute: Number(time.slice(3)),
        },
        data: { kind, recordType },
      };
    }
  }
}
