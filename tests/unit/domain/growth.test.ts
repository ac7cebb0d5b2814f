import fc from 'fast-check';
import type { ReadingLog } from '../../../src/api/types';
import { findLoggedDays, sumDailyTotals } from '../../../src/domain/dailyTotals';
import { toLocalDate } from '../../../src/domain/dayNumber';
import { calculateStreak, calculateWeekTotals } from '../../../src/domain/growth';
import { createLogFormInput, createLogFormSchema } from '../../../src/domain/logForm';
import { calculateReadingFigures } from '../../../src/domain/growthFigures';
import { mergeLogs } from '../../../src/domain/logEntries';
import { listScopeLogs } from '../../../src/domain/readerScope';
import { buildTables } from '../../support/growthRows';
import { buildBook, buildLog } from '../../support/rowBuilders';

// 21 September 2026 is a Monday.

function getDailyTotals(logs: ReadingLog[]) {
  return sumDailyTotals(listScopeLogs(buildTables(logs), 'anna'));
}

function buildDailyTotals(...dates: string[]) {
  return getDailyTotals(dates.map((date) => buildLog({ date })));
}

function buildLoggedDays(...dates: string[]) {
  return findLoggedDays(dates.map((date) => buildLog({ date })));
}

describe('calculateWeekTotals', () => {
  test('D1: logs of one instant in Los Angeles and Shanghai fall in different weeks', () => {
    const created_at = '2026-09-21T03:00:00Z';
    const dailyTotals = getDailyTotals([
      buildLog({ created_at, date: '2026-09-20', seconds: 600 }),
      buildLog({ created_at, date: '2026-09-21', seconds: 1200 }),
    ]);
    expect(calculateWeekTotals(dailyTotals, '2026-09-21', 2)).toEqual([
      { weekStart: '2026-09-14', minutes: 10 },
      { weekStart: '2026-09-21', minutes: 20 },
    ]);
  });

  test('a week spans the new year', () => {
    const dailyTotals = buildDailyTotals('2026-12-28', '2027-01-03');
    expect(calculateWeekTotals(dailyTotals, '2027-01-03', 1)).toEqual([
      { weekStart: '2026-12-28', minutes: 40 },
    ]);
  });

  test('the total is the sum of the rounded entries that are shown', () => {
    const dailyTotals = getDailyTotals([
      buildLog({ source: 'reader', seconds: 90 }),
      buildLog({ source: 'audio', seconds: 90 }),
    ]);
    expect(calculateWeekTotals(dailyTotals, '2026-09-23', 1)).toMatchObject([{ minutes: 4 }]);
  });
});

test('D3: a log from UTC−8 keeps 23 September when it is edited on the next date', () => {
  const log = buildLog({ date: '2026-09-23', created_at: '2026-09-24T05:00:00Z' });
  const input = { ...createLogFormInput(buildBook('Matilda'), '2026-09-24', log), minutes: '35' };
  const editedLog = { ...log, ...createLogFormSchema(null, '2026-09-24').parse(input) };
  const days = [...getDailyTotals([editedLog])];
  expect(days.map(([day, total]) => [toLocalDate(day), total.minutes])).toEqual([
    ['2026-09-23', 35],
  ]);
});

describe('calculateStreak', () => {
  test('D2: logs of Monday to Wednesday that arrive on Thursday are a streak of 3', () => {
    const logs = ['2026-09-21', '2026-09-22', '2026-09-23'].map((date) =>
      buildLog({ date, created_at: '2026-09-24T09:00:00Z' }),
    );
    expect(calculateStreak(findLoggedDays(logs), '2026-09-24')).toEqual({
      dayCount: 3,
      needsLogToday: true,
    });
  });

  test('a log today extends the streak', () => {
    expect(calculateStreak(buildLoggedDays('2026-09-30', '2026-10-01'), '2026-10-01')).toEqual({
      dayCount: 2,
      needsLogToday: false,
    });
  });

  test('a whole day without a log ends the streak', () => {
    expect(calculateStreak(buildLoggedDays('2026-09-21'), '2026-09-23')).toEqual({
      dayCount: 0,
      needsLogToday: false,
    });
  });

  test("another member's log does not count", () => {
    const tables = buildTables([buildLog({ member_id: 'tom' })]);
    expect(calculateReadingFigures(tables, 'anna', '2026-09-23').streak.dayCount).toBe(0);
  });

  test('short automatic logs count once they round to a minute', () => {
    const logs = ['2026-09-22', '2026-09-23', '2026-09-23'].map((date) =>
      buildLog({ date, source: 'reader', seconds: 20 }),
    );
    expect(calculateStreak(findLoggedDays(logs), '2026-09-23').dayCount).toBe(1);
  });
});

test("a day's total always equals the sum of its merged entries", () => {
  const logFields = fc.record({
    member_id: fc.constantFrom('anna', 'ben'),
    book_id: fc.constantFrom('Matilda', 'Heidi'),
    source: fc.constantFrom('manual' as const, 'reader' as const, 'audio' as const),
    seconds: fc.integer({ min: 1, max: 200 }),
  });
  fc.assert(
    fc.property(fc.array(logFields, { maxLength: 30 }), (fieldsList) => {
      const logs = fieldsList.map((fields) => buildLog(fields));
      const [total] = sumDailyTotals(logs).values();
      const expectedMinutes = mergeLogs(logs).reduce((sum, entry) => sum + entry.minutes, 0);
      expect(total?.minutes ?? 0).toBe(expectedMinutes);
    }),
  );
});
