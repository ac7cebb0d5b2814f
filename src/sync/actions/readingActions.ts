import type { ReadingLog, ReadingState, ReadingStatus } from '../../api/types';
import { getLocalDate } from '../../domain/localDate';
import { listLinkedLogs } from '../../domain/logGroups';
import { getReadingState } from '../../domain/readingState';
import { getRowsForBook } from '../../domain/tables';
import {
  createTimestampAfter,
  findFailedWrite,
  getChangedFields,
  type WriteContext,
} from './writeContext';

export type LogFields = Pick<ReadingLog, 'date' | 'seconds' | 'pages_to' | 'progress_pct'>;

function getOwnState({ engine, memberId }: WriteContext, bookId: string): ReadingState {
  return getReadingState(engine.getSnapshot().tables, memberId, bookId);
}

function createChangeTimestamp(context: WriteContext, bookId: string): string {
  const state = getOwnState(context, bookId);
  const logs = getRowsForBook(context.engine.getSnapshot().tables.reading_logs, bookId);
  return createTimestampAfter(context, [
    state.status_updated_at,
    state.position_updated_at,
    ...logs.filter((log) => log.member_id === context.memberId).map((log) => log.created_at),
  ]);
}

function enqueueStatusChange(
  context: WriteContext,
  bookId: string,
  status: ReadingStatus,
  readIndex: number,
): Promise<void> {
  return context.engine.enqueueWrite({
    type: 'change_status',
    bookId,
    body: {
      member_id: context.memberId,
      status,
      read_index: readIndex,
      date: getLocalDate(context.device.clock.getNow()),
      changed_at: createChangeTimestamp(context, bookId),
    },
  });
}

/** On a finished book this is a correction, which removes the completion. */
export async function setStatus(
  context: WriteContext,
  bookId: string,
  status: ReadingStatus,
): Promise<void> {
  const state = getOwnState(context, bookId);
  if (state.status !== status) await enqueueStatusChange(context, bookId, status, state.read_index);
}

/** Starts another reading of a finished book, which keeps the completion. */
export async function startReread(
  context: WriteContext,
  bookId: string,
  status: Exclude<ReadingStatus, 'finished'> = 'reading',
): Promise<void> {
  const state = getOwnState(context, bookId);
  if (state.status !== 'finished') return;
  await enqueueStatusChange(context, bookId, status, state.read_index + 1);
}

async function enqueueLog(
  context: WriteContext,
  bookId: string,
  fields: LogFields & Partial<Pick<ReadingLog, 'group_id'>>,
): Promise<string> {
  const id = context.device.createUuid();
  await context.engine.enqueueWrite({
    type: 'create_log',
    body: {
      ...fields,
      id,
      member_id: context.memberId,
      book_id: bookId,
      source: 'manual',
      read_index: getOwnState(context, bookId).read_index,
      changed_at: createChangeTimestamp(context, bookId),
    },
  });
  return id;
}

/** Also writes one log for each of `companionIds`. Returns the id of the member's own log. */
export async function addLog(
  context: WriteContext,
  bookId: string,
  fields: LogFields,
  companionIds: readonly string[] = [],
): Promise<string> {
  if (companionIds.length === 0) return enqueueLog(context, bookId, fields);
  const groupFields = { ...fields, group_id: context.device.createUuid() };
  const id = await enqueueLog(context, bookId, groupFields);
  for (const memberId of companionIds) {
    await enqueueLog({ ...context, memberId }, bookId, groupFields);
  }
  return id;
}

/** `log` comes last, so that after a storage failure the same action still reaches the others. */
function listAffectedLogs({ engine, memberId }: WriteContext, log: ReadingLog): ReadingLog[] {
  return [...listLinkedLogs(engine.getSnapshot().tables, memberId, log), log];
}

/** Editing a refused log also corrects and retries the refused write, which blocks the edit. */
async function enqueueLogUpdate(
  context: WriteContext,
  original: ReadingLog,
  changedFields: Partial<LogFields>,
): Promise<void> {
  await context.engine.enqueueWrite({
    type: 'update_log',
    bookId: original.book_id,
    logId: original.id,
    body: {
      ...changedFields,
      member_id: original.member_id,
      changed_at: createChangeTimestamp(context, original.book_id),
    },
  });

  const failed = findFailedWrite(context, 'reading_logs', original.id);
  if (failed?.write.type === 'create_log' || failed?.write.type === 'update_log') {
    const corrected = { ...failed.write, body: { ...failed.write.body, ...changedFields } };
    await context.engine.retryWrite(failed, corrected as typeof failed.write);
  }
}

/** A guardian's edit also changes the children's logs of the same group. */
export async function editLog(
  context: WriteContext,
  original: ReadingLog,
  fields: LogFields,
): Promise<void> {
  const changedFields = getChangedFields(original, fields);
  if (!changedFields) return;
  for (const log of listAffectedLogs(context, original)) {
    await enqueueLogUpdate({ ...context, memberId: log.member_id }, log, changedFields);
  }
}

async function enqueueLogDeletion(context: WriteContext, log: ReadingLog): Promise<void> {
  const failed = findFailedWrite(context, 'reading_logs', log.id);
  if (failed) await context.engine.discardWrite(failed);
  await context.engine.enqueueWrite({
    type: 'delete_log',
    bookId: log.book_id,
    logId: log.id,
    memberId: log.member_id,
  });
}

/** A guardian's deletion also deletes the children's logs of the same group. */
export async function removeLog(context: WriteContext, log: ReadingLog): Promise<void> {
  for (const affected of listAffectedLogs(context, log))
    await enqueueLogDeletion(context, affected);
}
