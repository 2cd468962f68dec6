import Warning2 from 'iconsax-react-nativejs/dist/esm/Warning2';
import { createContext, useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { AppText } from '../../components/AppText';
import { PressableScale } from '../../components/PressableScale';
import type { IsoDate } from '../../domain/dates';
import type { RecordDay } from '../../domain/recordList/recordDays';
import { useFormatter } from '../../i18n/useFormatter';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SIZE } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { getDotColor } from './recordTypeTones';

/** Seven columns leave no room for larger text. */
export const MAX_CALENDAR_FONT_SCALE = 1.3;

const CIRCLE_SIZE = 32;
const DOT_SIZE = 6;

export interface CalendarState {
  days: readonly RecordDay[];
  selectedDate: IsoDate;
  /** In Japan. The library's own `today` follows the phone's time zone. */
  today: IsoDate;
  onSelect: (date: IsoDate) => void;
}

export const CalendarStateContext = createContext<CalendarState | null>(null);

export function CalendarDay({ date: dateData }: { date?: DateData }): ReactElement | null {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const calendar = useContext(CalendarStateContext);
  if (!calendar || !dateData) return null;

  const date = dateData.dateString;
  const { types = [], hasWarning = false } = calendar.days.find((day) => day.date === date) ?? {};
  const isSelected = date === calendar.selectedDate;
  const isToday = date === calendar.today;
  const isDisabled = date > calendar.today && types.length === 0;
  const label = [
    formatDate(date),
    isToday && t('common.today'),
    ...types.map((type) => t(`common.recordTypes.${type}`)),
    hasWarning && t('records.hasWarning'),
  ];

  return (
    <PressableScale
      label={label.filter(Boolean).join(', ')}
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => calendar.onSelect(date)}
      style={[styles.day, isDisabled && styles.disabled]}
    >
      {/* Flattened while it has no fill, the circle would come back as a square on Android. */}
      <View
        collapsable={false}
        style={[styles.circle, isToday && styles.today, isSelected && styles.selected]}
      >
        <AppText
          variant={isToday || isSelected ? 'bodyStrong' : 'body'}
          tone={isToday ? 'accent' : undefined}
          maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
          style={isSelected && styles.selectedText}
        >
          {dateData.day}
        </AppText>
        {hasWarning && (
          <View style={styles.warning}>
            <Warning2 size={13} variant="Bold" color={colors.tones.danger.text} />
          </View>
        )}
      </View>
      <View style={styles.dots}>
        {types.map((type) => (
          <View key={type} style={[styles.dot, { backgroundColor: getDotColor(colors, type) }]} />
        ))}
      </View>
    </PressableScale>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    day: {
      alignSelf: 'stretch',
      alignItems: 'center',
      gap: 2,
      minHeight: SIZE.touchTarget + 2,
      paddingTop: 2,
    },
    disabled: { opacity: 0.4 },
    circle: {
      width: CIRCLE_SIZE,
      height: CIRCLE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
    },
    today: { backgroundColor: colors.tones.accent.background },
    selected: { backgroundColor: colors.primaryButton },
    selectedText: { color: colors.primaryButtonText },
    warning: {
      position: 'absolute',
      top: -2,
      right: -6,
      borderRadius: RADIUS.pill,
      backgroundColor: colors.surface,
    },
    dots: { flexDirection: 'row', gap: 2 },
    dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.pill },
  }),
);
