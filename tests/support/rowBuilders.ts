import type { Book, ReadingLog, ReadingState } from '../../src/api/types';
import { EMPTY_POSITION } from '../../src/domain/position';

let nextLogIndex = 0;

/** The book's id is its title. */
export function buildBook(title: string, fields: Partial<Book> = {}): Book {
  return {
    id: title,
    title,
    authors: [],
    isbn: null,
    description: '',
    page_count: null,
    has_paper_copy: true,
    is_archived: false,
    cover_id: null,
    added_by_id: 'anna',
    created_at: '2026-09-01T12:00:00Z',
    ...fields,
  };
}

/** Defaults to a manual log of 20 minutes. */
export function buildLog(fields: Partial<ReadingLog> = {}): ReadingLog {
  return {
    id: `log-${nextLogIndex++}`,
    member_id: 'anna',
    book_id: 'Matilda',
    date: '2026-09-23',
    seconds: 1200,
    pages_to: null,
    progress_pct: null,
    source: 'manual',
    read_index: 0,
    created_at: '2026-09-23T12:00:00Z',
    ...fields,
  };
}

export function buildState(bookId: string, fields: Partial<ReadingState> = {}): ReadingState {
  return {
    id: `${fields.member_id ?? 'anna'}:${bookId}`,
    member_id: 'anna',
    book_id: bookId,
    status: 'reading',
    progress_pct: 0,
    read_index: 0,
    last_read_on: null,
    started_at: null,
    finished_at: null,
    status_updated_at: '2026-09-01T12:00:00Z',
    ...EMPTY_POSITION,
    ...fields,
  };
}

export function buildTable<Row extends { id: string }>(rows: Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}
