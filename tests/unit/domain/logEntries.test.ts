import { mergeLogs } from '../../../src/domain/logEntries';
import { summarizeReading } from '../../../src/domain/readingSummary';
import { EMPTY_TABLES } from '../../../src/domain/tables';
import { buildLog, buildState, buildTable } from '../../support/rowBuilders';

const readerSession = { source: 'reader', seconds: 90 } as const;

test('T2: two reader sessions of 90 s on one day are one entry of 3 minutes', () => {
  expect(mergeLogs([buildLog(readerSession), buildLog(readerSession)])).toMatchObject([
    { minutes: 3 },
  ]);
});

test.each([
  { member_id: 'tom' },
  { book_id: 'Heidi' },
  { date: '2026-09-24' },
  { source: 'audio' as const },
])('a session with %j stays separate', (fields) => {
  expect(
    mergeLogs([buildLog(readerSession), buildLog({ ...readerSession, ...fields })]),
  ).toHaveLength(2);
});

test('manual logs of one day stay separate', () => {
  expect(mergeLogs([buildLog(), buildLog()])).toHaveLength(2);
});

test('an entry that rounds to zero minutes is left out', () => {
  expect(mergeLogs([buildLog({ source: 'audio', seconds: 20 })])).toEqual([]);
});

test("a re-read's summary keeps the member's minutes and drops the earlier page", () => {
  const logs = buildTable([buildLog({ pages_to: 200 }), buildLog({ member_id: 'tom' })]);
  const state = buildState('Matilda', { read_index: 1 });
  expect(summarizeReading({ ...EMPTY_TABLES, reading_logs: logs }, state)).toMatchObject({
    minutes: 20,
    page: null,
  });
});
