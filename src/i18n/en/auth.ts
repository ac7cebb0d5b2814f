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
