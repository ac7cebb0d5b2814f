export const account = {
  dataCaption: 'Your data',
  securityCaption: 'Security',
  export: {
    archive: {
      title: 'Export everything',
      message:
        'One ZIP file with your family’s books, reading logs, reviews and excerpts, and your words, as JSON and CSV.',
      noFamilyMessage:
        'One ZIP file with your own logs, reviews, excerpts and words from any family you were in, as JSON and CSV.',
      note: 'EPUBs, audio and pictures are not included.',
    },
    words: {
      title: 'Export words for Anki',
      message: 'One flashcard for each saved word, with its pinyin, meaning, sentence and book.',
      note: 'In Anki, choose Import and pick the file.',
      empty: 'Save a word while you read first',
    },
    confirm: 'Export',
    confirmUnsynced: 'Export anyway',
    unsyncedWarning_one: '{{count}} change has not been synced and will be missing from the file.',
    unsyncedWarning_other:
      '{{count}} changes have not been synced and will be missing from the file.',
    diskFull: 'This device is out of space. Free some up and try again.',
    shareFailed: 'The file could not be shared. Please try again.',
  },
  password: {
    title: 'Change password',
    message: 'You stay signed in here. Your other devices will be signed out.',
    currentLabel: 'Current password',
    confirm: 'Save new password',
    done: 'Password changed',
  },
  devices: {
    title: 'Devices',
    message: 'Where your account is signed in.',
    currentCaption: 'This device',
    othersCaption: 'Other devices',
    footnote: 'Don’t recognise one? Sign it out, then change your password.',
    emptyTitle: 'No other devices',
    emptyMessage: 'Sign in on another phone or tablet, and it appears here.',
    failedTitle: 'Devices did not load',
    unnamed: 'Unknown device',
    signedIn: 'Signed in: {{date}}',
    lastUsed: 'Last used: {{date}}',
    signOutLabel: 'Sign out {{name}}',
    signOutTitle: 'Sign out {{name}}?',
    signOutMessage:
      'It loses access the next time it connects. Its unsynced changes wait there until you sign in again.',
    signedOut: '{{name}} is signed out',
  },
  deletion: {
    action: 'Delete my account',
    title: 'Delete your account?',
    message:
      'Your account and your reading history are deleted for good. Export your data first to keep a copy.',
    transferMessage:
      'A family needs an owner. Choose who takes over, then you can delete your account.',
    familyWarning:
      'You are the only adult in {{family}}, so the whole family is deleted too, with its books, files and child profiles.',
    familyCaption: 'Deleted with the family',
    entriesCaption: 'Deleted with your account',
    counts: {
      log_count: 'Reading logs',
      review_count: 'Reviews',
      excerpt_count: 'Excerpts',
      word_count: 'Saved words',
      share_count: 'Public links',
      book_count: 'Books',
      file_count: 'EPUBs and audio files',
      child_count: 'Child profiles',
    },
    booksStay: 'Books and files that you added stay on the family’s shelf.',
    continue: 'Continue',
    passwordTitle: 'Enter your password',
    passwordMessage:
      'This cannot be undone. Your drafts, downloads and unsynced changes on this device are removed too.',
    confirm: 'Delete account',
    confirmWithFamily: 'Delete account and family',
    done: 'Your account has been deleted',
  },
} as const;
