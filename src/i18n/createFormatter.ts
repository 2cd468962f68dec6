import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';

import {
  getFirstDateOfMonth,
  getInstantDate,
  getJapanTime,
  MINUTE_MS,
  parseInstant,
  toLocalDate,
  type Instant,
  type IsoDate,
  type IsoMonth,
  type TimeOfDay,
} from '../domain/dates';
import { formatInteger } from '../domain/numberInput';
import type { Language } from './createI18n';

const DATE_PATTERNS = {
  ja: {
    short: 'M月d日',
    withWeekday: 'M月d日（E）',
    withYear: 'yyyy年M月d日',
    full: 'yyyy年M月d日（E）',
    weekday: 'E',
    month: 'M月',
    yearMonth: 'yyyy年M月',
  },
  en: {
    short: 'd MMM',
    withWeekday: 'EEE, d MMMM',
    withYear: 'd MMM yyyy',
    full: 'EEE, d MMM yyyy',
    weekday: 'EEE',
    month: 'MMM',
    yearMonth: 'MMMM yyyy',
  },
} as const;

export type DateStyle = keyof (typeof DATE_PATTERNS)[Language];

export interface Formatter {
  language: Language;
  formatDate: (date: IsoDate, style?: DateStyle) => string;
  formatMonth: (month: IsoMonth) => string;
  /** Japan time, as `7:45`. */
  formatTime: (instant: Instant) => string;
  formatDateTime: (instant: Instant, style?: DateStyle) => string;
  /** Hours and whole minutes, as `3:05`. */
  formatDuration: (durationMs: number) => string;
  formatYen: (amountYen: number) => string;
  formatDistance: (distanceKm: number) => string;
  /** Joins the non-empty parts of a caption. */
  joinParts: (...parts: (string | false | null | undefined)[]) => string;
}

/** Without the leading zero, as `7:45`. */
export function formatTimeOfDay(time: TimeOfDay): string {
  return time.replace(/^0/, '');
}

export function createFormatter(language: Language): Formatter {
  const locale = language === 'ja' ? ja : enUS;

  function formatDate(date: IsoDate, style: DateStyle = 'withWeekday'): string {
    return format(toLocalDate(date), DATE_PATTERNS[language][style], { locale });
  }

  function formatTime(instant: Instant): string {
    return formatTimeOfDay(getJapanTime(parseInstant(instant)));
  }

  return {
    language,
    formatDate,
    formatTime,
    formatMonth: (month) => formatDate(getFirstDateOfMonth(month), 'yearMonth'),
    formatDateTime: (instant, style = 'short') =>
      `${formatDate(getInstantDate(instant), style)} ${formatTime(instant)}`,
    formatDuration: (durationMs) => {
      const minutes = Math.floor(durationMs / MINUTE_MS);
      return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
    },
    formatYen: (amountYen) => `${amountYen < 0 ? '−' : ''}¥${formatInteger(Math.abs(amountYen))}`,
    formatDistance: (distanceKm) => `${formatInteger(distanceKm)} km`,
    joinParts: (...parts) => parts.filter(Boolean).join(language === 'ja' ? ' ・ ' : ' · '),
  };
}
