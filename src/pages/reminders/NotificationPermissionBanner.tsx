import NotificationBing from 'iconsax-react-nativejs/dist/esm/NotificationBing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useNotificationPermissions } from '../../hooks/useNotificationPermissions';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { useAppSelector } from '../../redux/hooks';
import { selectSchedulingResult } from '../../redux/selectors/notifications';

interface NotificationPermissionBannerProps {
  /** With `driving`, the banner is about the two alerts of the 430 rule only. */
  purpose?: 'all' | 'driving';
}

/** The most serious reason why a notification would not arrive on time, with its fix. */
export function NotificationPermissionBanner({
  purpose = 'all',
}: NotificationPermissionBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const toast = useToast();
  const { permissions, requestIfUndetermined, requestExactAlarms } = useNotificationPermissions();
  const { hasFailure, unscheduledRuleIds } = useAppSelector(selectSchedulingResult);

  function renderBanner(
    cause: 'off' | 'inexact',
    label: string,
    fix: () => Promise<void>,
  ): ReactElement {
    return (
      <Banner
        tone="warning"
        icon={NotificationBing}
        title={t(`notifications.banner.${cause}.title`)}
        message={t(`notifications.banner.${cause}.${purpose}`)}
        action={{ label, onPress: () => void fix().catch(toast.showError) }}
      />
    );
  }

  if (permissions?.status === 'denied') {
    return renderBanner('off', t('common.openSystemSettings'), systemSettings.openAppSettings);
  }
  if (permissions?.status === 'undetermined' && purpose === 'driving') {
    return renderBanner('off', t('notifications.banner.off.allow'), requestIfUndetermined);
  }
  if (permissions?.status !== 'granted') return null;
  if (hasFailure || (purpose === 'all' && unscheduledRuleIds.length > 0)) {
    const cause = hasFailure ? 'failed' : 'overLimit';
    return (
      <Banner
        tone="warning"
        title={t(`notifications.banner.${cause}.title`)}
        message={t(`notifications.banner.${cause}.message`)}
      />
    );
  }
  if (permissions.canScheduleExactAlarms) return null;
  return renderBanner('inexact', t('notifications.banner.inexact.allow'), requestExactAlarms);
}
