import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingBook } from '../features/books/MissingBook';
import { EditorSkeleton } from '../features/reviews/EditorSkeleton';
import { ReviewForm } from '../features/reviews/ReviewForm';
import type { RootScreenProps } from '../navigation/routes';
import { useSnapshot } from '../sync/hooks';

export function ReviewEditorScreen({ route }: RootScreenProps<'ReviewEditor'>): ReactElement {
  const { t } = useTranslation();
  const { tables, isHistoryLoaded } = useSnapshot();
  const book = tables.books.get(route.params.bookId);

  if (!book) return <MissingBook />;
  if (!isHistoryLoaded) return <EditorSkeleton title={t('reviews.review.own')} />;
  return <ReviewForm book={book} />;
}
