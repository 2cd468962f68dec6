import { createSelector } from '@reduxjs/toolkit';

import type { AccidentFormValues } from '../../domain/accidents/accidentForm';
import { isReportOutstanding } from '../../domain/accidents/reportDeadline';
import type { RootState } from '../store';
import { selectLocalValue } from './localValues';
import { selectRecord, selectRecordsOfType } from './records';

/** The local value that holds the unsaved input of accident forms. */
export const ACCIDENT_DRAFTS_KEY = 'accidentDrafts';

export interface AccidentDraft {
  accidentId: string;
  values: AccidentFormValues;
  /** True at launch if the phone killed the app behind the camera or the photo library. */
  isPickerOpen: boolean;
}

const NO_DRAFTS: readonly AccidentDraft[] = [];

export function selectAccidentDrafts(state: RootState): readonly AccidentDraft[] {
  return selectLocalValue<AccidentDraft[]>(state, ACCIDENT_DRAFTS_KEY) ?? NO_DRAFTS;
}

/** The draft of `accidentId`, or without one, the draft of an accident that was never saved. */
export function selectAccidentDraft(
  state: RootState,
  accidentId: string | undefined,
): AccidentDraft | undefined {
  return selectAccidentDrafts(state).find((draft) =>
    accidentId
      ? draft.accidentId === accidentId
      : !selectRecord(state, 'accident', draft.accidentId),
  );
}

export const selectUnreportedAccidents = createSelector(
  [(state: RootState) => selectRecordsOfType(state, 'accident')],
  (accidents) => accidents.filter(({ data }) => isReportOutstanding(data)),
);
