import { groupRows } from './groupRows';
import { compareEntriesLatestFirst, mergeLogs, type LogEntry } from './logEntries';
import {
  isDatedCompletion,
  listCompanionIds,
  listScopeLogs,
  type DatedCompletion,
  type ReaderScope,
} from './readerScope';
import type { Tables } from './tables';

type HistoryTables = Pick<Tables, 'reading_logs' | 'book_completions' | 'members'>;

export interface HistoryFilter {
  scope: ReaderScope;
  /** Null keeps every book. */
  bookId: string | null;
}

export type HistoryEvent =
  | { type: 'completion'; key: string; completion: DatedCompletion }
  | { type: 'log'; key: string; entry: LogEntry; companionIds: string[] };

export interface HistoryDay {
  type: 'day';
  key: string;
  date: string;
  minutes: number;
}

export type HistoryItem = HistoryDay | HistoryEvent;

export interface ReadingHistory {
  /** The latest day first. Each day is followed by its completions, then by its logs. */
  items: HistoryItem[];
  entryCount: number;
  minutes: number;
}

function listCompletions(tables: HistoryTables, scope: ReaderScope): DatedCompletion[] {
  return [...tables.book_completions.values()]
    .filter(isDatedCompletion)
    .filter((completion) => scope === null || completion.member_id === scope);
}

export function buildReadingHistory(
  tables: HistoryTables,
  { scope, bookId }: HistoryFilter,
): ReadingHistory {
  const matchesBook = (row: { book_id: string }): boolean =>
    bookId === null || row.book_id === bookId;
  const logsByGroup = groupRows(tables.reading_logs.values(), 'group_id');
  const logsByDate = groupRows(listScopeLogs(tables, scope).filter(matchesBook), 'date');
  const completionsByDate = groupRows(listCompletions(tables, scope).filter(matchesBook), 'date');
  const dates = [...new Set([...logsByDate.keys(), ...completionsByDate.keys()])].sort().reverse();

  const history: ReadingHistory = { items: [], entryCount: 0, minutes: 0 };
  for (const date of dates) {
    const entries = mergeLogs(logsByDate.get(date) ?? []).sort(compareEntriesLatestFirst);
    const completions = completionsByDate.get(date) ?? [];
    if (entries.length === 0 && completions.length === 0) continue;

    const minutes = entries.reduce((sum, entry) => sum + entry.minutes, 0);
    history.entryCount += entries.length;
    history.minutes += minutes;
    history.items.push({ type: 'day', key: date, date, minutes });
    for (const completion of completions) {
      history.items.push({ type: 'completion', key: `completion:${completion.id}`, completion });
    }
    for (const entry of entries) {
      const companionIds = listCompanionIds(entry, logsByGroup);
      history.items.push({ type: 'log', key: entry.key, entry, companionIds });
    }
  }
  return history;
}

/** Returns the books that `scope` has logged or finished, the most recent first. */
export function listHistoryBookIds(tables: HistoryTables, scope: ReaderScope): string[] {
  const lastDateByBook = new Map<string, string>();
  for (const row of [...listScopeLogs(tables, scope), ...listCompletions(tables, scope)]) {
    if (row.date > (lastDateByBook.get(row.book_id) ?? '')) {
      lastDateByBook.set(row.book_id, row.date);
    }
  }
  return [...lastDateByBook]
    .sort(([, leftDate], [, rightDate]) => Date.parse(rightDate) - Date.parse(leftDate))
    .map(([bookId]) => bookId);
}
