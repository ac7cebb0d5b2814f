import type { Device, Unsubscribe } from '../device/types';

const IDLE_INTERVAL_MS = 30_000;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface CycleResult {
  isComplete: boolean;
  /** The server's `Retry-After`, or 0. */
  minimumDelayMs: number;
}

export interface SyncSchedulerOptions {
  device: Pick<Device, 'connectivity' | 'lifecycle'>;
  /** Must not reject. */
  runCycle(): Promise<CycleResult>;
  onConnectivityChange(isConnected: boolean): void;
}

/** Decides when a sync cycle runs: on request, on reconnect, on foreground and on a timer. */
export class SyncScheduler {
  private readonly options: SyncSchedulerOptions;
  private subscriptions: Unsubscribe[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;
  private lastCycle: Promise<void> = Promise.resolve();
  private waitingCycle: Promise<void> | null = null;
  private retryCount = 0;
  private isConnected = true;
  private isForeground = true;
  private isStopped = false;

  constructor(options: SyncSchedulerOptions) {
    this.options = options;
  }

  /** No cycle runs before `prerequisite` resolves. */
  startScheduling(prerequisite: Promise<void>): void {
    const { connectivity, lifecycle } = this.options.device;
    this.lastCycle = prerequisite;
    this.subscriptions = [
      connectivity.subscribe((isConnected) => {
        this.isConnected = isConnected;
        this.options.onConnectivityChange(isConnected);
        this.requestCycle();
      }),
      lifecycle.subscribe((isForeground) => {
        this.isForeground = isForeground;
        if (isForeground) this.requestCycle();
      }),
    ];
  }

  stopScheduling(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  /** Starts a cycle unless the device is offline. */
  requestCycle(): void {
    if (this.isConnected) void this.runCycle();
  }

  /** Resolves after a cycle that started after this call. Concurrent callers share that cycle. */
  runCycle(): Promise<void> {
    this.waitingCycle ??= this.lastCycle.then(async () => {
      this.waitingCycle = null;
      if (this.isStopped) return;
      clearTimeout(this.timer);
      this.scheduleNextCycle(await this.options.runCycle());
    });
    this.lastCycle = this.waitingCycle;
    return this.waitingCycle;
  }

  private scheduleNextCycle({ isComplete, minimumDelayMs }: CycleResult): void {
    const retryDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.retryCount, MAX_RETRY_DELAY_MS);
    this.retryCount = isComplete ? 0 : this.retryCount + 1;
    if (this.isStopped || !this.isForeground) return;
    const delayMs = isComplete ? IDLE_INTERVAL_MS : Math.max(retryDelayMs, minimumDelayMs);
    this.timer = setTimeout(() => this.requestCycle(), delayMs);
  }
}
