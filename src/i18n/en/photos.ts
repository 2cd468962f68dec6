export const photos = {
  sources: { camera: 'Take photo', library: 'Choose photo' },
  name: 'Photo {{number}}',
  position: '{{number}} / {{photoCount}}',
  previous: 'Previous photo',
  next: 'Next photo',
  states: {
    uploaded: 'Uploaded',
    pending: 'On this phone, not uploaded yet',
    failed: 'Upload failed. It is safe on this phone and will be sent again.',
  },
  retryUpload: 'Upload now',
  loadFailed: 'Could not load the photo',
  addFailed: 'Could not add the photo',
  limit: 'That is the maximum. Remove a photo to add another.',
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
