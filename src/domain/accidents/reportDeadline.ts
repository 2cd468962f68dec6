import { addDays, getInstantDate, type Instant, type IsoDate } from '../dates';
import type { Accident } from '../records/recordTypes';

const REPORT_DAY_COUNT = 30;

/** The last day for the written report to the transport branch office. */
export function getReportDeadline(occurredAt: Instant): IsoDate {
  return addDays(getInstantDate(occurredAt), REPORT_DAY_COUNT);
}

export function isReportOutstanding({ severity, reportedOn }: Accident): boolean {
  return severity === 'serious' && !reportedOn;
}
