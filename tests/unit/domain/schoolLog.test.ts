import { buildSchoolLog, getPresetRange, setRangeBound } from '../../../src/domain/schoolLog';
import { renderSchoolLogHtml } from '../../../src/domain/schoolLogHtml';
import {
  buildCompletion,
  buildDayLog,
  buildGroupLogs,
  buildTables,
} from '../../support/growthRows';

const range = { start: '2026-12-31', end: '2027-01-02' };

describe('buildSchoolLog', () => {
  const member_id = 'ben';
  const tables = buildTables(
    [
      buildDayLog('2026-12-30', 10, { member_id, pages_to: 10 }),
      ...buildGroupLogs(buildDayLog('2026-12-31', 20, { pages_to: 30 }), ['anna', 'ben']),
      buildDayLog('2027-01-01', 5, { member_id, pages_to: 25 }),
      buildDayLog('2027-01-02', 15, { member_id, pages_to: 8, read_index: 1 }),
      buildDayLog('2027-01-03', 99, { member_id }),
      buildDayLog('2027-01-01', 99),
    ],
    [buildCompletion('2027-01-01', { member_id }), buildCompletion('2027-01-03', { member_id })],
  );
  const log = buildSchoolLog(tables, 'ben', range);

  test('pages continue from a log before the range', () => {
    expect(log.rows[0]).toMatchObject({ date: '2026-12-31', firstPage: 11, lastPage: 30 });
  });

  test('a row names who read along', () => {
    expect(log.rows.map((row) => row.companionIds)).toEqual([['anna'], [], []]);
  });

  test('an earlier page has no page range', () => {
    expect(log.rows[1]).toMatchObject({ firstPage: null, lastPage: 25 });
  });

  test('a re-read starts at page 1', () => {
    expect(log.rows[2]).toMatchObject({ firstPage: 1, lastPage: 8 });
  });

  test("the totals cover only the member's range", () => {
    expect(log).toMatchObject({
      minutes: 40,
      pageCount: 28,
      dayCount: 3,
      finishedBookIds: ['Matilda'],
    });
  });
});

test.each([
  ['thisWeek', '2026-12-28', '2027-01-03'],
  ['lastWeek', '2026-12-21', '2026-12-27'],
  ['thisMonth', '2027-01-01', '2027-01-03'],
  ['lastMonth', '2026-12-01', '2026-12-31'],
] as const)('on Sunday 3 January, %s is %s to %s', (preset, start, end) => {
  expect(getPresetRange(preset, '2027-01-03')).toEqual({ start, end });
});

test('a start after the end moves the end', () => {
  expect(setRangeBound(range, 'start', '2027-01-05')).toEqual({
    start: '2027-01-05',
    end: '2027-01-05',
  });
});

test('every text of the page is escaped', () => {
  const text = '"><img src=x>&';
  const cells = { date: text, title: text, pages: text, minutes: text, readWith: text };
  const labelledValue = { label: text, value: text };
  const html = renderSchoolLogHtml({
    locale: text,
    title: text,
    readerName: text,
    period: text,
    totals: [labelledValue],
    headerRow: cells,
    rows: [cells],
    totalRow: cells,
    finishedBooks: labelledValue,
    signatureLabel: text,
    signatureDateLabel: text,
  });
  expect(html).not.toContain('<img');
  expect(html).toContain('<h1>&#34;&#62;&#60;img src=x&#62;&#38;</h1>');
});
