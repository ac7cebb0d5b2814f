export const auth = {
  welcome: {
    headline: 'One shelf for\nthe whole family',
    message: 'Share your books, log your reading and watch everyone grow.',
  },
  signIn: {
    title: 'Welcome back',
    message: 'Sign in to open your family’s shelf.',
    action: 'Sign in',
    switchAction: 'New here? Create an account',
    sessionExpired: 'Your session has ended. Sign in again; your unsynced changes are kept.',
  },
  recovery: {
    link: 'Forgot password?',
    title: 'Reset password',
    message: 'Enter your e-mail address, and we will send you a code.',
    send: 'Send code',
    haveCode: 'I already have a code',
    codeTitle: 'Enter your code',
    sent: 'If {{email}} has an account, a code is on its way. It works once, for 30 minutes.',
    enterCode: 'Enter the recovery code for {{email}}. It works once, for 30 minutes.',
    codeLabel: 'Recovery code',
    codeIncomplete: 'Enter all {{length}} characters of the code.',
    passwordHint: 'At least {{min}} characters. Your other devices will be signed out.',
    confirm: 'Set password and sign in',
    resend: 'Send a new code',
    resent: 'If this address has an account, a new code is on its way',
    done: 'Your new password is set',
  },
  signUp: {
    title: 'Create account',
    message: 'Next, you will start a family or join one.',
    action: 'Create account',
    switchAction: 'Have an account? Sign in',
  },
  displayName: {
    label: 'Your name',
    hint: 'This is what your family sees.',
    required: 'Enter your name.',
    tooLong: 'Use {{max}} characters or fewer.',
  },
  email: {
    label: 'E-mail',
    required: 'Enter your e-mail address.',
    invalid: 'Enter an address like name@example.com.',
  },
  password: {
    label: 'Password',
    hint: 'At least {{min}} characters.',
    required: 'Enter your password.',
    tooShort: 'Use at least {{min}} characters.',
  },
  newPassword: {
    label: 'New password',
    required: 'Enter a new password.',
  },
  serverUrl: {
    label: 'Server URL',
    hint: 'Everyone in your family uses the same server.',
    required: 'Enter your family’s server address.',
    invalid: 'Enter an address like https://books.example.com.',
    httpsRequired: 'The address must start with https://.',
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your family’s shelf stays on the server. Sign in again at any time.',
    unsyncedWarning_one:
      '{{count}} change has not been synced. Your family will not see it until you sign in again on this device.',
    unsyncedWarning_other:
      '{{count}} changes have not been synced. Your family will not see them until you sign in again on this device.',
    confirmUnsynced: 'Sign out anyway',
  },
} as const;
