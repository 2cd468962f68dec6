export const feedback = {
  title: 'Send feedback',
  type: 'Type',
  types: { bug: 'Bug', request: 'Request' },
  text: 'Details',
  placeholders: {
    bug: 'What did you do, and what happened?',
    request: 'What would make your work easier?',
  },
  screenshot: 'Screenshot',
  appVersion: 'Sent with the app version, {{version}}',
  send: 'Send',
  sent: 'Thank you for your feedback',
} as const;
