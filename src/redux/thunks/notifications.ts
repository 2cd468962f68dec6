import { notificationsSlice } from '../slices/notifications';
import type { AppThunk } from '../store';

export function refreshNotificationPermissions(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const permissions = await services.notifications.getPermissions();
    dispatch(notificationsSlice.actions.setPermissions(permissions));
  };
}

/** Shows the system's prompt, unless the driver has already answered it. */
export function requestNotificationPermission(): AppThunk {
  return async (dispatch, _getState, { services: { notifications } }) => {
    const { status } = await notifications.getPermissions();
    if (status !== 'undetermined') return;
    await notifications.requestPermission();
    await dispatch(refreshNotificationPermissions());
  };
}

export function requestExactAlarmPermission(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await services.notifications.requestExactAlarmPermission();
    await dispatch(refreshNotificationPermissions());
  };
}
