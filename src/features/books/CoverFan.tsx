import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { BookCover } from './BookCover';

/** These titles are not shown. They select three contrasting designs. */
const TITLES = { left: 'legend', center: 'dream', right: 'voyage' };

/** The illustration of the empty shelf. */
export function CoverFan(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.fan}>
      <View style={styles.left}>
        <BookCover title={TITLES.left} width={84} hasTitle={false} />
      </View>
      <View style={styles.center}>
        <BookCover title={TITLES.center} width={96} hasTitle={false} />
      </View>
      <View style={styles.right}>
        <BookCover title={TITLES.right} width={84} hasTitle={false} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fan: { flexDirection: 'row', alignItems: 'flex-end', marginTop: spacing.sm },
  left: { transform: [{ rotate: '-10deg' }] },
  center: { zIndex: 1, marginHorizontal: -spacing.lg },
  right: { transform: [{ rotate: '10deg' }] },
}));
