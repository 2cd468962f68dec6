import { useEffect } from 'react';

import { useNotificationScheduling } from '../hooks/useNotificationScheduling';
import { useServices } from '../hooks/useServices';
import { useAppStore } from '../redux/hooks';
import { selectSessionStatus } from '../redux/selectors/session';
import { openNotificationTarget } from './openNotificationTarget';
import { useRootNavigation } from './useRootNavigation';

/** Schedules notifications and follows taps on them. It must render after the root navigator. */
export function NotificationEffects(): null {
  const { notifications, clock } = useServices();
  const navigation = useRootNavigation();
  const store = useAppStore();
  useNotificationScheduling();

  useEffect(
    () =>
      notifications.subscribeToTaps((data) => {
        const state = store.getState();
        if (selectSessionStatus(state) !== 'signedIn') return;
        openNotificationTarget(navigation, data, state, clock.now());
      }),
    [clock, navigation, notifications, store],
  );

  return null;
}
