import { parseInstant } from '../dates';
import type { Segment } from './recordTypes';

/** Segments may touch. One without an end extends forever. */
export function hasOverlappingSegments(
  segments: readonly Pick<Segment, 'start' | 'end'>[],
): boolean {
  const intervals = segments
    .map(({ start, end }) => ({
      startMs: parseInstant(start),
      endMs: end == null ? Number.MAX_SAFE_INTEGER : parseInstant(end),
    }))
    .sort((first, second) => first.startMs - second.startMs || first.endMs - second.endMs);
  return intervals.some(({ endMs }, index) => endMs > (intervals[index + 1]?.startMs ?? Infinity));
}
