import type { Row, TableName } from '../api/types';

export type Table<Name extends TableName> = ReadonlyMap<string, Row<Name>>;

/** A family's rows by table and id. Immutable: a changed table is a new map. */
export type Tables = { readonly [Name in TableName]: Table<Name> };

export const EMPTY_TABLES: Tables = {
  families: new Map(),
  members: new Map(),
  books: new Map(),
  epub_files: new Map(),
  audio_tracks: new Map(),
  reading_states: new Map(),
  book_completions: new Map(),
  reading_logs: new Map(),
  reviews: new Map(),
  excerpts: new Map(),
  vocab_words: new Map(),
  word_reviews: new Map(),
};

export const TABLE_NAMES = Object.keys(EMPTY_TABLES) as TableName[];

/** The tables whose rows belong to one book. */
export type BookTableName = {
  [Name in TableName]: Row<Name> extends { book_id: string } ? Name : never;
}[TableName];

const bookIndexes = new WeakMap<object, Map<string, unknown[]>>();

/** Returns the rows of `table` for `bookId`. The index is built once per table instance. */
export function getRowsForBook<BookRow extends { book_id: string }>(
  table: ReadonlyMap<string, BookRow>,
  bookId: string,
): readonly BookRow[] {
  let index = bookIndexes.get(table);
  if (!index) {
    index = new Map();
    for (const row of table.values()) {
      const rows = index.get(row.book_id);
      if (rows) rows.push(row);
      else index.set(row.book_id, [row]);
    }
    bookIndexes.set(table, index);
  }
  return (index.get(bookId) ?? []) as BookRow[];
}
