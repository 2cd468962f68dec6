import type { PhotoFiles } from '../../src/services/device/photos';
import { createMemoryTable, type Table } from './Table';

export interface MemoryPhotoFiles extends PhotoFiles {
  /** Base64 content by media id. */
  readonly rows: ReadonlyMap<string, string>;
}

export function createMemoryPhotoFiles(
  table: Table<string> = createMemoryTable(),
): MemoryPhotoFiles {
  async function readPhotoBase64(mediaId: string): Promise<string> {
    const base64 = table.rows.get(mediaId);
    if (base64 === undefined) {
      throw new Error(`No photo file exists for mediaId "${mediaId}"`);
    }
    return base64;
  }

  return {
    rows: table.rows,
    readPhotoBase64,
    async copyPhoto(mediaId, sourceUri) {
      const [, base64] = sourceUri.split(';base64,');
      if (base64 === undefined) {
        throw new Error(`sourceUri "${sourceUri}" is not a base64 data URI like SAMPLE_PHOTO_URI`);
      }
      await table.write([[mediaId, base64]]);
    },
    writePhoto: (mediaId, bytes) =>
      table.write([
        [mediaId, btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))],
      ]),
    async getPhotoUri(mediaId) {
      const base64 = table.rows.get(mediaId);
      return base64 === undefined ? null : `data:image/jpeg;base64,${base64}`;
    },
    async appendPhoto(formData, fieldName, mediaId) {
      const binary = atob(await readPhotoBase64(mediaId));
      const bytes = Uint8Array.from(binary, (character) => character.charCodeAt(0));
      formData.append(fieldName, new Blob([bytes], { type: 'image/jpeg' }), `${mediaId}.jpg`);
    },
    deletePhoto: (mediaId) => table.write([[mediaId, undefined]]),
  };
}
