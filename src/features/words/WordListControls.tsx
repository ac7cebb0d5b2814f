import LibraryBig from 'lucide-react-native/icons/library-big';
import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import { Sheet } from '../../components/Sheet';
import { useSheet } from '../../components/useSheet';
import { listWordBooks, WORD_STATES } from '../../domain/savedWords';
import { createStyles } from '../../theme/createStyles';
import { BookOptions } from './BookOptions';
import { useBookLabel } from './useBookLabel';
import type { WordList } from './useWordList';

const STATE_FILTERS = ['all', ...WORD_STATES] as const;

export function WordListControls({ list }: { list: WordList }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const getBookLabel = useBookLabel();
  const bookSheet = useSheet();
  const { criteria, updateCriteria, allWords, wordsByState } = list;
  const books = useMemo(() => listWordBooks(allWords), [allWords]);
  const bookLabel =
    criteria.bookId &&
    getBookLabel(criteria.bookId, books.find(({ id }) => id === criteria.bookId)?.title ?? '');

  function selectBook(bookId: string | null): void {
    updateCriteria({ bookId });
    bookSheet.sheetProps.onClose();
  }

  return (
    <View>
      <View style={styles.searchRow}>
        <View style={styles.search}>
          <SearchField
            label={t('words.list.search')}
            placeholder={t('words.list.searchPlaceholder')}
            query={criteria.query}
            onChange={(query) => updateCriteria({ query })}
          />
        </View>
        <IconButton
          icon={LibraryBig}
          variant={bookLabel ? 'tonal' : 'raised'}
          label={t('words.list.bookFilter')}
          onPress={() => bookSheet.open(true)}
        />
      </View>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('words.list.stateFilter')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.stateScroller}
        contentContainerStyle={styles.stateChips}
      >
        {STATE_FILTERS.map((state) => (
          <Chip
            key={state}
            role="radio"
            label={t(`words.states.${state}`)}
            count={wordsByState[state].length}
            isSelected={state === criteria.state}
            onPress={() => updateCriteria({ state })}
          />
        ))}
      </ScrollView>
      {bookLabel !== null && (
        <View style={styles.activeFilter}>
          <Chip
            label={bookLabel}
            aria-label={t('words.list.removeBookFilter', { title: bookLabel })}
            trailingIcon={X}
            onPress={() => updateCriteria({ bookId: null })}
          />
        </View>
      )}
      {bookSheet.value && (
        <Sheet {...bookSheet.sheetProps} title={t('words.list.bookFilter')}>
          <BookOptions
            options={[
              { id: null, title: t('words.list.allBooks') },
              ...books.map(({ id, title, wordCount }) => ({
                id,
                title: getBookLabel(id, title),
                subtitle: t('words.wordCount', { count: wordCount }),
              })),
            ]}
            selectedId={criteria.bookId}
            onSelect={selectBook}
          />
        </Sheet>
      )}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  search: { flex: 1 },
  stateScroller: { marginTop: spacing.sm, marginHorizontal: -sizes.gutter },
  stateChips: { gap: spacing.sm, paddingHorizontal: sizes.gutter },
  activeFilter: { flexDirection: 'row' },
}));
