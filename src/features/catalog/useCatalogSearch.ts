import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useCurrentMemberId, useSyncEngine, useSyncStatus } from '../../sync/hooks';
import { searchCatalog, type CatalogEntry } from './catalogApi';
import { useDebouncedValue } from './useDebouncedValue';

const SEARCH_DEBOUNCE_MS = 250;
const RESULT_STALE_TIME_MS = 60_000;

export interface CatalogSearch {
  status: 'idle' | 'offline' | 'failed' | 'loading' | 'no_match' | 'found';
  /** Empty unless `status` is `found`. They may belong to an earlier query. */
  entries: CatalogEntry[];
  error: Error | null;
  retrySearch(): void;
}

export function useCatalogSearch(typedQuery: string): CatalogSearch {
  const { api } = useSyncEngine();
  const memberId = useCurrentMemberId();
  const { isConnected } = useSyncStatus();
  const query = typedQuery.trim();
  const debouncedQuery = useDebouncedValue(query, SEARCH_DEBOUNCE_MS);
  const result = useQuery({
    queryKey: ['catalogSearch', memberId, debouncedQuery],
    // The empty result replaces the previous one, which would otherwise show in the next search.
    queryFn: () => (debouncedQuery === '' ? [] : searchCatalog(api, debouncedQuery)),
    enabled: isConnected,
    placeholderData: keepPreviousData,
    staleTime: RESULT_STALE_TIME_MS,
  });
  const entries = result.data ?? [];

  function getStatus(): CatalogSearch['status'] {
    if (query === '') return 'idle';
    if (!isConnected) return 'offline';
    if (entries.length > 0) return 'found';
    if (query !== debouncedQuery || result.isFetching) return 'loading';
    return result.isError ? 'failed' : 'no_match';
  }

  const status = getStatus();
  return {
    status,
    entries: status === 'found' ? entries : [],
    error: result.error,
    retrySearch: () => void result.refetch(),
  };
}
