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

/** Splits the `durationMs` that end at `end` at each local midnight, the earliest date first. */
export function splitByLocalDate(
  end: Date,
  durationMs: number,
): { date: string; durationMs: number }[] {
  const parts = [];
  let startMs = end.getTime() - durationMs;
  while (startMs < end.getTime()) {
    const nextMidnightMs = moment(startMs).add(1, 'day').startOf('day').valueOf();
    const partEndMs = Math.min(nextMidnightMs, end.getTime());
    parts.push({ date: getLocalDate(new Date(startMs)), durationMs: partEndMs - startMs });
    startMs = partEndMs;
  }
  return parts;
}
