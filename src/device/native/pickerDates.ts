import moment from 'moment';

// `new Date('YYYY-MM-DD')` and `toISOString` use UTC, which shifts the day in other time zones.
const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

export function getStartOfDay(localDate: string): Date {
  return moment(localDate, LOCAL_DATE_FORMAT).toDate();
}

export function getEndOfDay(localDate: string): Date {
  return moment(localDate, LOCAL_DATE_FORMAT).endOf('day').toDate();
}

export function formatLocalDate(date: Date): string {
  return moment(date).format(LOCAL_DATE_FORMAT);
}
