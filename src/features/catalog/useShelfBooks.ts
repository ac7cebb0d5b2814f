import type { Book } from '../../api/types';
import { useSnapshot } from '../../sync/hooks';

// `searchBooks` caches its index per list, so every caller gets the same list for the same table.
const listsByTable = new WeakMap<ReadonlyMap<string, Book>, Book[]>();

export function listBooks(table: ReadonlyMap<string, Book>): readonly Book[] {
  const books = listsByTable.get(table) ?? [...table.values()];
  listsByTable.set(table, books);
  return books;
}

/** Every book of the family, archived ones included. */
export function useShelfBooks(): readonly Book[] {
  return listBooks(useSnapshot().tables.books);
}
