import { createAction } from '@reduxjs/toolkit';

import type { User } from '../domain/records/recordTypes';
import type { PhotoStatus, SyncState } from '../services/storage/UserData';
import type { RecordChange } from '../services/storage/UserStorage';

/** Everything that was loaded for a user. One action carries it, so no screen sees a part. */
export const sessionStarted = createAction<{
  user: User;
  syncState: SyncState;
  records: RecordChange[];
  photos: Record<string, PhotoStatus>;
  localValues: Record<string, unknown>;
}>('session/started');

/** The payload is the server's error code, or null if the user signed out. */
export const sessionEnded = createAction<string | null>('session/ended');
