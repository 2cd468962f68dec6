import { parseInstant } from '../../domain/dates';
import type { StoredRecord, WorkReport } from '../../domain/records/recordTypes';
import { isReportFinished } from '../../domain/workDay/workDay';
import { prefillReport, type ReportTarget } from '../../domain/workReport/prefillReport';
import type { RootState } from '../store';
import { findEarliestRecord, findLatestRecord, selectRecord } from './records';
import { selectWorkDay } from './workDay';

type StoredReport = StoredRecord<'work_report'>;

function getCreationTime({ data }: StoredReport): number {
  return data.createdAt ? parseInstant(data.createdAt) : 0;
}

/** Reports are ordered by date, then `createdAt`. An unsaved report is the last of its date. */
function isEarlier(
  other: StoredReport,
  { date }: ReportTarget,
  own: StoredReport | undefined,
): boolean {
  if (other.data.date !== date) return other.data.date < date;
  return own === undefined || getCreationTime(other) <= getCreationTime(own);
}

function isOtherReportOfVehicle(
  other: StoredReport,
  { vehicleId }: ReportTarget,
  own: StoredReport | undefined,
): boolean {
  return other.id !== own?.id && other.data.vehicleId === vehicleId;
}

/** The finished report that the start meter carries over from. `own` is the report being edited. */
export function selectPreviousReport(
  state: RootState,
  target: ReportTarget,
  own?: StoredReport,
): WorkReport | undefined {
  return findLatestRecord(
    state,
    'work_report',
    target.date,
    (other) =>
      isOtherReportOfVehicle(other, target, own) &&
      isReportFinished(other) &&
      isEarlier(other, target, own),
  )?.data;
}

export function selectNextReport(
  state: RootState,
  target: ReportTarget,
  own?: StoredReport,
): WorkReport | undefined {
  return findEarliestRecord(
    state,
    'work_report',
    target.date,
    (other) => isOtherReportOfVehicle(other, target, own) && !isEarlier(other, target, own),
  )?.data;
}

/** `own`, or a new report, with what other records say about `target`. Not memoized. */
export function selectPrefilledReport(
  state: RootState,
  target: ReportTarget,
  own?: StoredReport,
): WorkReport {
  const { preRollCall, postRollCall } = selectWorkDay(state, target.vehicleId, target.date);
  return prefillReport(own?.data, target, {
    previousReport: selectPreviousReport(state, target, own),
    initialOdometer: selectRecord(state, 'vehicle', target.vehicleId)?.data.initialOdometer,
    preRollCallAt: preRollCall?.data.at,
    postRollCallAt: postRollCall?.data.at,
  });
}
