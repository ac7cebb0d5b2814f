import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const tones = {
  error: { icon: CircleAlert, color: 'error' },
  warning: { icon: TriangleAlert, color: 'warning' },
  info: { icon: Info, color: 'text' },
} as const;

interface InlineAlertProps {
  /** Nothing is rendered while this is undefined. */
  message: string | undefined;
  tone?: keyof typeof tones;
}

export function InlineAlert({ message, tone = 'error' }: InlineAlertProps): ReactElement | null {
  const styles = useStyles();
  useAnnouncement(message);

  if (message === undefined) {
    return null;
  }
  const { icon, color } = tones[tone];
  return (
    <View role="alert" style={[styles.alert, styles[tone]]}>
      <View>
        <Icon icon={icon} color={color} />
      </View>
      <Text variant="small" color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  alert: { flexDirection: 'row', gap: 10, padding: spacing.md, borderRadius: radii.input },
  error: { backgroundColor: colors.errorTonal },
  warning: { backgroundColor: colors.warningTonal },
  info: { backgroundColor: colors.accentTonal },
  message: { flex: 1 },
}));
