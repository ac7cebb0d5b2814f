import type { Schemas } from '../../api/types';
import {
  createExcerpt,
  getReviewId,
  publishShare,
  revokeShare,
  saveReview,
  TABLE_BY_SHARE_KIND,
  updateExcerpt,
  type ShareTarget,
} from '../../domain/reviewMutations';
import { getEntityKey, type EntityKey, type WriteHandlers } from './types';

type SharePayload = ShareTarget & { bookId: string; memberId: string };

export interface ReviewPayloads {
  save_review: { bookId: string; body: Schemas['ReviewRequest'] };
  delete_review: { bookId: string; memberId: string };
  create_excerpt: { body: Schemas['ExcerptCreateRequest'] };
  update_excerpt: { bookId: string; excerptId: string; body: Schemas['ExcerptUpdateRequest'] };
  delete_excerpt: { bookId: string; excerptId: string; memberId: string };
  publish_share: SharePayload;
  revoke_share: SharePayload;
}

function getReviewKeys(memberId: string, bookId: string): [EntityKey, EntityKey] {
  return [getEntityKey('reviews', getReviewId(memberId, bookId)), getEntityKey('books', bookId)];
}

function getExcerptKeys(excerptId: string, bookId: string): [EntityKey, EntityKey] {
  return [getEntityKey('excerpts', excerptId), getEntityKey('books', bookId)];
}

export const REVIEW_HANDLERS: WriteHandlers<ReviewPayloads> = {
  save_review: {
    kind: 'update',
    getEntityKeys: ({ bookId, body }) => getReviewKeys(body.member_id, bookId),
    applyWrite: (draft, { bookId, body }) => saveReview(draft, bookId, body),
    sendWrite: (client, { bookId, body }) =>
      client.PUT('/books/{book_id}/review', { params: { path: { book_id: bookId } }, body }),
  },
  delete_review: {
    kind: 'delete',
    getEntityKeys: ({ bookId, memberId }) => getReviewKeys(memberId, bookId),
    applyWrite: (draft, { bookId, memberId }) =>
      draft.removeRow('reviews', getReviewId(memberId, bookId)),
    sendWrite: (client, { bookId, memberId }) =>
      client.DELETE('/books/{book_id}/review', {
        params: { path: { book_id: bookId }, query: { member_id: memberId } },
      }),
  },
  create_excerpt: {
    kind: 'create',
    getEntityKeys: ({ body }) => getExcerptKeys(body.id, body.book_id),
    applyWrite: (draft, { body }) => createExcerpt(draft, body),
    sendWrite: (client, { body }) => client.POST('/excerpts', { body }),
  },
  update_excerpt: {
    kind: 'update',
    getEntityKeys: ({ excerptId, bookId }) => getExcerptKeys(excerptId, bookId),
    applyWrite: (draft, { excerptId, body }) => updateExcerpt(draft, excerptId, body),
    sendWrite: (client, { excerptId, body }) =>
      client.PATCH('/excerpts/{excerpt_id}', { params: { path: { excerpt_id: excerptId } }, body }),
  },
  delete_excerpt: {
    kind: 'delete',
    getEntityKeys: ({ excerptId, bookId }) => getExcerptKeys(excerptId, bookId),
    applyWrite: (draft, { excerptId }) => draft.removeRow('excerpts', excerptId),
    sendWrite: (client, { excerptId, memberId }) =>
      client.DELETE('/excerpts/{excerpt_id}', {
        params: { path: { excerpt_id: excerptId }, query: { member_id: memberId } },
      }),
  },
  publish_share: {
    kind: 'create',
    getEntityKeys: ({ shareId, kind, itemId, bookId }) => [
      getEntityKey('shares', shareId),
      getEntityKey(TABLE_BY_SHARE_KIND[kind], itemId),
      getEntityKey('books', bookId),
    ],
    applyWrite: publishShare,
    sendWrite: (client, { shareId, kind, itemId, memberId }) =>
      client.PUT('/shares/{share_id}', {
        params: { path: { share_id: shareId } },
        body: { member_id: memberId, kind, item_id: itemId },
      }),
  },
  revoke_share: {
    kind: 'delete',
    isUrgent: true,
    getEntityKeys: ({ shareId }) => [getEntityKey('shares', shareId)],
    applyWrite: revokeShare,
    sendWrite: (client, { shareId, memberId }) =>
      client.DELETE('/shares/{share_id}', {
        params: { path: { share_id: shareId }, query: { member_id: memberId } },
      }),
  },
};
