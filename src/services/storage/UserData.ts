import type { ProfileChanges } from '../../api/apiTypes';
import type { User } from '../../domain/records/recordTypes';
import type { RecordEntry } from './RecordEntry';

/** A `draft` photo is on the phone, but no sync cycle has seen it in a saved record yet. */
export type PhotoStatus = 'draft' | 'pending' | 'failed' | 'uploaded';

export interface Profile {
  /** Includes `pendingChanges`. */
  user: User;
  pendingChanges: ProfileChanges | null;
}

export interface SyncState {
  cursor: string | null;
  hasCompletedFirstPull: boolean;
  /** Epoch milliseconds. */
  lastSyncedAt: number | null;
}

export const INITIAL_SYNC_STATE: SyncState = {
  cursor: null,
  hasCompletedFirstPull: false,
  lastSyncedAt: null,
};

/** Everything that the phone stores for one user. */
export interface UserData {
  profile: Profile;
  syncState: SyncState;
  /** By record key. */
  records: Map<string, RecordEntry>;
  /** By media id. There is an entry for each photo file on this phone. */
  photos: Map<string, PhotoStatus>;
  localValues: Map<string, unknown>;
}
