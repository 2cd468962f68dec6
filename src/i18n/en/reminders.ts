export const reminders = {
  title: 'Reminders',
  add: 'New reminder',
  addAction: 'Add a reminder',
  edit: 'Edit reminder',
  save: 'Save reminder',
  recordType: 'Record to remind you of',
  recordTypes: {
    inspection: 'Daily inspection',
    pre_roll_call: 'Pre roll call',
    post_roll_call: 'Post roll call',
    work_report: 'Work report',
  },
  weekdays: 'Days',
  weekdaySeparator: ', ',
  presets: { everyDay: 'Every day', mondayToFriday: 'Mon–Fri', mondayToSaturday: 'Mon–Sat' },
  enabled: 'Reminder on',
  toggle: '{{name}} at {{time}}',
  unscheduled: 'Not scheduled',
  empty: {
    title: 'No reminders yet',
    message:
      'Choose the days and a time, and Keiroku reminds you of an inspection, a roll call or a report.',
  },
  delete: {
    action: 'Delete this reminder',
    title: 'Delete this reminder?',
    message: 'It stops on all of your phones.',
  },
} as const;
