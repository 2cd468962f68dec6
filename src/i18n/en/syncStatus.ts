export const syncStatus = {
  title: 'Sync',
  syncNow: 'Sync now',
  synced: 'Everything is synced',
  offline: 'Offline',
  failed: 'Could not sync',
  pending_one: '{{count}} record pending sync',
  pending_other: '{{count}} records pending sync',
  rejected_one: '{{count}} record needs a correction',
  rejected_other: '{{count}} records need a correction',
  savedOnPhone: 'Saved on this phone',
  worksOffline: 'You can keep recording without a signal',
  lastSynced: 'Last synced {{time}}',
  neverSynced: 'Not synced yet',
  needsCorrection: 'Needs a correction',
  explanation:
    'Records are saved on this phone first, and sent by themselves whenever there is a signal.',
  clock: {
    title: 'This phone’s clock is off',
    message:
      'It differs from the real time by about {{minutes}} min. Turn on automatic date and time, so that your records get the right time.',
  },
} as const;
