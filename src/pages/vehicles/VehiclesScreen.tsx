import Add from 'iconsax-react-nativejs/dist/esm/Add';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useAppSelector } from '../../redux/hooks';
import { selectActiveVehicles, selectDefaultVehicle } from '../../redux/selectors/vehicles';
import type { ScreenProps } from '../../routes/RootStackParamList';
import { getSyncBadge, RECORD_ICONS } from '../recordForm/recordAppearance';

export function VehiclesScreen({ navigation }: ScreenProps<'Vehicles'>): ReactElement {
  const { t } = useTranslation();
  const vehicles = useAppSelector(selectActiveVehicles);
  const defaultVehicle = useAppSelector(selectDefaultVehicle);
  const addAction = {
    label: t('vehicles.add'),
    onPress: () => navigation.navigate('VehicleForm', {}),
  };

  return (
    <Screen
      title={t('vehicles.title')}
      footer={vehicles.length > 0 && <Button {...addAction} icon={Add} />}
    >
      {vehicles.length === 0 && (
        <EmptyState
          icon={RECORD_ICONS.vehicle}
          title={t('vehicles.empty.title')}
          message={t('vehicles.empty.message')}
          action={addAction}
        />
      )}
      {vehicles.map((vehicle) => (
        <ListRow
          key={vehicle.id}
          icon={RECORD_ICONS.vehicle}
          title={vehicle.data.name}
          subtitle={vehicle.data.plate}
          badges={[
            vehicle === defaultVehicle
              ? { label: t('vehicles.default'), tone: 'accent' }
              : undefined,
            getSyncBadge(t, vehicle),
          ]}
          onPress={() => navigation.navigate('VehicleForm', { vehicleId: vehicle.id })}
        />
      ))}
    </Screen>
  );
}
