import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import type { LucideIcon } from 'lucide-react-native';
import { useReducer, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FadeInView } from '../../components/FadeInView';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { ReaderHost } from '../../epub/ReaderHost';
import { createStyles } from '../../theme/createStyles';
import { spacing } from '../../theme/tokens';
import { maxFontScales } from '../../theme/typography';
import { createJumpHistory, reduceJumpHistory } from './jumpHistory';
import { useHostEvent } from './useHostEvent';
import type { Opening } from './useOpeningTarget';
import type { PositionSync } from './usePositionSync';

interface NoticeProps {
  icon: LucideIcon;
  label: string;
  top: number;
  onPress: () => void;
  onDismiss: () => void;
}

function Notice({ icon, label, top, onPress, onDismiss }: NoticeProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const frameStyle = { top: top - spacing.xs };
  useAnnouncement(label);

  return (
    <View style={[styles.frame, frameStyle]}>
      <FadeInView style={styles.notice}>
        <Touchable onPress={onPress} style={styles.action}>
          <Icon icon={icon} size="sm" color="accentText" />
          <Text variant="label" maxFontSizeMultiplier={maxFontScales.fixed} style={styles.label}>
            {label}
          </Text>
        </Touchable>
        <IconButton
          variant="plain"
          icon={X}
          label={t('reader.notice.dismiss')}
          onPress={onDismiss}
        />
      </FadeInView>
    </View>
  );
}

interface PositionNoticeProps extends PositionSync {
  host: ReaderHost;
  opening: Opening;
  top: number;
}

/** Offers another device's position, or else the way back from a jump. */
export function PositionNotice({
  host,
  opening,
  top,
  remotePosition,
  dismissRemotePosition,
}: PositionNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const [{ origin }, dispatch] = useReducer(
    reduceJumpHistory,
    opening.isPreview ? opening.savedPosition : null,
    createJumpHistory,
  );
  useHostEvent(host, 'relocated', dispatch);

  if (remotePosition) {
    return (
      <Notice
        icon={MonitorSmartphone}
        label={t('reader.notice.remote', { percent: Math.floor(remotePosition.percentage) })}
        top={top}
        onPress={() => {
          dismissRemotePosition();
          host.goTo(remotePosition);
        }}
        onDismiss={dismissRemotePosition}
      />
    );
  }
  if (!origin) return null;
  return (
    <Notice
      icon={Undo2}
      label={t('reader.notice.back')}
      top={top}
      onPress={() => {
        dispatch({ type: 'returned' });
        host.goTo(origin);
      }}
      onDismiss={() => dispatch({ type: 'dismissed' })}
    />
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  frame: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  notice: {
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    borderRadius: radii.round,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
  },
  label: { flexShrink: 1 },
}));
