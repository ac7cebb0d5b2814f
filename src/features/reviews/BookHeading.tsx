import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { createStyles } from '../../theme/createStyles';
import { BookCover } from '../books/BookCover';

const COVER_WIDTH = 36;

interface BookHeadingProps {
  bookId: string;
  title: string;
  subtitle: string;
  /** Shown below `subtitle`. */
  children?: ReactNode;
}

/** Names the book that a review or an excerpt belongs to. */
export function BookHeading({ bookId, title, subtitle, children }: BookHeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <BookCover bookId={bookId} title={title} width={COVER_WIDTH} />
      <View style={styles.texts}>
        <Text variant="cardTitle" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== '' && (
          <Text variant="small" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
}));
