// A day number counts local dates from 1970-01-01. Charts step through hundreds of dates, which
// is many times faster on numbers than with moment.
const MS_PER_DAY = 86_400_000;
/** 1970-01-01 was a Thursday. */
const EPOCH_WEEKDAY_INDEX = 3;

export const DAYS_PER_WEEK = 7;

export function toDayNumber(date: string): number {
  return Date.parse(date) / MS_PER_DAY;
}

export function toLocalDate(dayNumber: number): string {
  return new Date(dayNumber * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns the day number of the Monday on or before `date`. */
export function getMondayNumber(date: string): number {
  const dayNumber = toDayNumber(date);
  return dayNumber - ((dayNumber + EPOCH_WEEKDAY_INDEX) % DAYS_PER_WEEK);
}

/** Returns the `YYYY-MM` month that is `monthCount` months after the month of `date`. */
export function addMonths(date: string, monthCount: number): string {
  const monthIndex = Number(date.slice(5, 7)) - 1 + monthCount;
  return new Date(Date.UTC(Number(date.slice(0, 4)), monthIndex)).toISOString().slice(0, 7);
}
