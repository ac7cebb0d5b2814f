import type { BookCompletion, Member, ReadingLog } from '../../src/api/types';
import { EMPTY_TABLES } from '../../src/domain/tables';
import { buildLog, buildTable } from './rowBuilders';

function buildMember(id: string, fields: Partial<Member> = {}): Member {
  return {
    id,
    display_name: id,
    role: 'member',
    is_guardian: false,
    is_child: false,
    is_active: true,
    interests: [],
    weekly_goal_minutes: null,
    avatar_id: null,
    joined_at: '2026-01-01T12:00:00Z',
    ...fields,
  };
}

export const anna = buildMember('anna', { role: 'owner', is_guardian: true });
export const tom = buildMember('tom');
export const ben = buildMember('ben', { is_child: true });
export const lily = buildMember('lily', { is_child: true });
export const members = [anna, tom, ben, lily];

/** Defaults to a manual log of Anna's, in Matilda. */
export function buildDayLog(date: string, minutes: number, fields: Partial<ReadingLog> = {}) {
  return buildLog({ date, seconds: minutes * 60, group_id: null, ...fields });
}

/** One log for each of `memberIds`, with a shared `group_id`. */
export function buildGroupLogs(log: ReadingLog, memberIds: string[]): ReadingLog[] {
  return memberIds.map((memberId) => ({
    ...log,
    id: `${log.id}:${memberId}`,
    member_id: memberId,
    group_id: log.id,
  }));
}

export function buildCompletion(date: string, fields: Partial<BookCompletion> = {}) {
  const row = { date, member_id: 'anna', book_id: 'Matilda', read_index: 0, ...fields };
  return { id: Object.values(row).join(':'), ...row };
}

export function buildTables(logs: ReadingLog[], completions: BookCompletion[] = []) {
  return {
    ...EMPTY_TABLES,
    members: buildTable(members),
    reading_logs: buildTable(logs),
    book_completions: buildTable(completions),
  };
}
