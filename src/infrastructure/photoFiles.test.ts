import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { photoFiles } from './photoFiles';

// jest-expo backs expo-file-system with the in-memory file system that the library ships.
const BYTES = new Uint8Array([1, 2, 3]);
const BASE64 = 'AQID';

let mediaId;

beforeEach(() => {
  mediaId = randomUUID();
});

afterEach(() => {
  jest.restoreAllMocks();
});

it('copies a picked photo to the document directory', async () => {
  const source = new File(Paths.cache, 'picked.jpg');
  await source.write(BYTES);

  await photoFiles.copyPhoto(mediaId, source.uri);

  expect(await new File(Paths.document, 'photos', `${mediaId}.jpg`).base64()).toBe(BASE64);
});

it('reads a downloaded photo as base64', async () => {
  await photoFiles.writePhoto(mediaId, BYTES);

  expect(await photoFiles.readPhotoBase64(mediaId)).toBe(BASE64);
});

it('leaves no photo when the write fails part way', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(async function () {
    this.writeSync(BYTES.slice(0, 1));
    throw new Error('No space left on device');
  });

  await expect(photoFiles.writePhoto(mediaId, BYTES)).rejects.toThrow('No space left');

  expect(await photoFiles.getPhotoUri(mediaId)).toBeNull();
});

it('finds a photo after the path of the document directory has changed', async () => {
  await photoFiles.writePhoto(mediaId, BYTES);
  const container = new Directory('file:///mock/new-container/');
  new Directory(container, 'photos').create({ intermediates: true });
  await new File(await photoFiles.getPhotoUri(mediaId)).move(new Directory(container, 'photos'));
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(container);

  expect(await photoFiles.getPhotoUri(mediaId)).toBe(`${container.uri}photos/${mediaId}.jpg`);
});

it('appends a photo as a file part that XMLHttpRequest can read', async () => {
  const formData = { append: jest.fn() };
  await photoFiles.writePhoto(mediaId, BYTES);

  await photoFiles.appendPhoto(formData, 'file', mediaId);

  expect(formData.append).toHaveBeenCalledWith('file', {
    uri: `file:///mock/document/photos/${mediaId}.jpg`,
    name: `${mediaId}.jpg`,
    type: 'image/jpeg',
  });
});

it('rejects appending a missing photo', async () => {
  const formData = { append: jest.fn() };

  await expect(photoFiles.appendPhoto(formData, 'file', mediaId)).rejects.toThrow(mediaId);
  expect(formData.append).not.toHaveBeenCalled();
});

it('deletes a photo', async () => {
  await photoFiles.writePhoto(mediaId, BYTES);

  await photoFiles.deletePhoto(mediaId);

  expect(await photoFiles.getPhotoUri(mediaId)).toBeNull();
});

it('accepts deleting a missing photo', async () => {
  await expect(photoFiles.deletePhoto(mediaId)).resolves.toBeUndefined();
});
