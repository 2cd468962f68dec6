import type { UnknownAction } from '@reduxjs/toolkit';

import type { SessionListener } from '../services/session/SessionManager';
import { serverApi } from './serverApi';
import { sessionEnded, sessionStarted } from './sessionActions';
import { localValueChanged } from './slices/localValuesSlice';
import { recordsChanged } from './slices/recordsSlice';
import { userChanged } from './slices/sessionSlice';
import { photosChanged, syncStatusChanged } from './slices/syncSlice';

/** Mirrors local storage and the sync client's activity into the store. */
export function createSessionListener(dispatch: (action: UnknownAction) => void): SessionListener {
  return {
    onSessionStart: (storage) => {
      const { profile, syncState, photos, localValues } = storage.data;
      dispatch(
        sessionStarted({
          user: profile.user,
          syncState,
          records: storage
            .listRecords()
            .map((entry) => ({ entry, isPending: storage.isRecordPending(entry) })),
          photos: Object.fromEntries(photos),
          localValues: Object.fromEntries(localValues),
        }),
      );
    },
    onSessionEnd: (reason) => {
      dispatch(sessionEnded(reason));
      dispatch(serverApi.util.resetApiState());
    },
    onActivityChange: (changes) => dispatch(syncStatusChanged(changes)),
    onRecordsChange: (changes) => dispatch(recordsChanged(changes)),
    onPhotosChange: (photos) => dispatch(photosChanged(Object.fromEntries(photos))),
    onLocalValueChange: (name, value) => dispatch(localValueChanged({ name, value })),
    onProfileChange: ({ user }) => dispatch(userChanged(user)),
    onSyncStateChange: ({ lastSyncedAt, hasCompletedFirstPull }) =>
      dispatch(syncStatusChanged({ lastSyncedAt, hasCompletedFirstPull })),
  };
}
