import type { Book } from '../api/types';
import { FILE_KINDS, listFilesOfKind, type FileKind, type FileTables } from './bookFiles';
import { getRowsForBook } from './tables';

export const BOOK_FORMATS = ['paper', 'epub', 'audio'] as const;

export type BookFormat = (typeof BOOK_FORMATS)[number];

/** A book can have several formats, or none. A narration counts as audio. */
export function getBookFormats(book: Book, files: FileTables): BookFormat[] {
  const hasFormat = {
    paper: book.has_paper_copy,
    epub: getRowsForBook(files.epub_files, book.id).length > 0,
    audio: getRowsForBook(files.audio_tracks, book.id).length > 0,
  };
  return BOOK_FORMATS.filter((format) => hasFormat[format]);
}

export function listFileKinds(bookId: string, files: FileTables): FileKind[] {
  return FILE_KINDS.filter((kind) => listFilesOfKind(files, bookId, kind).length > 0);
}
