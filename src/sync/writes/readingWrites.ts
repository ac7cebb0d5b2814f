import type { Schemas } from '../../api/types';
import type { PositionChange } from '../../domain/position';
import {
  changeStatus,
  createLog,
  deleteLog,
  setPosition,
  updateLog,
} from '../../domain/readingMutations';
import { getStateId, type StatusChange } from '../../domain/readingState';
import { getEntityKey, type EntityKey, type WriteHandlers } from './types';

export interface ReadingPayloads {
  change_status: { bookId: string; body: StatusChange };
  set_position: { bookId: string; body: PositionChange };
  create_log: { body: Schemas['LogCreateRequest'] };
  update_log: { bookId: string; logId: string; body: Schemas['LogUpdateRequest'] };
  delete_log: { bookId: string; logId: string; memberId: string };
}

function getStateKeys(memberId: string, bookId: string): [EntityKey, EntityKey] {
  return [
    getEntityKey('reading_states', getStateId(memberId, bookId)),
    getEntityKey('books', bookId),
  ];
}

function getLogKeys(logId: string, bookId: string): [EntityKey, EntityKey] {
  return [getEntityKey('reading_logs', logId), getEntityKey('books', bookId)];
}

export const READING_HANDLERS: WriteHandlers<ReadingPayloads> = {
  change_status: {
    kind: 'update',
    getEntityKeys: ({ bookId, body }) => getStateKeys(body.member_id, bookId),
    applyWrite: (draft, { bookId, body }) => changeStatus(draft, bookId, body),
    sendWrite: (client, { bookId, body }) =>
      client.PUT('/books/{book_id}/state', { params: { path: { book_id: bookId } }, body }),
  },
  set_position: {
    kind: 'update',
    getEntityKeys: ({ bookId, body }) => getStateKeys(body.member_id, bookId),
    getCoalescingKey: ({ bookId, body }) =>
      [body.member_id, bookId, body.epub ? 'epub' : 'audio', body.progress_pct === null].join(),
    applyWrite: (draft, { bookId, body }) => setPosition(draft, bookId, body),
    sendWrite: (client, { bookId, body }) =>
      client.PUT('/books/{book_id}/position', { params: { path: { book_id: bookId } }, body }),
  },
  create_log: {
    kind: 'create',
    getEntityKeys: ({ body }) => getLogKeys(body.id, body.book_id),
    applyWrite: (draft, { body }) => createLog(draft, body),
    sendWrite: (client, { body }) => client.POST('/logs', { body }),
  },
  update_log: {
    kind: 'update',
    getEntityKeys: ({ logId, bookId }) => getLogKeys(logId, bookId),
    applyWrite: (draft, { logId, body }) => updateLog(draft, logId, body),
    sendWrite: (client, { logId, body }) =>
      client.PATCH('/logs/{log_id}', { params: { path: { log_id: logId } }, body }),
  },
  delete_log: {
    kind: 'delete',
    getEntityKeys: ({ logId, bookId }) => getLogKeys(logId, bookId),
    applyWrite: (draft, { logId }) => deleteLog(draft, logId),
    sendWrite: (client, { logId, memberId }) =>
      client.DELETE('/logs/{log_id}', {
        params: { path: { log_id: logId }, query: { member_id: memberId } },
      }),
  },
};
