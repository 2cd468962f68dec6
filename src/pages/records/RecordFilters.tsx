import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { DATED_RECORD_TYPES } from '../../domain/records/recordTypes';
import { useAppSelector } from '../../redux/hooks';
import type { RecordFilter } from '../../redux/selectors/recordDays';
import { selectAllVehicles } from '../../redux/selectors/vehicles';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { getDotColor } from './recordTypeTones';

interface RecordFiltersProps {
  filter: RecordFilter;
  onChange: (filter: RecordFilter) => void;
}

function ChipRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.scroll}>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {children}
      </View>
    </ScrollView>
  );
}

/** The type chips are also the legend of the calendar's dots. */
export function RecordFilters({ filter, onChange }: RecordFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const vehicles = useAppSelector(selectAllVehicles);
  const vehicleOptions = [
    { vehicleId: null, label: t('records.allVehicles') },
    ...vehicles.map(({ id, data: { name, deletedAt } }) => ({
      vehicleId: id,
      label: deletedAt ? t('common.deletedVehicle', { name }) : name,
    })),
  ];

  return (
    <View style={styles.filters}>
      <ChipRow label={t('records.typeFilter')}>
        {[null, ...DATED_RECORD_TYPES].map((type) => {
          const isSelected = type === filter.type;
          const dotColor = type ? getDotColor(colors, type) : undefined;
          return (
            <Chip
              key={type}
              role="radio"
              parent="screen"
              label={t(type ? `records.types.${type}` : 'common.all')}
              dotColor={dotColor && isSelected ? colors.primaryButtonText : dotColor}
              isSelected={isSelected}
              onPress={() => onChange({ ...filter, type })}
            />
          );
        })}
      </ChipRow>
      {vehicles.length > 1 && (
        <ChipRow label={t('common.vehicle')}>
          {vehicleOptions.map(({ vehicleId, label }) => (
            <Chip
              key={vehicleId}
              role="radio"
              parent="screen"
              label={label}
              isSelected={vehicleId === filter.vehicleId}
              onPress={() => onChange({ ...filter, vehicleId })}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: SPACING.smallGap },
  // The chips scroll out to the edges of the screen.
  scroll: { marginHorizontal: -SPACING.screen },
  chips: { flexDirection: 'row', gap: 4, paddingHorizontal: SPACING.screen },
});
