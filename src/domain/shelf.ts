import type { Book, ReadingState, ReadingStatus } from '../api/types';
import type { FileTables } from './bookFiles';
import { getBookFormats, type BookFormat } from './bookFormat';
import { EMPTY_TABLES, type Table } from './tables';

export const SHELF_SORTS = ['added', 'activity', 'title', 'author'] as const;

export type ShelfSort = (typeof SHELF_SORTS)[number];

export interface ShelfFilter {
  /** A book needs any one of these. Empty matches every book. */
  formats: readonly BookFormat[];
  addedById: string | null;
  /** Shows the archive in place of the shelf. */
  isArchived: boolean;
}

export const DEFAULT_SHELF_FILTER: ShelfFilter = {
  formats: [],
  addedById: null,
  isArchived: false,
};

/** One member's states by book id. A book without one has the status `want`. */
export type StatesByBook = ReadonlyMap<string, ReadingState>;

export function indexMemberStates(states: Table<'reading_states'>, memberId: string): StatesByBook {
  const statesByBook = new Map<string, ReadingState>();
  for (const state of states.values()) {
    if (state.member_id === memberId) statesByBook.set(state.book_id, state);
  }
  return statesByBook;
}

export function countActiveFilters({ formats, addedById, isArchived }: ShelfFilter): number {
  return [formats.length > 0, addedById !== null, isArchived].filter(Boolean).length;
}

/** Only a filter with `formats` reads `files`. */
export function filterBooks(
  books: readonly Book[],
  filter: ShelfFilter,
  files: FileTables = EMPTY_TABLES,
): Book[] {
  const { formats, addedById, isArchived } = filter;
  return books.filter(
    (book) =>
      book.is_archived === isArchived &&
      (addedById === null || book.added_by_id === addedById) &&
      (formats.length === 0 ||
        getBookFormats(book, files).some((format) => formats.includes(format))),
  );
}

/** Splits `books` by the member's status, keeping their order. */
export function groupBooksByStatus(
  books: readonly Book[],
  states: StatesByBook,
): Record<ReadingStatus, Book[]> {
  const groups: Record<ReadingStatus, Book[]> = { want: [], reading: [], paused: [], finished: [] };
  for (const book of books) groups[states.get(book.id)?.status ?? 'want'].push(book);
  return groups;
}

/** The later of the last status change and the start (UTC) of the last day with a log. */
function getActivityTimeMs(state: ReadingState | undefined): number {
  if (!state) return 0;
  const lastReadMs = state.last_read_on === null ? 0 : Date.parse(state.last_read_on);
  return Math.max(lastReadMs, Date.parse(state.status_updated_at));
}

/** Computes each key once, since a sort compares a book many times. */
function sortByDescendingKey(books: readonly Book[], getKey: (book: Book) => number): Book[] {
  return books
    .map((book) => ({ book, key: getKey(book) }))
    .sort((left, right) => right.key - left.key)
    .map(({ book }) => book);
}

/** `locale` is a BCP 47 tag, which decides the alphabet: `zh-CN` orders Chinese by pinyin. */
export function sortBooks(
  books: readonly Book[],
  sort: ShelfSort,
  states: StatesByBook,
  locale: string,
): Book[] {
  const newestFirst = sortByDescendingKey(books, (book) => Date.parse(book.created_at));
  if (sort === 'added') return newestFirst;
  if (sort === 'activity') {
    return sortByDescendingKey(newestFirst, (book) => getActivityTimeMs(states.get(book.id)));
  }

  const { compare } = new Intl.Collator(locale, { numeric: true, sensitivity: 'base' });
  if (sort === 'title') return newestFirst.sort((left, right) => compare(left.title, right.title));
  return newestFirst.sort(
    (left, right) =>
      Number(left.authors.length === 0) - Number(right.authors.length === 0) ||
      compare(left.authors[0] ?? '', right.authors[0] ?? '') ||
      compare(left.title, right.title),
  );
}

/** Returns the unarchived book in progress that the member logged or started most recently. */
export function findCurrentBook(
  books: Table<'books'>,
  states: StatesByBook,
  logs: Table<'reading_logs'>,
): Book | undefined {
  const activityByBook = new Map<string, number>();
  for (const state of states.values()) {
    if (state.status === 'reading' && books.get(state.book_id)?.is_archived === false) {
      activityByBook.set(state.book_id, getActivityTimeMs(state));
    }
  }
  // `last_read_on` is a date, so the logs decide between books that were read on the same day.
  for (const log of logs.values()) {
    const activityMs = activityByBook.get(log.book_id);
    if (activityMs === undefined) continue;
    const state = states.get(log.book_id);
    if (log.member_id === state?.member_id && log.date === state.last_read_on) {
      activityByBook.set(log.book_id, Math.max(activityMs, Date.parse(log.created_at)));
    }
  }
  const [latest] = [...activityByBook].sort((left, right) => right[1] - left[1]);
  return latest && books.get(latest[0]);
}
