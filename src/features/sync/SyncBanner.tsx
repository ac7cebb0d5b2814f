import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/createStyles';
import { useSyncNotice } from './useSyncNotice';

/** Renders nothing while sync is healthy. Opens the list of unsynced changes. */
export function SyncBanner(): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const notice = useSyncNotice();

  if (!notice) {
    return null;
  }
  return (
    <Touchable
      onPress={() => navigation.navigate('UnsyncedChanges')}
      style={[styles.banner, styles[notice.tone]]}
    >
      <Icon icon={notice.icon} size="sm" color={notice.tone} />
      <Text variant="label" color={notice.tone} style={styles.message}>
        {notice.message}
      </Text>
      <Icon icon={ChevronRight} size="sm" color={notice.tone} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
  warning: { backgroundColor: colors.warningTonal },
  error: { backgroundColor: colors.errorTonal },
  message: { flex: 1 },
}));
