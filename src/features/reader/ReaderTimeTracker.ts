import type { Device, Unsubscribe } from '../../device/types';
import { ActiveTimer, type ActiveInterval } from '../../domain/ActiveTimer';
import type { ReadingSession } from '../../sync/sessions/ReadingSession';

const TICK_INTERVAL_MS = 5000;

export interface ReaderTimeTrackerOptions {
  device: Pick<Device, 'clock' | 'lifecycle'>;
  session: ReadingSession;
  onError(): void;
}

/** Feeds `session` the time in which the book is on screen and the member is not idle. */
export class ReaderTimeTracker {
  private readonly options: ReaderTimeTrackerOptions;
  private readonly timer = new ActiveTimer();
  private tickTimer: ReturnType<typeof setInterval> | undefined;
  private unsubscribe: Unsubscribe | undefined;

  constructor(options: ReaderTimeTrackerOptions) {
    this.options = options;
  }

  start(): void {
    this.timer.start(this.getNowMs());
    this.tickTimer = setInterval(
      () => void this.addInterval(this.timer.takeInterval(this.getNowMs())),
      TICK_INTERVAL_MS,
    );
    this.unsubscribe = this.options.device.lifecycle.subscribe((isForeground) => {
      if (isForeground) this.timer.start(this.getNowMs());
      else void this.writeLogs();
    });
  }

  recordInteraction(): void {
    void this.addInterval(this.timer.recordInteraction(this.getNowMs()));
  }

  /** Logs the time so far. A later `start` continues the same session. */
  stop(): Promise<void> {
    clearInterval(this.tickTimer);
    this.unsubscribe?.();
    return this.writeLogs();
  }

  private async writeLogs(): Promise<void> {
    await this.addInterval(this.timer.stop(this.getNowMs()));
    await this.options.session.writeLogs().catch(this.options.onError);
  }

  private async addInterval({ durationMs, endMs }: ActiveInterval): Promise<void> {
    if (durationMs === 0) return;
    await this.options.session.addTime(durationMs, new Date(endMs)).catch(this.options.onError);
  }

  private getNowMs(): number {
    return this.options.device.clock.getNow().getTime();
  }
}
