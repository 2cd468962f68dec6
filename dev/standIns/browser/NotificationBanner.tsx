import { useEffect, useState, type ReactElement } from 'react';

import type { NotificationRequest } from '../../../src/services/device/notifications';
import type { MemoryNotifications } from '../createMemoryNotifications';

const POLL_INTERVAL_MS = 250;

interface NotificationBannerProps {
  notifications: MemoryNotifications;
}

/** Delivers notifications by the page's clock, and shows the newest until it is tapped or closed. */
export function NotificationBanner({
  notifications,
}: NotificationBannerProps): ReactElement | null {
  const [deliveredCount, setDeliveredCount] = useState(0);
  const [closedCount, setClosedCount] = useState(0);

  useEffect(() => {
    const timer = setInterval(async () => {
      await notifications.deliverDueNotifications();
      setDeliveredCount(notifications.delivered.length);
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [notifications]);

  const request = notifications.delivered[deliveredCount - 1];
  if (!request || closedCount === deliveredCount) {
    return null;
  }

  function openNotification({ data }: NotificationRequest): void {
    setClosedCount(deliveredCount);
    notifications.tap(data);
  }

  return (
    <aside className="notification" aria-label="System notification">
      <button data-testid="system-notification" onClick={() => openNotification(request)}>
        <strong>{request.title}</strong>
        {request.body}
      </button>
      <button aria-label="Dismiss notification" onClick={() => setClosedCount(deliveredCount)}>
        ×
      </button>
    </aside>
  );
}
