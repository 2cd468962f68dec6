import { ApiError, isServerUnavailable } from '../../api/ApiError';
import { isPendingEntry } from '../storage/RecordEntry';
import type { PhotoStatus } from '../storage/UserData';
import type { UserStorage } from '../storage/UserStorage';
import type { CycleProgress } from '../sync/pushRecords';
import { uploadPhotoFile, type PhotoContext } from './photoFiles';

/** Nobody waits for a queued upload, and a weak signal needs longer than the usual timeout. */
const QUEUE_TIMEOUT_MS = 60_000;

function listPhotos(storage: UserStorage, ...statuses: PhotoStatus[]): string[] {
  return [...storage.data.photos]
    .filter(([, status]) => statuses.includes(status))
    .map(([mediaId]) => mediaId);
}

/** A queued photo is uploaded even if another phone's edit then replaces its record. */
export function queueSavedPhotos(storage: UserStorage): Promise<void> {
  const savedIds = listPhotos(storage, 'draft').filter(
    (mediaId) => storage.listRecordsWithPhotos([mediaId]).length > 0,
  );
  return storage.setPhotoStatus(savedIds, 'pending');
}

export function requeuePhotos(storage: UserStorage): Promise<void> {
  return storage.setPhotoStatus(listPhotos(storage, 'uploaded'), 'pending');
}

/** Returns the ids that the server accepted. A failed photo does not end the cycle. */
export async function uploadPhotos(
  context: PhotoContext,
  progress: CycleProgress,
): Promise<string[]> {
  const { services, storage } = context;
  const uploadedIds: string[] = [];
  for (const mediaId of [...listPhotos(storage, 'pending'), ...listPhotos(storage, 'failed')]) {
    if (!(await services.photoFiles.getPhotoUri(mediaId))) {
      // There is nothing to send, and the entry would keep its record pending forever.
      await storage.setPhotoStatus([mediaId], undefined);
      continue;
    }
    try {
      await uploadPhotoFile(context, mediaId, { timeout: QUEUE_TIMEOUT_MS });
      uploadedIds.push(mediaId);
    } catch (error) {
      if (!(error instanceof ApiError) || error.status === 401) throw error;
      progress.lastError = error;
      await storage.setPhotoStatus([mediaId], 'failed');
      if (isServerUnavailable(error)) break;
    }
  }
  return uploadedIds;
}

/** Call after a pull. A photo counts as uploaded once the cursor covers the records that hold it. */
export async function confirmPhotos(
  { api, storage }: PhotoContext,
  uploadedIds: string[],
): Promise<void> {
  for (const mediaId of uploadedIds) {
    if (storage.listRecordsWithPhotos([mediaId]).some(isPendingEntry)) continue;
    // The cursor cannot show a restore between the upload and the revision that follows it.
    await api.downloadMedia(mediaId, { timeout: QUEUE_TIMEOUT_MS });
    await storage.setPhotoStatus([mediaId], 'uploaded');
  }
}
