import { HOUR_MS, MINUTE_MS, parseInstant } from '../dates';
import type { Segment } from '../records/recordTypes';
import { sortSegments } from './segments';

// The 430 rule: 30 minutes of rest within 4 hours of driving.
export const DRIVING_LIMIT_MS = 4 * HOUR_MS;
export const DRIVING_WARNING_MS = 3.5 * HOUR_MS;
export const REQUIRED_REST_MS = 30 * MINUTE_MS;
export const MIN_COUNTED_REST_MS = 10 * MINUTE_MS;
const MIN_OFF_DUTY_GAP_MS = 3 * HOUR_MS;

/** One driver's recent activity, across vehicles and reports. */
export interface DrivingLog {
  /** Only the latest segment may be open. */
  segments: readonly Segment[];
  /** Epoch milliseconds. */
  postRollCallTimes: readonly number[];
}

export interface DrivingCounters {
  drivingMs: number;
  /** The rest that counts toward the next reset. */
  restMs: number;
  /** The length of the rest in progress, whether or not it counts yet. */
  currentRestMs: number;
}

type DrivingLevel = 'normal' | 'warning' | 'alert';

/** Epoch milliseconds. A deadline that has been reached is in the past. */
export interface DrivingDeadlines {
  warningAt: number;
  alertAt: number;
}

interface Period {
  kind: Segment['kind'];
  startMs: number;
  endMs: number;
}

/** The segments up to `now`. Time that two phones both recorded goes to the earlier segment. */
function listRecordedPeriods(segments: readonly Segment[], now: number): Period[] {
  const periods: Period[] = [];
  for (const { kind, start, end } of sortSegments(segments)) {
    const startMs = Math.max(parseInstant(start), periods.at(-1)?.endMs ?? -Infinity);
    const endMs = end == null ? now : Math.min(parseInstant(end), now);
    if (endMs > startMs) periods.push({ kind, startMs, endMs });
  }
  return periods;
}

/** The part of the gap after `previous` that is off duty, as a list of zero or one rest. */
function listOffDutyPeriods(
  previous: Period,
  gapEndMs: number,
  postRollCallTimes: readonly number[],
): Period[] {
  const isLongGap = gapEndMs - previous.endMs >= MIN_OFF_DUTY_GAP_MS;
  const rollCallMs = Math.min(...postRollCallTimes.filter((time) => time > previous.startMs));
  const startMs = isLongGap ? previous.endMs : Math.max(previous.endMs, rollCallMs);
  return startMs < gapEndMs ? [{ kind: 'rest', startMs, endMs: gapEndMs }] : [];
}

function mergeAdjacentRests(periods: readonly Period[]): Period[] {
  const merged: Period[] = [];
  for (const period of periods) {
    const previous = merged.at(-1);
    if (period.kind === 'rest' && previous?.kind === 'rest' && previous.endMs === period.startMs) {
      previous.endMs = period.endMs;
    } else {
      merged.push({ ...period });
    }
  }
  return merged;
}

function listPeriods({ segments, postRollCallTimes }: DrivingLog, now: number): Period[] {
  const recorded = listRecordedPeriods(segments, now);
  return mergeAdjacentRests(
    recorded.flatMap((period, index) => [
      period,
      ...listOffDutyPeriods(period, recorded[index + 1]?.startMs ?? now, postRollCallTimes),
    ]),
  );
}

export function countContinuousDriving(log: DrivingLog, now: number): DrivingCounters {
  const counters = { drivingMs: 0, restMs: 0, currentRestMs: 0 };
  for (const { kind, startMs, endMs } of listPeriods(log, now)) {
    const durationMs = endMs - startMs;
    counters.currentRestMs = kind === 'rest' && endMs === now ? durationMs : 0;
    if (kind === 'drive') {
      counters.drivingMs += durationMs;
    } else if (counters.drivingMs > 0 && durationMs >= MIN_COUNTED_REST_MS) {
      // A rest interrupts driving, so one taken before any driving is not credited to it.
      counters.restMs += durationMs;
    }
    if (counters.restMs >= REQUIRED_REST_MS) {
      counters.drivingMs = 0;
      counters.restMs = 0;
    }
  }
  return counters;
}

export function getDrivingLevel(drivingMs: number): DrivingLevel {
  if (drivingMs >= DRIVING_LIMIT_MS) return 'alert';
  return drivingMs >= DRIVING_WARNING_MS ? 'warning' : 'normal';
}

/** The remaining length of the rest in progress, if that rest is to reset the counters. */
export function getRemainingRestMs({ restMs, currentRestMs }: DrivingCounters): number {
  if (currentRestMs >= MIN_COUNTED_REST_MS) return REQUIRED_REST_MS - restMs;
  return Math.max(REQUIRED_REST_MS - restMs, MIN_COUNTED_REST_MS) - currentRestMs;
}

/** When the drive that started at `driveStartMs` reaches each limit if it is not interrupted. */
export function getDrivingDeadlines(log: DrivingLog, driveStartMs: number): DrivingDeadlines {
  const originMs = driveStartMs - countContinuousDriving(log, driveStartMs).drivingMs;
  return { warningAt: originMs + DRIVING_WARNING_MS, alertAt: originMs + DRIVING_LIMIT_MS };
}
