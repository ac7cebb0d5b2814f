import type { Schemas } from '../api/types';
import type { TablesDraft } from './TablesDraft';

// Each function mirrors one route of the server. A missing book or item makes it a no-op.

export const TABLE_BY_SHARE_KIND = { review: 'reviews', excerpt: 'excerpts' } as const;

export function getReviewId(memberId: string, bookId: string): string {
  return `${memberId}:${bookId}`;
}

/** An edit of a child profile's item ends its share. Only the server knows; the pull shows it. */
export function saveReview(
  draft: TablesDraft,
  bookId: string,
  request: Schemas['ReviewRequest'],
): void {
  const id = getReviewId(request.member_id, bookId);
  const previous = draft.getRow('reviews', id);
  const isStale = previous && Date.parse(request.changed_at) < Date.parse(previous.updated_at);
  if (isStale || !draft.getRow('books', bookId)) return;
  draft.putRow('reviews', {
    id,
    member_id: request.member_id,
    book_id: bookId,
    rating: request.rating,
    text: request.text,
    share_id: previous?.share_id ?? null,
    created_at: previous?.created_at ?? request.changed_at,
    updated_at: request.changed_at,
  });
}

export function createExcerpt(draft: TablesDraft, request: Schemas['ExcerptCreateRequest']): void {
  if (!draft.getRow('books', request.book_id) || draft.getRow('excerpts', request.id)) return;
  draft.putRow('excerpts', {
    id: request.id,
    member_id: request.member_id,
    book_id: request.book_id,
    text: request.text,
    location: request.location ?? '',
    epub_cfi: request.epub_cfi ?? null,
    epub_file_id: request.epub_file_id ?? null,
    share_id: null,
    created_at: request.changed_at,
  });
}

export function updateExcerpt(
  draft: TablesDraft,
  excerptId: string,
  request: Schemas['ExcerptUpdateRequest'],
): void {
  const excerpt = draft.getRow('excerpts', excerptId);
  if (excerpt) draft.putRow('excerpts', { ...excerpt, ...request });
}

export interface ShareTarget {
  shareId: string;
  kind: Schemas['ShareKind'];
  itemId: string;
}

export function publishShare(draft: TablesDraft, { shareId, kind, itemId }: ShareTarget): void {
  const table = TABLE_BY_SHARE_KIND[kind];
  const item = draft.getRow(table, itemId);
  if (item) draft.putRow(table, { ...item, share_id: shareId });
}

export function revokeShare(draft: TablesDraft, { shareId, kind, itemId }: ShareTarget): void {
  const table = TABLE_BY_SHARE_KIND[kind];
  const item = draft.getRow(table, itemId);
  if (item?.share_id === shareId) draft.putRow(table, { ...item, share_id: null });
}
