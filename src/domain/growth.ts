import type { BookCompletion, Member } from '../api/types';
import { listDayTotals, sumDailyTotals, type DailyTotals, type LoggedDays } from './dailyTotals';
import { addMonths, DAYS_PER_WEEK, getMondayNumber, toDayNumber, toLocalDate } from './dayNumber';
import { groupRows } from './groupRows';
import { mergeLogs } from './logEntries';
import { listFamilyLogs } from './readerScope';
import type { Tables } from './tables';
import type { DatedCompletion } from './readerScope';

export interface WeekTotal {
  /** A Monday. */
  weekStart: string;
  minutes: number;
}

export interface MonthTotal {
  /** `YYYY-MM`. */
  month: string;
  /** The earliest first. */
  completions: DatedCompletion[];
}

export interface Streak {
  dayCount: number;
  /** The run ends yesterday, and continues only if today gets a log. */
  needsLogToday: boolean;
}

export interface BookMinutes {
  bookId: string;
  minutes: number;
}

export interface MemberWeek {
  member: Member;
  minutes: number;
  previousMinutes: number;
}

export interface FamilyWeek {
  /** Reading together counts once, so this may be less than the sum of `memberWeeks`. */
  minutes: number;
  memberWeeks: MemberWeek[];
}

function sumWeekMinutes(dailyTotals: DailyTotals, mondayNumber: number): number {
  const days = listDayTotals(dailyTotals, mondayNumber, DAYS_PER_WEEK);
  return days.reduce((sum, day) => sum + day.minutes, 0);
}

/** Returns `weekCount` weeks, the oldest first, ending with the week of `today`. */
export function calculateWeekTotals(
  dailyTotals: DailyTotals,
  today: string,
  weekCount: number,
): WeekTotal[] {
  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const mondayNumber = getMondayNumber(today) + (weekIndex + 1 - weekCount) * DAYS_PER_WEEK;
    return {
      weekStart: toLocalDate(mondayNumber),
      minutes: sumWeekMinutes(dailyTotals, mondayNumber),
    };
  });
}

/** Returns the books read in the week from `weekStart`, the most minutes first. */
export function listWeekBooks(dailyTotals: DailyTotals, weekStart: string): BookMinutes[] {
  const days = listDayTotals(dailyTotals, toDayNumber(weekStart), DAYS_PER_WEEK);
  const minutesByBook = new Map<string, number>();
  for (const { logs, minutes } of mergeLogs(days.flatMap((day) => day.logs))) {
    minutesByBook.set(logs[0].book_id, (minutesByBook.get(logs[0].book_id) ?? 0) + minutes);
  }
  return [...minutesByBook]
    .map(([bookId, minutes]) => ({ bookId, minutes }))
    .sort((left, right) => right.minutes - left.minutes);
}

/** Returns `monthCount` months, the oldest first, ending with `lastMonth` (`YYYY-MM`). */
export function calculateMonthTotals(
  completions: readonly DatedCompletion[],
  lastMonth: string,
  monthCount: number,
): MonthTotal[] {
  const firstMonth = addMonths(lastMonth, 1 - monthCount);
  const recentCompletions = completions.filter(({ date }) => date >= firstMonth);
  return Array.from({ length: monthCount }, (_, monthIndex) => {
    const month = addMonths(firstMonth, monthIndex);
    return {
      month,
      completions: recentCompletions
        .filter(({ date }) => date.startsWith(month))
        .sort((left, right) => toDayNumber(left.date) - toDayNumber(right.date)),
    };
  });
}

/** Counts consecutive logged days up to `today`. A day that is not over does not break the run. */
export function calculateStreak(loggedDays: LoggedDays, today: string): Streak {
  const todayNumber = toDayNumber(today);
  const hasLogToday = loggedDays.has(todayNumber);
  const lastDayNumber = hasLogToday ? todayNumber : todayNumber - 1;
  let dayCount = 0;
  while (loggedDays.has(lastDayNumber - dayCount)) dayCount++;
  return { dayCount, needsLogToday: dayCount > 0 && !hasLogToday };
}

/** Returns the day count of the longest run up to `today`. */
export function calculateLongestStreak(loggedDays: LoggedDays, today: string): number {
  const todayNumber = toDayNumber(today);
  let longestDayCount = 0;
  for (const firstDayNumber of loggedDays) {
    if (loggedDays.has(firstDayNumber - 1)) continue;
    let dayNumber = firstDayNumber;
    while (dayNumber <= todayNumber && loggedDays.has(dayNumber)) dayNumber++;
    longestDayCount = Math.max(longestDayCount, dayNumber - firstDayNumber);
  }
  return longestDayCount;
}

/** Compares each of `members` with their own previous week, keeping their order. */
export function calculateFamilyWeek(
  tables: Pick<Tables, 'reading_logs' | 'members'>,
  members: readonly Member[],
  today: string,
): FamilyWeek {
  const mondayNumber = getMondayNumber(today);
  const previousWeekStart = toLocalDate(mondayNumber - DAYS_PER_WEEK);
  const recentLogs = [...tables.reading_logs.values()].filter(
    (log) => log.date >= previousWeekStart,
  );

  const logsByMember = groupRows(recentLogs, 'member_id');
  const familyTotals = sumDailyTotals(listFamilyLogs(recentLogs, tables.members));
  return {
    minutes: sumWeekMinutes(familyTotals, mondayNumber),
    memberWeeks: members.map((member) => {
      const dailyTotals = sumDailyTotals(logsByMember.get(member.id) ?? []);
      return {
        member,
        minutes: sumWeekMinutes(dailyTotals, mondayNumber),
        previousMinutes: sumWeekMinutes(dailyTotals, mondayNumber - DAYS_PER_WEEK),
      };
    }),
  };
}

/** Each re-read counts. */
export function countCompletions(completions: Iterable<BookCompletion>, memberId: string): number {
  return [...completions].filter((completion) => completion.member_id === memberId).length;
}
