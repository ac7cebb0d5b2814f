import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Languages from 'lucide-react-native/icons/languages';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { ListScreen } from '../components/ListScreen';
import { useSheet } from '../components/useSheet';
import { listDueWords, REVIEW_SESSION_SIZE } from '../domain/savedWords';
import { FirstSyncState } from '../features/books/FirstSyncState';
import { SyncBanner } from '../features/sync/SyncBanner';
import { AddWordSheet } from '../features/words/AddWordSheet';
import { useBookLabel } from '../features/words/useBookLabel';
import { useLongDate } from '../features/words/useLongDate';
import { usePendingDefinitions } from '../features/words/usePendingDefinitions';
import { DEFAULT_WORD_CRITERIA, useWordList } from '../features/words/useWordList';
import { WordListControls } from '../features/words/WordListControls';
import { WordRow } from '../features/words/WordRow';
import { WordListSkeleton } from '../features/words/WordSkeletons';
import type { RootScreenProps } from '../navigation/routes';
import { useSnapshot, useSyncEngine, useUnsyncedWriteLookup } from '../sync/hooks';

export function WordListScreen({ navigation, route }: RootScreenProps<'WordList'>): ReactElement {
  const { t } = useTranslation();
  const engine = useSyncEngine();
  const { tables, isHistoryLoaded } = useSnapshot();
  const list = useWordList(route.params?.bookId ?? null);
  const getBookLabel = useBookLabel();
  const formatLongDate = useLongDate();
  const findUnsyncedWrite = useUnsyncedWriteLookup();
  const addSheet = useSheet();
  usePendingDefinitions();

  const { criteria, allWords, bookWords } = list;
  const hasWords = isHistoryLoaded && allWords.length > 0;
  const hasBooks = tables.books.size > 0;
  const words = hasWords ? list.wordsByState[criteria.state] : [];
  const sessionSize = Math.min(listDueWords(bookWords).length, REVIEW_SESSION_SIZE);
  const openAddSheet = (): void => addSheet.open(true);

  const reviewButton = (
    <Button
      variant={sessionSize > 0 ? 'accent' : 'raised'}
      icon={GraduationCap}
      label={
        sessionSize > 0
          ? t('words.list.review', { count: sessionSize })
          : t('words.list.reviewKnown')
      }
      onPress={() => navigation.navigate('WordReview', { bookId: criteria.bookId ?? undefined })}
    />
  );
  const emptyAction = hasBooks ? (
    <Button icon={Plus} label={t('words.add.title')} onPress={openAddSheet} />
  ) : (
    <Button label={t('words.list.empty.addBook')} onPress={() => navigation.navigate('AddBook')} />
  );

  return (
    <>
      <ListScreen
        title={t('words.list.title')}
        subtitle={hasWords ? t('words.wordCount', { count: allWords.length }) : undefined}
        actions={
          hasWords &&
          hasBooks && <IconButton icon={Plus} label={t('words.add.title')} onPress={openAddSheet} />
        }
        footer={words.length > 0 && criteria.query === '' && reviewButton}
        onBack={() => navigation.goBack()}
        onRefresh={() => engine.syncNow()}
        list={{
          data: words,
          keyExtractor: ({ word }) => word.id,
          keyboardDismissMode: 'on-drag',
          renderItem: ({ item: saved, index }) => (
            <WordRow
              saved={saved}
              bookLabel={getBookLabel(saved.word.book_id, saved.word.book_title)}
              savedDate={formatLongDate(saved.word.created_at)}
              write={findUnsyncedWrite('vocab_words', saved.word.id)}
              isFirst={index === 0}
              isLast={index === words.length - 1}
              onPress={() => navigation.navigate('WordDetail', { wordId: saved.word.id })}
            />
          ),
        }}
      >
        <SyncBanner />
        {!isHistoryLoaded && (
          <FirstSyncState>
            <WordListSkeleton />
          </FirstSyncState>
        )}
        {isHistoryLoaded && !hasWords && (
          <EmptyState
            icon={Languages}
            title={t('words.list.empty.title')}
            message={t('words.list.empty.message')}
            action={emptyAction}
          />
        )}
        {hasWords && <WordListControls list={list} />}
        {hasWords && words.length === 0 && (
          <EmptyState
            icon={SearchX}
            title={t('words.list.noMatch.title')}
            message={t('words.list.noMatch.message')}
            action={
              <Button
                variant="raised"
                label={t('words.list.noMatch.action')}
                onPress={() => list.updateCriteria(DEFAULT_WORD_CRITERIA)}
              />
            }
          />
        )}
      </ListScreen>
      {addSheet.value && <AddWordSheet {...addSheet.sheetProps} initialBookId={criteria.bookId} />}
    </>
  );
}
