import { parseInstant } from '../dates';
import type { Expense, Segment } from '../records/recordTypes';

export function sumExpenses(expenses: readonly Expense[]): number {
  return expenses.reduce((totalYen, { amountYen }) => totalYen + amountYen, 0);
}

/** In milliseconds. A segment without an end lasts until `now`, and is 0 if `now` is omitted. */
export function getSegmentDuration({ start, end }: Segment, now?: number): number {
  const startMs = parseInstant(start);
  const endMs = end == null ? (now ?? startMs) : parseInstant(end);
  return Math.max(0, endMs - startMs);
}

/** In milliseconds. Omit `now` to count only the segments that have ended. */
export function sumSegmentDurations(
  segments: readonly Segment[],
  kind: Segment['kind'],
  now?: number,
): number {
  return segments
    .filter((segment) => segment.kind === kind)
    .reduce((totalMs, segment) => totalMs + getSegmentDuration(segment, now), 0);
}
