import { useMemo } from 'react';

import type { Member } from '../../api/types';
import { calculateFamilyWeek, type FamilyWeek } from '../../domain/growth';
import {
  calculateReadingFigures,
  calculateWordFigures,
  listInterestTags,
  type InterestTag,
  type ReadingFigures,
  type WordFigures,
} from '../../domain/growthFigures';
import type { ReaderScope } from '../../domain/readerScope';
import { useActiveMembers, useSnapshot } from '../../sync/hooks';

export interface GrowthFigures extends ReadingFigures {
  familyWeek: FamilyWeek;
  words: WordFigures[];
  interestTags: InterestTag[];
}

/** Each part is recalculated only when a table that it reads changes. */
export function useGrowthFigures(scope: ReaderScope, viewer: Member, today: string): GrowthFigures {
  const { reading_logs, book_completions, members, vocab_words, word_reviews } =
    useSnapshot().tables;
  const activeMembers = useActiveMembers();

  const readingFigures = useMemo(
    () => calculateReadingFigures({ reading_logs, book_completions, members }, scope, today),
    [reading_logs, book_completions, members, scope, today],
  );
  const familyWeek = useMemo(
    () => calculateFamilyWeek({ reading_logs, members }, activeMembers, today),
    [reading_logs, members, activeMembers, today],
  );
  const words = useMemo(() => {
    const scopeMembers = activeMembers.filter(({ id }) => scope === null || id === scope);
    return calculateWordFigures({ vocab_words, word_reviews }, scopeMembers, viewer);
  }, [vocab_words, word_reviews, activeMembers, scope, viewer]);
  const interestTags = useMemo(
    () => listInterestTags(activeMembers, scope),
    [activeMembers, scope],
  );

  return { ...readingFigures, familyWeek, words, interestTags };
}
