import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useSnapshot, useSyncStatus, useWriteContext } from '../../sync/hooks';
import { listPendingWords, resolvePendingDefinitions } from './pendingDefinitions';

const RETRY_INTERVAL_MS = 15_000;

/** Defines pending words whenever the server is reachable. Mounted callers share one run. */
export function usePendingDefinitions(): void {
  const context = useWriteContext();
  const { memberId } = context;
  const { isConnected, problem } = useSyncStatus();
  const words = useSnapshot().tables.vocab_words;
  const pendingCount = useMemo(() => listPendingWords(words, memberId).length, [words, memberId]);

  useQuery({
    queryKey: ['pendingDefinitions', memberId],
    queryFn: () => resolvePendingDefinitions(context),
    enabled: pendingCount > 0 && isConnected && problem === null,
    refetchInterval: RETRY_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
}
