const IDLE_TIMEOUT_MS = 5 * 60_000;

export interface ActiveInterval {
  durationMs: number;
  endMs: number;
}

/** Measures reading time, which stops `IDLE_TIMEOUT_MS` after the last interaction. */
export class ActiveTimer {
  private countedUntilMs = 0;
  /** Null while the timer is stopped. */
  private idleAtMs: number | null = null;

  start(nowMs: number): void {
    this.countedUntilMs = nowMs;
    this.idleAtMs = nowMs + IDLE_TIMEOUT_MS;
  }

  /** Returns the active time since the previous call of any method. */
  takeInterval(nowMs: number): ActiveInterval {
    const endMs = Math.min(nowMs, this.idleAtMs ?? this.countedUntilMs);
    const durationMs = Math.max(endMs - this.countedUntilMs, 0);
    this.countedUntilMs = nowMs;
    return { durationMs, endMs };
  }

  /** Returns the active time before the interaction. A stopped timer stays stopped. */
  recordInteraction(nowMs: number): ActiveInterval {
    const interval = this.takeInterval(nowMs);
    if (this.idleAtMs !== null) this.start(nowMs);
    return interval;
  }

  /** Returns the active time before the stop. */
  stop(nowMs: number): ActiveInterval {
    const interval = this.takeInterval(nowMs);
    this.idleAtMs = null;
    return interval;
  }
}
