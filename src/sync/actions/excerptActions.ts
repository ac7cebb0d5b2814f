import type { Excerpt } from '../../api/types';
import { prepareItemDeletion } from './shareActions';
import { findFailedWrite, getChangedFields, type WriteContext } from './writeContext';

export type ExcerptFields = Pick<Excerpt, 'text' | 'location'> &
  Partial<Pick<Excerpt, 'epub_cfi' | 'epub_file_id'>>;

/** Returns the new excerpt's id. */
export async function addExcerpt(
  { engine, device, memberId }: WriteContext,
  bookId: string,
  fields: ExcerptFields,
): Promise<string> {
  const id = device.createUuid();
  const changedAt = device.clock.getNow().toISOString();
  await engine.enqueueWrite({
    type: 'create_excerpt',
    body: { ...fields, id, member_id: memberId, book_id: bookId, changed_at: changedAt },
  });
  return id;
}

/** Editing a refused excerpt also corrects and retries the refused write, which blocks the edit. */
export async function editExcerpt(
  context: WriteContext,
  original: Excerpt,
  fields: Pick<Excerpt, 'text' | 'location'>,
): Promise<void> {
  const changedFields = getChangedFields(original, fields);
  if (!changedFields) return;
  await context.engine.enqueueWrite({
    type: 'update_excerpt',
    bookId: original.book_id,
    excerptId: original.id,
    body: { ...changedFields, member_id: original.member_id },
  });

  const failed = findFailedWrite(context, 'excerpts', original.id);
  if (failed?.write.type === 'create_excerpt' || failed?.write.type === 'update_excerpt') {
    const corrected = { ...failed.write, body: { ...failed.write.body, ...changedFields } };
    await context.engine.retryWrite(failed, corrected as typeof failed.write);
  }
}

export async function removeExcerpt(context: WriteContext, excerpt: Excerpt): Promise<void> {
  await prepareItemDeletion(context, excerpt);
  await context.engine.enqueueWrite({
    type: 'delete_excerpt',
    bookId: excerpt.book_id,
    excerptId: excerpt.id,
    memberId: excerpt.member_id,
  });
}
