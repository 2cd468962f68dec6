import { parseInstant, toInstant, type Instant, type IsoDate } from '../../domain/dates';
import type { Segment } from '../../domain/records/recordTypes';
import type { Formatter } from '../createFormatter';

/** Japan time as `07:45`. An instant on another day than `workDate` also shows its date. */
export function formatWorkTime(formatter: Formatter, instant: Instant, workDate: IsoDate): string {
  const japanInstant = toInstant(parseInstant(instant));
  const [date, time] = [japanInstant.slice(0, 10), japanInstant.slice(11, 16)];
  return date === workDate ? time : `${formatter.formatDate(date, 'short')} ${time}`;
}

/** The start, the end and the location, as `12:00–12:45 Depot`. A running segment has no end. */
export function formatSegment(
  formatter: Formatter,
  { start, end, location }: Segment,
  workDate: IsoDate,
): string {
  const startTime = formatWorkTime(formatter, start, workDate);
  const endTime = end ? formatWorkTime(formatter, end, workDate) : '';
  return `${startTime}–${endTime}${location ? ` ${location}` : ''}`;
}
