import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NotificationPermissions } from '../../services/device/notifications';

interface SchedulingResult {
  /** Reminder rules that did not fit within the phone's limit of pending notifications. */
  unscheduledRuleIds: string[];
  /** True when the phone refused a request in the last reconciliation. */
  hasFailure: boolean;
}

export interface NotificationsState {
  /** Null until they have been read from the phone. */
  permissions: NotificationPermissions | null;
  scheduling: SchedulingResult;
}

const initialState: NotificationsState = {
  permissions: null,
  scheduling: { unscheduledRuleIds: [], hasFailure: false },
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    setPermissions(state, { payload }: PayloadAction<NotificationPermissions>) {
      state.permissions = payload;
    },
    setSchedulingResult(state, { payload }: PayloadAction<SchedulingResult>) {
      state.scheduling = payload;
    },
  },
});
