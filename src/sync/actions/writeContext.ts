import type { Device } from '../../device/types';
import type { SyncEngine } from '../SyncEngine';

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
