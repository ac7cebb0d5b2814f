import type { ApiClient } from '../api/ApiClient';
import { ApiError, UnreachableError } from '../api/errors';
import { findNextWrite, type QueuedWrite } from './queuedWrite';
import type { WriteQueue } from './WriteQueue';
import { getHandler } from './writes/registry';

const MAX_ERROR_COUNT = 5;

/** The write at which sending stopped. It is still pending. */
export interface FlushInterruption {
  queued: QueuedWrite;
  error: ApiError | UnreachableError;
}

/** True if the server rejected the write itself, so that sending it again cannot help. */
function isRefusal(error: ApiError): boolean {
  const concernsCaller = error.status === 401 || error.code === 'no_family';
  return error.status < 500 && error.status !== 429 && !concernsCaller;
}

async function sendQueuedWrite(
  api: ApiClient,
  { write }: QueuedWrite,
): Promise<Pick<QueuedWrite, 'status' | 'failure'>> {
  const handler = getHandler(write);
  try {
    await api.sendCommand((client) => handler.sendWrite(client, write));
  } catch (error) {
    if (!(error instanceof ApiError && isRefusal(error))) throw error;
    const isAlreadyDeleted = handler.kind === 'delete' && error.code === 'not_found';
    if (!isAlreadyDeleted) {
      return { status: 'failed', failure: { code: error.code, fields: error.fields } };
    }
  }
  return { status: 'sent', failure: null };
}

/** Sends pending writes in order until none is left, one must wait, or `signal` aborts. */
export async function flushWriteQueue(
  api: ApiClient,
  queue: WriteQueue,
  signal: AbortSignal,
): Promise<FlushInterruption | null> {
  let queued = findNextWrite(queue.getWrites());
  while (queued) {
    try {
      queue.recordAttempt(queued);
      const outcome = await sendQueuedWrite(api, queued);
      if (signal.aborted) return null;
      await queue.updateWrite(queued.sequence, outcome);
    } catch (error) {
      if (error instanceof ApiError || error instanceof UnreachableError) return { queued, error };
      throw error;
    }
    queued = findNextWrite(queue.getWrites());
  }
  return null;
}

/**
 * Call after a successful pull. A write that alone keeps getting an error reply is marked failed,
 * so that it cannot hold up the queue forever.
 */
export async function countErrorReply(
  queue: WriteQueue,
  { queued, error }: FlushInterruption,
): Promise<void> {
  const isErrorReply =
    error instanceof ApiError ? error.status >= 500 : error.reason === 'unexpected_reply';
  if (!isErrorReply) return;
  const errorCount = queued.errorCount + 1;
  await queue.updateWrite(
    queued.sequence,
    errorCount < MAX_ERROR_COUNT
      ? { errorCount }
      : { errorCount, status: 'failed', failure: { code: 'server_error', fields: {} } },
  );
}
