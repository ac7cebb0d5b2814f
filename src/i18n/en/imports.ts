export const imports = {
  title: 'Import books',
  rowSubtitle: 'From Goodreads, StoryGraph or a spreadsheet',
  introduction:
    'Bring your books, statuses, finish dates, ratings and reviews. You see a preview before anything is saved.',
  formats: { goodreads: 'Goodreads', storygraph: 'StoryGraph', spreadsheet: 'Spreadsheet' },
  instructions: {
    caption: 'Get your file',
    goodreads: 'On the website, open My Books, then Import and export, and choose Export Library.',
    storygraph: 'Open Manage Account and choose Export StoryGraph Library.',
    spreadsheet: 'Name one column Title. Author and ISBN are optional. Save it as CSV UTF-8.',
    footnote:
      'Up to 20,000 rows and 20 MB. Only your family sees imported reviews. Importing a file again adds nothing twice.',
  },
  actions: {
    pick: 'Choose a file',
    repick: 'Choose another file',
    checking: 'Reading the file',
    import: 'Import',
    showShelf: 'Go to bookshelf',
  },
  offline: 'Offline. Connect to the internet to import.',
  checkFailed: {
    title: 'The file could not be checked',
    message: 'Nothing has been imported. You can try again with the same file.',
  },
  preview: {
    title: 'Ready to import',
    message: 'Nothing is saved yet. What you already have in Hearthleaf stays as it is.',
  },
  unchanged: {
    title: 'Nothing new to import',
    message: 'Each row is already on your shelf or was skipped.',
  },
  result: { title: 'Import finished', message: 'The books are on your family’s shelf.' },
  summaryCaption_one: '{{format}} · {{count}} row',
  summaryCaption_other: '{{format}} · {{count}} rows',
  counts: {
    added_book_count: 'New books',
    matched_book_count: 'Already on your shelf',
    skipped_count: 'Skipped rows',
    status_count: 'Reading statuses',
    review_count: 'Ratings and reviews',
  },
  undated_one: '{{count}} finished book has no date, so it is in no month’s chart.',
  undated_other: '{{count}} finished books have no date, so they are in no month’s chart.',
  sections: { skipped: 'Skipped', warnings: 'Details left out' },
  rowNumber: 'Row {{rowNumber}}',
  untitled: 'No title',
  remainder_one: 'And {{count}} more.',
  remainder_other: 'And {{count}} more.',
  reasons: {
    missing_title: 'The title is empty. Fill it in and import the file again.',
    title_too_long: 'The title is longer than 300 characters. Shorten it and import again.',
    too_many_cells:
      'This row has more cells than the header. Put quotation marks around text that has a comma.',
    not_a_book: 'This looks like a total or a note, not a book.',
    duplicate_row: 'An earlier row has the same book.',
    invalid_isbn: 'The ISBN is not valid, so it is left out.',
    rounded_isbn:
      'A spreadsheet rounded the ISBN, so it is left out. The original export still has it.',
    invalid_date: 'The finish date is unreadable or in the future, so it is left out.',
    unknown_status: 'Hearthleaf has no such status, so the status and dates are left out.',
    invalid_rating: 'The rating is not a number from 0 to 5, so it is left out.',
    review_without_rating: 'A review needs a star rating, so this one is left out.',
    review_truncated: 'The review is cut to its first 5,000 characters.',
    status_kept: 'You have a different status in Hearthleaf, and it stays.',
    review_kept: 'You have a different review in Hearthleaf, and it stays.',
  },
  refusals: {
    too_large: {
      title: 'This file is too large',
      message: 'The limit is 20 MB. Split it into smaller files and import each one.',
    },
    too_many_rows: {
      title: 'This file has too many rows',
      message: 'The limit is 20,000. Split it into smaller files, each with the header row.',
    },
    not_csv: {
      title: 'This is not a CSV file',
      message: 'If it is an Excel or Numbers file, open it and save a copy as CSV UTF-8.',
    },
    not_utf8: {
      title: 'The text is not UTF-8',
      message: 'Names could come out garbled. Open the file and save a copy as CSV UTF-8.',
    },
    no_rows: {
      title: 'This file has no books',
      message: 'It is empty or has only a header. Export it again.',
    },
    no_title_column: {
      title: 'No Title column found',
      message: 'Add a header row at the top, and name the column of book titles Title.',
    },
    malformed_csv: {
      title: 'A quotation mark is unmatched',
      message: 'Fix the quotation marks in row {{rowNumber}}, or export the file again.',
    },
    ambiguous_dates: {
      title: 'Day or month first?',
      message: 'Row {{rowNumber}} has the date {{value}}, which can be read both ways.',
    },
  },
  dateOrders: {
    day_first: { title: 'Day first', example: '03/04/2025 is 3 April' },
    month_first: { title: 'Month first', example: '03/04/2025 is March 4' },
  },
} as const;
