import { useMemo } from 'react';

import { compareEntriesLatestFirst, mergeLogs, type LogEntry } from '../../domain/logEntries';
import { getRowsForBook } from '../../domain/tables';
import { useSnapshot } from '../../sync/hooks';

/** The whole family's logs of one book, the latest first. */
export function useLogEntries(bookId: string): LogEntry[] {
  const logs = useSnapshot().tables.reading_logs;
  return useMemo(
    () => mergeLogs(getRowsForBook(logs, bookId)).sort(compareEntriesLatestFirst),
    [logs, bookId],
  );
}
