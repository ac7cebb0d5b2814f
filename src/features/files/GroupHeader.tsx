import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { createStyles } from '../../theme/createStyles';

/** The caption of a `ListGroup`, with an optional link `Button` opposite it. */
export function GroupHeader({
  caption,
  children,
}: {
  caption: string;
  children?: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text role="heading" variant="caption" color="textSecondary" style={styles.caption}>
        {caption}
      </Text>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  caption: { flex: 1 },
}));
