import type { TimeOfDay } from '../../domain/dates';

/** Without the leading zero, as `7:45`. */
export function formatTimeOfDay(time: TimeOfDay): string {
  return time.replace(/^0/, '');
}
