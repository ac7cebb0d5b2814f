import type { Review } from '../../api/types';
import { getReviewId } from '../../domain/reviewMutations';
import type { Write } from '../writes/registry';
import { prepareItemDeletion } from './shareActions';
import {
  createTimestampAfter,
  findFailedWrite,
  getChangedFields,
  type WriteContext,
} from './writeContext';

export type ReviewFields = Pick<Review, 'rating' | 'text'>;

/**
 * Creates or edits the member's review of `bookId`, and returns its id. A refused write to the
 * review would block this one, so it is replaced and retried.
 */
export async function writeReview(
  context: WriteContext,
  bookId: string,
  fields: ReviewFields,
): Promise<string> {
  const { engine, memberId } = context;
  const id = getReviewId(memberId, bookId);
  const previous = engine.getSnapshot().tables.reviews.get(id);
  if (previous && !getChangedFields(previous, fields)) return id;

  const changedAt = createTimestampAfter(context, [previous?.updated_at]);
  const write: Write = {
    type: 'save_review',
    bookId,
    body: { ...fields, member_id: memberId, changed_at: changedAt },
  };
  await engine.enqueueWrite(write);

  const failed = findFailedWrite(context, 'reviews', id);
  if (failed) await engine.retryWrite(failed, write);
  return id;
}

export async function removeReview(context: WriteContext, review: Review): Promise<void> {
  await prepareItemDeletion(context, review);
  await context.engine.enqueueWrite({
    type: 'delete_review',
    bookId: review.book_id,
    memberId: review.member_id,
  });
}
