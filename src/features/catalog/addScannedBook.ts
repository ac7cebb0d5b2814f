import { ApiError, UnreachableError } from '../../api/errors';
import { findDuplicateBook } from '../../domain/duplicateBook';
import { addBook } from '../../sync/actions/bookActions';
import type { WriteContext } from '../../sync/actions/writeContext';
import { createPaperBookFields, type BookDetails } from './bookDrafts';
import { lookUpIsbn, type CatalogEntry } from './catalogApi';
import type { UnmatchedIsbn, UnmatchedIsbnStore } from './UnmatchedIsbnStore';
import { listBooks } from './useShelfBooks';

export type ScanOutcome =
  | { status: 'added'; details: BookDetails; bookId: string }
  | { status: 'duplicate'; details: BookDetails }
  | { status: UnmatchedIsbn['reason'] };

export interface RetrySummary {
  addedCount: number;
  /** False if the catalog stopped answering before the last entry. */
  isComplete: boolean;
}

async function addUnlessDuplicate(
  context: WriteContext,
  entry: CatalogEntry,
): Promise<ScanOutcome> {
  const books = listBooks(context.engine.getSnapshot().tables.books);
  if (findDuplicateBook(books, entry)) return { status: 'duplicate', details: entry };
  const bookId = await addBook(context, createPaperBookFields(entry));
  return { status: 'added', details: entry, bookId };
}

/**
 * Adds the catalog's book for `isbn` unless the shelf has it, or else keeps `isbn` in `store`.
 * Rejects only if device storage fails.
 */
export async function addScannedBook(
  context: WriteContext,
  store: UnmatchedIsbnStore,
  { isbn, scannedAt }: Pick<UnmatchedIsbn, 'isbn' | 'scannedAt'>,
): Promise<ScanOutcome> {
  const { engine } = context;
  const shelfBook = listBooks(engine.getSnapshot().tables.books).find((book) => book.isbn === isbn);
  if (shelfBook) return { status: 'duplicate', details: shelfBook };

  // Stored before the request, so that the scan survives a kill during a slow lookup.
  await store.saveEntry({ isbn, scannedAt, reason: 'not_looked_up' });
  let entry: CatalogEntry | null;
  try {
    entry = await lookUpIsbn(engine.api, isbn);
  } catch (error) {
    if (error instanceof UnreachableError || error instanceof ApiError) {
      return { status: 'not_looked_up' };
    }
    throw error;
  }
  if (!entry) {
    await store.saveEntry({ isbn, scannedAt, reason: 'not_found' });
    return { status: 'not_found' };
  }
  const outcome = await addUnlessDuplicate(context, entry);
  await store.removeEntry(isbn);
  return outcome;
}

/** Looks `entries` up again in order, and stops at the first request that fails. */
export async function retryUnmatchedIsbns(
  context: WriteContext,
  store: UnmatchedIsbnStore,
  entries: readonly UnmatchedIsbn[],
): Promise<RetrySummary> {
  let addedCount = 0;
  for (const entry of entries) {
    const { status } = await addScannedBook(context, store, entry);
    if (status === 'not_looked_up') {
      await store.saveEntry(entry);
      return { addedCount, isComplete: false };
    }
    if (status === 'added') addedCount++;
  }
  return { addedCount, isComplete: true };
}
