import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Book } from '../../api/types';
import { InlineAlert } from '../../components/InlineAlert';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useFormatters } from '../../i18n/useFormatters';
import type { RecordingState } from '../../playback/NarrationRecorder';
import { createStyles } from '../../theme/createStyles';
import { BookBackdrop } from '../books/BookBackdrop';
import { BookCover } from '../books/BookCover';

interface RecorderFrameProps {
  book: Book;
  problem: RecordingState['problem'];
  footer?: ReactNode;
  children?: ReactNode;
}

/** The bar, the book and the storage or recorder error that every phase of recording shows. */
export function RecorderFrame({
  book,
  problem,
  footer,
  children,
}: RecorderFrameProps): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Screen
      title={t('audio.recorder.title')}
      titleMode="bar"
      backdrop={<BookBackdrop book={book} />}
      footer={footer}
      onBack={() => navigation.goBack()}
    >
      <View style={styles.book}>
        <BookCover title={book.title} bookId={book.id} width={52} hasTitle={false} />
        <View style={styles.texts}>
          <Text variant="barTitle" numberOfLines={2}>
            {book.title}
          </Text>
          {book.authors.length > 0 && (
            <Text variant="small" color="textSecondary" numberOfLines={1}>
              {formatList(book.authors)}
            </Text>
          )}
        </View>
      </View>
      {(problem === 'disk_full' || problem === 'failed') && (
        <InlineAlert message={t(`audio.recorder.problem.${problem}`)} />
      )}
      {children}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  book: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.xxs },
}));
