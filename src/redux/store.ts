import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { ApiClient } from '../api/createApiClient';
import type { Services } from '../services/Services';
import { SessionManager } from '../services/session/SessionManager';
import { createSessionListener } from './createSessionListener';
import { serverApi } from './serverApi';
import { localValuesSlice } from './slices/localValuesSlice';
import { notificationsSlice } from './slices/notifications';
import { recordsSlice } from './slices/recordsSlice';
import { sessionSlice } from './slices/sessionSlice';
import { syncSlice } from './slices/syncSlice';

const rootReducer = combineSlices(
  sessionSlice,
  recordsSlice,
  syncSlice,
  localValuesSlice,
  notificationsSlice,
  serverApi,
);

export interface ThunkExtra {
  services: Services;
  api: ApiClient;
  sessions: SessionManager;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & Store<RootState>;
/** `Result` is what `dispatch` returns. */
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;

export function createAppStore(services: Services): AppStore {
  const listener = createSessionListener((action) => store.dispatch(action));
  const sessions = new SessionManager(services, listener);
  const extraArgument: ThunkExtra = { services, api: sessions.api, sessions };
  const store: AppStore = configureStore({
    reducer: rootReducer,
    // Both development checks walk the whole state, which holds years of records, on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(serverApi.middleware),
  });
  return store;
}
