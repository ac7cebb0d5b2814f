import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Book } from '../../api/types';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { useIsLargeText } from '../../components/useIsLargeText';
import { useContentWidth } from '../../components/useSidePadding';
import { getBookFormats } from '../../domain/bookFormat';
import { useFormatters } from '../../i18n/useFormatters';
import { useSnapshot, useUnsyncedWriteLookup } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { maxFontScales } from '../../theme/typography';
import { FailedWriteActions } from '../sync/FailedWriteActions';
import { WriteStatusPill } from '../sync/WriteStatusPill';
import { BookCover } from './BookCover';

const MAX_COVER_WIDTH = 160;
const LONG_TITLE_LENGTH = 44;

export function BookHeader({ book }: { book: Book }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatList } = useFormatters();
  const isLargeText = useIsLargeText();
  const coverWidth = Math.min(MAX_COVER_WIDTH, Math.round(useContentWidth() / 3));
  const { tables } = useSnapshot();
  const adder = tables.members.get(book.added_by_id);
  const unsyncedWrite = useUnsyncedWriteLookup()('books', book.id);

  const facts: string[] = [];
  if (book.page_count !== null) facts.push(t('books.detail.pageCount', { count: book.page_count }));
  // A deleted account leaves its member with no name.
  if (adder?.display_name) facts.push(t('books.detail.addedBy', { name: adder.display_name }));
  if (book.isbn !== null) facts.push(t('books.detail.isbn', { isbn: book.isbn }));

  return (
    <>
      <View style={[styles.header, !isLargeText && styles.sideBySide]}>
        <BookCover bookId={book.id} title={book.title} width={coverWidth} />
        <View style={[styles.texts, !isLargeText && styles.besideCover]}>
          <View style={styles.pills}>
            {getBookFormats(book, tables).map((format) => (
              <Pill key={format} label={t(`books.formats.${format}`)} />
            ))}
            {book.is_archived && <Pill label={t('books.detail.archived')} color="text" />}
            <WriteStatusPill write={unsyncedWrite} />
          </View>
          <Text
            role="heading"
            variant={book.title.length > LONG_TITLE_LENGTH ? 'barTitle' : 'detailTitle'}
            maxFontSizeMultiplier={maxFontScales.title}
          >
            {book.title}
          </Text>
          {book.authors.length > 0 && (
            <Text variant="small" color="textSecondary">
              {formatList(book.authors)}
            </Text>
          )}
          <View style={styles.facts}>
            {facts.map((fact) => (
              <Text key={fact} selectable variant="mono" color="textSecondary" style={styles.fact}>
                {fact}
              </Text>
            ))}
          </View>
        </View>
      </View>
      <FailedWriteActions write={unsyncedWrite} />
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.lg, marginBottom: spacing.xs },
  sideBySide: { flexDirection: 'row' },
  texts: { gap: spacing.xs },
  besideCover: { flex: 1, justifyContent: 'flex-end' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xxs },
  fact: { flexShrink: 1 },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginBottom: spacing.xxs },
}));
