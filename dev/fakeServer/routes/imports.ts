import { isUtf8 } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { Hono } from 'hono';
import { z } from 'zod';
import type { Book, Schemas } from '../../../src/api/types';
import { createBook } from '../../../src/domain/bookMutations';
import { parseIsbn } from '../../../src/domain/isbn';
import { authorizeMember, getCaller } from '../authorization';
import { idSchema, validateInput } from '../input';
import type { ServerState } from '../serverState';

const maxRowCount = 20_000;
const cellPattern = /,(?:"((?:[^"]|"")*)"|([^,]*))/g;
const querySchema = z.object({ member_id: idSchema, dry_run: z.stringbool().default(false) });

type BookFields = Pick<Book, 'title' | 'authors' | 'isbn'>;

interface FileRow {
  rowNumber: number;
  title: string;
  author: string;
  isbnText: string;
}

function splitCells(line: string): string[] {
  return [...`,${line}`.matchAll(cellPattern)].map(([, quoted, plain]) =>
    (quoted?.replaceAll('""', '"') ?? plain ?? '').trim(),
  );
}

/** Reads comma-separated lines, of which the first is the header. */
function readRows(content: Buffer): FileRow[] | Schemas['ImportRefusal']['cause'] {
  if (content.toString('latin1', 0, 4) === 'PK\x03\x04') return 'not_csv';
  if (!isUtf8(content)) return 'not_utf8';
  const [header = [], ...records] = new TextDecoder()
    .decode(content)
    .split(/\r?\n/)
    .map(splitCells);
  const names = header.map((name) => name.toLowerCase());
  if (!names.includes('title')) return 'no_title_column';
  const rows = records.flatMap((cells, index) => {
    if (!cells.some(Boolean)) return [];
    const getCell = (name: string): string => cells[names.indexOf(name)] ?? '';
    const fields = {
      title: getCell('title'),
      author: getCell('author'),
      isbnText: getCell('isbn'),
    };
    return [{ rowNumber: index + 2, ...fields }];
  });
  if (rows.length > maxRowCount) return 'too_many_rows';
  return rows.length === 0 ? 'no_rows' : rows;
}

function listMatchKeys({ title, authors, isbn }: BookFields): string[] {
  const titleKey = `${title}/${authors[0] ?? ''}`.toLowerCase();
  return isbn ? [isbn, titleKey] : [titleKey];
}

function planImport(
  rows: FileRow[],
  shelf: Iterable<Book>,
): { newBooks: BookFields[]; summary: Schemas['ImportSummary'] } {
  const shelfKeys = new Set([...shelf].flatMap(listMatchKeys));
  const fileKeys = new Set<string>();
  const newBooks: BookFields[] = [];
  const skippedRows: Schemas['ImportSkippedRow'][] = [];
  const warnings: Schemas['ImportWarning'][] = [];
  for (const { rowNumber, title, author, isbnText } of rows) {
    const book = { title, authors: author ? [author] : [], isbn: parseIsbn(isbnText) };
    const keys = listMatchKeys(book);
    const notice = { row_number: rowNumber, title };
    if (!title || keys.some((key) => fileKeys.has(key))) {
      skippedRows.push({ ...notice, reason: title ? 'duplicate_row' : 'missing_title' });
      continue;
    }
    keys.forEach((key) => fileKeys.add(key));
    if (isbnText && !book.isbn) warnings.push({ ...notice, reason: 'invalid_isbn' });
    if (!keys.some((key) => shelfKeys.has(key))) newBooks.push(book);
  }
  return {
    newBooks,
    summary: {
      file_format: 'spreadsheet',
      row_count: rows.length,
      added_book_count: newBooks.length,
      matched_book_count: rows.length - newBooks.length - skippedRows.length,
      skipped_count: skippedRows.length,
      status_count: 0,
      undated_count: 0,
      review_count: 0,
      warning_count: warnings.length,
      skipped_rows: skippedRows,
      warnings,
    },
  };
}

/** Imports the title, author and ISBN columns of a plain file, and ignores any other column. */
export function createImportRoutes(state: ServerState): Hono {
  return new Hono().post('/imports', async (context) => {
    const caller = getCaller(state, context);
    const query = validateInput(querySchema, context.req.query());
    authorizeMember(caller, query.member_id);
    const rows = readRows(Buffer.from(await context.req.arrayBuffer()));
    if (typeof rows === 'string') {
      const refusal = { cause: rows, row_number: null, value: null };
      return context.json({ refusal, summary: null });
    }

    const { newBooks, summary } = planImport(rows, caller.store.tables.books.values());
    if (!query.dry_run) {
      const createdAt = state.clock.getNow().toISOString();
      const fields = { member_id: query.member_id, has_paper_copy: true };
      caller.store.write((draft) => {
        for (const book of newBooks) {
          createBook(draft, { id: randomUUID(), ...fields, ...book }, createdAt);
        }
      });
    }
    return context.json({ refusal: null, summary });
  });
}
