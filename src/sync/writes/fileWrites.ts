import type { Schemas } from '../../api/types';
import { deleteFile, orderTracks, updateTrack } from '../../domain/fileMutations';
import { getEntityKey, type WriteHandlers } from './types';

export interface FilePayloads {
  update_track: { bookId: string; trackId: string; body: Schemas['TrackUpdateRequest'] };
  order_tracks: { bookId: string; body: Schemas['TrackOrderRequest'] };
  delete_file: {
    bookId: string;
    table: 'epub_files' | 'audio_tracks';
    fileId: string;
    memberId: string;
  };
  delete_cover: { bookId: string; memberId: string };
  delete_avatar: { memberId: string };
}

export const FILE_HANDLERS: WriteHandlers<FilePayloads> = {
  update_track: {
    kind: 'update',
    getEntityKeys: ({ trackId, bookId }) => [
      getEntityKey('audio_tracks', trackId),
      getEntityKey('books', bookId),
    ],
    applyWrite: (draft, { trackId, body }) => updateTrack(draft, trackId, body),
    sendWrite: (client, { trackId, body }) =>
      client.PATCH('/tracks/{track_id}', { params: { path: { track_id: trackId } }, body }),
  },
  order_tracks: {
    kind: 'update',
    getEntityKeys: ({ bookId }) => [
      getEntityKey('track_orders', bookId),
      getEntityKey('books', bookId),
    ],
    getCoalescingKey: ({ bookId }) => bookId,
    applyWrite: (draft, { bookId, body }) => orderTracks(draft, bookId, body.track_ids),
    sendWrite: (client, { bookId, body }) =>
      client.PUT('/books/{book_id}/track-order', { params: { path: { book_id: bookId } }, body }),
  },
  delete_file: {
    kind: 'delete',
    getEntityKeys: ({ table, fileId, bookId }) => [
      getEntityKey(table, fileId),
      getEntityKey('books', bookId),
    ],
    applyWrite: (draft, { fileId }) => deleteFile(draft, fileId),
    sendWrite: (client, { fileId, memberId }) =>
      client.DELETE('/files/{file_id}', {
        params: { path: { file_id: fileId }, query: { member_id: memberId } },
      }),
  },
  delete_cover: {
    kind: 'delete',
    getEntityKeys: ({ bookId }) => [getEntityKey('books', bookId)],
    applyWrite: (draft, { bookId }) => {
      const book = draft.getRow('books', bookId);
      if (book) draft.putRow('books', { ...book, cover_id: null });
    },
    sendWrite: (client, { bookId, memberId }) =>
      client.DELETE('/books/{book_id}/cover', {
        params: { path: { book_id: bookId }, query: { member_id: memberId } },
      }),
  },
  delete_avatar: {
    kind: 'delete',
    getEntityKeys: ({ memberId }) => [getEntityKey('members', memberId)],
    applyWrite: (draft, { memberId }) => {
      const member = draft.getRow('members', memberId);
      if (member) draft.putRow('members', { ...member, avatar_id: null });
    },
    sendWrite: (client, { memberId }) =>
      client.DELETE('/members/{member_id}/avatar', { params: { path: { member_id: memberId } } }),
  },
};
