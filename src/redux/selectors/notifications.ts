import { createSelector } from '@reduxjs/toolkit';

import type { NotificationsState } from '../slices/notifications';
import type { RootState } from '../store';
import { selectRecordsOfType } from './records';

/** Sorted by time of day. */
export const selectReminderRules = createSelector(
  [(state: RootState) => selectRecordsOfType(state, 'reminder_rule')],
  (rules) => [...rules].sort((left, right) => left.data.time.localeCompare(right.data.time)),
);

export function selectNotificationPermissions(state: RootState): NotificationsState['permissions'] {
  return state.notifications.permissions;
}

export function selectSchedulingResult(state: RootState): NotificationsState['scheduling'] {
  return state.notifications.scheduling;
}
