import { MINUTE_MS, parseInstant, toInstant, type Instant } from '../dates';
import type { Segment } from '../records/recordTypes';

export function sortSegments(segments: readonly Segment[]): Segment[] {
  return [...segments].sort(
    (first, second) => parseInstant(first.start) - parseInstant(second.start),
  );
}

export function findOpenSegment(segments: readonly Segment[]): Segment | undefined {
  return segments.find(({ end }) => end == null);
}

/** The latest start or end, in epoch milliseconds. It is `-Infinity` without segments. */
export function getLatestBoundary(segments: readonly Segment[]): number {
  return Math.max(...segments.map(({ start, end }) => parseInstant(end ?? start)));
}

/** Ends the open segment at `endMs`, or removes it if that leaves it no duration. */
export function closeOpenSegment(segments: readonly Segment[], endMs: number): Segment[] {
  const end = toInstant(endMs);
  return segments.flatMap((segment) => {
    if (segment.end != null) return [segment];
    return parseInstant(end) > parseInstant(segment.start) ? [{ ...segment, end }] : [];
  });
}

/** Ends the open segment and starts one of `kind` at the same instant. */
export function switchSegment(
  segments: readonly Segment[],
  kind: Segment['kind'],
  startMs: number,
): Segment[] {
  return [...closeOpenSegment(segments, startMs), { kind, start: toInstant(startMs), end: null }];
}

/** Segments have no id, so an edit finds its target by kind and start. */
export function removeSegment(
  segments: readonly Segment[],
  target: Segment | undefined,
): Segment[] {
  return segments.filter(({ kind, start }) => kind !== target?.kind || start !== target.start);
}

function isSameMinute(first: Instant, second: Instant): boolean {
  return (
    Math.floor(parseInstant(first) / MINUTE_MS) === Math.floor(parseInstant(second) / MINUTE_MS)
  );
}

/**
 * The timer stores seconds and a time picker cannot enter them. A time in the same minute as a
 * neighbour's boundary is moved onto it, so that segments which appear to touch do not overlap.
 */
export function alignWithNeighbours(segment: Segment, neighbours: readonly Segment[]): Segment {
  const { start, end } = segment;
  const sorted = sortSegments(neighbours);
  const previous = sorted.findLast((other) => other.end != null && isSameMinute(other.end, start));
  const next = sorted.find((other) => end != null && isSameMinute(other.start, end));
  const aligned = { ...segment, start: previous?.end ?? start, end: next?.start ?? end };
  const isReversed =
    aligned.end != null && parseInstant(aligned.end) <= parseInstant(aligned.start);
  return isReversed ? segment : aligned;
}
