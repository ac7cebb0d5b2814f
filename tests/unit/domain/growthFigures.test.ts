import type { VocabWord, WordReview } from '../../../src/api/types';
import {
  calculateFamilyWeek,
  calculateMonthTotals,
  listWeekBooks,
} from '../../../src/domain/growth';
import {
  calculateReadingFigures,
  calculateWordFigures,
  listInterestTags,
} from '../../../src/domain/growthFigures';
import { calculateGoalProgress, weeklyGoalFormSchema } from '../../../src/domain/weeklyGoal';
import {
  anna,
  ben,
  buildCompletion,
  buildDayLog,
  buildGroupLogs,
  buildTables,
  lily,
  members,
  tom,
} from '../../support/growthRows';
import { buildTable } from '../../support/rowBuilders';

// 28 December 2026 and 4 January 2027 are Mondays.
const tables = buildTables(
  [
    buildDayLog('2025-12-01', 500),
    buildDayLog('2026-12-27', 10),
    buildDayLog('2026-12-29', 14),
    buildDayLog('2026-12-30', 15),
    buildDayLog('2026-12-31', 1.5, { source: 'reader', book_id: 'Heidi' }),
    buildDayLog('2026-12-31', 1.5, { source: 'reader', book_id: 'Heidi' }),
    buildDayLog('2027-01-01', 60, { source: 'audio', book_id: 'Heidi' }),
    ...buildGroupLogs(buildDayLog('2027-01-03', 30), ['ben', 'lily', 'anna']),
    buildDayLog('2027-01-04', 25),
    buildDayLog('2027-01-02', 5, { member_id: 'ben' }),
    buildDayLog('2027-01-04', 40, { member_id: 'ben' }),
  ],
  [
    buildCompletion('2026-11-30', { book_id: 'Imported' }),
    buildCompletion('2026-12-31', { book_id: 'Heidi' }),
    buildCompletion('2027-01-01', { book_id: 'Heidi', read_index: 1 }),
    buildCompletion('2027-01-03'),
    buildCompletion('2027-01-03', { member_id: 'ben' }),
    buildCompletion('2027-01-04', { member_id: 'ben', book_id: 'Heidi' }),
  ],
);

function countMonths(completions: Parameters<typeof calculateMonthTotals>[0]) {
  return calculateMonthTotals(completions, '2027-01', 3).map(
    (total) => `${total.month}: ${total.completions.length}`,
  );
}

describe("one member's figures on 4 January", () => {
  const figures = calculateReadingFigures(tables, 'anna', '2027-01-04');

  test('the week across the new year is 14 + 15 + 3 + 60 + 30 minutes', () => {
    expect(figures.weeks.slice(-3)).toEqual([
      { weekStart: '2026-12-21', minutes: 10 },
      { weekStart: '2026-12-28', minutes: 122 },
      { weekStart: '2027-01-04', minutes: 25 },
    ]);
  });

  test("a week's books have the most minutes first", () => {
    expect(listWeekBooks(figures.dailyTotals, '2026-12-28')).toEqual([
      { bookId: 'Heidi', minutes: 63 },
      { bookId: 'Matilda', minutes: 59 },
    ]);
  });

  test('the current streak is 3 and 4 January', () => {
    expect(figures.streak).toEqual({ dayCount: 2, needsLogToday: false });
  });

  test('the longest streak is 29 December to 1 January', () => {
    expect(figures.longestStreakDayCount).toBe(4);
  });

  test('months count re-reads and completions without logs', () => {
    expect(countMonths(figures.completions)).toEqual(['2026-11: 1', '2026-12: 1', '2027-01: 2']);
  });

  test('the heatmap runs from Monday and ends today', () => {
    expect(figures.year.weeks[0]?.weekStart).toBe('2026-01-12');
    expect(figures.year.weeks.slice(-2)).toEqual([
      { weekStart: '2026-12-28', levels: [0, 1, 2, 1, 4, 0, 3] },
      { weekStart: '2027-01-04', levels: [2] },
    ]);
  });

  test('time by format leaves out logs older than the heatmap', () => {
    expect(figures.year).toMatchObject({
      readDayCount: 7,
      minutes: 157,
      minutesBySource: { manual: 94, reader: 3, audio: 60 },
    });
  });
});

describe("the family's figures on 4 January", () => {
  const figures = calculateReadingFigures(tables, null, '2027-01-04');

  test('reading together counts once', () => {
    expect(figures.weeks.slice(-2).map((week) => week.minutes)).toEqual([122 + 5, 25 + 40]);
  });

  test("any member's log continues the streak", () => {
    expect(figures.streak.dayCount).toBe(7);
  });

  test('a book finished together counts once', () => {
    expect(countMonths(figures.completions)).toEqual(['2026-11: 1', '2026-12: 1', '2027-01: 3']);
  });

  test('the comparison keeps its order and gives each member their own previous week', () => {
    expect(calculateFamilyWeek(tables, members, '2027-01-04')).toEqual({
      minutes: 65,
      memberWeeks: [
        { member: anna, minutes: 25, previousMinutes: 122 },
        { member: tom, minutes: 0, previousMinutes: 0 },
        { member: ben, minutes: 40, previousMinutes: 35 },
        { member: lily, minutes: 0, previousMinutes: 30 },
      ],
    });
  });
});

describe('a group in the family total', () => {
  function getFamilyMinutes(logs: Parameters<typeof buildTables>[0]) {
    return calculateReadingFigures(buildTables(logs), null, '2027-01-05').weekMinutes;
  }

  test("automatic logs merge with the adult's own", () => {
    const buildSession = () => buildDayLog('2027-01-04', 1.5, { source: 'audio' });
    expect(
      getFamilyMinutes([buildSession(), ...buildGroupLogs(buildSession(), ['anna', 'ben'])]),
    ).toBe(3);
  });

  test('the longest counts after one row was edited', () => {
    expect(
      getFamilyMinutes([
        buildDayLog('2027-01-04', 10, { group_id: 'bedtime' }),
        buildDayLog('2027-01-04', 20, { group_id: 'bedtime', member_id: 'ben' }),
      ]),
    ).toBe(20);
  });

  test('a session across midnight keeps both dates', () => {
    const logs = ['2027-01-04', '2027-01-05'].flatMap((date) =>
      ['anna', 'ben'].map((member_id) => buildDayLog(date, 19, { group_id: 'bedtime', member_id })),
    );
    expect(getFamilyMinutes(logs)).toBe(38);
  });
});

describe('calculateWordFigures', () => {
  const wordTables = {
    vocab_words: buildTable(
      ['anna', 'ben', 'ben', 'tom'].map(
        (member_id, index) =>
          ({ id: `word-${index}`, member_id, created_at: '2026-12-31T12:00:00Z' }) as VocabWord,
      ),
    ),
    word_reviews: buildTable([
      { id: 'first', word_id: 'word-0', result: 'known', reviewed_at: '2026-12-31T23:00:00Z' },
      { id: 'second', word_id: 'word-0', result: 'again', reviewed_at: '2027-01-01T01:00:00Z' },
      { id: 'third', word_id: 'word-1', result: 'known', reviewed_at: '2027-01-01T01:00:00Z' },
    ] as WordReview[]),
  };

  test("a guardian sees their own words and a child's", () => {
    expect(calculateWordFigures(wordTables, members, anna)).toEqual([
      { member: anna, savedCount: 1, knownCount: 0 },
      { member: ben, savedCount: 2, knownCount: 1 },
    ]);
  });

  test("a child on a guardian's device sees only their own", () => {
    expect(calculateWordFigures(wordTables, members, ben).map((row) => row.member)).toEqual([ben]);
  });
});

describe('listInterestTags', () => {
  const interestedMembers = [
    { ...anna, interests: ['Space', 'Poetry'] },
    { ...ben, interests: ['space'] },
  ];

  test("the family's tags ignore case", () => {
    expect(listInterestTags(interestedMembers, null)).toEqual([
      { tag: 'Space', memberCount: 2 },
      { tag: 'Poetry', memberCount: 1 },
    ]);
  });

  test("a member's tags keep the family's counts", () => {
    expect(listInterestTags(interestedMembers, 'ben')).toEqual([{ tag: 'Space', memberCount: 2 }]);
  });
});

describe('the weekly goal', () => {
  test('one minute short is not 100%', () => {
    expect(calculateGoalProgress(299, 300)).toEqual({ percent: 99, remainingMinutes: 1 });
  });

  test('a passed goal has nothing remaining', () => {
    expect(calculateGoalProgress(105, 70)).toEqual({ percent: 150, remainingMinutes: 0 });
  });

  test.each(['', '0', '10081', '1.5', 'ten'])('the form refuses "%s"', (text) => {
    const { error } = weeklyGoalFormSchema.safeParse({ weekly_goal_minutes: text });
    expect(error?.issues[0]?.message).toBe('invalid');
  });
});

test('a completion with no date counts as finished, and in no month', () => {
  const completion = { id: 'c', member_id: 'anna', book_id: 'Heidi', read_index: 0, date: null };

  const figures = calculateReadingFigures(buildTables([], [completion]), 'anna', '2027-01-04');

  expect(figures).toMatchObject({ finishedCount: 1, completions: [] });
});
