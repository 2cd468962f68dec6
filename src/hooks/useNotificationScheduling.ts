import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { shallowEqual } from 'react-redux';

import {
  planNotifications,
  type NotificationSources,
} from '../domain/notifications/planNotifications';
import { useFormatter } from '../i18n/useFormatter';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { selectDrivingDeadlines } from '../redux/selectors/driving';
import { selectTrackedExpiries } from '../redux/selectors/expiries';
import {
  selectNotificationPermissions,
  selectReminderRules,
} from '../redux/selectors/notifications';
import { notificationsSlice } from '../redux/slices/notifications';
import {
  refreshNotificationPermissions,
  requestNotificationPermission,
} from '../redux/thunks/notifications';
import { buildNotificationRequest } from '../services/notifications/buildNotificationRequest';
import { createReconciler } from '../services/notifications/createReconciler';
import { useServices } from './useServices';

/**
 * Keeps the phone's pending notifications equal to the plan. The store holds no records while
 * nobody is signed in, so the end of a session cancels everything.
 */
export function useNotificationScheduling(): void {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { notifications, clock } = useServices();
  const dispatch = useAppDispatch();
  const [reconcile] = useState(() => createReconciler(notifications, clock));
  const permissions = useAppSelector(selectNotificationPermissions);
  const expiries = useAppSelector(selectTrackedExpiries);
  const rules = useAppSelector(selectReminderRules);
  const drivingDeadlines = useAppSelector(
    (state): NotificationSources['drivingDeadlines'] => selectDrivingDeadlines(state, clock.now()),
    shallowEqual,
  );

  // Each read stores a new object, so a return to the foreground also reconciles.
  useEffect(() => {
    void dispatch(refreshNotificationPermissions());
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void dispatch(refreshNotificationPermissions());
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    if (!permissions) return;
    const plan = planNotifications({ drivingDeadlines, expiries, rules }, clock.now());
    const requests = plan.notifications.map((entry) =>
      buildNotificationRequest(entry, t, formatter),
    );
    const channelNames = t('notifications.channels', { returnObjects: true });

    void reconcile({ channelNames, requests, elapsedIds: plan.elapsedIds }).then(
      async (isComplete) => {
        const result = { unscheduledRuleIds: plan.unscheduledRuleIds, hasFailure: !isComplete };
        dispatch(notificationsSlice.actions.setSchedulingResult(result));
        // The prompt waits for a reason to notify, which on a second phone arrives by sync.
        if (requests.length > 0) await dispatch(requestNotificationPermission());
      },
    );
  }, [clock, dispatch, drivingDeadlines, expiries, formatter, permissions, reconcile, rules, t]);
}
