import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup } from '../../components/ListGroup';
import { Skeleton } from '../../components/Skeleton';
import { createStyles } from '../../theme/createStyles';
import { radii, sizes } from '../../theme/tokens';

const ROW_COUNT = 5;

export function WordListSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Skeleton height={sizes.touchTarget} radius={radii.round} />
      <ListGroup>
        {Array.from({ length: ROW_COUNT }, (_item, index) => (
          <View key={index} style={styles.row}>
            <Skeleton width="35%" height={22} />
            <Skeleton width="80%" height={14} />
            <Skeleton width="55%" height={12} />
          </View>
        ))}
      </ListGroup>
    </>
  );
}

export function WordCardSkeleton(): ReactElement {
  return <Skeleton height={320} radius={radii.card} />;
}

const useStyles = createStyles(({ spacing }) => ({ row: { gap: spacing.sm, padding: 14 } }));
