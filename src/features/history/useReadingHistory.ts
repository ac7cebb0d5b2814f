import { useMemo } from 'react';

import {
  buildReadingHistory,
  type HistoryFilter,
  type ReadingHistory,
} from '../../domain/readingHistory';
import { useSnapshot } from '../../sync/hooks';

export function useReadingHistory(filter: HistoryFilter): ReadingHistory {
  const { reading_logs, book_completions, members } = useSnapshot().tables;
  return useMemo(
    () => buildReadingHistory({ reading_logs, book_completions, members }, filter),
    [reading_logs, book_completions, members, filter],
  );
}
