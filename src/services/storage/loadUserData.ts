import type { KeyValueStorage } from '../device/core';
import { isJsonObject, parseJson } from './parseJson';
import { parseRecordEntry } from './RecordEntry';
import {
  CORRUPT_PREFIX,
  getUserKey,
  LOCAL_VALUE_PREFIX,
  PHOTO_PREFIX,
  PROFILE_NAME,
  RESERVED_PREFIX,
  SYNC_STATE_NAME,
} from './storageKeys';
import {
  INITIAL_SYNC_STATE,
  type PhotoStatus,
  type Profile,
  type SyncState,
  type UserData,
} from './UserData';

export async function listUserKeys(storage: KeyValueStorage, userId: string): Promise<string[]> {
  const prefix = getUserKey(userId, '');
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

/** Returns null for a missing or corrupt profile. */
export async function loadProfile(
  storage: KeyValueStorage,
  userId: string,
): Promise<Profile | null> {
  const value = parseJson(await storage.getItem(getUserKey(userId, PROFILE_NAME)));
  const isValid = isJsonObject(value) && isJsonObject(value.user) && value.user.id === userId;
  return isValid ? (value as unknown as Profile) : null;
}

function parseSyncState(text: string | null): SyncState {
  const value = parseJson(text);
  if (!isJsonObject(value)) return INITIAL_SYNC_STATE;
  const cursor = typeof value.cursor === 'string' ? value.cursor : null;
  return { ...INITIAL_SYNC_STATE, ...value, cursor };
}

function parsePhotoStatus(text: string | null): PhotoStatus {
  const value = parseJson(text);
  // An upload is idempotent, so `pending` is the safe reading of a corrupt status.
  return value === 'draft' || value === 'failed' || value === 'uploaded' ? value : 'pending';
}

/** Moves unreadable records aside, after dropping the cursor so that a full pull replaces them. */
async function quarantineRecords(
  storage: KeyValueStorage,
  { profile, syncState }: UserData,
  textsByName: Map<string, string>,
): Promise<void> {
  const getKey = (name: string): string => getUserKey(profile.user.id, name);
  await storage.setItem(getKey(SYNC_STATE_NAME), JSON.stringify(syncState));
  await storage.multiSet(
    [...textsByName].map(([name, text]) => [getKey(CORRUPT_PREFIX + name), text]),
  );
  await storage.multiRemove([...textsByName.keys()].map(getKey));
}

export async function loadUserData(storage: KeyValueStorage, profile: Profile): Promise<UserData> {
  const data: UserData = {
    profile,
    syncState: INITIAL_SYNC_STATE,
    records: new Map(),
    photos: new Map(),
    localValues: new Map(),
  };
  const corruptRecords = new Map<string, string>();
  const prefixLength = getUserKey(profile.user.id, '').length;

  for (const [key, text] of await storage.multiGet(await listUserKeys(storage, profile.user.id))) {
    const name = key.slice(prefixLength);
    if (!name.startsWith(RESERVED_PREFIX)) {
      const entry = parseRecordEntry(name, text);
      if (entry) data.records.set(name, entry);
      else corruptRecords.set(name, text ?? '');
    } else if (name === SYNC_STATE_NAME) {
      data.syncState = parseSyncState(text);
    } else if (name.startsWith(PHOTO_PREFIX)) {
      data.photos.set(name.slice(PHOTO_PREFIX.length), parsePhotoStatus(text));
    } else if (name.startsWith(LOCAL_VALUE_PREFIX)) {
      data.localValues.set(name.slice(LOCAL_VALUE_PREFIX.length), parseJson(text));
    }
  }

  if (corruptRecords.size > 0) {
    data.syncState = { ...data.syncState, cursor: null };
    // A full storage must not stop the launch. The next launch finds the same entries again.
    await quarantineRecords(storage, data, corruptRecords).catch(() => undefined);
  }
  return data;
}
