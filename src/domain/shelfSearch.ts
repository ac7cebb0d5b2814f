import type { Book } from '../api/types';
import { parseIsbn } from './isbn';

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const IGNORED_CHARACTERS_PATTERN = /[\u0300-\u036f'\u2018\u2019\u02bc]/g;
/** Whitespace, ASCII punctuation, dashes, quotation marks and Chinese punctuation. */
const SEPARATOR_PATTERN = /[\s!",.:;?()[\]/\u00b7\u2010-\u2026\u3001-\u3002\u3008-\u3011\u30fb-]+/;
const DIGIT_GROUP_HYPHEN_PATTERN = /(\d)[\u2010-\u2015-](?=[\dx])/g;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
};
const UNDECOMPOSED_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Removes case, accents, full-width forms, apostrophes and the hyphens between digits. */
export function foldText(text: string): string {
  const lowerCaseText = NON_ASCII_PATTERN.test(text)
    ? text
        .normalize('NFKD')
        .toLowerCase()
        .replace(UNDECOMPOSED_LETTER_PATTERN, (letter) => BASE_LETTERS[letter] ?? letter)
    : text.toLowerCase();
  return lowerCaseText
    .replace(IGNORED_CHARACTERS_PATTERN, '')
    .replace(DIGIT_GROUP_HYPHEN_PATTERN, '$1');
}

export function splitFoldedWords(text: string): string[] {
  return foldText(text).split(SEPARATOR_PATTERN).filter(Boolean);
}

// Rows and lists are immutable, so both caches stay valid. A new list folds only its changed rows.
const searchTextByBook = new WeakMap<Book, string>();
const searchTextsByList = new WeakMap<readonly Book[], string[]>();

function getSearchText(book: Book): string {
  let text = searchTextByBook.get(book);
  if (text === undefined) {
    text = foldText(`${book.title} ${book.authors.join(' ')}`);
    searchTextByBook.set(book, text);
  }
  return text;
}

export function getSearchTexts(books: readonly Book[]): string[] {
  let texts = searchTextsByList.get(books);
  if (!texts) {
    texts = books.map(getSearchText);
    searchTextsByList.set(books, texts);
  }
  return texts;
}

/** The start of an ISBN, or five digits. Other numbers occur in too many ISBNs by chance. */
const ISBN_FRAGMENT_PATTERN = /^(97[89]\d*|\d{5,})$/;

/**
 * Returns the books whose title, authors or ISBN contain every word of `query`, in the order of
 * `books`. Text is folded on the first search of a list, so pass the same list for each keystroke.
 */
export function searchBooks(books: readonly Book[], query: string): readonly Book[] {
  const isbn = parseIsbn(query);
  if (isbn !== null) return books.filter((book) => book.isbn === isbn);

  const words = splitFoldedWords(query);
  if (words.length === 0) return books;

  const texts = getSearchTexts(books);
  const isbnWords = words.map((word) => ISBN_FRAGMENT_PATTERN.test(word));
  // An indexed loop: without a JIT compiler, an iterator or a callback per word is much slower.
  return books.filter((book, bookIndex) => {
    const text = texts[bookIndex] ?? '';
    for (let wordIndex = 0; wordIndex < words.length; wordIndex++) {
      const word = words[wordIndex] ?? '';
      if (!text.includes(word) && !(isbnWords[wordIndex] && book.isbn?.includes(word))) {
        return false;
      }
    }
    return true;
  });
}
