export type ImageSource = 'camera' | 'library';

export type ImagePickResult =
  { status: 'picked'; uris: string[] } | { status: 'denied' } | { status: 'cancelled' };

export interface ImagePicker {
  /** Asks for the permission if needed. The URIs are temporary, shrunk JPEG files. */
  pickImages: (source: ImageSource, maxCount: number) => Promise<ImagePickResult>;
  /** Returns, once, the images of a pick during which Android destroyed the app's activity. */
  recoverImages: () => Promise<string[]>;
}

/** Photos in the document directory, addressed by media id because that path can change. */
export interface PhotoFiles {
  copyPhoto: (mediaId: string, sourceUri: string) => Promise<void>;
  writePhoto: (mediaId: string, bytes: Uint8Array) => Promise<void>;
  /** Null when this phone has no such file. */
  getPhotoUri: (mediaId: string) => Promise<string | null>;
  readPhotoBase64: (mediaId: string) => Promise<string>;
  /** Appends the file to a multipart body. */
  appendPhoto: (formData: FormData, fieldName: string, mediaId: string) => Promise<void>;
  /** Succeeds when the file is already missing. */
  deletePhoto: (mediaId: string) => Promise<void>;
}
