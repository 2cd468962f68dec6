import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { User } from '../../domain/records/recordTypes';
import { DEFAULT_PREFERENCES, type Preferences } from '../../services/storage/deviceState';
import { sessionEnded, sessionStarted } from '../sessionActions';

export type SessionStatus = 'loading' | 'failed' | 'signedOut' | 'signedIn';

interface SessionState {
  status: SessionStatus;
  user: User | null;
  signOutReason: string | null;
  preferences: Preferences;
}

const initialState: SessionState = {
  status: 'loading',
  user: null,
  signOutReason: null,
  preferences: DEFAULT_PREFERENCES,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    launchStarted(state) {
      state.status = 'loading';
    },
    launchFailed(state) {
      state.status = 'failed';
    },
    userChanged(state, { payload }: PayloadAction<User>) {
      state.user = payload;
    },
    preferencesChanged(state, { payload }: PayloadAction<Preferences>) {
      state.preferences = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload }) => {
        state.status = 'signedIn';
        state.user = payload.user;
        state.signOutReason = null;
      })
      .addCase(sessionEnded, (state, { payload }) => {
        state.status = 'signedOut';
        state.user = null;
        state.signOutReason = payload;
      }),
});

export const { launchStarted, launchFailed, userChanged, preferencesChanged } =
  sessionSlice.actions;
