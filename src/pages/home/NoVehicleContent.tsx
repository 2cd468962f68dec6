import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { useAppSelector } from '../../redux/hooks';
import { selectSyncStatus } from '../../redux/selectors/sync';
import { selectAllVehicles } from '../../redux/selectors/vehicles';
import { useRootNavigation } from '../../routes/useRootNavigation';
import { FirstPullState } from '../syncStatus/FirstPullState';
import { NextAction } from './NextAction';
import { StatusCards } from './StatusCards';

/** Home without a vehicle. It waits for the first pull, because the account may already have one. */
export function NoVehicleContent(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useRootNavigation();
  const { hasCompletedFirstPull } = useAppSelector(selectSyncStatus);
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

  return <FirstPullState skeletonHeights={[200, 116, 116]} />;
}
