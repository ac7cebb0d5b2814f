import moment from 'moment';

export const dateFormat = 'YYYY-MM-DD';
const readingHour = 19;

/** The evening `daysAgo` days before `today`, or now if that is earlier. */
export function getWriteTime(today: string, daysAgo: number): { date: string; changed_at: string } {
  const evening = moment(today, dateFormat).subtract(daysAgo, 'days').hour(readingHour);
  return {
    date: evening.format(dateFormat),
    changed_at: moment.min(evening, moment()).toISOString(),
  };
}
