import Barcode from 'lucide-react-native/icons/barcode';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ColorName } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';
import { BookCover, COVER_HEIGHT_RATIO } from '../books/BookCover';

const COVER_WIDTH = 44;
const COVER_HEIGHT = COVER_WIDTH * COVER_HEIGHT_RATIO;

interface CatalogRowProps {
  title: string;
  /** Draws a barcode instead of a cover, for a `title` that is an ISBN. */
  isIsbn?: boolean;
  subtitle?: string;
  status?: { label: string; color: ColorName };
  /** A control beside the row, outside the area of `onPress`. */
  action?: ReactNode;
  testID?: string;
  onPress?: () => void;
}

/** A book, or the ISBN of one, in the lists of Add Book. */
export function CatalogRow({
  title,
  isIsbn = false,
  subtitle,
  status,
  action,
  testID,
  onPress,
}: CatalogRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {isIsbn ? (
        <View style={styles.barcodeTile}>
          <Icon icon={Barcode} size="lg" color="textSecondary" />
        </View>
      ) : (
        <BookCover title={title} width={COVER_WIDTH} />
      )}
      <View style={styles.texts}>
        <Text variant="cardTitle" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" color="textSecondary" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
        {status && (
          <Text variant="label" color={status.color}>
            {status.label}
          </Text>
        )}
      </View>
    </>
  );

  return (
    <View testID={testID} style={styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {action}
    </View>
  );
}

export function CatalogRowSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Skeleton width={COVER_WIDTH} height={COVER_HEIGHT} />
      <View style={styles.skeletonTexts}>
        <Skeleton width="70%" height={14} />
        <Skeleton width="40%" height={12} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.track,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
  skeletonTexts: { flex: 1, gap: spacing.sm },
  barcodeTile: {
    width: COVER_WIDTH,
    height: COVER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: COVER_WIDTH / 8,
    borderWidth: sizes.border,
    borderStyle: 'dashed',
    borderColor: colors.placeholder,
  },
}));
