import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '../../components/Skeleton';
import { createStyles } from '../../theme/createStyles';
import { radii } from '../../theme/tokens';

const TILE_INDEXES = [0, 1, 2];

export function GrowthSkeleton(): ReactElement {
  const styles = useStyles();
  return (
    <>
      <View style={styles.tiles}>
        {TILE_INDEXES.map((tileIndex) => (
          <Skeleton key={tileIndex} width="31.5%" height={78} radius={radii.group} />
        ))}
      </View>
      <Skeleton height={200} radius={radii.card} />
      <Skeleton height={180} radius={radii.card} />
    </>
  );
}

const useStyles = createStyles(() => ({
  tiles: { flexDirection: 'row', justifyContent: 'space-between' },
}));
