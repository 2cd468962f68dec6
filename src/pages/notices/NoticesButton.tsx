import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { useAppSelector } from '../../redux/hooks';
import { useListNoticesQuery } from '../../redux/noticesApi';
import { selectSyncStatus } from '../../redux/selectors/sync';
import { useRootNavigation } from '../../routes/useRootNavigation';

/** The bell on Home. Its count is refreshed on reconnect and on each return to the foreground. */
export function NoticesButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isOnline = useAppSelector((state) => selectSyncStatus(state).isOnline);
  const { data: notices = [], refetch } = useListNoticesQuery();
  const unreadCount = notices.filter(({ readAt }) => !readAt).length;

  useEffect(() => {
    if (!isOnline) return undefined;
    void refetch();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [isOnline, refetch]);

  return (
    <IconButton
      label={unreadCount > 0 ? t('notices.openWithUnread', { unreadCount }) : t('notices.title')}
      icon={Notification}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notices')}
    />
  );
}
