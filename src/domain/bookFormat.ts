import type { Book } from '../api/types';

export const BOOK_FORMATS = ['paper', 'epub', 'audio'] as const;

export type BookFormat = (typeof BOOK_FORMATS)[number];

/** A book can have several formats, or none. */
export function getBookFormats(book: Book): BookFormat[] {
  return book.has_paper_copy ? ['paper'] : [];
}
