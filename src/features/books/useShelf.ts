import { useDeferredValue, useMemo, useState } from 'react';

import type { Book, ReadingStatus } from '../../api/types';
import {
  countActiveFilters,
  DEFAULT_SHELF_FILTER,
  filterBooks,
  findCurrentBook,
  groupBooksByStatus,
  indexMemberStates,
  sortBooks,
  type ShelfFilter,
  type ShelfSort,
  type StatesByBook,
} from '../../domain/shelf';
import { getSearchTexts, searchBooks } from '../../domain/shelfSearch';
import { useFormatters } from '../../i18n/useFormatters';
import { useCurrentMemberId, useSnapshot } from '../../sync/hooks';

export type StatusFilter = ReadingStatus | 'all';

export interface ShelfCriteria {
  query: string;
  status: StatusFilter;
  filter: ShelfFilter;
  sort: ShelfSort;
}

export interface Shelf {
  criteria: ShelfCriteria;
  updateCriteria(changes: Partial<ShelfCriteria>): void;
  /** Clears the search and every filter, and keeps the sort. */
  clearCriteria(): void;
  /** Folds the books' text ahead of the first keystroke. */
  prepareSearch(): void;
  hasCriteria: boolean;
  /** The books that match every criterion, in order. */
  books: readonly Book[];
  /** The books that match the search and the filter, under each status. */
  booksByStatus: Record<StatusFilter, readonly Book[]>;
  unarchivedCount: number;
  states: StatesByBook;
  currentBook: Book | undefined;
}

const NO_STATES: StatesByBook = new Map();
const CLEARED_CRITERIA = { query: '', status: 'all', filter: DEFAULT_SHELF_FILTER } as const;

/** Each step is memoized on its own inputs, so a keystroke neither sorts nor filters again. */
export function useShelf(): Shelf {
  const { tables } = useSnapshot();
  const { books: bookTable, reading_states: stateTable, reading_logs: logs } = tables;
  const { epub_files, audio_tracks } = tables;
  const memberId = useCurrentMemberId();
  const { locale } = useFormatters();
  const [criteria, setCriteria] = useState<ShelfCriteria>({ ...CLEARED_CRITERIA, sort: 'added' });
  const { status, filter, sort } = criteria;
  const query = useDeferredValue(criteria.query);

  const states = useMemo(() => indexMemberStates(stateTable, memberId), [stateTable, memberId]);
  // Only one sort reads the states, so a new log does not collate every title again.
  const sortStates = sort === 'activity' ? states : NO_STATES;
  const sortedBooks = useMemo(
    () => sortBooks([...bookTable.values()], sort, sortStates, locale),
    [bookTable, sort, sortStates, locale],
  );
  const filteredBooks = useMemo(
    () => filterBooks(sortedBooks, filter, { epub_files, audio_tracks }),
    [sortedBooks, filter, epub_files, audio_tracks],
  );
  const booksByStatus = useMemo(() => {
    const matches = searchBooks(filteredBooks, query);
    return { all: matches, ...groupBooksByStatus(matches, states) };
  }, [filteredBooks, query, states]);
  const unarchivedCount = useMemo(
    () => sortedBooks.filter((book) => !book.is_archived).length,
    [sortedBooks],
  );
  const currentBook = useMemo(
    () => findCurrentBook(bookTable, states, logs),
    [bookTable, states, logs],
  );

  return {
    criteria,
    updateCriteria: (changes) => setCriteria((previous) => ({ ...previous, ...changes })),
    clearCriteria: () => setCriteria({ ...CLEARED_CRITERIA, sort }),
    prepareSearch: () => void getSearchTexts(filteredBooks),
    hasCriteria: query.trim() !== '' || status !== 'all' || countActiveFilters(filter) > 0,
    books: booksByStatus[status],
    booksByStatus,
    unarchivedCount,
    states,
    currentBook,
  };
}
