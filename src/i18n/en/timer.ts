export const timer = {
  title: '430 timer',
  kinds: { drive: 'Driving', rest: 'Rest' },
  actions: { startDrive: 'Start driving', startRest: 'Start rest', stop: 'Stop' },
  levels: {
    normal: 'Continuous driving',
    warning: 'Break needed soon',
    alert: '4-hour limit reached',
  },
  stopWithin: 'Stop within\n{{timeLeft}}',
  stopNow: 'Stop safely and rest now',
  countedRest: 'Rest {{minutes}} of {{requiredMinutes}} min',
  duration: {
    minutes: '{{minutes}} min',
    hours: '{{hours}} h',
    hoursAndMinutes: '{{hours}} h {{minutes}} min',
  },
  resting: {
    counted: 'This rest counts',
    notCounted: 'Counts from 10 min',
    headline: 'Rest another\n{{timeLeft}}',
  },
  rested: {
    badge: 'Break complete',
    headline: 'The driving time is reset',
    caption: 'Next break within 4 h',
  },
  gauge: {
    limit: 'of {{limit}}',
    driveLabel: 'Continuous driving {{value}} of {{limit}}',
    restLabel: 'Resting for {{value}}',
  },
  idle: {
    rule: '30 min of rest within 4 h of driving',
    driven: 'Driven {{duration}}',
    restNeeded: 'Rest before you drive again',
  },
  noSegments: 'No driving or rest recorded yet.',
  row: { range: '{{start}} – {{end}}', running: 'Running', noEnd: 'No end time' },
  sheet: {
    add: 'Add driving or rest',
    edit: 'Edit driving or rest',
    kind: 'Type',
    start: 'Start',
    end: 'End',
    location: 'Rest location',
    runningHint: 'Leave this unset to keep the timer running.',
  },
  delete: {
    action: 'Delete this entry',
    title: 'Delete this entry?',
    message: 'Its time is removed from the report and the 430 timer.',
  },
  abandoned: {
    title: 'The timer was left running',
    messages: {
      drive: 'When did the drive that started on {{start}} end? It is not counted until you say.',
      rest: 'When did the rest that started on {{start}} end? It is not counted until you say.',
    },
    action: 'Enter the end time',
    sheetTitle: 'When did it end?',
  },
  warnings: {
    not_permitted: {
      title: 'This vehicle is not permitted to operate',
      message: 'A legal inspection item is NG. Have it repaired before you drive.',
      reason: 'inspection verdict Not permitted',
    },
    alcohol: {
      title: 'Alcohol was detected',
      message:
        'The roll call’s alcohol reading is above 0. Driving under the influence is illegal.',
      reason: 'alcohol reading above 0',
    },
    no_inspection: {
      title: 'Inspect the vehicle first',
      message: 'No inspection is recorded. The law requires one before you drive.',
      reason: 'no inspection',
    },
    no_pre_roll_call: {
      title: 'Do the roll call first',
      message: 'No pre roll call is recorded. The law requires one before you start work.',
      reason: 'no pre roll call',
    },
  },
  dismissal: {
    notice: 'If you drive anyway, this is written to the report’s note.',
    confirm: 'Drive anyway',
    cancel: 'Do not drive',
    note: '{{time}} Dismissed the warning and started driving: {{reasons}}',
    separator: ', ',
  },
  reportFull: {
    note: {
      title: 'The report’s note is full',
      message:
        'The timer has not started, because the dismissed warning cannot be added to the note. Shorten the note, then start again.',
    },
    segments: {
      title: 'The report has {{maxCount}} driving and rest entries',
      message:
        'That is the most that one report holds. Save this report with its end meter, and the timer will start a new one.',
    },
    open: 'Open the report',
  },
  errors: {
    noDuration: 'The end must be after the start',
    tooLong: 'One entry can last 24 hours at most',
    overlap: 'This overlaps other driving or rest in this report',
    overlapWithOtherReport: 'This overlaps driving or rest in another report',
  },
} as const;
