import type { ApiClient } from '../../api/createApiClient';
import type { Services } from '../Services';
import { listMediaIds } from '../storage/RecordEntry';
import { StorageError, throwStorageError } from '../storage/StorageError';
import type { UserStorage } from '../storage/UserStorage';

export interface PhotoContext {
  services: Pick<Services, 'photoFiles'>;
  api: ApiClient;
  storage: UserStorage;
}

// A photo's entry is written before its file and removed after it, so no file is left untracked.

export async function keepPhoto(
  { services, storage }: PhotoContext,
  mediaId: string,
  sourceUri: string,
): Promise<void> {
  await storage.setPhotoStatus([mediaId], 'draft');
  await services.photoFiles.copyPhoto(mediaId, sourceUri).catch(throwStorageError);
}

export async function deletePhotos(
  { services, storage }: PhotoContext,
  mediaIds: string[],
): Promise<void> {
  for (const mediaId of mediaIds) {
    await services.photoFiles.deletePhoto(mediaId).catch(throwStorageError);
  }
  await storage.setPhotoStatus(mediaIds, undefined);
}

/** Deletes the files that no record or form draft holds and that need no upload. */
export function deleteUnusedPhotos(context: PhotoContext): Promise<void> {
  const { photos, localValues } = context.storage.data;
  const usedIds = new Set(
    context.storage.listRecordsWithPhotos([...photos.keys()]).flatMap(listMediaIds),
  );
  const draftsText = JSON.stringify([...localValues.values()]);
  const unusedIds = [...photos]
    .filter(([, status]) => status === 'draft' || status === 'uploaded')
    .map(([mediaId]) => mediaId)
    .filter((mediaId) => !usedIds.has(mediaId) && !draftsText.includes(mediaId));
  return deletePhotos(context, unusedIds);
}

/** Returns the URI of the local file, after downloading it if this phone has none. */
export async function loadPhotoFile(
  { services, api, storage }: PhotoContext,
  mediaId: string,
): Promise<string> {
  const { photoFiles } = services;
  const existingUri = await photoFiles.getPhotoUri(mediaId);
  if (existingUri) return existingUri;

  const bytes = await api.downloadMedia(mediaId);
  await storage.setPhotoStatus([mediaId], 'uploaded');
  await photoFiles.writePhoto(mediaId, bytes).catch(throwStorageError);
  const uri = await photoFiles.getPhotoUri(mediaId);
  if (!uri) throw new StorageError(`The file of photo ${mediaId} is missing after its download`);
  return uri;
}

export async function uploadPhotoFile(
  { services, api }: PhotoContext,
  mediaId: string,
  options?: { timeout: number },
): Promise<void> {
  const form = new FormData();
  form.append('id', mediaId);
  await services.photoFiles.appendPhoto(form, 'file', mediaId).catch(throwStorageError);
  await api.uploadMedia(form, options);
}
