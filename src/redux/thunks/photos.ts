import { getMediaId, getPhotoUrl } from '../../domain/records/photoUrls';
import {
  deletePhotos,
  keepPhoto,
  loadPhotoFile,
  uploadPhotoFile,
} from '../../services/photos/photoFiles';
import { throwStorageError } from '../../services/storage/StorageError';
import type { AppThunk } from '../store';

/** Keeps a copy of the file and returns its URL. It is uploaded once a saved record holds it. */
export function addPhoto(sourceUri: string): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { services, sessions }) => {
    const mediaId = services.generateId();
    await keepPhoto(sessions.getSession(), mediaId, sourceUri);
    return getPhotoUrl(mediaId);
  };
}

/** Deletes the local file, unless a stored record holds the photo. */
export function discardPhoto(url: string): AppThunk {
  return async (_dispatch, _getState, { sessions }) => {
    const session = sessions.getSession();
    const mediaIds = [getMediaId(url)];
    const isUsed = session.storage.listRecordsWithPhotos(mediaIds).length > 0;
    if (!isUsed) await deletePhotos(session, mediaIds);
  };
}

/** Returns the URI of the local file, after downloading it if needed. */
export function loadPhotoUri(url: string): AppThunk<Promise<string>> {
  return async (_dispatch, _getState, { sessions }) =>
    loadPhotoFile(sessions.getSession(), getMediaId(url));
}

export function loadPhotoBase64(url: string): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { services }) => {
    await dispatch(loadPhotoUri(url));
    return services.photoFiles.readPhotoBase64(getMediaId(url)).catch(throwStorageError);
  };
}

/** Uploads a photo that no record holds, such as a feedback screenshot. */
export function uploadPhotoNow(url: string): AppThunk {
  return async (_dispatch, _getState, { sessions }) => {
    const session = sessions.getSession();
    await uploadPhotoFile(session, getMediaId(url));
    await session.storage.setPhotoStatus([getMediaId(url)], 'uploaded');
  };
}
