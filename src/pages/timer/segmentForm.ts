import type { Schema } from 'yup';

import { DAY_MS, parseInstant, type Instant, type IsoDate } from '../../domain/dates';
import { alignWithNeighbours } from '../../domain/driving/segments';
import type { Segment } from '../../domain/records/recordTypes';
import { segmentSchema } from '../../domain/records/schemas/workReportSchema';
import { hasOverlappingSegments } from '../../domain/records/segmentOverlap';
import { isWithinWorkDate } from '../../domain/workReport/workDate';
import type { Clock } from '../../services/device/core';

export interface SegmentFormValues {
  kind: Segment['kind'];
  start: Instant | null;
  end: Instant | null;
  location: string;
}

interface SegmentConstraints {
  workDate: IsoDate;
  /** The report's other segments. */
  siblings: readonly Segment[];
  otherReportSegments: readonly Segment[];
  /** Only the running segment may stay without an end. */
  isEndRequired: boolean;
  clock: Clock;
}

type SegmentError = { path: 'start' | 'end'; message: string };

/** The segment as it is stored. Only a rest has a location. */
export function toSegment(
  input: Segment,
  { siblings, otherReportSegments }: SegmentConstraints,
): Segment {
  const location = input.kind === 'rest' ? input.location : null;
  return alignWithNeighbours({ ...input, location }, [...siblings, ...otherReportSegments]);
}

function findTimeError(
  { start, end }: Segment,
  { workDate, isEndRequired, clock }: SegmentConstraints,
): SegmentError | undefined {
  if (parseInstant(start) > clock.now()) return { path: 'start', message: 'validation.future' };
  if (!isWithinWorkDate(start, workDate))
    return { path: 'start', message: 'workReport.errors.outsideWorkDate' };
  if (end == null)
    return isEndRequired ? { path: 'end', message: 'validation.required' } : undefined;
  const durationMs = parseInstant(end) - parseInstant(start);
  if (durationMs <= 0) return { path: 'end', message: 'timer.errors.noDuration' };
  if (parseInstant(end) > clock.now()) return { path: 'end', message: 'validation.future' };
  return durationMs > DAY_MS ? { path: 'end', message: 'timer.errors.tooLong' } : undefined;
}

function findOverlapError(
  segment: Segment,
  others: readonly Segment[],
  message: string,
): SegmentError | undefined {
  const overlapped = others.find((other) => hasOverlappingSegments([segment, other]));
  if (!overlapped) return undefined;
  return {
    path: parseInstant(overlapped.start) <= parseInstant(segment.start) ? 'start' : 'end',
    message,
  };
}

/** The record's rules, plus the checks that need a clock or other reports. */
export function createSegmentFormSchema(constraints: SegmentConstraints): Schema<Segment> {
  return segmentSchema.test('fitsTimeline', (input, { createError }) => {
    if (!input.start) return true;
    const segment = toSegment(input, constraints);
    const error =
      findTimeError(segment, constraints) ??
      findOverlapError(segment, constraints.siblings, 'timer.errors.overlap') ??
      findOverlapError(
        segment,
        constraints.otherReportSegments,
        'timer.errors.overlapWithOtherReport',
      );
    return error ? createError(error) : true;
  });
}
