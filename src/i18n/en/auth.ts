export const auth = {
  tagline: 'Your daily records, done in a minute.',
  email: 'E-mail address',
  password: 'Password',
  passwordHint: '8 characters or more',
  signIn: 'Sign in',
  forgotPassword: 'Forgot your password?',
  createAccount: 'Create an account',
  signUp: {
    title: 'Create an account',
    subtitle: 'Your records survive a change of phone',
    submit: 'Create account',
  },
  signedOut: 'Records that had not synced stay on this phone and are sent when you sign in.',
} as const;
