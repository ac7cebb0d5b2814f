import type { Schemas } from '../api/types';
import { deriveProgress } from './progress';
import type { TablesDraft } from './TablesDraft';

// Each function mirrors one route of the server.

export function createBook(
  draft: TablesDraft,
  request: Schemas['BookCreateRequest'],
  createdAt: string,
): void {
  if (draft.getRow('books', request.id)) return;
  draft.putRow('books', {
    id: request.id,
    title: request.title,
    authors: request.authors ?? [],
    isbn: request.isbn ?? null,
    description: request.description ?? '',
    page_count: request.page_count ?? null,
    has_paper_copy: request.has_paper_copy ?? false,
    is_archived: false,
    cover_id: null,
    added_by_id: request.member_id,
    created_at: createdAt,
  });
}

export function updateBook(
  draft: TablesDraft,
  bookId: string,
  request: Schemas['BookUpdateRequest'],
): void {
  const previous = draft.getRow('books', bookId);
  if (!previous) return;
  const { member_id: _memberId, ...fields } = request;
  const book = { ...previous, ...fields };
  draft.putRow('books', book);
  if (book.page_count === previous.page_count) return;
  for (const state of draft.getRowsForBook('reading_states', bookId)) {
    deriveProgress(draft, state.member_id, book);
  }
}
