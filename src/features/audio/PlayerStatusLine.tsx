import CircleCheck from 'lucide-react-native/icons/circle-check';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { formatDuration } from '../../domain/tracks';
import type { BookPlayer } from '../../playback/BookPlayer';
import { useSyncStatus } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { useDownload } from '../../transfers/hooks';

const SOURCE_ICONS = {
  downloaded: { icon: CircleCheck, color: 'success' },
  streaming: { icon: Cloud, color: 'textSecondary' },
  notDownloaded: { icon: CloudOff, color: 'warning' },
} as const;

/** Says where the audio comes from, and when the sleep timer stops it. */
export function PlayerStatusLine({ player }: { player: BookPlayer }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { track, sleepTimer } = useStore(player.store);
  const remoteSource = useSyncStatus().isConnected ? 'streaming' : 'notDownloaded';
  const source = useDownload(track.id).status === 'ready' ? 'downloaded' : remoteSource;

  const parts: string[] = [t(`audio.player.${source}`)];
  if (sleepTimer?.mode === 'endOfTrack') parts.push(t('audio.sleep.stopsAtEnd'));
  if (sleepTimer?.mode === 'duration') {
    parts.push(t('audio.sleep.stopsIn', { time: formatDuration(sleepTimer.remainingMs / 1000) }));
  }

  return (
    <View style={styles.line}>
      <Icon {...SOURCE_ICONS[source]} size="xs" />
      <Text variant="mono" color="textSecondary" style={styles.text}>
        {parts.join(' · ')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
}));
