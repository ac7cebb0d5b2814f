import type { Device } from '../../device/types';
import { indexUnsyncedWrites, type QueuedWrite } from '../queuedWrite';
import type { SyncEngine } from '../SyncEngine';
import { getEntityKey, type EntityType } from '../writes/types';

export interface WriteContext {
  engine: SyncEngine;
  device: Pick<Device, 'clock' | 'createUuid'>;
  /** The member that the write is for. */
  memberId: string;
}

/**
 * Returns the fields that differ from `original`, or null if none does. `original` is the row as
 * the form showed it, so that an untouched field cannot overwrite another member's edit.
 */
export function getChangedFields<Fields extends object>(
  original: NoInfer<Fields>,
  fields: Fields,
): Partial<Fields> | null {
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(original[name as keyof Fields]),
  );
  return changedEntries.length > 0 ? (Object.fromEntries(changedEntries) as Partial<Fields>) : null;
}

/**
 * Returns the current time, or just after the latest of `seenTimestamps`. A change made on a device
 * whose clock is behind then still wins over what it replaces.
 */
export function createTimestampAfter(
  { device }: WriteContext,
  seenTimestamps: readonly (string | null | undefined)[],
): string {
  const timeMs = seenTimestamps.reduce(
    (latestMs, seen) => (seen ? Math.max(latestMs, Date.parse(seen) + 1) : latestMs),
    device.clock.getNow().getTime(),
  );
  return new Date(timeMs).toISOString();
}

/** Returns the failed write to a row, which blocks every later write to it. */
export function findFailedWrite(
  { engine }: WriteContext,
  type: EntityType,
  id: string,
): QueuedWrite | undefined {
  const queued = indexUnsyncedWrites(engine.queue.getWrites()).get(getEntityKey(type, id));
  return queued?.status === 'failed' ? queued : undefined;
}
