import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useDevice, useSession } from '../../state/appServices';
import { useCurrentMemberId } from '../../sync/hooks';
import { UnmatchedIsbnStore, type UnmatchedIsbn } from './UnmatchedIsbnStore';
import { useShelfBooks } from './useShelfBooks';

export interface UnmatchedIsbns {
  /** Leaves out an ISBN that is on the shelf by now, whoever added it. */
  entries: UnmatchedIsbn[];
  /** Runs `operation`, then reloads `entries`. */
  updateStore<Result>(operation: (store: UnmatchedIsbnStore) => Promise<Result>): Promise<Result>;
}

export function useUnmatchedIsbns(): UnmatchedIsbns {
  const queryClient = useQueryClient();
  const { storage } = useDevice();
  const session = useSession();
  const memberId = useCurrentMemberId();
  const books = useShelfBooks();
  const serverUrl = session.status === 'signed_in' ? session.serverUrl : '';
  const store = new UnmatchedIsbnStore(storage, serverUrl, memberId);
  const queryKey = ['unmatchedIsbns', serverUrl, memberId];
  const { data: storedEntries } = useQuery({ queryKey, queryFn: () => store.loadEntries() });

  const entries = useMemo(() => {
    const shelfIsbns = new Set(books.map((book) => book.isbn));
    return (storedEntries ?? []).filter(({ isbn }) => !shelfIsbns.has(isbn));
  }, [books, storedEntries]);

  return {
    entries,
    updateStore: (operation) =>
      operation(store).finally(() => void queryClient.invalidateQueries({ queryKey })),
  };
}
