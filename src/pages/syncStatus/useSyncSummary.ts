import type { Icon } from 'iconsax-react-nativejs';
import CloudChange from 'iconsax-react-nativejs/dist/esm/CloudChange';
import Cloud from 'iconsax-react-nativejs/dist/esm/Cloud';
import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import { useTranslation } from 'react-i18next';

import { toInstant } from '../../domain/dates';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppSelector } from '../../redux/hooks';
import {
  selectPendingCount,
  selectRejectedRecords,
  selectSyncStatus,
} from '../../redux/selectors/sync';
import type { Tone } from '../../theme/colors';

interface SyncSummary {
  state: 'rejected' | 'pending' | 'offline' | 'failed' | 'synced';
  icon: Icon;
  tone: Tone;
  title: string;
  subtitle: string;
  lastSyncText: string;
}

/** The most important fact about sync, in the driver's words. */
export function useSyncSummary(): SyncSummary {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const { isOnline, errorCode, lastSyncedAt } = useAppSelector(selectSyncStatus);
  const pendingCount = useAppSelector(selectPendingCount);
  const rejectedCount = useAppSelector(selectRejectedRecords).length;
  const lastSyncText =
    lastSyncedAt === null
      ? t('syncStatus.neverSynced')
      : t('syncStatus.lastSynced', { time: formatDateTime(toInstant(lastSyncedAt)) });
  const unsent = { subtitle: t('syncStatus.savedOnPhone'), lastSyncText };

  if (rejectedCount > 0) {
    const title = t('syncStatus.rejected', { count: rejectedCount });
    return { ...unsent, state: 'rejected', icon: CloudCross, tone: 'danger', title };
  }
  if (pendingCount > 0) {
    const title = t('syncStatus.pending', { count: pendingCount });
    return { ...unsent, state: 'pending', icon: CloudChange, tone: 'neutral', title };
  }
  if (!isOnline) {
    return {
      state: 'offline',
      icon: CloudCross,
      tone: 'neutral',
      title: t('syncStatus.offline'),
      subtitle: t('syncStatus.worksOffline'),
      lastSyncText,
    };
  }
  const idle = { subtitle: lastSyncText, lastSyncText };
  if (errorCode) {
    return {
      ...idle,
      state: 'failed',
      icon: CloudCross,
      tone: 'warning',
      title: t('syncStatus.failed'),
    };
  }
  return {
    ...idle,
    state: 'synced',
    icon: Cloud,
    tone: 'success',
    title: t('syncStatus.synced'),
  };
}
