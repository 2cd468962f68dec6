export const photos = {
  sources: { camera: 'Camera', library: 'Library' },
  name: 'Photo {{number}}',
  previous: 'Previous photo',
  next: 'Next photo',
  states: {
    uploaded: 'Uploaded',
    unavailable: 'Could not load the photo',
    pending: 'On this phone, not uploaded yet',
    failed: 'Upload failed. It is kept and will be sent again.',
  },
  retryUpload: 'Upload now',
  addFailed: 'Could not add the photo',
  limit: 'Up to {{maxCount}} photos. Remove one to add another.',
  denied: {
    camera: 'Camera access is off',
    library: 'Photo access is off',
    message: 'Allow it in the system settings to add photos. You can continue without them.',
  },
  remove: {
    action: 'Remove {{name}}',
    title: 'Remove this photo?',
    message: 'A photo taken in Keiroku is not kept in your photo library.',
    confirm: 'Remove',
  },
} as const;
