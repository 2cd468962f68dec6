import { countDaysBetween, getInstantDate, type Instant, type IsoDate } from '../dates';

/** A night shift runs into the day after its work date. */
export function isWithinWorkDate(instant: Instant, workDate: IsoDate): boolean {
  const dayOffset = countDaysBetween(workDate, getInstantDate(instant));
  return dayOffset === 0 || dayOffset === 1;
}
