export const account = {
  profile: 'Driver and business',
  displayName: 'Driver name',
  displayNameHint: 'The law requires it on every record',
  businessName: 'Business name',
  businessNameHint: 'Printed on exported documents',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your records are safe on the server, and return when you sign in.',
    pendingTitle_one: '{{count}} record has not synced',
    pendingTitle_other: '{{count}} records have not synced',
    pendingMessage:
      'Unsynced records exist only on this phone. They stay here, and are sent when you sign in on this phone again.',
    confirmPending: 'Sign out anyway',
    syncing: 'Syncing first…',
  },
  deletion: {
    action: 'Delete account',
    title: 'Delete account',
    warningTitle: 'Every record will be lost',
    warningMessage:
      'This erases all your records, their history and your photos, from the server and from your phones. It cannot be undone.',
    retentionTitle: 'You must still keep these records',
    retention:
      'The law requires roll call and work records for 1 year and accident records for 3 years. Tax law requires sales and expenses for 7 years. Export them before you delete the account.',
    export: 'Export all records first',
    passwordHint: 'Enter your password to confirm that it is you',
    confirmTitle: 'Delete the account for good?',
    confirmMessage: 'Records that are still within their retention period will be lost too.',
    confirm: 'Delete for good',
    done: 'Your account was deleted',
  },
} as const;
