import { createSelector } from '@reduxjs/toolkit';

import { MINUTE_MS } from '../../domain/dates';
import { getMediaId } from '../../domain/records/photoUrls';
import type { SyncStatus } from '../slices/syncSlice';
import type { RootState } from '../store';

export type PhotoState = 'uploaded' | 'pending' | 'failed';

/** Far above the request timeout, which bounds the error of the measurement. */
const MAX_CLOCK_OFFSET_MS = 5 * MINUTE_MS;

export const selectPendingCount = createSelector(
  [(state: RootState) => state.records.pending],
  (pending) => Object.keys(pending).length,
);

export const selectRejectedRecords = createSelector(
  [(state: RootState) => state.records.rejected],
  (rejected) => Object.values(rejected),
);

export const selectConflicts = createSelector(
  [(state: RootState) => state.records.conflicts],
  (conflicts) => Object.values(conflicts),
);

export function selectSyncStatus(state: RootState): SyncStatus {
  return state.sync.status;
}

export function selectIsClockWrong(state: RootState): boolean {
  return Math.abs(state.sync.status.clockOffsetMs ?? 0) > MAX_CLOCK_OFFSET_MS;
}

export function selectPhotoState(state: RootState, url: string): PhotoState {
  const status = state.sync.photos[getMediaId(url)] ?? 'uploaded';
  return status === 'draft' ? 'pending' : status;
}
