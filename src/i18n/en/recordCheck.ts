export const recordCheck = {
  title: 'Record check',
  subtitle: 'What the law requires and is still missing',
  incomplete_one: '{{count}} day needs attention',
  incomplete_other: '{{count}} days need attention',
  progress: '{{completeCount}} of {{dayCount}} recorded days complete',
  hint: 'Tap a row to fill it in. Enter only what really happened.',
  underWay: 'A day that is still under way is checked once it is over.',
  complete: {
    title: 'Nothing is missing',
    message_one: 'The one recorded day of this month has every required record and field.',
    message_other:
      'All {{count}} recorded days of this month have every required record and field.',
  },
  empty: {
    title: 'No days to check',
    message: 'This month has no finished day with a record.',
  },
  unfinished: 'Not finished: the end meter is empty',
  emptyFields: 'Empty: {{fields}}',
  fieldSeparator: ', ',
  restLocation: 'Rest location',
} as const;
