import { ApiError } from '../api/errors';
import type { SyncEngine } from '../sync/SyncEngine';

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

export interface TransferSchedulerOptions {
  engine: SyncEngine;
  concurrency: number;
  /** The transfers that have work to do, running ones included, most urgent first. */
  listPendingIds(): Iterable<string>;
  /** A rejection delays every transfer of this scheduler. Resolve only once `id` is not pending. */
  runTransfer(id: string, signal: AbortSignal): Promise<void>;
}

interface RunningTransfer {
  controller: AbortController;
  completion: Promise<void>;
}

/** Runs a few transfers at a time while the device is online, with exponential backoff. */
export class TransferScheduler {
  private readonly options: TransferSchedulerOptions;
  private readonly runningById = new Map<string, RunningTransfer>();
  /** These run after the others, so that one failing transfer cannot block the rest. */
  private readonly interruptedIds = new Set<string>();
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private retryCount = 0;
  private isStopped = false;

  constructor(options: TransferSchedulerOptions) {
    this.options = options;
  }

  /** Starts pending transfers, unless a retry delay is running. */
  startTransfers(): void {
    const { engine, concurrency, listPendingIds } = this.options;
    if (this.isStopped || this.retryTimer !== undefined) return;
    if (this.runningById.size >= concurrency || !engine.statusStore.getState().isConnected) return;

    const idleIds = new Set([...listPendingIds()].filter((id) => !this.runningById.has(id)));
    const orderedIds = [
      ...[...idleIds].filter((id) => !this.interruptedIds.has(id)),
      ...[...this.interruptedIds].filter((id) => idleIds.has(id)),
    ];
    for (const id of orderedIds.slice(0, concurrency - this.runningById.size)) {
      this.startTransfer(id);
    }
  }

  /** Ends the retry delay and starts pending transfers. */
  resumeTransfers(): void {
    this.resetBackoff();
    this.startTransfers();
  }

  /** Call when the server has answered, so that the next interruption has the shortest delay. */
  resetBackoff(): void {
    this.retryCount = 0;
    clearTimeout(this.retryTimer);
    this.retryTimer = undefined;
  }

  /** Resolves once the transfer has ended. It starts again if it is still pending. */
  async abortTransfer(id: string): Promise<void> {
    const running = this.runningById.get(id);
    running?.controller.abort();
    await running?.completion;
  }

  async stopTransfers(): Promise<void> {
    this.isStopped = true;
    this.resetBackoff();
    await Promise.all([...this.runningById.keys()].map((id) => this.abortTransfer(id)));
  }

  private startTransfer(id: string): void {
    const controller = new AbortController();
    this.interruptedIds.delete(id);
    // Deferred, so that the transfer is registered before it notifies any listener.
    const completion = Promise.resolve()
      .then(() => this.options.runTransfer(id, controller.signal))
      .then(
        () => void (this.retryCount = 0),
        (error: unknown) => {
          if (!controller.signal.aborted) this.scheduleRetry(id, error);
        },
      )
      .then(() => {
        this.runningById.delete(id);
        this.startTransfers();
      });
    this.runningById.set(id, { controller, completion });
  }

  private scheduleRetry(id: string, error: unknown): void {
    this.interruptedIds.add(id);
    if (this.retryTimer !== undefined) return;
    const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.retryCount, MAX_RETRY_DELAY_MS);
    const retryAfterMs = error instanceof ApiError ? (error.retryAfterSeconds ?? 0) * 1000 : 0;
    this.retryCount += 1;
    this.retryTimer = setTimeout(
      () => {
        this.retryTimer = undefined;
        this.startTransfers();
      },
      Math.max(backoffMs, retryAfterMs),
    );
  }
}
