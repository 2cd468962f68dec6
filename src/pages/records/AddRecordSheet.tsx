import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { BadgeProps } from '../../components/Badge';
import { BottomSheet } from '../../components/BottomSheet';
import { Chip, ChipGroup } from '../../components/Chip';
import { PickerButton } from '../../components/form/PickerButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { combineDateAndTime, getJapanDate, type IsoDate } from '../../domain/dates';
import { DAY_STEPS, isStepDone, type DayStep } from '../../domain/workDay/workDay';
import { useToday } from '../../hooks/useNow';
import { useFormatter } from '../../i18n/useFormatter';
import { useAppSelector } from '../../redux/hooks';
import { selectAllVehicles } from '../../redux/selectors/vehicles';
import { selectWorkDay } from '../../redux/selectors/workDay';
import { openDayStep } from '../../routes/openDayStep';
import { useRootNavigation } from '../../routes/useRootNavigation';
import { SPACING } from '../../theme/metrics';
import { DAY_STEP_ICONS, RECORD_ICONS } from '../recordForm/recordAppearance';

export interface AddTarget {
  vehicleId: string;
  date: IsoDate;
}

interface AddRecordSheetProps {
  initialTarget: AddTarget;
  onClose: () => void;
}

/** Opens a form for today or a past day. A record that exists already is opened instead. */
export function AddRecordSheet({ initialTarget, onClose }: AddRecordSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useRootNavigation();
  const today = useToday();
  const [date, setDate] = useState(initialTarget.date);
  const [vehicleId, setVehicleId] = useState(initialTarget.vehicleId);
  const day = useAppSelector((state) => selectWorkDay(state, vehicleId, date), shallowEqual);
  const vehicles = useAppSelector(selectAllVehicles).filter(
    ({ id, data }) => !data.deletedAt || id === initialTarget.vehicleId,
  );

  function getStepBadge(step: DayStep): BadgeProps | undefined {
    if (isStepDone(day, step)) return { label: t('home.recorded'), tone: 'success' };
    return day[step] ? { label: t('home.inProgress'), tone: 'accent' } : undefined;
  }

  return (
    <BottomSheet title={t('records.add.title')} onClose={onClose}>
      <PickerButton
        label={t('common.date')}
        mode="date"
        text={formatDate(date, 'full')}
        pickerValue={combineDateAndTime(date, '12:00')}
        maximum={combineDateAndTime(today, '23:59')}
        onPick={(epochMs) => setDate(getJapanDate(epochMs))}
      />
      {vehicles.length > 1 && (
        <View role="radiogroup" aria-label={t('common.vehicle')}>
          <ChipGroup>
            {vehicles.map(({ id, data }) => (
              <Chip
                key={id}
                role="radio"
                label={data.name}
                isSelected={id === vehicleId}
                onPress={() => setVehicleId(id)}
              />
            ))}
          </ChipGroup>
        </View>
      )}
      <View style={styles.rows}>
        <ListGroup>
          {DAY_STEPS.map((step) => (
            <ListRow
              key={step}
              icon={DAY_STEP_ICONS[step]}
              title={t(`home.steps.${step}.title`)}
              badges={[getStepBadge(step)]}
              onPress={() => {
                onClose();
                openDayStep(navigation, day, step);
              }}
            />
          ))}
          <ListRow
            icon={RECORD_ICONS.accident}
            tone="danger"
            title={t('common.recordTypes.accident')}
            onPress={() => {
              onClose();
              navigation.navigate('Accident', { date, vehicleId });
            }}
          />
        </ListGroup>
      </View>
    </BottomSheet>
  );
}

// A row has padding of its own, which would indent it from the date above.
const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACING.gap } });
