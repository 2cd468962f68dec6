import type { FormikProps } from 'formik';
import { useEffect, useRef } from 'react';

import type { StoredRecord } from '../../domain/records/recordTypes';
import { isReportFinished } from '../../domain/workDay/workDay';
import type { ReportTarget } from '../../domain/workReport/prefillReport';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch } from '../../redux/hooks';
import { selectLocalValue } from '../../redux/selectors/localValues';
import type { ReportLocator } from '../../redux/thunks/segments';
import { setLocalValue } from '../../redux/thunks/localValues';
import type { AppThunk, RootState } from '../../redux/store';
import { isDeepEqual, rebaseValues, type ReportFormValues } from './reportForm';

/** Typed input, kept on this phone until the form is saved or discarded. It is never synced. */
interface ReportDraft {
  values: ReportFormValues;
  /** What the untouched form showed at the time, which tells the edited fields from the others. */
  baseline: ReportFormValues;
}

function getRecordDraftKey(reportId: string): string {
  return `reportDraft:${reportId}`;
}

/** An unsaved report gets a new id each time its form opens, so its draft is stored by day. */
function getDayDraftKey({ vehicleId, date }: ReportTarget): string {
  return `reportDraft:${vehicleId}_${date}`;
}

/** The day's draft also applies to a report that the timer has created since it was typed. */
export function selectReportDraft(
  state: RootState,
  locator: ReportLocator,
  record: StoredRecord<'work_report'> | undefined,
): ReportDraft | undefined {
  const dayDraft = isReportFinished(record)
    ? undefined
    : selectLocalValue<ReportDraft>(state, getDayDraftKey(locator));
  return selectLocalValue<ReportDraft>(state, getRecordDraftKey(locator.reportId)) ?? dayDraft;
}

/** Undefined deletes the draft. */
function storeDraft(
  locator: ReportLocator,
  isSaved: boolean,
  draft: ReportDraft | undefined,
): AppThunk {
  return async (dispatch, getState) => {
    const [recordKey, dayKey] = [getRecordDraftKey(locator.reportId), getDayDraftKey(locator)];
    await dispatch(setLocalValue(isSaved ? recordKey : dayKey, draft));
    const staleKey = isSaved ? dayKey : recordKey;
    if (selectLocalValue(getState(), staleKey)) await dispatch(setLocalValue(staleKey, undefined));
  };
}

interface DraftOptions {
  /** The report as the form opened it. */
  locator: ReportLocator;
  isSaved: boolean;
  formik: FormikProps<ReportFormValues>;
  initialBaseline: ReportFormValues;
  baseline: ReportFormValues;
}

/**
 * Keeps the form's untouched fields in step with `baseline`, and its edits in a draft. Returns a
 * function that deletes the draft for good.
 */
export function useReportDraft({
  locator,
  isSaved,
  formik: { values, setValues },
  initialBaseline,
  baseline,
}: DraftOptions): () => Promise<void> {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const appliedBaselineRef = useRef(initialBaseline);
  const isClosedRef = useRef(false);

  useEffect(() => {
    if (isClosedRef.current) return;
    const rebasedValues = rebaseValues(values, appliedBaselineRef.current, baseline);
    appliedBaselineRef.current = baseline;
    if (!isDeepEqual(rebasedValues, values)) {
      void setValues(rebasedValues);
      return;
    }
    const draft = isDeepEqual(values, baseline) ? undefined : { values, baseline };
    dispatch(storeDraft(locator, isSaved, draft)).catch(toast.showError);
  }, [baseline, dispatch, isSaved, locator, setValues, toast, values]);

  return () => {
    isClosedRef.current = true;
    return dispatch(storeDraft(locator, isSaved, undefined));
  };
}
