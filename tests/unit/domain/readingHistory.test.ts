import {
  buildReadingHistory,
  listHistoryBookIds,
  type HistoryFilter,
} from '../../../src/domain/readingHistory';
import {
  buildCompletion,
  buildDayLog,
  buildGroupLogs,
  buildTables,
} from '../../support/growthRows';

const tables = buildTables(
  [
    ...buildGroupLogs(buildDayLog('2026-12-31', 20), ['ben', 'anna', 'lily']),
    buildDayLog('2027-01-01', 15, { member_id: 'ben', book_id: 'Heidi' }),
    buildDayLog('2027-01-02', 0.25, { source: 'reader', member_id: 'tom' }),
  ],
  [
    buildCompletion('2027-01-01', { member_id: 'ben', book_id: 'Heidi' }),
    buildCompletion('2020-05-05', { book_id: 'Imported' }),
  ],
);

function describeHistory(filter: HistoryFilter) {
  return buildReadingHistory(tables, filter).items.map((item) => {
    if (item.type === 'day') return `${item.date}: ${item.minutes}`;
    if (item.type === 'completion') return `finished ${item.completion.book_id}`;
    return [item.entry.logs[0].member_id, ...item.companionIds].join('+');
  });
}

test("the family's history lists days latest first, and a group once", () => {
  expect(describeHistory({ scope: null, bookId: null })).toEqual([
    '2027-01-01: 15',
    'finished Heidi',
    'ben',
    '2026-12-31: 20',
    'anna+ben+lily',
    '2020-05-05: 0',
    'finished Imported',
  ]);
});

test('the member and book filters combine', () => {
  expect(describeHistory({ scope: 'ben', bookId: 'Matilda' })).toEqual([
    '2026-12-31: 20',
    'ben+anna+lily',
  ]);
});

test('the summary counts the entries shown', () => {
  expect(buildReadingHistory(tables, { scope: null, bookId: null })).toMatchObject({
    entryCount: 2,
    minutes: 35,
  });
});

test("the book filter offers a member's books, the most recent first", () => {
  expect(listHistoryBookIds(tables, 'ben')).toEqual(['Heidi', 'Matilda']);
});
