import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { FadeInView } from '../../components/FadeInView';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { getReadingState } from '../../domain/readingState';
import { formatDuration } from '../../domain/tracks';
import type { BookPlayer } from '../../playback/BookPlayer';
import { useSnapshot, useSyncStatus } from '../../sync/hooks';
import type { ColorName } from '../../theme/colors';
import { createStyles } from '../../theme/createStyles';

interface NoticeProps {
  icon: LucideIcon;
  color: ColorName;
  message: string;
  /** The first is the main one. */
  actions?: { label: string; onPress: () => unknown }[];
}

function Notice({ icon, color, message, actions = [] }: NoticeProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <FadeInView style={styles.notice}>
      <View style={styles.row}>
        <Icon icon={icon} color={color} />
        <Text role="status" variant="small" style={styles.fill}>
          {message}
        </Text>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              {...action}
              variant={index === 0 ? 'accent' : 'raised'}
              size="small"
              style={styles.action}
            />
          ))}
        </View>
      )}
    </FadeInView>
  );
}

/** Shows the most urgent of: a failure, another device's position, and the end of the playlist. */
export function PlayerNotice({ player }: { player: BookPlayer }): ReactElement | null {
  const { t } = useTranslation();
  const { tables } = useSnapshot();
  const { isConnected } = useSyncStatus();
  const { memberId, bookId, track, status, failure, remotePosition, hasSaveFailed } = useStore(
    player.store,
  );

  if (failure) {
    const isOffline = failure === 'unreachable' && !isConnected;
    return (
      <Notice
        icon={CircleAlert}
        color={isOffline ? 'warning' : 'error'}
        message={t(`audio.failure.${isOffline ? 'offline' : failure}`)}
        actions={[{ label: t('common.retry'), onPress: () => player.play() }]}
      />
    );
  }
  if (hasSaveFailed) {
    return <Notice icon={CircleAlert} color="error" message={t('audio.player.saveFailed')} />;
  }
  if (remotePosition) {
    return (
      <Notice
        icon={MonitorSmartphone}
        color="accentText"
        message={t('audio.player.remotePosition', {
          time: formatDuration(remotePosition.seconds),
          title: remotePosition.track.title,
        })}
        actions={[
          { label: t('audio.player.goThere'), onPress: () => player.acceptRemotePosition() },
          { label: t('audio.player.stayHere'), onPress: () => player.dismissRemotePosition() },
        ]}
      />
    );
  }
  if (status !== 'ended') return null;

  const isAudiobook = track.kind === 'audio';
  if (isAudiobook && getReadingState(tables, memberId, bookId).status === 'finished') {
    return <Notice icon={CircleCheck} color="success" message={t('audio.player.finished')} />;
  }
  const finishAction = {
    label: t('audio.player.markFinished'),
    onPress: () => player.finishBook(),
  };
  return (
    <Notice
      icon={CircleCheck}
      color="accentText"
      message={t(`audio.player.ended.${track.kind}`)}
      actions={isAudiobook ? [finishAction] : []}
    />
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  notice: {
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.group,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, paddingHorizontal: spacing.md },
}));
