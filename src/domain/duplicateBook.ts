import type { Book } from '../api/types';
import { searchBooks, splitFoldedWords } from './shelfSearch';

/** Returns a book with the same ISBN, or else the same title apart from case and punctuation. */
export function findDuplicateBook(
  books: readonly Book[],
  { title, isbn }: Pick<Book, 'title' | 'isbn'>,
): Book | undefined {
  const isbnMatch = isbn === null ? undefined : books.find((book) => book.isbn === isbn);
  if (isbnMatch) return isbnMatch;

  const foldedTitle = splitFoldedWords(title).join(' ');
  if (foldedTitle === '') return undefined;
  return searchBooks(books, title).find(
    (book) => splitFoldedWords(book.title).join(' ') === foldedTitle,
  );
}
