import type { DemoMember, DemoReading } from './members';

export interface PlannedLog {
  daysAgo: number;
  minutes: number;
  pagesTo: number;
}

// The lengths are coprime with 7, so that no two weeks have the same total.
const durationFactors = [1, 0.6, 1.3, 0.8, 1.7, 0.9, 0.5, 1.2, 2, 0.7, 1.1];
const readingDayPattern = [true, true, false, true, true, false, true, true, false];

function hasLogOn(member: DemoMember, reading: DemoReading, daysAgo: number): boolean {
  if (daysAgo === reading.firstDaysAgo || daysAgo === reading.lastDaysAgo) {
    return true;
  }
  const streakEndDaysAgo = Math.min(...member.readings.map(({ lastDaysAgo }) => lastDaysAgo));
  const gapDaysAgo = streakEndDaysAgo + member.streakDayCount;
  if (daysAgo <= gapDaysAgo) {
    return daysAgo < gapDaysAgo;
  }
  return readingDayPattern[(daysAgo + member.streakDayCount) % readingDayPattern.length] === true;
}

function calculateMinutes(member: DemoMember, daysAgo: number): number {
  const factor = durationFactors[(daysAgo + member.typicalMinutes) % durationFactors.length] ?? 1;
  return Math.round((member.typicalMinutes * factor) / 5) * 5;
}

/** Spreads a reading over its days, oldest first. The same input always gives the same logs. */
export function planLogs(member: DemoMember, reading: DemoReading): PlannedLog[] {
  const dayCount = reading.firstDaysAgo - reading.lastDaysAgo + 1;
  const sessions = Array.from({ length: dayCount }, (_, index) => reading.firstDaysAgo - index)
    .filter((daysAgo) => hasLogOn(member, reading, daysAgo))
    .map((daysAgo) => ({ daysAgo, minutes: calculateMinutes(member, daysAgo) }));

  const totalMinutes = sessions.reduce((sum, { minutes }) => sum + minutes, 0);
  const lastPage = Math.ceil((reading.book.pageCount * reading.percentage) / 100);
  let elapsedMinutes = 0;
  return sessions.map((session) => {
    elapsedMinutes += session.minutes;
    return { ...session, pagesTo: Math.round((lastPage * elapsedMinutes) / totalMinutes) };
  });
}
