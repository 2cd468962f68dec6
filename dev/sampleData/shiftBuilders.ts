import { combineDateAndTime, type IsoDate, type TimeOfDay } from '../../src/domain/dates';
import type { Segment } from '../../src/domain/records/recordTypes';
import {
  buildInspection,
  buildInstant,
  buildRollCall,
  buildVehicle,
  buildWorkReport,
  TEST_DATE,
  type SampleRecord,
} from './recordBuilders';

/** A segment between two times of `date`. Without `end`, it is running. */
export function buildSegment(
  kind: Segment['kind'],
  start: TimeOfDay,
  end?: TimeOfDay,
  date: IsoDate = TEST_DATE,
): Segment {
  return { kind, start: buildInstant(date, start), end: end ? buildInstant(date, end) : null };
}

/** The epoch milliseconds of `time` on `TEST_DATE`. */
export function getTestTime(time: TimeOfDay): number {
  return combineDateAndTime(TEST_DATE, time);
}

export function buildReportInProgress(
  overrides: Parameters<typeof buildWorkReport>[0] = {},
): SampleRecord<'work_report'> {
  return buildWorkReport({ endMeter: null, deliveries: 0, salesYen: 0, ...overrides });
}

/** A vehicle that may be driven on `TEST_DATE`. With `segments`, the day has a report in progress. */
export function buildShift(...segments: Segment[]): SampleRecord[] {
  const reports = segments.length > 0 ? [buildReportInProgress({ segments })] : [];
  return [buildVehicle(), buildInspection(), buildRollCall(), ...reports];
}
