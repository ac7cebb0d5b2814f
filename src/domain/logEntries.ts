import type { ReadingLog } from '../api/types';
import { compareLogsLatestFirst } from './progress';

/** What a member sees as one log: a manual log, or one day's automatic logs of a book and source. */
export interface LogEntry {
  key: string;
  /** The entry's stored logs, the latest first. They share a member, book, date and source. */
  logs: [ReadingLog, ...ReadingLog[]];
  /** Rounded from the total seconds. Sum these, so that totals agree with the rows shown. */
  minutes: number;
}

function getEntryKey(log: ReadingLog): string {
  if (log.source === 'manual') return log.id;
  return `${log.member_id}:${log.book_id}:${log.date}:${log.source}`;
}

/** Returns the entries in no particular order. One that rounds to zero minutes is left out. */
export function mergeLogs(logs: Iterable<ReadingLog>): LogEntry[] {
  const logsByKey = new Map<string, LogEntry['logs']>();
  for (const log of logs) {
    const key = getEntryKey(log);
    const entryLogs = logsByKey.get(key);
    if (entryLogs) entryLogs.push(log);
    else logsByKey.set(key, [log]);
  }

  const entries: LogEntry[] = [];
  for (const [key, entryLogs] of logsByKey) {
    const minutes = Math.round(entryLogs.reduce((sum, log) => sum + log.seconds, 0) / 60);
    if (minutes > 0) entries.push({ key, logs: entryLogs.sort(compareLogsLatestFirst), minutes });
  }
  return entries;
}

export function compareEntriesLatestFirst(left: LogEntry, right: LogEntry): number {
  return compareLogsLatestFirst(left.logs[0], right.logs[0]);
}

export function countEntriesByMember(entries: readonly LogEntry[]): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { logs } of entries) {
    counts.set(logs[0].member_id, (counts.get(logs[0].member_id) ?? 0) + 1);
  }
  return counts;
}
