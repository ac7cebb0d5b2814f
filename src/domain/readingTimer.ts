import { getLocalDate } from './localDate';
import { LIMITS } from './validation';

/** Holds timestamps and no counter, so it needs no running process. This is a stored format. */
export interface ReadingTimer {
  bookId: string;
  /** The local date on which the timer was started. */
  startDate: string;
  /** The time before the last pause. */
  accumulatedMs: number;
  /** Null while paused. */
  runningSinceMs: number | null;
}

export function startTimer(bookId: string, now: Date): ReadingTimer {
  return { bookId, startDate: getLocalDate(now), accumulatedMs: 0, runningSinceMs: now.getTime() };
}

/** A clock that was set back never subtracts from `accumulatedMs`. */
export function getElapsedMs({ accumulatedMs, runningSinceMs }: ReadingTimer, now: Date): number {
  if (runningSinceMs === null) return accumulatedMs;
  return accumulatedMs + Math.max(now.getTime() - runningSinceMs, 0);
}

export function pauseTimer(timer: ReadingTimer, now: Date): ReadingTimer {
  return { ...timer, accumulatedMs: getElapsedMs(timer, now), runningSinceMs: null };
}

export function resumeTimer(timer: ReadingTimer, now: Date): ReadingTimer {
  return { ...timer, runningSinceMs: timer.runningSinceMs ?? now.getTime() };
}

/** The elapsed minutes, rounded and clamped to the range of a manual log. */
export function calculateLogMinutes(timer: ReadingTimer, now: Date): number {
  const minutes = Math.round(getElapsedMs(timer, now) / 60_000);
  return Math.min(Math.max(minutes, 1), LIMITS.manualLogMinutes);
}
