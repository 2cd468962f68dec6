import type { TFunction } from 'i18next';

import { addDays } from '../domain/dates';
import type { Formatter } from './createFormatter';

const ANY_SUNDAY = '2023-01-01';

/** In display order. 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export const WEEKDAY_PRESETS = [
  { name: 'mondayToFriday', weekdays: [1, 2, 3, 4, 5] },
  { name: 'mondayToSaturday', weekdays: [1, 2, 3, 4, 5, 6] },
  { name: 'everyDay', weekdays: [0, 1, 2, 3, 4, 5, 6] },
] as const;

export function findWeekdayPreset(
  weekdays: readonly number[],
): (typeof WEEKDAY_PRESETS)[number] | undefined {
  const sortedText = [...weekdays].sort().join();
  return WEEKDAY_PRESETS.find((preset) => preset.weekdays.join() === sortedText);
}

export function formatWeekday({ formatDate }: Formatter, weekday: number): string {
  return formatDate(addDays(ANY_SUNDAY, weekday), 'weekday');
}

export function formatWeekdays(
  t: TFunction,
  formatter: Formatter,
  weekdays: readonly number[],
): string {
  const preset = findWeekdayPreset(weekdays);
  if (preset) return t(`reminders.presets.${preset.name}`);
  return WEEKDAYS.filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatWeekday(formatter, weekday))
    .join(t('reminders.weekdaySeparator'));
}
