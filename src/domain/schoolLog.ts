import { addMonths } from './dayNumber';
import { groupRows } from './groupRows';
import { addDays, getWeekStart } from './localDate';
import { compareEntriesLatestFirst, mergeLogs, type LogEntry } from './logEntries';
import {
  isDatedCompletion,
  listCompanionIds,
  listScopeCompletions,
  listScopeLogs,
} from './readerScope';
import type { Tables } from './tables';

export const RANGE_PRESETS = ['thisWeek', 'lastWeek', 'thisMonth', 'lastMonth'] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number];

/** Both dates are included. */
export interface DateRange {
  start: string;
  end: string;
}

export interface SchoolLogRow {
  key: string;
  date: string;
  bookId: string;
  minutes: number;
  /** Null when the log names no page, or none after the previous log's. */
  firstPage: number | null;
  lastPage: number | null;
  percent: number | null;
  companionIds: string[];
}

export interface SchoolLog {
  /** The earliest first. */
  rows: SchoolLogRow[];
  minutes: number;
  pageCount: number;
  dayCount: number;
  finishedBookIds: string[];
}

export function getPresetRange(preset: RangePreset, today: string): DateRange {
  const weekStart = getWeekStart(today);
  const monthStart = `${addMonths(today, 0)}-01`;
  switch (preset) {
    case 'thisWeek':
      return { start: weekStart, end: today };
    case 'lastWeek':
      return { start: addDays(weekStart, -7), end: addDays(weekStart, -1) };
    case 'thisMonth':
      return { start: monthStart, end: today };
    case 'lastMonth':
      return { start: `${addMonths(today, -1)}-01`, end: addDays(monthStart, -1) };
  }
}

/** Sets one bound of `range`. The other bound follows if `date` passes it. */
export function setRangeBound(range: DateRange, bound: keyof DateRange, date: string): DateRange {
  const nextRange = { ...range, [bound]: date };
  return nextRange.start <= nextRange.end ? nextRange : { start: date, end: date };
}

/** Returns by entry key the page after the one last reached in the same reading of the book. */
function findFirstPages(chronologicalEntries: readonly LogEntry[]): Map<string, number> {
  const firstPages = new Map<string, number>();
  const lastPageByReading = new Map<string, number>();
  for (const { key, logs } of chronologicalEntries) {
    const { book_id: bookId, read_index: readIndex, pages_to: lastPage } = logs[0];
    if (lastPage === null) continue;
    const readingKey = `${bookId}:${readIndex}`;
    const previousPage = lastPageByReading.get(readingKey) ?? 0;
    if (lastPage > previousPage) firstPages.set(key, previousPage + 1);
    lastPageByReading.set(readingKey, lastPage);
  }
  return firstPages;
}

function countPages({ firstPage, lastPage }: SchoolLogRow): number {
  return firstPage === null || lastPage === null ? 0 : lastPage - firstPage + 1;
}

export function buildSchoolLog(
  tables: Pick<Tables, 'reading_logs' | 'book_completions' | 'members'>,
  memberId: string,
  { start, end }: DateRange,
): SchoolLog {
  const isInRange = ({ date }: { date: string }): boolean => date >= start && date <= end;
  const logsByGroup = groupRows(tables.reading_logs.values(), 'group_id');
  const entries = mergeLogs(listScopeLogs(tables, memberId))
    .sort(compareEntriesLatestFirst)
    .reverse();
  const firstPages = findFirstPages(entries);

  const rows = entries
    .filter(({ logs }) => isInRange(logs[0]))
    .map((entry) => ({
      key: entry.key,
      date: entry.logs[0].date,
      bookId: entry.logs[0].book_id,
      minutes: entry.minutes,
      firstPage: firstPages.get(entry.key) ?? null,
      lastPage: entry.logs[0].pages_to,
      percent: entry.logs[0].progress_pct,
      companionIds: listCompanionIds(entry, logsByGroup),
    }));
  return {
    rows,
    minutes: rows.reduce((sum, row) => sum + row.minutes, 0),
    pageCount: rows.reduce((sum, row) => sum + countPages(row), 0),
    dayCount: new Set(rows.map((row) => row.date)).size,
    finishedBookIds: listScopeCompletions(tables.book_completions, memberId)
      .filter(isDatedCompletion)
      .filter(isInRange)
      .map((completion) => completion.book_id),
  };
}
