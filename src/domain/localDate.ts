import moment from 'moment';

// A local date is a `YYYY-MM-DD` string with no time zone. Such strings sort chronologically.

const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the date of `instant` in the device's time zone. */
export function getLocalDate(instant: Date): string {
  return moment(instant).format(LOCAL_DATE_FORMAT);
}

export function addDays(date: string, dayCount: number): string {
  return moment.utc(date).add(dayCount, 'days').format(LOCAL_DATE_FORMAT);
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: string): string {
  return moment.utc(date).startOf('isoWeek').format(LOCAL_DATE_FORMAT);
}
