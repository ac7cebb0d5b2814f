import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '../../components/Skeleton';
import { createStyles } from '../../theme/createStyles';
import { radii, sizes } from '../../theme/tokens';
import { COVER_HEIGHT_RATIO } from './BookCover';
import { useShelfGrid } from './useShelfGrid';

const ROW_INDEXES = [0, 1, 2];

export function ShelfSkeleton(): ReactElement {
  const styles = useStyles();
  const { columnCount, coverWidth } = useShelfGrid();

  return (
    <>
      <Skeleton height={sizes.touchTarget} radius={radii.round} />
      <Skeleton width="80%" height={sizes.chip} radius={radii.round} />
      {ROW_INDEXES.map((rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View key={columnIndex} style={styles.tile}>
              <Skeleton width={coverWidth} height={coverWidth * COVER_HEIGHT_RATIO} />
              <Skeleton width="80%" height={12} />
              <Skeleton width="50%" height={10} />
            </View>
          ))}
        </View>
      ))}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  tile: { gap: spacing.sm },
}));
