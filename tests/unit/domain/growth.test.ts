import type { ReadingLog } from '../../../src/api/types';
import { calculateStreak, calculateWeekTotals, sumDailyMinutes } from '../../../src/domain/growth';
import { createLogFormInput, createLogFormSchema } from '../../../src/domain/logForm';
import { buildBook, buildLog } from '../../support/rowBuilders';

// 21 September 2026 is a Monday.

function getDailyMinutes(logs: ReadingLog[]) {
  return sumDailyMinutes(logs).get('anna') ?? new Map<string, number>();
}

function buildDailyMinutes(...dates: string[]) {
  return getDailyMinutes(dates.map((date) => buildLog({ date })));
}

describe('calculateWeekTotals', () => {
  test('D1: logs of one instant in Los Angeles and Shanghai fall in different weeks', () => {
    const created_at = '2026-09-21T03:00:00Z';
    const dailyMinutes = getDailyMinutes([
      buildLog({ created_at, date: '2026-09-20', seconds: 600 }),
      buildLog({ created_at, date: '2026-09-21', seconds: 1200 }),
    ]);
    expect(calculateWeekTotals(dailyMinutes, '2026-09-21', 2)).toEqual([
      { weekStart: '2026-09-14', minutes: 10 },
      { weekStart: '2026-09-21', minutes: 20 },
    ]);
  });

  test('a week spans the new year', () => {
    const dailyMinutes = buildDailyMinutes('2026-12-28', '2027-01-03');
    expect(calculateWeekTotals(dailyMinutes, '2027-01-03', 1)).toEqual([
      { weekStart: '2026-12-28', minutes: 40 },
    ]);
  });

  test('the total is the sum of the rounded entries that are shown', () => {
    const dailyMinutes = getDailyMinutes([
      buildLog({ source: 'reader', seconds: 90 }),
      buildLog({ source: 'audio', seconds: 90 }),
    ]);
    expect(calculateWeekTotals(dailyMinutes, '2026-09-23', 1)).toMatchObject([{ minutes: 4 }]);
  });
});

test('D3: a log from UTC−8 keeps 23 September when it is edited on the next date', () => {
  const log = buildLog({ date: '2026-09-23', created_at: '2026-09-24T05:00:00Z' });
  const input = { ...createLogFormInput(buildBook('Matilda'), '2026-09-24', log), minutes: '35' };
  const editedLog = { ...log, ...createLogFormSchema(null, '2026-09-24').parse(input) };
  expect([...getDailyMinutes([editedLog])]).toEqual([['2026-09-23', 35]]);
});

describe('calculateStreak', () => {
  test('D2: logs of Monday to Wednesday that arrive on Thursday are a streak of 3', () => {
    const logs = ['2026-09-21', '2026-09-22', '2026-09-23'].map((date) =>
      buildLog({ date, created_at: '2026-09-24T09:00:00Z' }),
    );
    expect(calculateStreak(getDailyMinutes(logs), '2026-09-24')).toEqual({
      dayCount: 3,
      needsLogToday: true,
    });
  });

  test('a log today extends the streak', () => {
    expect(calculateStreak(buildDailyMinutes('2026-09-30', '2026-10-01'), '2026-10-01')).toEqual({
      dayCount: 2,
      needsLogToday: false,
    });
  });

  test('a whole day without a log ends the streak', () => {
    expect(calculateStreak(buildDailyMinutes('2026-09-21'), '2026-09-23')).toEqual({
      dayCount: 0,
      needsLogToday: false,
    });
  });

  test("another member's log does not count", () => {
    const dailyMinutes = getDailyMinutes([buildLog({ member_id: 'tom' })]);
    expect(calculateStreak(dailyMinutes, '2026-09-23').dayCount).toBe(0);
  });
});
