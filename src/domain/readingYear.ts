import { listDayTotals, type DailyTotals, type MinutesBySource } from './dailyTotals';
import { DAYS_PER_WEEK, getMondayNumber, toDayNumber, toLocalDate } from './dayNumber';

export const YEAR_WEEK_COUNT = 52;
/** The fewest minutes of heat levels 1 to 4. A day without reading is level 0. */
const HEAT_THRESHOLDS_MINUTES = [1, 15, 30, 60] as const;

export interface HeatmapWeek {
  weekStart: string;
  /** From Monday. The current week ends with today. */
  levels: number[];
}

/** The current week and the 51 before it. */
export interface ReadingYear {
  weeks: HeatmapWeek[];
  readDayCount: number;
  minutes: number;
  minutesBySource: MinutesBySource;
}

function getHeatLevel(minutes: number): number {
  let level = 0;
  for (const threshold of HEAT_THRESHOLDS_MINUTES) if (minutes >= threshold) level++;
  return level;
}

/** Returns the first date of the `ReadingYear` that ends with `today`. */
export function getYearStart(today: string): string {
  return toLocalDate(getMondayNumber(today) - (YEAR_WEEK_COUNT - 1) * DAYS_PER_WEEK);
}

export function calculateReadingYear(dailyTotals: DailyTotals, today: string): ReadingYear {
  const firstDayNumber = toDayNumber(getYearStart(today));
  const dayCount = toDayNumber(today) - firstDayNumber + 1;
  const levels = Array.from({ length: dayCount }, (_, dayIndex) =>
    getHeatLevel(dailyTotals.get(firstDayNumber + dayIndex)?.minutes ?? 0),
  );
  const weeks = Array.from({ length: YEAR_WEEK_COUNT }, (_, weekIndex) => {
    const dayIndex = weekIndex * DAYS_PER_WEEK;
    return {
      weekStart: toLocalDate(firstDayNumber + dayIndex),
      levels: levels.slice(dayIndex, dayIndex + DAYS_PER_WEEK),
    };
  });

  const days = listDayTotals(dailyTotals, firstDayNumber, dayCount);
  const minutesBySource = { manual: 0, reader: 0, audio: 0 };
  let minutes = 0;
  for (const day of days) {
    minutes += day.minutes;
    minutesBySource.manual += day.minutesBySource.manual;
    minutesBySource.reader += day.minutesBySource.reader;
    minutesBySource.audio += day.minutesBySource.audio;
  }
  return { weeks, readDayCount: days.length, minutes, minutesBySource };
}
