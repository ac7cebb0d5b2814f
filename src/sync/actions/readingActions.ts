import type { ReadingLog, ReadingState, ReadingStatus } from '../../api/types';
import { getLocalDate } from '../../domain/localDate';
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

/** Returns the new log's id. */
export async function addLog(
  context: WriteContext,
  bookId: string,
  fields: LogFields,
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

/** Editing a refused log also corrects and retries the refused write, which blocks the edit. */
export async function editLog(
  context: WriteContext,
  original: ReadingLog,
  fields: LogFields,
): Promise<void> {
  const changedFields = getChangedFields(original, fields);
  if (!changedFields) return;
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

export async function removeLog(context: WriteContext, log: ReadingLog): Promise<void> {
  const failed = findFailedWrite(context, 'reading_logs', log.id);
  if (failed) await context.engine.discardWrite(failed);
  await context.engine.enqueueWrite({
    type: 'delete_log',
    bookId: log.book_id,
    logId: log.id,
    memberId: log.member_id,
  });
}
