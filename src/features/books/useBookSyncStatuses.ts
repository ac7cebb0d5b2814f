import { useMemo } from 'react';

import { useUnsyncedWrites } from '../../sync/hooks';
import { getEntityKeys } from '../../sync/writes/registry';
import { getEntityKey, type EntityKey } from '../../sync/writes/types';

type BookSyncStatus = 'pending' | 'failed';

/** Returns a look-up of the worst status among the writes to a book, its state and its logs. */
export function useBookSyncStatuses(): (bookId: string) => BookSyncStatus | undefined {
  const writes = useUnsyncedWrites();
  return useMemo(() => {
    const statuses = new Map<EntityKey, BookSyncStatus>();
    for (const { write, status } of writes) {
      for (const key of getEntityKeys(write)) {
        if (status === 'failed') statuses.set(key, 'failed');
        else if (!statuses.has(key)) statuses.set(key, 'pending');
      }
    }
    return (bookId) => statuses.get(getEntityKey('books', bookId));
  }, [writes]);
}
