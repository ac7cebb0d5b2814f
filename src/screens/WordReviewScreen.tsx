import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { filterWordsByBook } from '../domain/savedWords';
import { FirstSyncState } from '../features/books/FirstSyncState';
import { ReviewSession } from '../features/words/ReviewSession';
import { usePendingDefinitions } from '../features/words/usePendingDefinitions';
import { useSavedWords } from '../features/words/useSavedWords';
import { WordCardSkeleton } from '../features/words/WordSkeletons';
import type { RootScreenProps } from '../navigation/routes';
import { useSnapshot } from '../sync/hooks';

export function WordReviewScreen({
  navigation,
  route,
}: RootScreenProps<'WordReview'>): ReactElement {
  const { t } = useTranslation();
  const { isHistoryLoaded } = useSnapshot();
  const words = filterWordsByBook(useSavedWords(), route.params?.bookId ?? null);
  const [sessionIndex, setSessionIndex] = useState(0);
  const goBack = (): void => navigation.goBack();
  usePendingDefinitions();

  if (!isHistoryLoaded) {
    return (
      <Screen title={t('words.review.title')} titleMode="bar" onBack={goBack}>
        <FirstSyncState>
          <WordCardSkeleton />
        </FirstSyncState>
      </Screen>
    );
  }
  return (
    <ReviewSession
      key={sessionIndex}
      words={words}
      onRestart={() => setSessionIndex(sessionIndex + 1)}
      onClose={goBack}
    />
  );
}
