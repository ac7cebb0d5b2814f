import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

export type ButtonVariant = 'accent' | 'raised' | 'destructive' | 'link';

interface ButtonProps {
  label: string;
  /** A returned promise must handle its own rejection. */
  onPress: () => unknown;
  variant?: ButtonVariant;
  size?: 'small' | 'medium' | 'large';
  /** Omitted at large text sizes, where the label needs the width. */
  icon?: LucideIcon;
  /** Replaces the icon with a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

const labelColors: Record<ButtonVariant, ColorName> = {
  accent: 'onAccent',
  raised: 'text',
  destructive: 'onAccent',
  link: 'accentText',
};

export function Button({
  label,
  onPress,
  variant = 'accent',
  size = 'large',
  icon,
  isBusy = false,
  isDisabled = false,
  'aria-label': accessibleName,
  style,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const labelColor = labelColors[variant];
  const isLargeText = useIsLargeText();
  const isSmall = size === 'small';

  return (
    <Touchable
      aria-label={accessibleName ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => void onPress()}
      style={[styles.button, styles[size], styles[variant], isDisabled && styles.disabled, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {!isBusy && !isLargeText && icon && (
        <Icon icon={icon} size={isSmall ? 'sm' : 'md'} color={labelColor} />
      )}
      <Text
        variant={isSmall ? 'fieldLabel' : 'button'}
        color={labelColor}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, opacities, radii, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  small: { minHeight: sizes.touchTarget, borderRadius: radii.input },
  medium: { minHeight: 48 },
  large: { minHeight: sizes.field },
  accent: { backgroundColor: colors.accent },
  raised: { backgroundColor: colors.tile, borderWidth: sizes.border, borderColor: colors.border },
  destructive: { backgroundColor: colors.dangerFill },
  link: { minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  disabled: { opacity: opacities.disabled },
  label: { flexShrink: 1 },
}));
