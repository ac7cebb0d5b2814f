import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import type { PublicShare } from '../../domain/sharing';
import { createStyles } from '../../theme/createStyles';
import { iconSizes, sizes } from '../../theme/tokens';
import { BookCover, COVER_HEIGHT_RATIO } from '../books/BookCover';
import { RatingStars } from './RatingStars';

const COVER_WIDTH = 60;

export function PublicShareCard({ share }: { share: PublicShare }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <Card testID="public-share" style={styles.card}>
      <View style={styles.row}>
        <BookCover title={share.book_title} width={COVER_WIDTH} />
        <View style={styles.texts}>
          <Text variant="caption" color="accentText">
            {t(`reviews.publicShare.${share.kind}`)}
          </Text>
          <Text role="heading" variant="detailTitle">
            {share.book_title}
          </Text>
        </View>
      </View>
      {share.rating !== null && <RatingStars rating={share.rating} size={iconSizes.xl} />}
      {share.text !== '' && (
        <View style={share.kind === 'excerpt' && styles.quotation}>
          <Text selectable>{share.text}</Text>
        </View>
      )}
      <View style={[styles.row, styles.author]}>
        <Avatar name={share.author_name} colorIndex={0} />
        <Text variant="cardTitle" style={styles.texts}>
          {share.author_name}
        </Text>
      </View>
    </Card>
  );
}

export function PublicShareSkeleton(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card accessible aria-busy aria-label={t('common.loading')} style={styles.card}>
      <View style={styles.row}>
        <Skeleton width={COVER_WIDTH} height={COVER_WIDTH * COVER_HEIGHT_RATIO} />
        <View style={styles.texts}>
          <Skeleton width="45%" height={14} />
          <Skeleton width="85%" height={28} />
        </View>
      </View>
      <Skeleton height={2 * sizes.row} />
      <Skeleton width="40%" height={32} />
    </Card>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  card: { gap: spacing.lg, padding: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  quotation: { paddingLeft: spacing.md, borderLeftWidth: 3, borderLeftColor: colors.accent },
  author: { paddingTop: spacing.lg, borderTopWidth: sizes.border, borderTopColor: colors.border },
}));
