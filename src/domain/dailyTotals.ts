import type { ReadingLog } from '../api/types';
import { toDayNumber } from './dayNumber';
import { groupRows } from './groupRows';

export type MinutesBySource = Record<ReadingLog['source'], number>;

export interface DayTotal {
  minutes: number;
  minutesBySource: MinutesBySource;
  logs: readonly ReadingLog[];
}

/** By the day number of the logs' stored date. A day of zero minutes has no key. */
export type DailyTotals = ReadonlyMap<number, DayTotal>;

/** The day numbers that have at least one minute. */
export type LoggedDays = ReadonlySet<number>;

/** The fewest seconds that round to a minute. */
const MIN_COUNTED_SECONDS = 30;

/** One member's automatic seconds of one book and source. */
interface AutomaticTotal {
  memberId: string;
  source: ReadingLog['source'];
  seconds: number;
}

function addAutomaticLog(bookTotals: AutomaticTotal[], log: ReadingLog): void {
  for (const total of bookTotals) {
    if (total.source === log.source && total.memberId === log.member_id) {
      total.seconds += log.seconds;
      return;
    }
  }
  bookTotals.push({ memberId: log.member_id, source: log.source, seconds: log.seconds });
}

/** Equals the sum of the `mergeLogs` entries of one date's `logs`, without building them. */
function sumDay(logs: ReadingLog[]): DayTotal {
  const minutesBySource = { manual: 0, reader: 0, audio: 0 };
  const totalsByBook = new Map<string, AutomaticTotal[]>();
  for (const log of logs) {
    if (log.source === 'manual') {
      minutesBySource.manual += Math.round(log.seconds / 60);
      continue;
    }
    let bookTotals = totalsByBook.get(log.book_id);
    if (!bookTotals) {
      bookTotals = [];
      totalsByBook.set(log.book_id, bookTotals);
    }
    addAutomaticLog(bookTotals, log);
  }
  for (const bookTotals of totalsByBook.values()) {
    for (const { source, seconds } of bookTotals) {
      minutesBySource[source] += Math.round(seconds / 60);
    }
  }
  const minutes = minutesBySource.manual + minutesBySource.reader + minutesBySource.audio;
  return { minutes, minutesBySource, logs };
}

export function sumDailyTotals(logs: Iterable<ReadingLog>): DailyTotals {
  const dailyTotals = new Map<number, DayTotal>();
  groupRows(logs, 'date').forEach((dateLogs, date) => {
    const total = sumDay(dateLogs);
    if (total.minutes > 0) dailyTotals.set(toDayNumber(date), total);
  });
  return dailyTotals;
}

/** Equals the keys of `sumDailyTotals`, but sums only the logs that are too short to count alone. */
export function findLoggedDays(logs: readonly ReadingLog[]): LoggedDays {
  const dates = new Set<string>();
  const shortLogs: ReadingLog[] = [];
  logs.forEach((log) => {
    if (log.seconds >= MIN_COUNTED_SECONDS) dates.add(log.date);
    else shortLogs.push(log);
  });
  return new Set([...[...dates].map(toDayNumber), ...sumDailyTotals(shortLogs).keys()]);
}

/** Returns the totals of the logged days among the `dayCount` days from `firstDayNumber`. */
export function listDayTotals(
  dailyTotals: DailyTotals,
  firstDayNumber: number,
  dayCount: number,
): DayTotal[] {
  const totals = [];
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    const total = dailyTotals.get(firstDayNumber + dayIndex);
    if (total) totals.push(total);
  }
  return totals;
}
