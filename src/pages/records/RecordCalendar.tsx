import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Calendar, type CalendarProps } from 'react-native-calendars';

import { AppText } from '../../components/AppText';
import { MonthSwitcher } from '../../components/MonthSwitcher';
import { getFirstDateOfMonth, getMonth, type IsoMonth } from '../../domain/dates';
import { useFormatter } from '../../i18n/useFormatter';
import { formatWeekday } from '../../i18n/weekdays';
import { createStyleHook } from '../../theme/createStyleHook';
import { RADIUS, SIZE, SPACING } from '../../theme/metrics';
import {
  CalendarDay,
  CalendarStateContext,
  MAX_CALENDAR_FONT_SCALE,
  type CalendarState,
} from './CalendarDay';

const WEEKDAYS_FROM_SUNDAY = [0, 1, 2, 3, 4, 5, 6];
const MIN_WIDTH = WEEKDAYS_FROM_SUNDAY.length * SIZE.touchTarget;

// The library reads its theme only on mount, so the colours come from the parts around it.
const CALENDAR_THEME: CalendarProps['theme'] = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

function WeekdayHeader(): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAYS_FROM_SUNDAY.map((weekday) => (
        <AppText
          key={weekday}
          variant="caption"
          tone="neutral"
          align="center"
          maxFontSizeMultiplier={MAX_CALENDAR_FONT_SCALE}
          style={styles.weekday}
        >
          {formatWeekday(formatter, weekday)}
        </AppText>
      ))}
    </View>
  );
}

/** The month of `selectedDate`. `days` holds that month only. */
export function RecordCalendar(calendar: CalendarState): ReactElement {
  const styles = useStyles();
  const { formatMonth } = useFormatter();
  const { width } = useWindowDimensions();
  const { selectedDate, today, onSelect } = calendar;
  const month = getMonth(selectedDate);
  // On a narrow phone the card takes from the screen padding, so each day is a full touch target.
  const marginHorizontal = Math.min(0, (width - MIN_WIDTH) / 2 - SPACING.screen);

  function showMonth(nextMonth: IsoMonth): void {
    onSelect(nextMonth === getMonth(today) ? today : getFirstDateOfMonth(nextMonth));
  }

  return (
    <View style={[styles.card, { marginHorizontal }]}>
      <MonthSwitcher month={month} maxMonth={getMonth(today)} onChange={showMonth} />
      <CalendarStateContext value={calendar}>
        <View role="radiogroup" aria-label={formatMonth(month)}>
          <Calendar
            // A new `initialDate` would make the library announce the month in English.
            key={month}
            current={getFirstDateOfMonth(month)}
            hideExtraDays
            customHeader={WeekdayHeader}
            dayComponent={CalendarDay}
            theme={CALENDAR_THEME}
            style={styles.calendar}
          />
        </View>
      </CalendarStateContext>
    </View>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    card: {
      paddingBottom: 6,
      borderRadius: RADIUS.card,
      overflow: 'hidden',
      backgroundColor: colors.surface,
    },
    calendar: { paddingLeft: 0, paddingRight: 0 },
    weekdays: { flexDirection: 'row', paddingBottom: 4 },
    weekday: { flex: 1 },
  }),
);
