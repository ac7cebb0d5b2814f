import type { Book, ReadingLog, ReadingState } from '../api/types';
import { isPositionLater } from './position';
import { getStateId } from './readingState';
import type { TablesDraft } from './TablesDraft';

/** Returns null when the log names no position, or a page of a book with no `page_count`. */
export function getLogPercentage(
  log: Pick<ReadingLog, 'progress_pct' | 'pages_to'>,
  book: Pick<Book, 'page_count'>,
): number | null {
  if (log.progress_pct !== null) return log.progress_pct;
  if (log.pages_to === null || book.page_count === null) return null;
  return Math.floor((log.pages_to * 100) / book.page_count);
}

/** Orders logs by (`date`, `created_at`, `id`), the latest first. */
export function compareLogsLatestFirst(left: ReadingLog, right: ReadingLog): number {
  if (left.date !== right.date) return left.date > right.date ? -1 : 1;
  const ageDifferenceMs = Date.parse(right.created_at) - Date.parse(left.created_at);
  return ageDifferenceMs || (left.id > right.id ? -1 : 1);
}

/** Returns the logs of the state's current reading, the latest first. */
export function getCurrentLogs(draft: TablesDraft, state: ReadingState): ReadingLog[] {
  return draft
    .getRowsForBook('reading_logs', state.book_id)
    .filter((log) => log.member_id === state.member_id && log.read_index === state.read_index)
    .sort(compareLogsLatestFirst);
}

function getUnfinishedProgress(state: ReadingState, logs: ReadingLog[], book: Book): number {
  for (const log of logs) {
    if (isPositionLater(state, log)) break;
    const percentage = getLogPercentage(log, book);
    if (percentage !== null && percentage < 100) return percentage;
  }
  return state.position_pct ?? 0;
}

/** Derives `progress_pct` and `last_read_on` of one member's state from its logs and position. */
export function deriveProgress(draft: TablesDraft, memberId: string, book: Book): void {
  const state = draft.getRow('reading_states', getStateId(memberId, book.id));
  if (!state) return;
  const logs = getCurrentLogs(draft, state);
  const dates = [logs[0]?.date, state.position_date].filter(Boolean).sort();
  draft.putRow('reading_states', {
    ...state,
    progress_pct: state.status === 'finished' ? 100 : getUnfinishedProgress(state, logs, book),
    last_read_on: dates.pop() ?? null,
  });
}
