import type { Schemas } from '../../api/types';
import { createBook, updateBook } from '../../domain/bookMutations';
import { getEntityKey, type WriteHandlers } from './types';

export interface BookPayloads {
  create_book: { createdAt: string; body: Schemas['BookCreateRequest'] };
  update_book: { bookId: string; body: Schemas['BookUpdateRequest'] };
}

export const BOOK_HANDLERS: WriteHandlers<BookPayloads> = {
  create_book: {
    kind: 'create',
    getEntityKeys: ({ body }) => [getEntityKey('books', body.id)],
    applyWrite: (draft, { body, createdAt }) => createBook(draft, body, createdAt),
    sendWrite: (client, { body }) => client.POST('/books', { body }),
  },
  update_book: {
    kind: 'update',
    getEntityKeys: ({ bookId }) => [getEntityKey('books', bookId)],
    applyWrite: (draft, { bookId, body }) => updateBook(draft, bookId, body),
    sendWrite: (client, { bookId, body }) =>
      client.PATCH('/books/{book_id}', { params: { path: { book_id: bookId } }, body }),
  },
};
