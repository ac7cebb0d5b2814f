import type { Book, ReadingState } from '../../../src/api/types';
import {
  DEFAULT_SHELF_FILTER,
  filterBooks,
  findCurrentBook,
  groupBooksByStatus,
  indexMemberStates,
  sortBooks,
  type ShelfFilter,
} from '../../../src/domain/shelf';
import { buildBook, buildLog, buildState, buildTable } from '../../support/rowBuilders';

function getTitles(books: Book[]) {
  return books.map((book) => book.title);
}

function indexStates(...states: ReadingState[]) {
  return indexMemberStates(buildTable(states), 'anna');
}

describe('filterBooks', () => {
  const books = [
    buildBook('Matilda'),
    buildBook('Heidi', { has_paper_copy: false, added_by_id: 'tom' }),
    buildBook('Kim', { is_archived: true }),
  ];

  test.each<[Partial<ShelfFilter>, string[]]>([
    [{}, ['Matilda', 'Heidi']],
    [{ isArchived: true }, ['Kim']],
    [{ addedById: 'tom' }, ['Heidi']],
    [{ formats: ['epub', 'paper'] }, ['Matilda']],
  ])('%j keeps %j', (filter, expectedTitles) => {
    const matches = filterBooks(books, { ...DEFAULT_SHELF_FILTER, ...filter });
    expect(getTitles(matches)).toEqual(expectedTitles);
  });
});

test("a book with only another member's state is grouped under want", () => {
  const states = indexStates(buildState('Kim', { member_id: 'tom', status: 'finished' }));
  expect(getTitles(groupBooksByStatus([buildBook('Kim')], states).want)).toEqual(['Kim']);
});

describe('sortBooks', () => {
  const books = [
    buildBook('Volume 10', { created_at: '2026-09-02T00:00:00Z', authors: ['Zola'] }),
    buildBook('Volume 2', { created_at: '2026-09-03T00:00:00Z' }),
    buildBook('émile', { created_at: '2026-09-01T00:00:00Z', authors: ['Rousseau'] }),
  ];
  const states = indexStates(buildState('émile', { last_read_on: '2026-09-20' }));

  test.each([
    ['added', ['Volume 2', 'Volume 10', 'émile']],
    ['activity', ['émile', 'Volume 2', 'Volume 10']],
    ['title', ['émile', 'Volume 2', 'Volume 10']],
    ['author', ['émile', 'Volume 10', 'Volume 2']],
  ] as const)('sorts by %s', (sort, expectedTitles) => {
    expect(getTitles(sortBooks(books, sort, states, 'en'))).toEqual(expectedTitles);
  });

  test('sorts Chinese titles by pinyin', () => {
    const chineseBooks = [buildBook('三体'), buildBook('草房子')];
    expect(getTitles(sortBooks(chineseBooks, 'title', states, 'zh-CN'))).toEqual([
      '草房子',
      '三体',
    ]);
  });
});

describe('findCurrentBook', () => {
  const books = buildTable([
    buildBook('Matilda'),
    buildBook('Heidi'),
    buildBook('Kim', { is_archived: true }),
  ]);

  test('takes the later log of two books read on one day', () => {
    const states = indexStates(
      buildState('Matilda', { last_read_on: '2026-09-23' }),
      buildState('Heidi', { last_read_on: '2026-09-23' }),
    );
    const logs = buildTable([
      buildLog({ book_id: 'Matilda', created_at: '2026-09-23T08:00:00Z' }),
      buildLog({ book_id: 'Heidi', created_at: '2026-09-23T20:00:00Z' }),
    ]);
    expect(findCurrentBook(books, states, logs)?.title).toBe('Heidi');
  });

  test('skips paused and archived books', () => {
    const states = indexStates(buildState('Matilda', { status: 'paused' }), buildState('Kim'));
    expect(findCurrentBook(books, states, new Map())).toBeUndefined();
  });
});
