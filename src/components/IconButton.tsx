import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import type { ColorName } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type IconButtonVariant = 'raised' | 'accent' | 'tonal' | 'plain';

interface IconButtonProps {
  icon: LucideIcon;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  isDisabled?: boolean;
}

const iconColors: Record<IconButtonVariant, ColorName> = {
  raised: 'text',
  accent: 'onAccent',
  tonal: 'accentText',
  plain: 'textSecondary',
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon icon={icon} size="lg" color={iconColors[variant]} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, opacities, radii, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  raised: { backgroundColor: colors.tile, borderWidth: sizes.border, borderColor: colors.border },
  accent: { backgroundColor: colors.accent },
  tonal: { backgroundColor: colors.accentTonal },
  plain: { backgroundColor: colors.transparent },
  disabled: { opacity: opacities.disabled },
}));
