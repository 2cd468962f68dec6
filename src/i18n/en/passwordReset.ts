export const passwordReset = {
  title: 'Reset password',
  requestMessage: 'Enter the address that you signed up with. We will e-mail you an 8-digit code.',
  send: 'Send code',
  sent: 'Check your e-mail',
  sentMessage: 'If {{email}} is registered, a code is on its way. It is valid for 10 minutes.',
  code: 'Code',
  codeFormat: 'Enter the 8 digits from the e-mail',
  newPassword: 'New password',
  resend: 'Send a new code',
  resent: 'A new code was requested',
  submit: 'Change password',
  done: 'Your password was changed',
} as const;
