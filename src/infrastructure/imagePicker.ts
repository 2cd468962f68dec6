import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerAsset,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { ImagePicker, ImagePickResult } from '../services/device/photos';
import { hasErrorCode } from './hasErrorCode';

const MAX_EDGE_PX = 1600;
const JPEG_QUALITY = 0.7;

/** Encoding again also converts HEIC to JPEG and drops the EXIF data, including the location. */
async function shrinkImage(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  // Unlike the picker's dimensions, which can be 0, these are those of the upright bitmap.
  const original = await context.renderAsync();
  const longEdge = original.width >= original.height ? 'width' : 'height';
  context.resize({ [longEdge]: Math.min(original[longEdge], MAX_EDGE_PX) });
  const resized = await context.renderAsync();
  const file = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  [context, original, resized].forEach((nativeObject) => nativeObject.release());
  return file.uri;
}

async function shrinkImages(assets: ImagePickerAsset[]): Promise<string[]> {
  const uris: string[] = [];
  // One at a time, because a decoded photo takes 50 MB or more.
  for (const asset of assets) {
    uris.push(await shrinkImage(asset.uri));
  }
  return uris;
}

async function shrinkSelection(
  result: ImagePickerResult,
  maxCount: number,
): Promise<ImagePickResult> {
  if (result.canceled) {
    return { status: 'cancelled' };
  }
  // Android's older picker ignores `selectionLimit`.
  return { status: 'picked', uris: await shrinkImages(result.assets.slice(0, maxCount)) };
}

async function takePhoto(): Promise<ImagePickResult> {
  if (!(await requestCameraPermissionsAsync()).granted) {
    return { status: 'denied' };
  }
  try {
    return await shrinkSelection(await launchCameraAsync({ mediaTypes: 'images' }), 1);
  } catch (error) {
    // On Android 9 and earlier, opening the camera also asks for the storage permission.
    if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) {
      return { status: 'denied' };
    }
    throw error;
  }
}

/** The system's photo picker needs no permission. */
async function selectPhotos(maxCount: number): Promise<ImagePickResult> {
  const result = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  return shrinkSelection(result, maxCount);
}

export const imagePicker: ImagePicker = {
  pickImages: (source, maxCount) => (source === 'camera' ? takePhoto() : selectPhotos(maxCount)),
  async recoverImages() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result && result.assets ? shrinkImages(result.assets) : [];
  },
};
