import { useNavigation } from '@react-navigation/native';
import BookX from 'lucide-react-native/icons/book-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { VocabWord } from '../../api/types';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { getRowsForBook } from '../../domain/tables';
import { findWordSpan } from '../../domain/wordContext';
import { useSnapshot } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { BookCover } from '../books/BookCover';
import { useBookLabel } from './useBookLabel';
import { Sentence } from './WordText';

const COVER_WIDTH = 26;

/** The sentence and the book that a word came from. */
export function WordSourceCard({ word }: { word: VocabWord }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const getBookLabel = useBookLabel();
  const { books, epub_files: epubFiles } = useSnapshot().tables;
  const { book_id: bookId, epub_cfi: cfi, epub_file_id: fileId } = word;
  const book = books.get(bookId);
  const hasEpub = getRowsForBook(epubFiles, bookId).length > 0;

  return (
    <Card style={styles.card}>
      {word.context !== '' && (
        <Sentence
          text={word.context}
          span={findWordSpan(word.context, word.headword)}
          style={styles.sentence}
        />
      )}
      <View style={styles.bookRow}>
        {book ? (
          <BookCover bookId={bookId} title={book.title} width={COVER_WIDTH} hasTitle={false} />
        ) : (
          <Icon icon={BookX} color="textSecondary" />
        )}
        <Text variant="small" color="textSecondary" numberOfLines={2} style={styles.title}>
          {getBookLabel(bookId, word.book_title)}
        </Text>
        {hasEpub && cfi !== null && (
          <Button
            variant="link"
            size="small"
            label={t('words.detail.openInBook')}
            onPress={() => navigation.navigate('Reader', { bookId, location: { cfi, fileId } })}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.sm },
  sentence: { fontSize: 17, lineHeight: 27 },
  bookRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  title: { flexGrow: 1, flexBasis: '40%' },
}));
