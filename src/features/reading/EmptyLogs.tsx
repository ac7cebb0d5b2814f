import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useSnapshot } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { radii, sizes } from '../../theme/tokens';

/** Takes the place of a book's logs while they load, or when it has none. */
export function EmptyLogs(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  if (!useSnapshot().isHistoryLoaded) {
    return <Skeleton height={2 * sizes.row} radius={radii.group} />;
  }
  return (
    <Card style={styles.card}>
      <Text variant="cardTitle" isCentered>
        {t('reading.logs.emptyTitle')}
      </Text>
      <Text variant="small" color="textSecondary" isCentered>
        {t('reading.logs.emptyMessage')}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  card: { gap: spacing.xs, padding: spacing.xxl, borderRadius: radii.group },
}));
