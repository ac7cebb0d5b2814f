import { hasErrorCode, UnreachableError } from '../../api/errors';
import type { Book } from '../../api/types';
import { getEntityKeys } from '../writes/registry';
import { getEntityKey } from '../writes/types';
import { getChangedFields, type WriteContext } from './writeContext';

export type BookFields = Pick<
  Book,
  'title' | 'authors' | 'isbn' | 'description' | 'page_count' | 'has_paper_copy'
>;

/** Returns the new book's id. */
export async function addBook(context: WriteContext, fields: BookFields): Promise<string> {
  const { engine, device, memberId } = context;
  const id = device.createUuid();
  await engine.enqueueWrite({
    type: 'create_book',
    createdAt: device.clock.getNow().toISOString(),
    body: { ...fields, id, member_id: memberId },
  });
  return id;
}

export async function editBook(
  { engine, memberId }: WriteContext,
  original: Book,
  fields: Partial<BookFields & Pick<Book, 'is_archived'>>,
): Promise<void> {
  const changedFields = getChangedFields(original, fields);
  if (!changedFields) return;
  await engine.enqueueWrite({
    type: 'update_book',
    bookId: original.id,
    body: { ...changedFields, member_id: memberId },
  });
}

/** Needs a connection: rejects with `UnreachableError` or `ApiError`, and queues nothing. */
export async function deleteBook({ engine }: WriteContext, bookId: string): Promise<void> {
  // A create that is still in flight would otherwise arrive after the delete.
  if (engine.statusStore.getState().isSyncing) await engine.syncNow();
  try {
    await engine.api.sendCommand((client) =>
      client.DELETE('/books/{book_id}', { params: { path: { book_id: bookId } } }),
    );
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
  const bookKey = getEntityKey('books', bookId);
  await engine.queue.removeWrites(
    engine.queue.getWrites().filter(({ write }) => getEntityKeys(write).includes(bookKey)),
  );
  await engine.syncNow();
}

/**
 * Takes a book that was just added off the shelf. Without a connection an unsent book is discarded,
 * and one that the server may have is archived, since a deletion is never queued.
 */
export async function undoAddBook(
  context: WriteContext,
  bookId: string,
): Promise<'deleted' | 'archived'> {
  const { engine } = context;
  try {
    await deleteBook(context, bookId);
    return 'deleted';
  } catch (error) {
    if (!(error instanceof UnreachableError)) throw error;
  }
  const creation = engine.queue
    .getWrites()
    .find(({ write }) => write.type === 'create_book' && write.body.id === bookId);
  if (creation && !engine.queue.mayBeOnServer(creation)) {
    await engine.discardWrite(creation);
    return 'deleted';
  }
  const book = engine.getSnapshot().tables.books.get(bookId);
  if (!book) return 'deleted';
  await editBook(context, book, { is_archived: true });
  return 'archived';
}
