import type { ApiErrorDetails } from '../api/errors';
import type { Tables } from '../domain/tables';
import { TablesDraft } from '../domain/TablesDraft';
import { getEntityKeys, getHandler, type Write } from './writes/registry';
import type { EntityKey } from './writes/types';

export type WriteFailure = Pick<ApiErrorDetails, 'code' | 'fields'>;

export interface QueuedWrite {
  /** The position in the queue, and the write's id. */
  sequence: number;
  write: Write;
  queuedAt: string;
  /** A `sent` write is accepted, and waits for the pull that contains it. */
  status: 'pending' | 'sent' | 'failed';
  /** Why the server refused the write. Null unless `status` is `failed`. */
  failure: WriteFailure | null;
  /** Error replies that this write got while the server answered other requests. */
  errorCount: number;
}

/** Returns an urgent write, or else the first that no failed write to its entity or a parent blocks. */
export function findNextWrite(queue: readonly QueuedWrite[]): QueuedWrite | undefined {
  const urgent = queue.find(
    ({ status, write }) => status === 'pending' && getHandler(write).isUrgent,
  );
  if (urgent) return urgent;

  const blockedKeys = new Set<EntityKey>();
  for (const queued of queue) {
    if (queued.status === 'sent') continue;
    const keys = getEntityKeys(queued.write);
    const isBlocked = keys.some((key) => blockedKeys.has(key));
    if (queued.status === 'pending' && !isBlocked) return queued;
    blockedKeys.add(keys[0]);
  }
  return undefined;
}

/** Returns the later writes that cannot succeed without `target`, and are discarded with it. */
export function findDependentWrites(
  queue: readonly QueuedWrite[],
  target: QueuedWrite,
): QueuedWrite[] {
  if (getHandler(target.write).kind !== 'create') return [];
  const [targetKey] = getEntityKeys(target.write);
  return queue.filter(
    ({ sequence, write }) => sequence > target.sequence && getEntityKeys(write).includes(targetKey),
  );
}

/** Returns the unsent writes that `write` replaces. */
export function findSupersededWrites(queue: readonly QueuedWrite[], write: Write): QueuedWrite[] {
  const { getCoalescingKey } = getHandler(write);
  if (!getCoalescingKey) return [];
  return queue.filter(
    (queued) =>
      queued.status !== 'sent' &&
      queued.write.type === write.type &&
      getCoalescingKey(queued.write) === getCoalescingKey(write),
  );
}

/** Maps each row with an unsynced write to its failed write, or else its first pending one. */
export function indexUnsyncedWrites(queue: readonly QueuedWrite[]): Map<EntityKey, QueuedWrite> {
  const index = new Map<EntityKey, QueuedWrite>();
  for (const queued of queue) {
    if (queued.status === 'sent') continue;
    const [key] = getEntityKeys(queued.write);
    if (!index.has(key) || queued.status === 'failed') index.set(key, queued);
  }
  return index;
}

/** Returns what the screens show: the confirmed rows with every queued write applied. */
export function applyQueuedWrites(confirmed: Tables, queue: readonly QueuedWrite[]): Tables {
  const draft = new TablesDraft(confirmed);
  for (const { write } of queue) getHandler(write).applyWrite(draft, write);
  return draft.buildTables();
}
