import {
  closeOpenSegment,
  getLatestBoundary,
  removeSegment,
  sortSegments,
  switchSegment,
} from '../../domain/driving/segments';
import { getDrivingLog } from '../../domain/driving/timerState';
import type { Segment, WorkReport } from '../../domain/records/recordTypes';
import { appendNoteLine } from '../../domain/workReport/note';
import type { ReportTarget } from '../../domain/workReport/prefillReport';
import { selectDrivingActivity, selectTimerState } from '../selectors/driving';
import { selectRecord } from '../selectors/records';
import { selectPrefilledReport } from '../selectors/workReports';
import type { AppThunk } from '../store';
import { saveRecord } from './records';

/** The report to write to. If it does not exist yet, it is created for this vehicle and date. */
export interface ReportLocator extends ReportTarget {
  reportId: string;
}

/** Writes only the fields that `getChanges` returns, so that an open form loses nothing. */
function updateReport(
  { reportId, ...target }: ReportLocator,
  getChanges: (report: WorkReport) => Partial<WorkReport>,
): AppThunk {
  return (dispatch, getState) => {
    const stored = selectRecord(getState(), 'work_report', reportId)?.data;
    const report = stored ?? { ...selectPrefilledReport(getState(), target), endedAt: null };
    const changes = getChanges(report);
    return dispatch(
      saveRecord({
        type: 'work_report',
        id: reportId,
        data: stored ? changes : { ...report, ...changes },
      }),
    );
  };
}

/** Ends the report's running segment, starts one of `kind`, and appends `noteLine` to the note. */
export function startSegment(
  locator: ReportLocator,
  kind: Segment['kind'],
  noteLine?: string,
): AppThunk {
  return async (dispatch, getState, { services }) => {
    const now = services.clock.now();
    if (selectTimerState(getState(), now).running?.segment.kind === kind) return;
    // A clock that was set back must not make the new segment overlap a recorded one.
    const { segments: recordedSegments } = getDrivingLog(
      selectDrivingActivity(getState(), now),
      now,
    );
    const startMs = Math.max(now, getLatestBoundary(recordedSegments));
    await dispatch(
      updateReport(locator, ({ segments, note }) => ({
        segments: switchSegment(segments, kind, startMs),
        ...(noteLine && { note: appendNoteLine(note, noteLine) }),
      })),
    );
  };
}

export function stopSegment(locator: ReportLocator): AppThunk {
  return (dispatch, _getState, { services }) =>
    dispatch(
      updateReport(locator, ({ segments }) => ({
        segments: closeOpenSegment(segments, services.clock.now()),
      })),
    );
}

/** Adds a segment if `original` is undefined, and deletes one if `replacement` is undefined. */
export function replaceSegment(
  locator: ReportLocator,
  original: Segment | undefined,
  replacement: Segment | undefined,
): AppThunk {
  return updateReport(locator, ({ segments }) => {
    const others = removeSegment(segments, original);
    return { segments: replacement ? sortSegments([...others, replacement]) : others };
  });
}
