import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` for one choice among several, `checkbox` for a toggle. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  count?: number;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  'aria-label'?: string;
}

/** The touch target is 8 points taller than the visible chip, so wrapped rows need no row gap. */
export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  count,
  icon,
  trailingIcon,
  'aria-label': accessibleName,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const secondaryColor = isSelected ? 'onAccent' : 'textSecondary';

  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size="xs" color={secondaryColor} />}
        <Text
          variant="label"
          color={isSelected ? 'onAccent' : 'text'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="mono" color={secondaryColor}>
            {count}
          </Text>
        )}
        {trailingIcon && <Icon icon={trailingIcon} size="xs" color={secondaryColor} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radii.round,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.tile,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accent },
  label: { flexShrink: 1 },
}));
