import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '../theme/createStyles';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
