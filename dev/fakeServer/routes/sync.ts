import { Hono } from 'hono';
import type { Row, SyncPage, TableName } from '../../../src/api/types';
import { canActFor } from '../../../src/domain/members';
import { TABLE_NAMES } from '../../../src/domain/tables';
import { getCaller } from '../authorization';
import type { FamilyStore, RowVersion } from '../FamilyStore';
import type { Membership, ServerState } from '../serverState';
import {
  compareSortKeys,
  decodeCursor,
  encodeCursor,
  type SortKey,
  type SyncCursor,
} from '../syncCursor';

const firstHistoryTableIndex = TABLE_NAMES.indexOf('book_completions');
const tombstoneTableIndex = TABLE_NAMES.length;

interface Change extends SortKey {
  table: TableName;
  /** Null for a tombstone. */
  row: Row<TableName> | null;
}

/** Returns `row` as the caller may see it, or undefined if it is hidden. */
function redactRow({ store, member }: Membership, row: Row<TableName>): Row<TableName> | undefined {
  if ('invite_code' in row && member.role !== 'owner') {
    return { ...row, invite_code: null, invite_expires_at: null };
  }
  if ('interests' in row && !row.is_active) {
    return { ...row, interests: [] };
  }
  if ('member_id' in row && !store.getRow('members', row.member_id).is_active) {
    return undefined;
  }
  return row;
}

function findChange(
  caller: Membership,
  version: RowVersion,
  isFullSync: boolean,
): Change | undefined {
  const storedRow = caller.store.findRow(version.table, version.id);
  if (!storedRow) {
    return isFullSync ? undefined : { ...version, tableIndex: tombstoneTableIndex, row: null };
  }
  const row = redactRow(caller, storedRow);
  return row && { ...version, tableIndex: TABLE_NAMES.indexOf(version.table), row };
}

function getUntilRevision(store: FamilyStore, cursor: SyncCursor): number {
  return cursor.continuation?.untilRevision ?? store.revision;
}

function listRemainingChanges(caller: Membership, cursor: SyncCursor): Change[] {
  const untilRevision = getUntilRevision(caller.store, cursor);
  const lastKey = cursor.continuation?.lastKey;
  return caller.store
    .listVersions()
    .filter(({ revision }) => revision > cursor.sinceRevision && revision <= untilRevision)
    .filter(
      ({ privateToId }) =>
        privateToId === null ||
        canActFor(caller.member, caller.store.getRow('members', privateToId)),
    )
    .flatMap((version) => findChange(caller, version, cursor.sinceRevision === 0) ?? [])
    .filter((change) => !lastKey || compareSortKeys(change, lastKey) > 0)
    .sort(compareSortKeys);
}

/** In a full sync, history does not share a page with the shelf. */
function selectPageChanges(changes: Change[], cursor: SyncCursor, pageSize: number): Change[] {
  const shelfChanges = changes.filter(({ tableIndex }) => tableIndex < firstHistoryTableIndex);
  const isShelfPage = cursor.sinceRevision === 0 && shelfChanges.length > 0;
  return (isShelfPage ? shelfChanges : changes).slice(0, pageSize);
}

function groupRowsByTable(changes: Change[]): SyncPage['rows'] {
  const entries = TABLE_NAMES.map((name) => [
    name,
    changes.filter(({ table, row }) => table === name && row).map(({ row }) => row),
  ]);
  return Object.fromEntries(entries) as SyncPage['rows'];
}

function isCursorCurrent(store: FamilyStore, cursor: SyncCursor): boolean {
  const revision = cursor.continuation?.untilRevision ?? cursor.sinceRevision;
  return cursor.syncEpoch === store.syncEpoch && revision <= store.revision;
}

function buildSyncPage(caller: Membership, encodedCursor: string, pageSize: number): SyncPage {
  const { store, member } = caller;
  const requestCursor = decodeCursor(encodedCursor);
  const isReset = !requestCursor || !isCursorCurrent(store, requestCursor);
  const cursor = isReset ? { syncEpoch: store.syncEpoch, sinceRevision: 0 } : requestCursor;

  const remainingChanges = listRemainingChanges(caller, cursor);
  const changes = selectPageChanges(remainingChanges, cursor, pageSize);
  const hasMore = changes.length < remainingChanges.length;
  const untilRevision = getUntilRevision(store, cursor);
  const lastKey = changes
    .map(({ tableIndex, revision, id }) => ({ tableIndex, revision, id }))
    .at(-1);
  const nextCursor: SyncCursor =
    hasMore && lastKey
      ? { ...cursor, continuation: { untilRevision, lastKey } }
      : { syncEpoch: store.syncEpoch, sinceRevision: untilRevision };

  return {
    member_id: member.id,
    cursor: encodeCursor(nextCursor),
    has_more: hasMore || untilRevision < store.revision,
    is_reset: isReset,
    rows: groupRowsByTable(changes),
    tombstones: changes.filter(({ row }) => !row).map(({ table, id }) => ({ table, id })),
  };
}

export function createSyncRoutes(state: ServerState): Hono {
  return new Hono().get('/sync', (context) => {
    const caller = getCaller(state, context);
    return context.json(buildSyncPage(caller, context.req.query('cursor') ?? '', state.pageSize));
  });
}
