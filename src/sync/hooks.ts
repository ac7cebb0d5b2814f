import { skipToken, useQuery } from '@tanstack/react-query';
import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import type { Family, Member } from '../api/types';
import { sortMembers } from '../domain/members';
import { useDevice, useSession } from '../state/appServices';
import type { WriteContext } from './actions/writeContext';
import type { Snapshot } from './ConfirmedData';
import { indexUnsyncedWrites, type QueuedWrite } from './queuedWrite';
import type { SyncEngine, SyncStatus } from './SyncEngine';
import { getEntityKey, type EntityType } from './writes/types';

export const SyncEngineContext = createContext<SyncEngine | null>(null);

/** The child profile that a guardian has switched to, or null. */
export const CurrentChildIdContext = createContext<string | null>(null);

export function useSyncEngine(): SyncEngine {
  const engine = useContext(SyncEngineContext);
  if (!engine) throw new Error('useSyncEngine requires a SyncEngineContext provider');
  return engine;
}

function useQueuedWrites(): readonly QueuedWrite[] {
  return useStore(useSyncEngine().queue.store, (state) => state.writes);
}

function getWriteMemberId({ write }: QueuedWrite): string | undefined {
  if ('body' in write && 'member_id' in write.body) return write.body.member_id;
  return 'memberId' in write ? write.memberId : undefined;
}

/** A child on a guardian's device sees only its own writes, and so cannot discard the others. */
function useVisibleWrites(): readonly QueuedWrite[] {
  const writes = useQueuedWrites();
  const childId = useContext(CurrentChildIdContext);
  return useMemo(
    () =>
      childId === null ? writes : writes.filter((queued) => getWriteMemberId(queued) === childId),
    [writes, childId],
  );
}

/** The family's rows with the queued writes applied. Memoize derived data on single tables. */
export function useSnapshot(): Snapshot {
  const engine = useSyncEngine();
  // These two hooks subscribe the component to the inputs of `getSnapshot`.
  useQuery({
    queryKey: engine.confirmedData.queryKey,
    queryFn: skipToken,
    notifyOnChangeProps: ['data'],
  });
  useQueuedWrites();
  return engine.getSnapshot();
}

/** Undefined until the shelf is loaded. */
export function useFamily(): Family | undefined {
  const [family] = useSnapshot().tables.families.values();
  return family;
}

/** The id of the member whose reading the screens show and record. */
export function useCurrentMemberId(): string {
  const engine = useSyncEngine();
  return useContext(CurrentChildIdContext) ?? engine.memberId;
}

/** True while a guardian has switched to a child profile, and on a child's own device. */
export function useIsChildCurrent(): boolean {
  const childId = useContext(CurrentChildIdContext);
  const session = useSession();
  return childId !== null || (session.status === 'signed_in' && session.account.is_child_device);
}

/** Undefined until the shelf is loaded. */
export function useCurrentMember(): Member | undefined {
  return useSnapshot().tables.members.get(useCurrentMemberId());
}

/** The family's active members, in the order of joining. */
export function useActiveMembers(): Member[] {
  const { members } = useSnapshot().tables;
  return useMemo(() => sortMembers(members).filter((member) => member.is_active), [members]);
}

export function useSyncStatus(): SyncStatus {
  return useStore(useSyncEngine().statusStore);
}

/** The pending and failed writes, oldest first. */
export function useUnsyncedWrites(): QueuedWrite[] {
  const writes = useVisibleWrites();
  return useMemo(() => writes.filter((queued) => queued.status !== 'sent'), [writes]);
}

/** Returns a look-up from a row to its failed or pending write. */
export function useUnsyncedWriteLookup(): (
  type: EntityType,
  id: string,
) => QueuedWrite | undefined {
  const writes = useVisibleWrites();
  return useMemo(() => {
    const index = indexUnsyncedWrites(writes);
    return (type, id) => index.get(getEntityKey(type, id));
  }, [writes]);
}

/** The first argument of every function in `sync/actions`. */
export function useWriteContext(): WriteContext {
  const engine = useSyncEngine();
  const device = useDevice();
  const memberId = useCurrentMemberId();
  return useMemo(() => ({ engine, device, memberId }), [engine, device, memberId]);
}
