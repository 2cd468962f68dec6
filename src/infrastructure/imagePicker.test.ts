import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

import { imagePicker } from './imagePicker';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}));

const resize = jest.fn();
const saveAsync = jest.fn();

function mockImageSize(size) {
  ImageManipulator.manipulate.mockReturnValue({
    resize,
    renderAsync: async () => ({ ...size, saveAsync, release: jest.fn() }),
    release: jest.fn(),
  });
}

function createSelection(count) {
  const assets = Array.from({ length: count }, (_, index) => ({ uri: `file:///${index}.heic` }));
  return { canceled: false, assets };
}

beforeEach(() => {
  jest.resetAllMocks();
  mockImageSize({ width: 4032, height: 3024 });
  saveAsync.mockResolvedValue({ uri: 'file:///shrunk.jpg' });
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue(createSelection(1));
  launchImageLibraryAsync.mockResolvedValue(createSelection(1));
});

it('returns a compressed JPEG of the photo taken', async () => {
  const result = await imagePicker.pickImages('camera', 5);

  expect(launchCameraAsync).toHaveBeenCalledWith({ mediaTypes: 'images' });
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith('file:///0.heic');
  expect(saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.7 });
  expect(result).toEqual({ status: 'picked', uris: ['file:///shrunk.jpg'] });
});

it.each([
  ['shrinks a landscape photo by its width', { width: 4032, height: 3024 }, { width: 1600 }],
  ['shrinks a portrait photo by its height', { width: 3024, height: 4032 }, { height: 1600 }],
  ['does not enlarge a small photo', { width: 800, height: 600 }, { width: 800 }],
])('%s', async (_name, size, expectedSize) => {
  mockImageSize(size);

  await imagePicker.pickImages('library', 1);

  expect(resize.mock.calls).toEqual([[expectedSize]]);
});

it('opens the library with the limit and without a permission prompt', async () => {
  await imagePicker.pickImages('library', 3);

  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    selectionLimit: 3,
  });
  expect(requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

it('keeps maxCount photos when the system picker returns more', async () => {
  launchImageLibraryAsync.mockResolvedValue(createSelection(4));

  expect((await imagePicker.pickImages('library', 2)).uris).toHaveLength(2);
});

it('reports a closed picker as cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.pickImages('library', 5)).toEqual({ status: 'cancelled' });
});

it('reports a refused camera permission without opening the camera', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await imagePicker.pickImages('camera', 5)).toEqual({ status: 'denied' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

it('reports a refused storage permission on Android 9 as denied', async () => {
  launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await imagePicker.pickImages('camera', 5)).toEqual({ status: 'denied' });
});

it('rejects with any other camera error', async () => {
  launchCameraAsync.mockRejectedValue(new Error('Camera not available'));

  await expect(imagePicker.pickImages('camera', 5)).rejects.toThrow('Camera not available');
});

it('recovers and shrinks a photo taken while the activity was destroyed', async () => {
  getPendingResultAsync.mockResolvedValue(createSelection(1));

  expect(await imagePicker.recoverImages()).toEqual(['file:///shrunk.jpg']);
});

it.each([
  ['no pending result', null],
  ['a cancelled pick', { canceled: true, assets: null }],
  ['a failed pick', { code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed to read a file' }],
])('recovers nothing from %s', async (_name, pendingResult) => {
  getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await imagePicker.recoverImages()).toEqual([]);
});
