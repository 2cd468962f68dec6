export const recordCheck = {
  title: 'Record check',
  subtitle: 'Gaps in the required records',
  incomplete_one: '{{count}} day needs attention',
  incomplete_other: '{{count}} days need attention',
  progress: '{{completeCount}} of {{dayCount}} recorded days complete',
  hint: 'Tap a row to fill it in. Enter only what really happened.',
  underWay: 'A day that is still under way is checked once it is over.',
  complete: {
    title: 'Nothing is missing',
    message_one: '{{count}} day checked, with every required record and field.',
    message_other: '{{count}} days checked, with every required record and field.',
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
