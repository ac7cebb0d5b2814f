import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { Icon } from './Icon';
import { useIsLargeText } from './useIsLargeText';

interface IconTileProps {
  icon: LucideIcon;
  isDestructive?: boolean;
}

/** The decorative icon that starts a row. It gives its width to large text. */
export function IconTile({ icon, isDestructive = false }: IconTileProps): ReactElement | null {
  const styles = useStyles();
  const isLargeText = useIsLargeText();

  if (isLargeText) return null;
  return (
    <View style={[styles.tile, isDestructive && styles.destructive]}>
      <Icon icon={icon} size="sm" color={isDestructive ? 'error' : 'accentText'} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  tile: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.track,
  },
  destructive: { backgroundColor: colors.errorTonal },
}));
