import type { Book, ReadingLog, Schemas } from '../api/types';
import { applyPositionChange, isPositionLater, type PositionChange } from './position';
import { deriveProgress, getCurrentLogs, getLogPercentage } from './progress';
import { applyStatusChange, getDraftState, type StatusChange } from './readingState';
import type { TablesDraft } from './TablesDraft';

// Each function mirrors one route of the server. A missing book or log makes it a no-op.

export function changeStatus(draft: TablesDraft, bookId: string, change: StatusChange): void {
  const book = draft.getRow('books', bookId);
  if (!book) return;
  applyStatusChange(draft, bookId, change);
  deriveProgress(draft, change.member_id, book);
}

export function setPosition(draft: TablesDraft, bookId: string, change: PositionChange): void {
  const book = draft.getRow('books', bookId);
  const state = getDraftState(draft, change.member_id, bookId);
  if (!book || change.read_index !== state.read_index) return;
  draft.putRow('reading_states', applyPositionChange(state, change));
  deriveProgress(draft, change.member_id, book);
}

function doesLogFinishBook(draft: TablesDraft, book: Book, log: ReadingLog): boolean {
  const state = getDraftState(draft, log.member_id, book.id);
  const latestLog = getCurrentLogs(draft, state).find(
    (candidate) => getLogPercentage(candidate, book) !== null,
  );
  const isLatest = latestLog?.id === log.id && !isPositionLater(state, log);
  return isLatest && (getLogPercentage(log, book) ?? 0) >= 100;
}

function changeStatusForLog(
  draft: TablesDraft,
  log: ReadingLog,
  status: 'reading' | 'finished',
  changedAt: string,
): void {
  const state = getDraftState(draft, log.member_id, log.book_id);
  if (log.read_index !== state.read_index) return;
  if (state.status === 'finished' || state.status === status) return;
  const { member_id, read_index, date } = log;
  applyStatusChange(draft, log.book_id, {
    member_id,
    status,
    read_index,
    date,
    changed_at: changedAt,
  });
}

export function createLog(draft: TablesDraft, request: Schemas['LogCreateRequest']): void {
  const book = draft.getRow('books', request.book_id);
  if (!book || draft.getRow('reading_logs', request.id)) return;
  const log: ReadingLog = {
    id: request.id,
    member_id: request.member_id,
    book_id: request.book_id,
    date: request.date,
    seconds: request.seconds,
    pages_to: request.pages_to ?? null,
    progress_pct: request.progress_pct ?? null,
    source: request.source ?? 'manual',
    read_index: request.read_index ?? 0,
    group_id: request.group_id ?? null,
    created_at: request.changed_at,
  };
  draft.putRow('reading_logs', log);
  const status = doesLogFinishBook(draft, book, log) ? 'finished' : 'reading';
  changeStatusForLog(draft, log, status, request.changed_at);
  deriveProgress(draft, log.member_id, book);
}

export function updateLog(
  draft: TablesDraft,
  logId: string,
  request: Schemas['LogUpdateRequest'],
): void {
  const previous = draft.getRow('reading_logs', logId);
  const book = previous && draft.getRow('books', previous.book_id);
  if (!previous || !book) return;
  const { changed_at: changedAt, ...fields } = request;
  const log = { ...previous, ...fields };
  draft.putRow('reading_logs', log);
  const isPositionEdit = 'pages_to' in fields || 'progress_pct' in fields;
  if (isPositionEdit && doesLogFinishBook(draft, book, log)) {
    changeStatusForLog(draft, log, 'finished', changedAt);
  }
  deriveProgress(draft, log.member_id, book);
}

export function deleteLog(draft: TablesDraft, logId: string): void {
  const log = draft.getRow('reading_logs', logId);
  const book = log && draft.getRow('books', log.book_id);
  if (!log || !book) return;
  draft.removeRow('reading_logs', logId);
  deriveProgress(draft, log.member_id, book);
}
