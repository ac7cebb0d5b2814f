import { useDeferredValue, useMemo, useState } from 'react';

import {
  filterWordsByBook,
  groupWordsByState,
  searchWords,
  type SavedWord,
  type WordState,
} from '../../domain/savedWords';
import { useSavedWords } from './useSavedWords';

export interface WordCriteria {
  query: string;
  bookId: string | null;
  state: WordState | 'all';
}

export const DEFAULT_WORD_CRITERIA: WordCriteria = { query: '', bookId: null, state: 'all' };

export interface WordList {
  criteria: WordCriteria;
  updateCriteria: (changes: Partial<WordCriteria>) => void;
  allWords: SavedWord[];
  /** The words that pass the book filter. */
  bookWords: SavedWord[];
  /** The words that pass the book filter and the search. */
  wordsByState: Record<WordCriteria['state'], SavedWord[]>;
}

export function useWordList(initialBookId: string | null): WordList {
  const allWords = useSavedWords();
  const [criteria, setCriteria] = useState({ ...DEFAULT_WORD_CRITERIA, bookId: initialBookId });
  const { bookId } = criteria;
  // The search field updates first, and the list follows.
  const query = useDeferredValue(criteria.query);
  const bookWords = useMemo(() => filterWordsByBook(allWords, bookId), [allWords, bookId]);
  const wordsByState = useMemo(
    () => groupWordsByState(searchWords(bookWords, query)),
    [bookWords, query],
  );

  return {
    criteria,
    updateCriteria: (changes) => setCriteria((previous) => ({ ...previous, ...changes })),
    allWords,
    bookWords,
    wordsByState,
  };
}
