import type { Excerpt } from '../../api/types';
import type { WriteContext } from './writeContext';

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
