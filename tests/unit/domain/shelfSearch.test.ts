import { findDuplicateBook } from '../../../src/domain/duplicateBook';
import { searchBooks } from '../../../src/domain/shelfSearch';
import { buildBook } from '../../support/rowBuilders';

const books = [
  buildBook('小王子', { authors: ['Antoine de Saint-Exupéry'] }),
  buildBook('Matilda', { authors: ['Roald Dahl'], isbn: '9780140328721' }),
  buildBook('Charlotte’s Web', { authors: ['E. B. White'] }),
  buildBook('Snømannen', { authors: ['Jo Nesbø'] }),
  buildBook('1984'),
];

describe('searchBooks', () => {
  test.each([
    ['W3: inside a Chinese title', '王子', '小王子'],
    ['inside Chinese title marks', '《小王子》', '小王子'],
    ['in another case', 'MATILDA', 'Matilda'],
    ['without accents', 'exupery', '小王子'],
    ['without a stroked letter', 'nesbo', 'Snømannen'],
    ['in full-width forms', 'Ｍａｔｉｌｄａ　Ｄａｈｌ', 'Matilda'],
    ['words in any order across fields', 'dahl mati', 'Matilda'],
    ['without the apostrophe', 'charlottes', 'Charlotte’s Web'],
    ['initials without spaces', 'e.b. white', 'Charlotte’s Web'],
    ['an ISBN-13 with hyphens', '978-0-14-032872-1', 'Matilda'],
    ['an ISBN-10', '0-14-032872-6', 'Matilda'],
    ['a partly typed ISBN', '978-0-14-', 'Matilda'],
    ['a short number in titles only', '8', '1984'],
  ])('matches %s', (_name, query, expectedTitle) => {
    expect(searchBooks(books, query).map((book) => book.title)).toEqual([expectedTitle]);
  });

  test('requires every word', () => {
    expect(searchBooks(books, 'matilda white')).toEqual([]);
  });

  test('returns every book for a blank query', () => {
    expect(searchBooks(books, '  ')).toEqual(books);
  });

  test('matches the new title of an edited book', () => {
    const original = buildBook('Hiedi');
    searchBooks([original], 'hiedi');
    expect(searchBooks([{ ...original, title: 'Heidi' }], 'heidi')).toHaveLength(1);
  });
});

describe('findDuplicateBook', () => {
  test('matches an ISBN under another title', () => {
    expect(findDuplicateBook(books, { title: '玛蒂尔达', isbn: '9780140328721' })).toBe(books[1]);
  });

  test('matches a title apart from case and punctuation', () => {
    expect(findDuplicateBook(books, { title: "charlotte's web!", isbn: null })).toBe(books[2]);
  });

  test.each(['', 'Charlotte'])('does not match the incomplete title "%s"', (title) => {
    expect(findDuplicateBook(books, { title, isbn: null })).toBeUndefined();
  });
});
