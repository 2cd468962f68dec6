import { createSelector } from '@reduxjs/toolkit';

import type { AccidentFormValues } from '../../domain/accidents/accidentForm';
import { isReportOutstanding } from '../../domain/accidents/reportDeadline';
import type { RootState } from '../store';
import { selectLocalValue } from './localValues';
import { selectRecordsOfType } from './records';

/** The local value that holds the unsaved input of accident forms. */
export const ACCIDENT_DRAFTS_KEY = 'accidentDrafts';

export interface AccidentDraft {
  accidentId: string;
  values: AccidentFormValues;
  /** The version that the input started from, so that the server can detect a later edit. */
  baseMutationId: string | null;
  /** True at launch if the phone killed the app behind the camera or the photo library. */
  isPickerOpen: boolean;
}

const NO_DRAFTS: readonly AccidentDraft[] = [];

export function selectAccidentDrafts(state: RootState): readonly AccidentDraft[] {
  return selectLocalValue<AccidentDraft[]>(state, ACCIDENT_DRAFTS_KEY) ?? NO_DRAFTS;
}

export function selectAccidentDraft(
  state: RootState,
  accidentId: string,
): AccidentDraft | undefined {
  return selectAccidentDrafts(state).find((draft) => draft.accidentId === accidentId);
}

export const selectUnreportedAccidents = createSelector(
  [(state: RootState) => selectRecordsOfType(state, 'accident')],
  (accidents) => accidents.filter(({ data }) => isReportOutstanding(data)),
);
