import type { Book } from '../api/types';
import { searchBooks, splitFoldedWords } from './shelfSearch';

/** Initials are left out, since unrelated authors share them. */
function getNameWords(authors: readonly string[]): string[] {
  return splitFoldedWords(authors.join(' ')).filter((word) => word.length > 1);
}

/** True if both lists name someone, and no word of a name occurs in both. */
function areDifferentAuthors(first: readonly string[], second: readonly string[]): boolean {
  const firstWords = getNameWords(first);
  const secondWords = getNameWords(second);
  if (firstWords.length === 0 || secondWords.length === 0) return false;
  return !firstWords.some((word) => secondWords.includes(word));
}

/**
 * Returns a book with the same ISBN, or else one with the same title, apart from case and
 * punctuation, that is not by a different author.
 */
export function findDuplicateBook(
  books: readonly Book[],
  { title, isbn, authors = [] }: Pick<Book, 'title' | 'isbn'> & Partial<Pick<Book, 'authors'>>,
): Book | undefined {
  const isbnMatch = isbn === null ? undefined : books.find((book) => book.isbn === isbn);
  if (isbnMatch) return isbnMatch;

  const foldedTitle = splitFoldedWords(title).join(' ');
  if (foldedTitle === '') return undefined;
  return searchBooks(books, title).find(
    (book) =>
      splitFoldedWords(book.title).join(' ') === foldedTitle &&
      !areDifferentAuthors(book.authors, authors),
  );
}
