import type { ImagePicker, ImagePickResult, ImageSource } from '../../src/services/device/photos';

/** A grey JPEG of 8 by 8 pixels. */
export const SAMPLE_PHOTO_URI =
  'data:image/jpeg;base64,/9j/4AAQSkZJRgABAQAAAQABAAD/2wBDAAMCAgICAgMCAgIDAwMDBAYEBAQEBAgGBgUGCQgKCgkICQkKDA8MCgsOCwkJDRENDg8QEBEQCgwSExIQEw8QEBD/wAALCAAIAAgBAREA/8QAFAABAAAAAAAAAAAAAAAAAAAAA//EABQQAQAAAAAAAAAAAAAAAAAAAAD/2gAIAQEAAD8AJ//Z';

export interface MemoryImagePicker extends ImagePicker {
  /** Acts as a refused camera and photo permission. */
  isDenied: boolean;
  /** What the next call of `recoverImages` returns. */
  pendingUris: string[];
  readonly calls: readonly { source: ImageSource; maxCount: number }[];
  /** Returns the `data:` URIs that the user selects. An empty list cancels. */
  selectImages: (maxCount: number) => Promise<string[]>;
}

export function createMemoryImagePicker(): MemoryImagePicker {
  const calls: { source: ImageSource; maxCount: number }[] = [];
  const imagePicker: MemoryImagePicker = {
    isDenied: false,
    pendingUris: [],
    calls,
    recoverImages: async () => imagePicker.pendingUris.splice(0),
    selectImages: async () => [SAMPLE_PHOTO_URI],
    async pickImages(source, maxCount): Promise<ImagePickResult> {
      calls.push({ source, maxCount });
      if (imagePicker.isDenied) {
        return { status: 'denied' };
      }
      const limit = source === 'camera' ? 1 : maxCount;
      const uris = (await imagePicker.selectImages(limit)).slice(0, limit);
      return uris.length > 0 ? { status: 'picked', uris } : { status: 'cancelled' };
    },
  };
  return imagePicker;
}
