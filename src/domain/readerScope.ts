import type { BookCompletion, ReadingLog } from '../api/types';
import type { LogEntry } from './logEntries';
import type { Table, Tables } from './tables';

/** Whose reading is counted: a member's id, or null for the whole family. */
export type ReaderScope = string | null;

/** Returns the member with the most seconds in `groupLogs`. On a tie an adult precedes a child. */
function findLeadMemberId(groupLogs: ReadingLog[], members: Table<'members'>): string {
  let leadId = '';
  let leadSeconds = -1;
  for (const { member_id: memberId } of groupLogs) {
    let seconds = 0;
    for (const log of groupLogs) if (log.member_id === memberId) seconds += log.seconds;
    if (seconds > leadSeconds || (seconds === leadSeconds && !members.get(memberId)?.is_child)) {
      leadId = memberId;
      leadSeconds = seconds;
    }
  }
  return leadId;
}

/** Keeps one member's logs of each `group_id`, so that reading together counts once. */
export function listFamilyLogs(
  logs: Iterable<ReadingLog>,
  members: Table<'members'>,
): ReadingLog[] {
  const familyLogs: ReadingLog[] = [];
  const logsByGroup = new Map<string, ReadingLog[]>();
  for (const log of logs) {
    if (!log.group_id) {
      familyLogs.push(log);
      continue;
    }
    const groupLogs = logsByGroup.get(log.group_id);
    if (groupLogs) groupLogs.push(log);
    else logsByGroup.set(log.group_id, [log]);
  }
  for (const groupLogs of logsByGroup.values()) {
    const leadId = findLeadMemberId(groupLogs, members);
    for (const log of groupLogs) if (log.member_id === leadId) familyLogs.push(log);
  }
  return familyLogs;
}

export function listScopeLogs(
  tables: Pick<Tables, 'reading_logs' | 'members'>,
  scope: ReaderScope,
): ReadingLog[] {
  if (scope === null) return listFamilyLogs(tables.reading_logs.values(), tables.members);
  return [...tables.reading_logs.values()].filter((log) => log.member_id === scope);
}

export type DatedCompletion = BookCompletion & { date: string };

/** An imported completion may have no date. It counts in totals, and in no period. */
export function isDatedCompletion(completion: BookCompletion): completion is DatedCompletion {
  return completion.date !== null;
}

/** For the family, a book that several members finish on one date counts for one of them. */
export function listScopeCompletions(
  completions: Table<'book_completions'>,
  scope: ReaderScope,
): BookCompletion[] {
  const rows = [...completions.values()];
  if (scope !== null) return rows.filter((completion) => completion.member_id === scope);

  const memberIdByKey = new Map<string, string>();
  return rows.filter(({ book_id: bookId, date, member_id: memberId }) => {
    const key = `${bookId}:${date}`;
    const countedMemberId = memberIdByKey.get(key) ?? memberId;
    memberIdByKey.set(key, countedMemberId);
    return countedMemberId === memberId;
  });
}

/** Returns the other members who share a `group_id` with one of the entry's logs. */
export function listCompanionIds(
  { logs }: LogEntry,
  logsByGroup: ReadonlyMap<string, readonly ReadingLog[]>,
): string[] {
  const groupLogs = logs.flatMap((log) => (log.group_id && logsByGroup.get(log.group_id)) || []);
  if (groupLogs.length === 0) return [];
  const memberIds = new Set(groupLogs.map((log) => log.member_id));
  memberIds.delete(logs[0].member_id);
  return [...memberIds];
}
