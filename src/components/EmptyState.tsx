import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: LucideIcon;
  illustration?: ReactNode;
  /** One `Button`. */
  action?: ReactNode;
}

export function EmptyState({
  title,
  message,
  icon,
  illustration,
  action,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {illustration}
      {icon && (
        <View style={styles.iconTile}>
          <Icon icon={icon} size="hero" color="accentText" />
        </View>
      )}
      <View style={styles.texts}>
        <Text role="heading" variant="detailTitle" isCentered>
          {title}
        </Text>
        <Text color="textSecondary" isCentered>
          {message}
        </Text>
      </View>
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  container: { alignItems: 'center', gap: spacing.xl, paddingVertical: spacing.xxl },
  iconTile: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.accentTonal,
  },
  texts: { maxWidth: 360, gap: spacing.sm },
  action: { minWidth: 210 },
}));
