import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';

interface ListGroupCellProps {
  isFirst: boolean;
  isLast: boolean;
  testID?: string;
  children: ReactNode;
}

/** One row of a virtualised list. Consecutive cells look like one `ListGroup`. */
export function ListGroupCell({
  isFirst,
  isLast,
  testID,
  children,
}: ListGroupCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View testID={testID} style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  cell: {
    borderWidth: sizes.border,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radii.group,
    borderTopRightRadius: radii.group,
  },
  last: { borderBottomLeftRadius: radii.group, borderBottomRightRadius: radii.group },
}));
