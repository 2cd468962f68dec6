import { addDays as addLocalDays } from 'date-fns/addDays';
import { addMonths as addLocalMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';

// All date arithmetic is here. Records use Japan time, whatever the phone's zone or calendar.

/** `YYYY-MM-DD`. Dates sort and compare as strings. */
export type IsoDate = string;
/** `YYYY-MM`. */
export type IsoMonth = string;
/** RFC 3339. Offsets vary, so compare instants with `parseInstant`. */
export type Instant = string;
/** `HH:mm`. */
export type TimeOfDay = string;

export const JAPAN_TIME_ZONE = 'Asia/Tokyo';
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const JAPAN_OFFSET = '+09:00';
const JAPAN_OFFSET_MS = 9 * HOUR_MS;

function getJapanIsoString(epochMs: number): string {
  return new Date(epochMs + JAPAN_OFFSET_MS).toISOString();
}

export function getJapanDate(epochMs: number): IsoDate {
  return getJapanIsoString(epochMs).slice(0, 10);
}

export function getJapanTime(epochMs: number): TimeOfDay {
  return getJapanIsoString(epochMs).slice(11, 16);
}

/** Formats with the Japan offset, truncated to whole seconds. */
export function toInstant(epochMs: number): Instant {
  return getJapanIsoString(epochMs).slice(0, 19) + JAPAN_OFFSET;
}

export function parseInstant(instant: Instant): number {
  return Date.parse(instant);
}

export function getInstantDate(instant: Instant): IsoDate {
  return getJapanDate(parseInstant(instant));
}

/** The epoch milliseconds of `time` on `date` in Japan. */
export function combineDateAndTime(date: IsoDate, time: TimeOfDay): number {
  return Date.parse(`${date}T${time}:00${JAPAN_OFFSET}`);
}

/** Noon of `date` in the phone's zone, for date-fns functions that read local fields. */
export function toLocalDate(date: IsoDate): Date {
  return new Date(`${date}T12:00:00`);
}

function fromLocalDate(localDate: Date): IsoDate {
  return lightFormat(localDate, 'yyyy-MM-dd');
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return fromLocalDate(addLocalDays(toLocalDate(date), dayCount));
}

/** Clamps to the last day of the resulting month. */
export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  return fromLocalDate(addLocalMonths(toLocalDate(date), monthCount));
}

/** Clamps 29 February to 28 February in a common year. */
export function addYears(date: IsoDate, yearCount: number): IsoDate {
  return addMonths(date, yearCount * 12);
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: IsoDate, to: IsoDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 0 is Sunday. */
export function getWeekday(date: IsoDate): number {
  return new Date(date).getUTCDay();
}

export function getMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function getYear(dateOrMonth: IsoDate | IsoMonth): number {
  return Number(dateOrMonth.slice(0, 4));
}

export function getFirstDateOfMonth(month: IsoMonth): IsoDate {
  return `${month}-01`;
}

export function getLastDateOfMonth(month: IsoMonth): IsoDate {
  return addDays(addMonths(getFirstDateOfMonth(month), 1), -1);
}

export function shiftMonth(month: IsoMonth, monthCount: number): IsoMonth {
  return getMonth(addMonths(getFirstDateOfMonth(month), monthCount));
}

export function listDatesOfMonth(month: IsoMonth): IsoDate[] {
  const dayCount = Number(getLastDateOfMonth(month).slice(8));
  return Array.from(
    { length: dayCount },
    (_, index) => `${month}-${String(index + 1).padStart(2, '0')}`,
  );
}

export function isIsoDate(text: string): boolean {
  const epochMs = Date.parse(text);
  return !Number.isNaN(epochMs) && new Date(epochMs).toISOString().slice(0, 10) === text;
}

export function isTimeOfDay(text: string): boolean {
  return /^([01]\d|2[0-3]):[0-5]\d$/.test(text);
}

export function isInstant(text: string): boolean {
  const hasOffset = /^.{10}T\d{2}:\d{2}:\d{2}(\.\d+)?(Z|[+-]\d{2}:\d{2})$/.test(text);
  return hasOffset && isIsoDate(text.slice(0, 10)) && !Number.isNaN(parseInstant(text));
}
