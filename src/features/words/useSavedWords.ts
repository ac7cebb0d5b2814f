import { useMemo } from 'react';

import { listSavedWords, type SavedWord } from '../../domain/savedWords';
import { useCurrentMemberId, useSnapshot } from '../../sync/hooks';

/** The current member's words, newest first. */
export function useSavedWords(): SavedWord[] {
  const memberId = useCurrentMemberId();
  const { vocab_words: words, word_reviews: reviews } = useSnapshot().tables;
  return useMemo(
    () => listSavedWords(words.values(), reviews.values(), memberId),
    [words, reviews, memberId],
  );
}
