import { parseInstant, toInstant } from '../dates';
import { closeOpenSegment, findOpenSegment, getLatestBoundary } from '../driving/segments';
import type { WorkReport } from '../records/recordTypes';

interface FinishOptions {
  now: number;
  /** False for a report that is entered or corrected afterwards, whose work did not end `now`. */
  isEndingNow: boolean;
}

/** Ends the running segment and fills in a missing `endedAt`. A report in progress is unchanged. */
export function finishReport(report: WorkReport, { now, isEndingNow }: FinishOptions): WorkReport {
  if (report.endMeter == null) return report;

  const openSegment = findOpenSegment(report.segments);
  const enteredEndMs = report.endedAt ? parseInstant(report.endedAt) : now;
  const isEnteredEndUsable =
    openSegment !== undefined && enteredEndMs > parseInstant(openSegment.start);
  const segments = closeOpenSegment(
    report.segments,
    isEnteredEndUsable ? Math.min(enteredEndMs, now) : now,
  );

  const endMs = segments.length === 0 && isEndingNow ? now : getLatestBoundary(segments);
  const startMs = report.startedAt ? parseInstant(report.startedAt) : 0;
  return {
    ...report,
    segments,
    endedAt: report.endedAt ?? (endMs >= startMs ? toInstant(endMs) : null),
  };
}
