import type { Services } from '../Services';
import { listUserKeys } from '../storage/loadUserData';
import { listMediaIds } from '../storage/RecordEntry';
import {
  getRecordKey,
  getUserKey,
  PHOTO_PREFIX,
  PROFILE_NAME,
  SYNC_STATE_NAME,
} from '../storage/storageKeys';
import type { UserStorage } from '../storage/UserStorage';
import { listUnconfirmedRecords } from '../sync/markUnconfirmedRecords';

async function deletePhotoFiles(
  { photoFiles }: Services,
  mediaIds: Iterable<string>,
): Promise<void> {
  for (const mediaId of mediaIds) await photoFiles.deletePhoto(mediaId);
}

/** For a sign-out: removes what the server is known to have. `userStorage` must be closed. */
export async function removeSyncedData(
  services: Services,
  userStorage: UserStorage,
): Promise<void> {
  const { profile, photos } = userStorage.data;
  const getKey = (name: string): string => getUserKey(profile.user.id, name);
  const keptEntries = new Set([
    ...userStorage.listRecords().filter((entry) => userStorage.isRecordPending(entry)),
    ...listUnconfirmedRecords(userStorage),
  ]);
  const keptMediaIds = new Set([...keptEntries].flatMap(listMediaIds));
  const removedEntries = userStorage.listRecords().filter((entry) => !keptEntries.has(entry));
  const removedMediaIds = [...photos.keys()].filter(
    (mediaId) => photos.get(mediaId) === 'uploaded' && !keptMediaIds.has(mediaId),
  );

  // The cursor goes first: a cursor without its records would hide them from every later pull.
  await services.storage.removeItem(getKey(SYNC_STATE_NAME));
  await deletePhotoFiles(services, removedMediaIds);
  await services.storage.multiRemove(
    [
      ...removedEntries.map(getRecordKey),
      ...removedMediaIds.map((mediaId) => PHOTO_PREFIX + mediaId),
      ...(profile.pendingChanges ? [] : [PROFILE_NAME]),
    ].map(getKey),
  );
  await services.exportFiles.deleteAllFiles();
}

/** For a deleted account: removes everything. `userStorage` must be closed. */
export async function removeAllUserData(
  services: Services,
  userStorage: UserStorage,
): Promise<void> {
  const { profile, photos } = userStorage.data;
  await deletePhotoFiles(services, photos.keys());
  await services.storage.multiRemove(await listUserKeys(services.storage, profile.user.id));
  await services.exportFiles.deleteAllFiles();
}
