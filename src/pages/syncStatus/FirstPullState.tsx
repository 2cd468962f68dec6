import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../components/ErrorState';
import { Skeleton } from '../../components/Skeleton';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectSyncStatus } from '../../redux/selectors/sync';
import { syncNow } from '../../redux/thunks/sync';

/** Stands in for a screen's content until this phone has pulled the account's records once. */
export function FirstPullState({
  skeletonHeights,
}: {
  skeletonHeights: readonly number[];
}): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isOnline, isSyncing, errorCode } = useAppSelector(selectSyncStatus);

  if (isOnline && !errorCode) return <Skeleton heights={skeletonHeights} />;

  return (
    <ErrorState
      title={t('home.firstPull.failed')}
      error={{ code: errorCode ?? 'network' }}
      isRetrying={isSyncing}
      // A failure updates `errorCode`, which this component shows.
      onRetry={() => void dispatch(syncNow()).catch(() => undefined)}
    />
  );
}
