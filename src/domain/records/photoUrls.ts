import { isUuid } from '../validation/fieldSchemas';

const PHOTO_URL_PREFIX = '/media/';

export function getPhotoUrl(mediaId: string): string {
  return PHOTO_URL_PREFIX + mediaId;
}

export function getMediaId(photoUrl: string): string {
  return photoUrl.slice(PHOTO_URL_PREFIX.length);
}

/** Only relative URLs are valid, so that the token is never sent to another host. */
export function isPhotoUrl(text: string): boolean {
  return text.startsWith(PHOTO_URL_PREFIX) && isUuid(getMediaId(text));
}
