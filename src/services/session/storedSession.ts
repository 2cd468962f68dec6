import type { AuthResponse } from '../../api/apiTypes';
import type { Services } from '../Services';
import {
  checkFormatVersion,
  loadSignedInUserId,
  removeSignedInUserId,
  saveSignedInUserId,
} from '../storage/deviceState';
import { loadProfile } from '../storage/loadUserData';
import { getUserKey, PROFILE_NAME, SYNC_STATE_NAME } from '../storage/storageKeys';
import { INITIAL_SYNC_STATE, type Profile, type SyncState } from '../storage/UserData';
import { applyProfileChanges } from '../sync/syncProfile';

export interface StoredSession {
  token: string;
  profile: Profile;
}

export async function loadStoredSession({
  storage,
  tokenStore,
}: Services): Promise<StoredSession | null> {
  await checkFormatVersion(storage);
  const token = await tokenStore.getToken();
  if (token === null) return null;

  const userId = await loadSignedInUserId(storage);
  const profile = userId === null ? null : await loadProfile(storage, userId);
  if (profile) return { token, profile };
  // On iOS the keychain outlives a reinstall, and the token must not sign the next user in.
  await tokenStore.deleteToken();
  return null;
}

export async function saveStoredSession(
  { storage, tokenStore }: Services,
  { token, user }: AuthResponse,
  isNewAccount: boolean,
): Promise<StoredSession> {
  const serverProfile = { user, pendingChanges: null };
  const unsentChanges = (await loadProfile(storage, user.id))?.pendingChanges;
  const profile = unsentChanges ? applyProfileChanges(serverProfile, unsentChanges) : serverProfile;

  // In this order, no crash can pair one user's token with another user's records.
  await removeSignedInUserId(storage);
  await tokenStore.setToken(token);
  await storage.setItem(getUserKey(user.id, PROFILE_NAME), JSON.stringify(profile));
  if (isNewAccount) {
    // A new account is empty, so the app need not wait for a pull before it offers setup.
    const syncState: SyncState = { ...INITIAL_SYNC_STATE, hasCompletedFirstPull: true };
    await storage.setItem(getUserKey(user.id, SYNC_STATE_NAME), JSON.stringify(syncState));
  }
  await saveSignedInUserId(storage, user.id);
  return { token, profile };
}

export async function removeStoredSession({ storage, tokenStore }: Services): Promise<void> {
  await tokenStore.deleteToken();
  await removeSignedInUserId(storage);
}
