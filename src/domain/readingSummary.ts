import type { ReadingState } from '../api/types';
import { mergeLogs } from './logEntries';
import { compareLogsLatestFirst } from './progress';
import { getRowsForBook, type Tables } from './tables';

export interface ReadingSummary {
  /** The page of the current reading's latest position. Null if that is a percentage, or absent. */
  page: number | null;
  /** Over every reading of the book. */
  minutes: number;
  timesRead: number;
  /** The local date on which the current reading was finished. */
  finishedOn: string | null;
}

/** Summarizes one member's history with one book. */
export function summarizeReading(tables: Tables, state: ReadingState): ReadingSummary {
  const logs = getRowsForBook(tables.reading_logs, state.book_id)
    .filter((log) => log.member_id === state.member_id)
    .sort(compareLogsLatestFirst);
  const completions = getRowsForBook(tables.book_completions, state.book_id).filter(
    (completion) => completion.member_id === state.member_id,
  );
  const positionLog = logs.find(
    (log) => log.read_index === state.read_index && (log.pages_to ?? log.progress_pct) !== null,
  );

  return {
    page: positionLog?.pages_to ?? null,
    minutes: mergeLogs(logs).reduce((sum, entry) => sum + entry.minutes, 0),
    timesRead: completions.length,
    finishedOn: completions.find(({ read_index }) => read_index === state.read_index)?.date ?? null,
  };
}
