import { mixed, object, string } from 'yup';

import { HttpError } from './HttpError';
import { validateInput, type Routes } from './router';
import { requireSession } from './sessions';

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const FILE_SIGNATURES = [
  { contentType: 'image/jpeg', prefix: [0xff, 0xd8, 0xff] },
  { contentType: 'image/png', prefix: [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a] },
];

const uploadSchema = object({
  id: string().uuid().required(),
  file: mixed((value): value is Blob => value instanceof Blob).required(),
});

function detectContentType(bytes: Uint8Array): string {
  const signature = FILE_SIGNATURES.find(({ prefix }) =>
    prefix.every((byte, index) => bytes[index] === byte),
  );
  if (!signature) {
    throw new HttpError('unsupported_media_type', 'file is neither JPEG nor PNG');
  }
  return signature.contentType;
}

export const mediaRoutes: Routes = {
  'POST /media': async (state, request) => {
    const { media } = requireSession(state, request).account;
    if (!(request.body instanceof FormData)) {
      throw new HttpError('invalid_request', 'The body is not multipart');
    }
    const { id, file } = validateInput(uploadSchema, Object.fromEntries(request.body));
    if (file.size > MAX_FILE_BYTES) {
      throw new HttpError('payload_too_large', `file exceeds ${MAX_FILE_BYTES} bytes`);
    }
    const bytes = new Uint8Array(await file.arrayBuffer());
    const contentType = detectContentType(bytes);
    if (!media.has(id)) {
      media.set(id, { contentType, bytes });
    }
    return { status: 200, body: { url: `/media/${id}` } };
  },

  'GET /media/{id}': (state, request, [id = '']) => {
    const file = requireSession(state, request).account.media.get(id);
    if (!file) {
      throw new HttpError('not_found', `No media has the id ${id}`);
    }
    return { status: 200, file };
  },
};
