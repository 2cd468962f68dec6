export const settings = {
  sections: { work: 'Work', app: 'App', account: 'Account' },
  reminders: 'Reminders',
  expiries: 'Expiries',
  routeTemplates: 'Route templates',
  display: 'Appearance and language',
  feedback: 'Send feedback',
  version: 'Keiroku {{version}}',
  disclaimer: 'Keiroku helps you keep records. It does not certify compliance with the law.',
  appearance: { title: 'Appearance', system: 'System', light: 'Light', dark: 'Dark' },
  language: { title: 'Language', system: 'Same as the phone', ja: '日本語', en: 'English' },
} as const;
