import { useEffect, useId, type ReactElement, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { removeFooterHeight, setFooterHeight } from './footerHeightStore';
import { createStyles } from '../theme/createStyles';

interface ScreenFooterProps {
  insetStyle: ViewStyle;
  children: ReactNode;
}

/** The bar below a screen's content. It reports its height, so that a toast stays above it. */
export function ScreenFooter({ insetStyle, children }: ScreenFooterProps): ReactElement {
  const styles = useStyles();
  const footerId = useId();

  useEffect(() => () => removeFooterHeight(footerId), [footerId]);

  return (
    <View
      onLayout={(event) => setFooterHeight(footerId, event.nativeEvent.layout.height)}
      style={[styles.footer, insetStyle]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
