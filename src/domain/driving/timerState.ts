import { getInstantDate, getJapanDate, HOUR_MS, parseInstant, type Instant } from '../dates';
import type { Segment, StoredRecord } from '../records/recordTypes';
import type { DrivingLog } from './continuousDriving';
import { findOpenSegment } from './segments';

// Both are well above the 4-hour limit, so that the alert is shown before a timer is doubted.
const MAX_SEGMENT_MS = 12 * HOUR_MS;
const MAX_OVERNIGHT_SEGMENT_MS = 6 * HOUR_MS;

export interface OpenSegment {
  report: StoredRecord<'work_report'>;
  segment: Segment;
  /** The time of the report's post roll call, if that is after the segment's start. */
  postRollCallAt: Instant | undefined;
  /** True if a segment of any report starts later, which happens when two phones are offline. */
  isSuperseded: boolean;
}

/** The driver's activity, which does not depend on the current time. */
export interface DrivingActivity {
  closedSegments: Segment[];
  /** Ascending by start. */
  openSegments: OpenSegment[];
  postRollCallTimes: number[];
}

export interface TimerState {
  running: OpenSegment | undefined;
  /** The earliest segment left open from an earlier shift. It counts for nothing until it has an end. */
  abandoned: OpenSegment | undefined;
}

export function collectDrivingActivity(
  reports: readonly StoredRecord<'work_report'>[],
  rollCalls: readonly StoredRecord<'roll_call'>[],
): DrivingActivity {
  const segments = reports.flatMap(({ data }) => data.segments);
  const postRollCalls = rollCalls.map(({ data }) => data).filter(({ phase }) => phase === 'post');

  const openSegments = reports.flatMap((report) => {
    const segment = findOpenSegment(report.data.segments);
    if (!segment) return [];
    const isAfterStart = (instant: Instant): boolean =>
      parseInstant(instant) > parseInstant(segment.start);
    const postRollCall = postRollCalls.find(
      ({ vehicleId, date, at }) =>
        vehicleId === report.data.vehicleId && date === report.data.date && isAfterStart(at),
    );
    const isSuperseded = segments.some(({ start }) => isAfterStart(start));
    return [{ report, segment, postRollCallAt: postRollCall?.at, isSuperseded }];
  });

  return {
    closedSegments: segments.filter(({ end }) => end != null),
    openSegments: openSegments.sort(
      (first, second) => parseInstant(first.segment.start) - parseInstant(second.segment.start),
    ),
    postRollCallTimes: postRollCalls.map(({ at }) => parseInstant(at)),
  };
}

function isAbandoned({ segment, postRollCallAt, isSuperseded }: OpenSegment, now: number): boolean {
  const isOvernight = getInstantDate(segment.start) < getJapanDate(now);
  const maxDurationMs = isOvernight ? MAX_OVERNIGHT_SEGMENT_MS : MAX_SEGMENT_MS;
  return (
    isSuperseded ||
    postRollCallAt !== undefined ||
    now - parseInstant(segment.start) >= maxDurationMs
  );
}

export function getTimerState({ openSegments }: DrivingActivity, now: number): TimerState {
  return {
    running: openSegments.find((openSegment) => !isAbandoned(openSegment, now)),
    abandoned: openSegments.find((openSegment) => isAbandoned(openSegment, now)),
  };
}

export function getDrivingLog(activity: DrivingActivity, now: number): DrivingLog {
  const { closedSegments, postRollCallTimes } = activity;
  const { running } = getTimerState(activity, now);
  return {
    segments: running ? [...closedSegments, running.segment] : closedSegments,
    postRollCallTimes,
  };
}
