export const photos = {
  add: 'Add a photo',
  change: 'Change photo',
  remove: 'Remove photo',
  unreadable: 'That file could not be read as a picture. Choose a JPEG or PNG.',
  open: 'See {{name}}’s photo',
  of: 'Photo of {{name}}',
  failed: 'The photo did not load. Check your connection and open it again.',
} as const;
