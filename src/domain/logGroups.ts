import type { Member, ReadingLog } from '../api/types';
import { canActFor, sortMembers } from './members';
import type { Table, Tables } from './tables';

type LogsByGroupId = Map<string, ReadingLog[]>;

// A table is immutable, so each version is indexed once, however many rows are rendered.
const indexesByTable = new WeakMap<Table<'reading_logs'>, LogsByGroupId>();

function getGroupIndex(logs: Table<'reading_logs'>): LogsByGroupId {
  const cachedIndex = indexesByTable.get(logs);
  if (cachedIndex) return cachedIndex;
  const index: LogsByGroupId = new Map();
  for (const log of logs.values()) {
    if (log.group_id) index.set(log.group_id, [...(index.get(log.group_id) ?? []), log]);
  }
  indexesByTable.set(logs, index);
  return index;
}

/** Returns the other members' logs that share the `group_id` of `log`. */
function listCompanionLogs(tables: Tables, log: ReadingLog): ReadingLog[] {
  if (!log.group_id) return [];
  const groupLogs = getGroupIndex(tables.reading_logs).get(log.group_id) ?? [];
  return groupLogs.filter((other) => other.member_id !== log.member_id);
}

/** Returns the members who shared any of `logs`, in the order of joining. */
export function listCompanions(tables: Tables, logs: readonly ReadingLog[]): Member[] {
  const companionLogs = logs.flatMap((log) => listCompanionLogs(tables, log));
  const memberIds = new Set(companionLogs.map((log) => log.member_id));
  return sortMembers(tables.members).filter((member) => memberIds.has(member.id));
}

/** Returns the logs of the same group that `memberId` edits or deletes together with `log`. */
export function listLinkedLogs(tables: Tables, memberId: string, log: ReadingLog): ReadingLog[] {
  const member = tables.members.get(memberId);
  return listCompanionLogs(tables, log).filter((other) => {
    const companion = tables.members.get(other.member_id);
    return member && companion && canActFor(member, companion);
  });
}
