import type { Clock } from '../../src/device/types';
import { RequestError } from './errors';

const windowMs = 15 * 60 * 1000;

interface FailureWindow {
  failureCount: number;
  endsAtMs: number;
}

/** Limits the failed attempts per key in a fixed window. */
export class FailureThrottle {
  private readonly windowsByKey = new Map<string, FailureWindow>();

  constructor(
    private readonly clock: Clock,
    private readonly maxFailureCount = 10,
  ) {}

  checkLimit(key: string): void {
    const { failureCount, endsAtMs } = this.getWindow(key);
    if (failureCount >= this.maxFailureCount) {
      const remainingMs = endsAtMs - this.clock.getNow().getTime();
      const error = new RequestError('throttled', `${key} has ${failureCount} failed attempts`);
      error.headers = { 'Retry-After': String(Math.ceil(remainingMs / 1000)) };
      throw error;
    }
  }

  recordFailure(key: string): void {
    const { failureCount, endsAtMs } = this.getWindow(key);
    this.windowsByKey.set(key, { failureCount: failureCount + 1, endsAtMs });
  }

  private getWindow(key: string): FailureWindow {
    const nowMs = this.clock.getNow().getTime();
    const current = this.windowsByKey.get(key);
    return current && current.endsAtMs > nowMs
      ? current
      : { failureCount: 0, endsAtMs: nowMs + windowMs };
  }
}
