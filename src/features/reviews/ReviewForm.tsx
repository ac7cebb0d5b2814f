import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Book } from '../../api/types';
import { MAX_REVIEW_LENGTH, reviewDraftSchema, reviewFormSchema } from '../../domain/reviewForms';
import { getReviewId } from '../../domain/reviewMutations';
import { writeReview } from '../../sync/actions/reviewActions';
import { useSnapshot, useWriteContext } from '../../sync/hooks';
import { CountedTextField } from './CountedTextField';
import { ItemEditor } from './ItemEditor';
import { RatingField } from './RatingField';
import { useFormDraft } from './useFormDraft';

export function ReviewForm({ book }: { book: Book }): ReactElement {
  const { t } = useTranslation();
  const context = useWriteContext();
  const reviewId = getReviewId(context.memberId, book.id);
  const review = useSnapshot().tables.reviews.get(reviewId);
  const form = useForm({
    resolver: zodResolver(reviewFormSchema),
    mode: 'onChange',
    defaultValues: { rating: review?.rating ?? 0, text: review?.text ?? '' },
  });
  const draft = useFormDraft(form, reviewId, reviewDraftSchema);

  return (
    <ItemEditor
      kind="review"
      book={book}
      item={review}
      form={form}
      draft={draft}
      saveFields={(fields) => writeReview(context, book.id, fields)}
    >
      <RatingField control={form.control} />
      <CountedTextField
        control={form.control}
        name="text"
        label={t('reviews.review.own')}
        placeholder={t('reviews.review.placeholder')}
        lengthLimit={MAX_REVIEW_LENGTH}
      />
    </ItemEditor>
  );
}
