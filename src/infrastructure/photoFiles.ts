import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from '../services/device/photos';

declare global {
  interface FormData {
    /** React Native's XMLHttpRequest reads such a part from the file at `uri`. */
    append(name: string, file: { uri: string; name: string; type: string }): void;
  }
}

function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'photos');
}

function getPhotoFile(mediaId: string): File {
  return new File(getPhotoDirectory(), `${mediaId}.jpg`);
}

/** Moves the file into place once it is complete, so that a crash leaves no truncated photo. */
async function storePhoto(mediaId: string, write: (file: File) => Promise<void>): Promise<void> {
  const temporaryFile = new File(Paths.cache, `${mediaId}.partial`);
  await write(temporaryFile);
  getPhotoDirectory().create({ idempotent: true });
  await temporaryFile.move(getPhotoFile(mediaId), { overwrite: true });
}

export const photoFiles: PhotoFiles = {
  copyPhoto: (mediaId, sourceUri) =>
    storePhoto(mediaId, (file) => new File(sourceUri).copy(file, { overwrite: true })),
  writePhoto: (mediaId, bytes) => storePhoto(mediaId, (file) => file.write(bytes)),
  async getPhotoUri(mediaId) {
    const file = getPhotoFile(mediaId);
    return file.exists ? file.uri : null;
  },
  readPhotoBase64: (mediaId) => getPhotoFile(mediaId).base64(),
  async appendPhoto(formData, fieldName, mediaId) {
    const file = getPhotoFile(mediaId);
    // XMLHttpRequest would report a missing file as a network error.
    if (!file.exists) {
      throw new Error(`No photo file exists for mediaId "${mediaId}"`);
    }
    formData.append(fieldName, { uri: file.uri, name: file.name, type: 'image/jpeg' });
  },
  async deletePhoto(mediaId) {
    const file = getPhotoFile(mediaId);
    if (file.exists) {
      file.delete();
    }
  },
};
