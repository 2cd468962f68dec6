import { countDaysBetween, DAY_MS, parseInstant, toInstant, type Instant } from '../dates';
import { getLatestBoundary, sortSegments } from '../driving/segments';
import type { WorkReport } from '../records/recordTypes';

export type ReportTarget = Pick<WorkReport, 'vehicleId' | 'date'>;

/** What other records say about the target's vehicle and date. */
interface ReportContext {
  /** The vehicle's most recent earlier report that is finished. */
  previousReport: WorkReport | undefined;
  initialOdometer: number | null | undefined;
  preRollCallAt: Instant | undefined;
  postRollCallAt: Instant | undefined;
}

function getStartMeter(
  report: WorkReport,
  target: ReportTarget,
  context: ReportContext,
): number | null {
  const isMoved = report.vehicleId !== target.vehicleId || report.date !== target.date;
  const isInProgress = report.endMeter == null;
  const ownReading = isMoved && isInProgress ? null : report.startMeter;
  return ownReading ?? context.previousReport?.endMeter ?? context.initialOdometer ?? null;
}

/** A saved time follows a change of the work date, unless segments tie the report to a day. */
function moveToTargetDate(
  instant: Instant | null | undefined,
  report: WorkReport,
  target: ReportTarget,
): Instant | null | undefined {
  if (instant == null || report.date === target.date || report.segments.length > 0) return instant;
  return toInstant(parseInstant(instant) + countDaysBetween(report.date, target.date) * DAY_MS);
}

function deriveStartedAt(
  report: WorkReport,
  target: ReportTarget,
  context: ReportContext,
): Instant | null {
  const isSecondRun = context.previousReport?.date === target.date;
  const candidates = [
    isSecondRun ? undefined : context.preRollCallAt,
    sortSegments(report.segments)[0]?.start,
  ];
  const times = candidates.filter((instant) => instant !== undefined).map(parseInstant);
  return times.length > 0 ? toInstant(Math.min(...times)) : null;
}

function deriveEndedAt(
  report: WorkReport,
  startedAt: Instant | null,
  { postRollCallAt }: ReportContext,
): Instant | null {
  if (!postRollCallAt) return null;
  const lastActivityMs = Math.max(
    getLatestBoundary(report.segments),
    startedAt ? parseInstant(startedAt) : -Infinity,
  );
  return parseInstant(postRollCallAt) >= lastActivityMs ? postRollCallAt : null;
}

/** `saved`, or a new report, with the start meter, times and locations that `context` supplies. */
export function prefillReport(
  saved: WorkReport | undefined,
  target: ReportTarget,
  context: ReportContext,
): WorkReport {
  const report = saved ?? {
    vehicleId: target.vehicleId,
    date: target.date,
    endMeter: null,
    deliveries: 0,
    salesYen: 0,
    expenses: [],
    segments: [],
    startLocation: context.previousReport?.startLocation,
    endLocation: context.previousReport?.endLocation,
  };
  const startedAt =
    moveToTargetDate(report.startedAt, report, target) ?? deriveStartedAt(report, target, context);
  const endedAt =
    moveToTargetDate(report.endedAt, report, target) ?? deriveEndedAt(report, startedAt, context);
  return { ...report, startMeter: getStartMeter(report, target, context), startedAt, endedAt };
}
