import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { ErrorState } from '../../components/ErrorState';
import { Skeleton } from '../../components/Skeleton';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectSyncStatus } from '../../redux/selectors/sync';
import { selectAllVehicles } from '../../redux/selectors/vehicles';
import { syncNow } from '../../redux/thunks/sync';
import { useRootNavigation } from '../../routes/useRootNavigation';
import { NextAction } from './NextAction';
import { StatusCards } from './StatusCards';

/** Home without a vehicle. It waits for the first pull, because the account may already have one. */
export function NoVehicleContent(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useRootNavigation();
  const dispatch = useAppDispatch();
  const { hasCompletedFirstPull, isOnline, isSyncing, errorCode } =
    useAppSelector(selectSyncStatus);
  const hasDeletedVehicles = useAppSelector(selectAllVehicles).length > 0;
  const isNewAccount = hasCompletedFirstPull && !hasDeletedVehicles;

  useEffect(() => {
    if (isNewAccount) navigate('VehicleSetup');
  }, [isNewAccount, navigate]);

  if (hasCompletedFirstPull) {
    return (
      <>
        <Card>
          <NextAction
            caption={t('home.setup.caption')}
            prompt={t('home.setup.prompt')}
            action={{ label: t('home.setup.action'), onPress: () => navigate('VehicleSetup') }}
          />
        </Card>
        <StatusCards day={undefined} />
      </>
    );
  }

  if (isOnline && !errorCode) return <Skeleton heights={[200, 116, 116]} />;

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
