import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A text button. Like `value`, it wraps below the title when the row is too narrow. */
  action?: ReactNode;
  isDestructive?: boolean;
  /** Makes the row a radio button, with a check mark in place of the chevron. */
  isSelected?: boolean;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  action,
  isDestructive = false,
  isSelected,
  hasChevron = !isDestructive && isSelected === undefined,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();

  const content = (
    <>
      {leading}
      {icon && <IconTile icon={icon} isDestructive={isDestructive} />}
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text variant="rowTitle" color={isDestructive ? 'error' : 'text'}>
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="small" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </View>
        {value !== undefined && (
          <Text color="textSecondary" numberOfLines={1}>
            {value}
          </Text>
        )}
        {action}
      </View>
      {trailing}
      {isSelected && <Icon icon={Check} color="accentText" />}
      {onPress && hasChevron && <Icon icon={ChevronRight} size="sm" color="textSecondary" />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.track },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xxs,
  },
  texts: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
}));
