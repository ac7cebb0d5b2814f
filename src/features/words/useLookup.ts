import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { LookupMatch, LookupQuery } from '../../domain/lookup/types';
import {
  createDefinition,
  createEmptyDefinition,
  findChoiceIndex,
  type DefinedWord,
} from '../../domain/wordDefinition';
import { getWordId } from '../../domain/wordMutations';
import { useCurrentMemberId, useSnapshot, useSyncStatus } from '../../sync/hooks';
import { lookUpWord, type Dictionary } from './dictionaries';

const RETRY_INTERVAL_MS = 3000;

export interface Lookup {
  status: 'loading' | 'offline' | 'noEntry' | 'found';
  /** Best first. */
  matches: LookupMatch[];
  /** The match in view. Undefined unless `status` is `found`. */
  match: LookupMatch | undefined;
  /** The chosen reading or sense of `match`. */
  choiceIndex: number;
  /** What saving would store. Null without a query. */
  word: DefinedWord | null;
  isAlreadySaved: boolean;
  selectMatch(headword: string): void;
  selectChoice(index: number): void;
}

/** Looks `query` up, and holds the member's choice among the matches and their readings. */
export function useLookup(
  dictionary: Dictionary,
  query: LookupQuery | null,
  bookId: string,
): Lookup {
  const memberId = useCurrentMemberId();
  const words = useSnapshot().tables.vocab_words;
  const { isConnected } = useSyncStatus();
  const [selectedHeadword, selectMatch] = useState<string>();
  const [choice, setChoice] = useState<{ headword: string; index: number }>();
  const result = useQuery({
    queryKey: ['lookup', query],
    queryFn: query ? () => lookUpWord(dictionary, query) : skipToken,
    gcTime: 0,
    refetchOnWindowFocus: false,
    // While the device has a link, an unreachable server is asked again.
    refetchInterval: ({ state }) => isConnected && state.status === 'error' && RETRY_INTERVAL_MS,
  });

  const matches = result.data ?? [];
  const match = matches.find(({ entry }) => entry.headword === selectedHeadword) ?? matches[0];
  const headword = match?.entry.headword ?? query?.fallback.headword ?? '';
  const savedWord = words.get(getWordId({ member_id: memberId, book_id: bookId, headword }));
  const savedIndex = match && savedWord ? findChoiceIndex(match.entry, savedWord) : 0;
  const choiceIndex = choice?.headword === headword ? choice.index : savedIndex;

  function getStatus(): Lookup['status'] {
    if (result.data) return match ? 'found' : 'noEntry';
    return result.isFetched ? 'offline' : 'loading';
  }

  return {
    status: getStatus(),
    matches,
    match,
    choiceIndex,
    word: query && {
      ...(match
        ? createDefinition(match.entry, choiceIndex)
        : createEmptyDefinition(query.fallback.lang)),
      headword,
      is_definition_pending: result.data === undefined,
    },
    isAlreadySaved: savedWord !== undefined,
    selectMatch,
    selectChoice: (index) => setChoice({ headword, index }),
  };
}
