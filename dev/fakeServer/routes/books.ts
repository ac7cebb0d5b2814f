import { Hono } from 'hono';
import { z } from 'zod';
import type { Book } from '../../../src/api/types';
import { createBook, updateBook } from '../../../src/domain/bookMutations';
import { isOwnerOrAdder } from '../../../src/domain/members';
import type { BookTableName } from '../../../src/domain/tables';
import type { TablesDraft } from '../../../src/domain/TablesDraft';
import {
  authorsSchema,
  descriptionSchema,
  isbnSchema,
  pageCountSchema,
  titleSchema,
} from '../../../src/domain/validation';
import { authorizeAdult, authorizeMember, getCaller } from '../authorization';
import { RequestError } from '../errors';
import { idSchema, readBody } from '../input';
import { isRepeatedCreate, type Membership, type ServerState } from '../serverState';

const childTableNames: BookTableName[] = [
  'epub_files',
  'audio_tracks',
  'reading_states',
  'book_completions',
  'reading_logs',
  'reviews',
  'excerpts',
];

const optionalFieldsSchema = z
  .object({
    title: titleSchema,
    authors: authorsSchema,
    isbn: isbnSchema.nullable(),
    description: descriptionSchema,
    page_count: pageCountSchema.nullable(),
    has_paper_copy: z.boolean(),
  })
  .partial();
const createSchema = optionalFieldsSchema.extend({
  id: idSchema,
  member_id: idSchema,
  title: titleSchema,
});
const updateSchema = optionalFieldsSchema.extend({
  member_id: idSchema,
  is_archived: z.boolean().optional(),
});

function getManagedBook({ store, member }: Membership, bookId: string): Book {
  const book = store.getRow('books', bookId);
  if (!isOwnerOrAdder(member, book)) {
    throw new RequestError('forbidden', `Member ${member.id} may not change book ${bookId}`);
  }
  return book;
}

/** Saved words outlive their book, and keep its last title. */
function deleteBook(draft: TablesDraft, book: Book): void {
  for (const table of childTableNames) {
    draft.getRowsForBook(table, book.id).forEach((row) => draft.removeRow(table, row.id));
  }
  for (const word of draft.getRowsForBook('vocab_words', book.id)) {
    if (word.book_title !== book.title) {
      draft.putRow('vocab_words', { ...word, book_title: book.title });
    }
  }
  draft.removeRow('books', book.id);
}

export function createBookRoutes(state: ServerState): Hono {
  const routes = new Hono();

  routes.post('/books', async (context) => {
    const caller = getCaller(state, context);
    const body = await readBody(context, createSchema);
    authorizeMember(caller, body.member_id);
    if (!isRepeatedCreate(state, caller, 'books', body.id)) {
      caller.store.write((draft) => createBook(draft, body, state.clock.getNow().toISOString()));
    }
    return context.body(null, 204);
  });

  routes.patch('/books/:bookId', async (context) => {
    const caller = getCaller(state, context);
    const body = await readBody(context, updateSchema);
    authorizeMember(caller, body.member_id);
    if (body.is_archived !== undefined) authorizeAdult(caller);
    const book = getManagedBook(caller, context.req.param('bookId'));
    caller.store.write((draft) => updateBook(draft, book.id, body));
    return context.body(null, 204);
  });

  routes.delete('/books/:bookId', (context) => {
    const caller = getCaller(state, context);
    authorizeAdult(caller);
    const book = getManagedBook(caller, context.req.param('bookId'));
    caller.store.write((draft) => deleteBook(draft, book));
    return context.body(null, 204);
  });

  return routes;
}
