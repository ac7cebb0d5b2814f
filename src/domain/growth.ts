import type { BookCompletion, ReadingLog } from '../api/types';
import { addDays, getWeekStart } from './localDate';
import { mergeLogs } from './logEntries';

const DAYS_PER_WEEK = 7;

/** One member's minutes by the stored local date of their logs. */
export type DailyMinutes = ReadonlyMap<string, number>;

export interface WeekTotal {
  /** A Monday. */
  weekStart: string;
  minutes: number;
}

export interface Streak {
  dayCount: number;
  /** The run ends yesterday, and continues only if today gets a log. */
  needsLogToday: boolean;
}

/** Returns the daily minutes by member id. A member without logs has no key. */
export function sumDailyMinutes(logs: Iterable<ReadingLog>): Map<string, DailyMinutes> {
  const minutesByMember = new Map<string, Map<string, number>>();
  for (const entry of mergeLogs(logs)) {
    const { member_id: memberId, date } = entry.logs[0];
    const dailyMinutes = minutesByMember.get(memberId) ?? new Map<string, number>();
    dailyMinutes.set(date, (dailyMinutes.get(date) ?? 0) + entry.minutes);
    minutesByMember.set(memberId, dailyMinutes);
  }
  return minutesByMember;
}

/** Sums Monday to Sunday of the week that contains `date`. */
export function sumWeekMinutes(dailyMinutes: DailyMinutes, date: string): number {
  const weekStart = getWeekStart(date);
  let minutes = 0;
  for (let dayIndex = 0; dayIndex < DAYS_PER_WEEK; dayIndex++) {
    minutes += dailyMinutes.get(addDays(weekStart, dayIndex)) ?? 0;
  }
  return minutes;
}

/** Returns `weekCount` weeks, the oldest first, ending with the week of `today`. */
export function calculateWeekTotals(
  dailyMinutes: DailyMinutes,
  today: string,
  weekCount: number,
): WeekTotal[] {
  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const weekStart = addDays(getWeekStart(today), (weekIndex + 1 - weekCount) * DAYS_PER_WEEK);
    return { weekStart, minutes: sumWeekMinutes(dailyMinutes, weekStart) };
  });
}

/** Counts consecutive logged days up to `today`. A day that is not over does not break the run. */
export function calculateStreak(dailyMinutes: DailyMinutes, today: string): Streak {
  const hasLogToday = dailyMinutes.has(today);
  let date = hasLogToday ? today : addDays(today, -1);
  let dayCount = 0;
  while (dailyMinutes.has(date)) {
    dayCount++;
    date = addDays(date, -1);
  }
  return { dayCount, needsLogToday: dayCount > 0 && !hasLogToday };
}

/** Each re-read counts. */
export function countCompletions(completions: Iterable<BookCompletion>, memberId: string): number {
  return [...completions].filter((completion) => completion.member_id === memberId).length;
}
