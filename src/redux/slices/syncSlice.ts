import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PhotoStatus, SyncState } from '../../services/storage/UserData';
import type { SyncActivity } from '../../services/sync/SyncClient';
import { sessionEnded, sessionStarted } from '../sessionActions';

export type SyncStatus = SyncActivity & Omit<SyncState, 'cursor'>;

interface SyncSliceState {
  status: SyncStatus;
  /** By media id. */
  photos: Record<string, PhotoStatus>;
}

const initialState: SyncSliceState = {
  status: {
    isOnline: true,
    isSyncing: false,
    errorCode: null,
    clockOffsetMs: null,
    lastSyncedAt: null,
    hasCompletedFirstPull: false,
  },
  photos: {},
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStatusChanged(state, { payload }: PayloadAction<Partial<SyncStatus>>) {
      Object.assign(state.status, payload);
    },
    photosChanged(state, { payload }: PayloadAction<Record<string, PhotoStatus>>) {
      state.photos = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (_state, { payload: { syncState, photos } }) => {
        const { lastSyncedAt, hasCompletedFirstPull } = syncState;
        return { status: { ...initialState.status, lastSyncedAt, hasCompletedFirstPull }, photos };
      })
      .addCase(sessionEnded, () => initialState),
});

export const { syncStatusChanged, photosChanged } = syncSlice.actions;
