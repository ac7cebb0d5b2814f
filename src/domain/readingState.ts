import type { ReadingState, Schemas } from '../api/types';
import { EMPTY_POSITION } from './position';
import type { Tables } from './tables';
import type { TablesDraft } from './TablesDraft';

export type StatusChange = Schemas['StatusChangeRequest'];

export function getStateId(memberId: string, bookId: string): string {
  return `${memberId}:${bookId}`;
}

/** The state of a member who has no row for the book. */
function createInitialState(memberId: string, bookId: string): ReadingState {
  return {
    id: getStateId(memberId, bookId),
    member_id: memberId,
    book_id: bookId,
    status: 'want',
    progress_pct: 0,
    read_index: 0,
    last_read_on: null,
    started_at: null,
    finished_at: null,
    status_updated_at: new Date(0).toISOString(),
    ...EMPTY_POSITION,
  };
}

export function getReadingState(tables: Tables, memberId: string, bookId: string): ReadingState {
  const state = tables.reading_states.get(getStateId(memberId, bookId));
  return state ?? createInitialState(memberId, bookId);
}

export function getDraftState(draft: TablesDraft, memberId: string, bookId: string): ReadingState {
  const state = draft.getRow('reading_states', getStateId(memberId, bookId));
  return state ?? createInitialState(memberId, bookId);
}

function isStaleChange(state: ReadingState, change: StatusChange): boolean {
  if (change.read_index !== state.read_index) return change.read_index < state.read_index;
  return Date.parse(change.changed_at) < Date.parse(state.status_updated_at);
}

function getCompletionId(state: ReadingState): string {
  return `${state.id}:${state.read_index}`;
}

function createMissingCompletion(draft: TablesDraft, state: ReadingState, date: string): void {
  const id = getCompletionId(state);
  if (draft.getRow('book_completions', id)) return;
  const { member_id, book_id, read_index } = state;
  draft.putRow('book_completions', { id, member_id, book_id, read_index, date });
}

/** Applies the status rules of docs/api.md. The caller derives progress afterwards. */
export function applyStatusChange(draft: TablesDraft, bookId: string, change: StatusChange): void {
  let previous = getDraftState(draft, change.member_id, bookId);
  if (isStaleChange(previous, change)) return;

  if (change.read_index > previous.read_index) {
    createMissingCompletion(draft, previous, change.date);
    previous = { ...previous, ...EMPTY_POSITION, started_at: null, finished_at: null };
  }
  const state: ReadingState = {
    ...previous,
    status: change.status,
    read_index: change.read_index,
    status_updated_at: change.changed_at,
    started_at: change.status === 'want' ? null : (previous.started_at ?? change.changed_at),
    finished_at: change.status === 'finished' ? (previous.finished_at ?? change.changed_at) : null,
  };
  draft.putRow('reading_states', state);

  if (state.status === 'finished') {
    createMissingCompletion(draft, state, change.date);
  } else if (draft.getRow('book_completions', getCompletionId(state))) {
    draft.removeRow('book_completions', getCompletionId(state));
  }
}
