import type { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand';
import type { ApiClient } from '../api/ApiClient';
import { ApiError, hasErrorCode, UnreachableError } from '../api/errors';
import type { Device } from '../device/types';
import { ConfirmedData, MemberMismatchError, type Snapshot } from './ConfirmedData';
import { countErrorReply, flushWriteQueue } from './flushWriteQueue';
import {
  applyQueuedWrites,
  findDependentWrites,
  findSupersededWrites,
  type QueuedWrite,
} from './queuedWrite';
import { createMemberStorage, createScopedStorage } from './scopedStorage';
import { SessionRecorder } from './sessions/SessionRecorder';
import { SyncScheduler, type CycleResult } from './SyncScheduler';
import { WriteQueue } from './WriteQueue';
import type { Write } from './writes/registry';

export interface SyncStatus {
  /** The device has a network link. */
  isConnected: boolean;
  /** Why the last cycle failed: no usable reply from the server, or device storage. */
  problem: 'unreachable' | 'storage' | null;
  isSyncing: boolean;
}

export interface SyncEngineOptions {
  api: ApiClient;
  serverUrl: string;
  memberId: string;
  device: Device;
  queryClient: QueryClient;
  /** Called when the server no longer knows the account as `memberId`. */
  onMembershipEnd(): void;
}

function getRetryAfterMs(error: unknown): number {
  return error instanceof ApiError ? (error.retryAfterSeconds ?? 0) * 1000 : 0;
}

/** Keeps one signed-in member's data on the device and in step with the server. Starts once. */
export class SyncEngine {
  readonly statusStore = createStore<SyncStatus>(() => ({
    isConnected: true,
    problem: null,
    isSyncing: false,
  }));
  readonly api: ApiClient;
  readonly memberId: string;
  readonly queue: WriteQueue;
  readonly confirmedData: ConfirmedData;
  readonly sessionRecorder: SessionRecorder;

  private readonly options: SyncEngineOptions;
  private readonly scheduler: SyncScheduler;
  private readonly abortController = new AbortController();
  private view: { confirmed: Snapshot; writes: readonly QueuedWrite[]; result: Snapshot } | null =
    null;

  constructor(options: SyncEngineOptions) {
    const { api, serverUrl, memberId, device, queryClient } = options;
    const storage = createMemberStorage(device.storage, serverUrl, memberId);
    this.options = options;
    this.api = api;
    this.memberId = memberId;
    this.queue = new WriteQueue(createScopedStorage(storage, 'queue'));
    this.confirmedData = new ConfirmedData({
      api,
      memberId,
      queryClient,
      storage: createScopedStorage(storage, 'cache'),
      signal: this.abortController.signal,
    });
    this.sessionRecorder = new SessionRecorder(
      this,
      device,
      createScopedStorage(storage, 'sessions'),
    );
    this.scheduler = new SyncScheduler({
      device,
      runCycle: () => this.runCycle(),
      onConnectivityChange: (isConnected) => this.statusStore.setState({ isConnected }),
    });
  }

  /** Resolves once the queue and the cache are loaded. The first cycle follows. */
  startSync(): Promise<void> {
    const loading = this.queue
      .loadWrites()
      .catch((error: unknown) => this.handleError(error))
      .then(() => this.confirmedData.loadCache())
      .then(() => this.sessionRecorder.recoverSessions())
      .catch((error: unknown) => this.handleError(error));
    this.scheduler.startScheduling(loading);
    return loading;
  }

  stopSync(): void {
    this.abortController.abort();
    this.scheduler.stopScheduling();
    this.confirmedData.releaseMemory();
  }

  /** Runs a cycle even if the device looks offline. Never rejects; see `statusStore`. */
  syncNow(): Promise<void> {
    return this.scheduler.runCycle();
  }

  /** Returns the confirmed rows with the queued writes applied; stable until either changes. */
  getSnapshot(): Snapshot {
    const confirmed = this.confirmedData.getSnapshot();
    const writes = this.queue.getWrites();
    if (this.view?.confirmed !== confirmed || this.view.writes !== writes) {
      const result = { ...confirmed, tables: applyQueuedWrites(confirmed.tables, writes) };
      this.view = { confirmed, writes, result };
    }
    return this.view.result;
  }

  /** Resolves once `write` is persisted. Rejects, with nothing changed, if storage fails. */
  async enqueueWrite(write: Write): Promise<void> {
    const supersededWrites = findSupersededWrites(this.queue.getWrites(), write);
    await this.queue.appendWrite(write, this.options.device.clock.getNow().toISOString());
    await this.queue.removeWrites(supersededWrites);
    this.scheduler.requestCycle();
  }

  /** Sends a failed write again, as `write` if it has been corrected. */
  async retryWrite(queued: QueuedWrite, write: Write = queued.write): Promise<void> {
    await this.queue.updateWrite(queued.sequence, {
      write,
      status: 'pending',
      failure: null,
      errorCount: 0,
    });
    this.scheduler.requestCycle();
  }

  /** Undoes `queued`, and the writes that `findDependentWrites` names. */
  async discardWrite(queued: QueuedWrite): Promise<void> {
    await this.queue.removeWrites([queued, ...findDependentWrites(this.queue.getWrites(), queued)]);
    this.scheduler.requestCycle();
  }

  private async runCycle(): Promise<CycleResult> {
    const { signal } = this.abortController;
    this.statusStore.setState({ isSyncing: true });
    try {
      // Repeats a load that failed, wholly or in part.
      await this.queue.loadWrites();
      const interruption = await flushWriteQueue(this.api, this.queue, signal);
      if (!signal.aborted) await this.confirmedData.pullChanges();
      if (signal.aborted) return { isComplete: false, minimumDelayMs: 0 };

      await this.queue.removeWrites(
        this.queue.getWrites().filter(({ status }) => status === 'sent'),
      );
      if (interruption) await countErrorReply(this.queue, interruption);
      this.statusStore.setState({ problem: interruption ? 'unreachable' : null });
      return { isComplete: !interruption, minimumDelayMs: getRetryAfterMs(interruption?.error) };
    } catch (error) {
      this.handleError(error);
      return { isComplete: false, minimumDelayMs: getRetryAfterMs(error) };
    } finally {
      this.statusStore.setState({ isSyncing: false });
    }
  }

  private handleError(error: unknown): void {
    if (this.abortController.signal.aborted) return;
    if (error instanceof MemberMismatchError || hasErrorCode(error, 'no_family')) {
      this.options.onMembershipEnd();
    } else if (error instanceof ApiError || error instanceof UnreachableError) {
      this.statusStore.setState({ problem: 'unreachable' });
    } else {
      console.warn('sync failed on the device', error);
      this.statusStore.setState({ problem: 'storage' });
    }
  }
}
