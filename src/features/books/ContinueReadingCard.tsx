import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Book } from '../../api/types';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { findEpub } from '../../domain/bookFiles';
import { useSnapshot } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { maxFontScales } from '../../theme/typography';
import { BookCover } from './BookCover';

interface ContinueReadingCardProps {
  book: Book;
  progress: number;
  onOpen: () => void;
  onLogSession: () => void;
}

/** Opens the reader for a book with an EPUB. `onOpen` and `onLogSession` serve any other book. */
export function ContinueReadingCard({
  book,
  progress,
  onOpen,
  onLogSession,
}: ContinueReadingCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const hasEpub = findEpub(useSnapshot().tables.epub_files, book.id) !== undefined;
  const openReader = (): void => navigation.navigate('Reader', { bookId: book.id });
  const caption = t('books.shelf.continueReading');
  const percentage = t('reading.progress.percent', { percent: progress });

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={`${caption}: ${book.title}, ${percentage}`}
        onPress={hasEpub ? openReader : onOpen}
        style={styles.summary}
      >
        <BookCover bookId={book.id} title={book.title} width={40} />
        <View style={styles.texts}>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScales.title}
          >
            {caption}
          </Text>
          <Text variant="cardTitle" numberOfLines={2}>
            {book.title}
          </Text>
          <View style={styles.progressRow}>
            <ProgressBar percent={progress} style={styles.progressBar} />
            <Text variant="mono" color="textSecondary">
              {percentage}
            </Text>
          </View>
        </View>
      </Touchable>
      <IconButton
        variant="accent"
        icon={hasEpub ? BookOpen : Timer}
        label={t(hasEpub ? 'reading.readBook' : 'books.shelf.logSessionFor', { title: book.title })}
        onPress={hasEpub ? openReader : onLogSession}
      />
    </Card>
  );
}

const useStyles = createStyles(({ radii, spacing }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radii.group,
  },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  progressRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  progressBar: { flex: 1 },
}));
