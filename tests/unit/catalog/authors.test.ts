import { joinAuthors, splitAuthors } from '../../../src/domain/bookForm';
import { findDuplicateBook } from '../../../src/domain/duplicateBook';

test.each([
  ['Kurt Vonnegut, Jr.', ['Kurt Vonnegut, Jr.']],
  ['Bill Martin, Jr, Eric Carle', ['Bill Martin, Jr', 'Eric Carle']],
  ['Roald Dahl, Ivan Bilibin', ['Roald Dahl', 'Ivan Bilibin']],
  ['Dahl, Roald; Blake, Quentin', ['Dahl, Roald', 'Blake, Quentin']],
])('splitAuthors reads %j', (text, expectedAuthors) => {
  expect(splitAuthors(text)).toEqual(expectedAuthors);
});

test.each([
  [['Kurt Vonnegut, Jr.', 'Eric Carle']],
  [['Carroll, Lewis']],
  [['Grimm, Jacob', 'Grimm, Wilhelm']],
])('the authors %j survive the form', (authors) => {
  expect(splitAuthors(joinAuthors(authors))).toEqual(authors);
});

test.each([
  [['Robert Frost'], false],
  [['R. L. Stevenson'], true],
  [[], true],
])('the same title by %j is a duplicate: %s', (authors, isDuplicate) => {
  const books = [{ title: 'Poems', authors: ['Louis Stevenson'], isbn: null }];
  const duplicate = findDuplicateBook(books, { title: 'poems', isbn: null, authors });
  expect(duplicate !== undefined).toBe(isDuplicate);
});
