import type { Member } from '../api/types';
import { findLoggedDays, sumDailyTotals, type DailyTotals } from './dailyTotals';
import {
  calculateLongestStreak,
  calculateStreak,
  calculateWeekTotals,
  type Streak,
  type WeekTotal,
} from './growth';
import {
  isDatedCompletion,
  listFamilyLogs,
  listScopeCompletions,
  type DatedCompletion,
  type ReaderScope,
} from './readerScope';
import { calculateReadingYear, getYearStart, type ReadingYear } from './readingYear';
import { listSavedWords } from './savedWords';
import type { Tables } from './tables';

const CHART_WEEK_COUNT = 8;
export const CHART_MONTH_COUNT = 6;

export interface ReadingFigures {
  loggedDayCount: number;
  /** Covers the days of `year`. */
  dailyTotals: DailyTotals;
  /** Ends with the current week. */
  weeks: WeekTotal[];
  weekMinutes: number;
  streak: Streak;
  longestStreakDayCount: number;
  year: ReadingYear;
  completions: DatedCompletion[];
  /** Includes the completions that have no date. */
  finishedCount: number;
}

export interface WordFigures {
  member: Member;
  savedCount: number;
  knownCount: number;
}

export interface InterestTag {
  tag: string;
  /** How many of the family's members have the tag. */
  memberCount: number;
}

export function calculateReadingFigures(
  tables: Pick<Tables, 'reading_logs' | 'book_completions' | 'members'>,
  scope: ReaderScope,
  today: string,
): ReadingFigures {
  const allLogs = [...tables.reading_logs.values()];
  const logs = scope === null ? allLogs : allLogs.filter((log) => log.member_id === scope);
  // Only the streaks reach back further than a year, and they need no minutes.
  const loggedDays = findLoggedDays(logs);
  const yearStart = getYearStart(today);
  const yearLogs = logs.filter((log) => log.date >= yearStart);
  const dailyTotals = sumDailyTotals(
    scope === null ? listFamilyLogs(yearLogs, tables.members) : yearLogs,
  );
  const weeks = calculateWeekTotals(dailyTotals, today, CHART_WEEK_COUNT);
  const completions = listScopeCompletions(tables.book_completions, scope);
  return {
    loggedDayCount: loggedDays.size,
    dailyTotals,
    weeks,
    weekMinutes: weeks[weeks.length - 1]?.minutes ?? 0,
    streak: calculateStreak(loggedDays, today),
    longestStreakDayCount: calculateLongestStreak(loggedDays, today),
    year: calculateReadingYear(dailyTotals, today),
    completions: completions.filter(isDatedCompletion),
    finishedCount: completions.length,
  };
}

/** Whether `viewer` may see the words of `member` and set their weekly goal. */
export function isSelfOrGuardian(viewer: Member, member: Member): boolean {
  return viewer.id === member.id || (viewer.is_guardian && member.is_child);
}

/** Returns the counts of those `members` who have words that `viewer` may see. */
export function calculateWordFigures(
  tables: Pick<Tables, 'vocab_words' | 'word_reviews'>,
  members: readonly Member[],
  viewer: Member,
): WordFigures[] {
  return members
    .filter((member) => isSelfOrGuardian(viewer, member))
    .map((member) => {
      const { vocab_words: allWords, word_reviews: reviews } = tables;
      const words = listSavedWords(allWords.values(), reviews.values(), member.id);
      const knownCount = words.filter(({ state }) => state === 'known').length;
      return { member, savedCount: words.length, knownCount };
    })
    .filter(({ savedCount }) => savedCount > 0);
}

/** Returns the tags of `scope` as first spelled. Tags that differ only in case are one. */
export function listInterestTags(members: readonly Member[], scope: ReaderScope): InterestTag[] {
  const tagsByKey = new Map<string, { tag: string; memberIds: Set<string> }>();
  for (const member of members) {
    for (const tag of member.interests) {
      const entry = tagsByKey.get(tag.toLowerCase()) ?? { tag, memberIds: new Set<string>() };
      entry.memberIds.add(member.id);
      tagsByKey.set(tag.toLowerCase(), entry);
    }
  }
  return [...tagsByKey.values()]
    .filter(({ memberIds }) => scope === null || memberIds.has(scope))
    .map(({ tag, memberIds }) => ({ tag, memberCount: memberIds.size }));
}
