import { useMemo } from 'react';

import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { selectNotificationPermissions } from '../redux/selectors/notifications';
import {
  requestExactAlarmPermission,
  requestNotificationPermission,
} from '../redux/thunks/notifications';
import type { NotificationPermissions } from '../services/device/notifications';

interface NotificationPermissionControls {
  /** Read at launch and on each return to the foreground. Null until then. */
  permissions: NotificationPermissions | null;
  /** Shows the system's prompt, unless the driver has already answered it. */
  requestIfUndetermined: () => Promise<void>;
  requestExactAlarms: () => Promise<void>;
}

export function useNotificationPermissions(): NotificationPermissionControls {
  const dispatch = useAppDispatch();
  const permissions = useAppSelector(selectNotificationPermissions);
  const actions = useMemo(
    () => ({
      requestIfUndetermined: () => dispatch(requestNotificationPermission()),
      requestExactAlarms: () => dispatch(requestExactAlarmPermission()),
    }),
    [dispatch],
  );
  return { permissions, ...actions };
}
