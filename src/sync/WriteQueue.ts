import { z } from 'zod';
import { createStore } from 'zustand';
import type { KeyValueStorage } from '../device/types';
import type { QueuedWrite } from './queuedWrite';
import { getEntityKeys, isWriteType, type Write } from './writes/registry';

export interface WriteQueueState {
  writes: readonly QueuedWrite[];
  /** Stored writes that could not be read. They stay in storage. */
  unreadableCount: number;
}

const storedWriteSchema = z.object({
  sequence: z.number(),
  write: z.object({ type: z.string().refine(isWriteType) }),
  status: z.enum(['pending', 'sent', 'failed']),
});

/** Throws if `text` is corrupt. */
function parseQueuedWrite(text: string | null): QueuedWrite {
  const queued = JSON.parse(text ?? '') as QueuedWrite;
  storedWriteSchema.parse(queued);
  // A missing payload throws here, instead of in each screen that reads the queue.
  getEntityKeys(queued.write);
  return queued;
}

/** The persisted list of writes, one storage key each. Every change is stored before it shows. */
export class WriteQueue {
  readonly store = createStore<WriteQueueState>(() => ({ writes: [], unreadableCount: 0 }));
  private readonly storage: KeyValueStorage;
  /** The writes appended since launch for which no request has started. */
  private readonly unattemptedSequences = new Set<number>();
  private isLoaded = false;
  private nextSequence = 1;
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  getWrites(): readonly QueuedWrite[] {
    return this.store.getState().writes;
  }

  /** Reads the stored writes, unless an earlier call has read them all. */
  loadWrites(): Promise<void> {
    return this.runInOrder(async () => {
      if (!this.isLoaded || this.store.getState().unreadableCount > 0) await this.readWrites();
    });
  }

  appendWrite(write: Write, queuedAt: string): Promise<void> {
    return this.runInOrder(async () => {
      // Without the stored sequences, the new write could replace a stored one.
      if (!this.isLoaded) await this.readWrites();
      const queued: QueuedWrite = {
        sequence: this.nextSequence++,
        write,
        queuedAt,
        status: 'pending',
        failure: null,
        errorCount: 0,
      };
      await this.storeWrite(queued);
      this.unattemptedSequences.add(queued.sequence);
      this.store.setState({ writes: [...this.getWrites(), queued] });
    });
  }

  recordAttempt(queued: QueuedWrite): void {
    this.unattemptedSequences.delete(queued.sequence);
  }

  /** True also for a pending write that was attempted, since its reply may have been lost. */
  mayBeOnServer(queued: QueuedWrite): boolean {
    return queued.status !== 'failed' && !this.unattemptedSequences.has(queued.sequence);
  }

  /** Does nothing if the write was removed meanwhile. */
  updateWrite(sequence: number, changes: Partial<Omit<QueuedWrite, 'sequence'>>): Promise<void> {
    return this.runInOrder(async () => {
      const previous = this.getWrites().find((queued) => queued.sequence === sequence);
      if (!previous) return;
      const updated = { ...previous, ...changes };
      await this.storeWrite(updated);
      const writes = this.getWrites().map((queued) => (queued === previous ? updated : queued));
      this.store.setState({ writes });
    });
  }

  removeWrites(targets: readonly QueuedWrite[]): Promise<void> {
    const sequences = new Set(targets.map((queued) => queued.sequence));
    return this.runInOrder(async () => {
      if (sequences.size === 0) return;
      await this.storage.removeItems([...sequences].map(String));
      const writes = this.getWrites().filter((queued) => !sequences.has(queued.sequence));
      this.store.setState({ writes });
    });
  }

  private async readWrites(): Promise<void> {
    const sequences = (await this.storage.getAllKeys()).map(Number).sort((a, b) => a - b);
    const results = await Promise.allSettled(
      sequences.map((sequence) => this.storage.getItem(String(sequence)).then(parseQueuedWrite)),
    );
    const writes = results.flatMap((result) =>
      result.status === 'fulfilled' ? [result.value] : [],
    );
    this.nextSequence = Math.max(this.nextSequence, (sequences[sequences.length - 1] ?? 0) + 1);
    this.isLoaded = true;
    this.store.setState({ writes, unreadableCount: sequences.length - writes.length });
  }

  private storeWrite(queued: QueuedWrite): Promise<void> {
    return this.storage.setItem(String(queued.sequence), JSON.stringify(queued));
  }

  /** Runs one task at a time, so that storage and memory see the same order. */
  private runInOrder(task: () => Promise<void>): Promise<void> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}
