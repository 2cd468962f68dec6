export const notifications = {
  channels: {
    driving: 'Breaks from driving (430 rule)',
    expiry: 'Expiries',
    reminder: 'Record reminders',
  },
  driving: {
    warning: {
      title: 'Take a break within 30 minutes',
      body: 'You have been driving for 3 hours 30 minutes. Look for a safe place to stop.',
    },
    alert: {
      title: '4 hours of driving: take a break now',
      body: 'Stop in a safe place and rest for 30 minutes in total.',
    },
  },
  expiry: { warning: '{{name}} is due in {{dayCount}} days', due: '{{name}} is due today' },
  reminder: {
    inspection: {
      title: 'Time for the daily inspection',
      body: 'Check the vehicle before you set off.',
    },
    pre_roll_call: {
      title: 'Time for the pre roll call',
      body: 'Record your alcohol check and health before you set off.',
    },
    post_roll_call: {
      title: 'Time for the post roll call',
      body: 'Record your alcohol check to finish the day.',
    },
    work_report: {
      title: 'Time for the work report',
      body: 'Record the distance, deliveries and sales for the day.',
    },
  },
  banner: {
    off: {
      title: 'Notifications are off',
      all: 'Reminders, expiry warnings and break alerts cannot reach you. Your reminders are still saved.',
      driving: 'The break alerts at 3:30 and 4:00 cannot reach you.',
      allow: 'Allow notifications',
    },
    inexact: {
      title: 'Notifications may arrive late',
      all: 'Allow “Alarms & reminders” so that they arrive on time.',
      driving: 'Allow “Alarms & reminders” so that the break alerts arrive on time.',
      allow: 'Allow alarms',
    },
    failed: {
      title: 'Some notifications could not be scheduled',
      message: 'The phone refused them. Keiroku tries again each time you open it.',
    },
    overLimit: {
      title: 'Some reminders could not be scheduled',
      message: 'A phone holds at most 64 notifications. Turn off a reminder or choose fewer days.',
    },
  },
} as const;
