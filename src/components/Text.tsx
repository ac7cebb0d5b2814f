import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';
import { maxFontScalesByVariant, type TextVariant } from '../theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScalesByVariant[variant]}
      {...textProps}
      style={[styles[variant], { color: colors[color] }, isCentered && styles.centered, style]}
    />
  );
}

const useStyles = createStyles(({ typography }) => ({
  ...typography,
  centered: { textAlign: 'center' },
}));
