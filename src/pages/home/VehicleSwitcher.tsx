import ArrowDown2 from 'iconsax-react-nativejs/dist/esm/ArrowDown2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { OptionList } from '../../components/OptionList';
import { PlateBadge } from '../../components/PlateBadge';
import { PressableScale } from '../../components/PressableScale';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  SELECTED_VEHICLE_KEY,
  selectActiveVehicles,
  selectCurrentVehicle,
} from '../../redux/selectors/vehicles';
import { setLocalValue } from '../../redux/thunks/localValues';
import { useRootNavigation } from '../../routes/useRootNavigation';
import { SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

/** The current vehicle's plate, which opens the list of vehicles. */
export function VehicleSwitcher(): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const toast = useToast();
  const navigation = useRootNavigation();
  const vehicles = useAppSelector(selectActiveVehicles);
  const currentVehicle = useAppSelector(selectCurrentVehicle);
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  if (!currentVehicle) return null;

  return (
    <>
      <PressableScale
        label={t('home.switchVehicle', { plate: currentVehicle.data.plate })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <PlateBadge plate={currentVehicle.data.plate} />
        <ArrowDown2 size={16} color={colors.textSecondary} />
      </PressableScale>
      {isOpen && (
        <BottomSheet title={t('home.chooseVehicle')} onClose={() => setIsOpen(false)}>
          <OptionList
            label={t('home.chooseVehicle')}
            options={vehicles.map(({ id, data }) => ({
              value: id,
              label: data.name,
              description: data.plate,
            }))}
            value={currentVehicle.id}
            onChange={(vehicleId) => {
              setIsOpen(false);
              dispatch(setLocalValue(SELECTED_VEHICLE_KEY, vehicleId)).catch(toast.showError);
            }}
          />
          <Button
            label={t('home.manageVehicles')}
            variant="secondary"
            onPress={() => {
              setIsOpen(false);
              navigation.navigate('Vehicles');
            }}
          />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 6,
    minHeight: SIZE.touchTarget,
  },
});
