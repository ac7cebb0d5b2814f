import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingBook } from '../features/books/MissingBook';
import { EditorSkeleton } from '../features/reviews/EditorSkeleton';
import { ExcerptForm } from '../features/reviews/ExcerptForm';
import type { RootScreenProps } from '../navigation/routes';
import { useSnapshot } from '../sync/hooks';

export function ExcerptEditorScreen({ route }: RootScreenProps<'ExcerptEditor'>): ReactElement {
  const { t } = useTranslation();
  const { tables, isHistoryLoaded } = useSnapshot();
  const book = tables.books.get(route.params.bookId);

  if (!book) return <MissingBook />;
  if (!isHistoryLoaded) return <EditorSkeleton title={t('reviews.excerpt.own')} />;
  return <ExcerptForm book={book} excerptId={route.params.excerptId} />;
}
