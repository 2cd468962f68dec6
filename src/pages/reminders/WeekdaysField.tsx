import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip, ChipGroup } from '../../components/Chip';
import { FieldFrame, type FieldProps } from '../../components/form/FieldFrame';
import { PressableScale } from '../../components/PressableScale';
import { useFormatter } from '../../i18n/useFormatter';
import { findWeekdayPreset, formatWeekday, WEEKDAY_PRESETS, WEEKDAYS } from '../../i18n/weekdays';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SIZE, SPACING } from '../../theme/metrics';

const CELL_PADDING = 2;
/** The width of a screen whose card fits the seven touch targets in one row. */
const SINGLE_ROW_WIDTH =
  WEEKDAYS.length * SIZE.touchTarget + 2 * (SPACING.screen + SPACING.card - CELL_PADDING);
const MAX_SINGLE_ROW_FONT_SCALE = 1.2;

/** The form value is a sorted list of weekdays, where 0 is Sunday. */
export function WeekdaysField(fieldProps: FieldProps): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const [{ value }, , { setValue }] = useField<readonly number[]>(fieldProps.name);
  const isSingleRow = width >= SINGLE_ROW_WIDTH && fontScale <= MAX_SINGLE_ROW_FONT_SCALE;

  function toggleWeekday(weekday: number): void {
    const weekdays = value.includes(weekday)
      ? value.filter((other) => other !== weekday)
      : [...value, weekday].sort();
    void setValue(weekdays);
  }

  return (
    <FieldFrame {...fieldProps}>
      <View role="group" aria-label={fieldProps.label} style={styles.days}>
        {WEEKDAYS.map((weekday) => {
          const label = formatWeekday(formatter, weekday);
          const isSelected = value.includes(weekday);
          return (
            <PressableScale
              key={weekday}
              label={label}
              role="checkbox"
              aria-checked={isSelected}
              onPress={() => toggleWeekday(weekday)}
              style={[styles.cell, isSingleRow ? styles.singleRowCell : styles.wrappedCell]}
            >
              <View style={[styles.day, isSelected && styles.selectedDay]}>
                <AppText
                  variant="label"
                  tone="neutral"
                  align="center"
                  style={isSelected && styles.selectedLabel}
                >
                  {label}
                </AppText>
              </View>
            </PressableScale>
          );
        })}
      </View>
      <ChipGroup>
        {WEEKDAY_PRESETS.map((preset) => (
          <Chip
            key={preset.name}
            role="radio"
            label={t(`reminders.presets.${preset.name}`)}
            isSelected={preset === findWeekdayPreset(value)}
            onPress={() => void setValue(preset.weekdays)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    days: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      marginHorizontal: -CELL_PADDING,
      marginBottom: 4,
    },
    cell: { padding: CELL_PADDING },
    singleRowCell: { flex: 1 },
    wrappedCell: { width: '25%' },
    day: {
      minHeight: 48,
      justifyContent: 'center',
      borderRadius: RADIUS.icon,
      backgroundColor: colors.inputBackground,
    },
    selectedDay: { backgroundColor: colors.primaryButton },
    selectedLabel: { color: colors.primaryButtonText },
  }),
);
