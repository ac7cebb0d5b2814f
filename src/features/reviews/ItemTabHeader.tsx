import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import Quote from 'lucide-react-native/icons/quote';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { isReview, type BookItem, type ItemKind } from '../../domain/bookItems';
import { useCurrentMemberId, useSnapshot } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { radii, sizes } from '../../theme/tokens';
import { AverageRating } from './AverageRating';

const EDITOR_ROUTES = { review: 'ReviewEditor', excerpt: 'ExcerptEditor' } as const;

interface ItemTabHeaderProps {
  bookId: string;
  kind: ItemKind;
  items: readonly BookItem[];
}

/** What the Reviews or Excerpts tab shows above its items, or instead of them. */
export function ItemTabHeader({ bookId, kind, items }: ItemTabHeaderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const memberId = useCurrentMemberId();

  if (!useSnapshot().isHistoryLoaded) {
    return <Skeleton height={2 * sizes.row} radius={radii.group} />;
  }
  const addButton = (
    <Button
      variant="raised"
      size="medium"
      icon={kind === 'review' ? PenLine : Quote}
      label={t(`reviews.${kind}.add`)}
      onPress={() => navigation.navigate(EDITOR_ROUTES[kind], { bookId })}
    />
  );

  if (items.length === 0) {
    return (
      <Card style={styles.emptyCard}>
        <Text variant="cardTitle" isCentered>
          {t(`reviews.${kind}.emptyTitle`)}
        </Text>
        <Text variant="small" color="textSecondary" isCentered style={styles.emptyMessage}>
          {t(`reviews.${kind}.emptyMessage`)}
        </Text>
        {addButton}
      </Card>
    );
  }
  const reviews = items.filter(isReview);
  const hasOwnReview = reviews.some((review) => review.member_id === memberId);
  return (
    <>
      <AverageRating reviews={reviews} />
      {!hasOwnReview && addButton}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  emptyCard: { gap: spacing.xs, padding: spacing.xxl, borderRadius: radii.group },
  emptyMessage: { marginBottom: spacing.md },
}));
