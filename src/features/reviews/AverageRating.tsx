import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Review } from '../../api/types';
import { Text } from '../../components/Text';
import { calculateAverageRating } from '../../domain/bookItems';
import { createStyles } from '../../theme/createStyles';
import { RatingStars } from './RatingStars';

export function AverageRating({ reviews }: { reviews: readonly Review[] }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const average = calculateAverageRating(reviews);

  if (average === null) return null;
  return (
    <View accessible testID="average-rating" style={styles.row}>
      <Text variant="screenTitle">{average.toFixed(1)}</Text>
      <View style={styles.details}>
        <RatingStars rating={average} />
        <Text variant="small" color="textSecondary">
          {`${t('reviews.rating.average')} · ${t('reviews.review.count', { count: reviews.length })}`}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  details: { flex: 1, gap: spacing.xxs },
}));
