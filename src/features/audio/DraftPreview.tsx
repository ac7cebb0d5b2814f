import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '../../components/Card';
import { InlineAlert } from '../../components/InlineAlert';
import { Text } from '../../components/Text';
import { DraftPlayer } from '../../playback/DraftPlayer';
import { usePlaybackService } from '../../playback/hooks';
import { useDevice } from '../../state/appServices';
import { createStyles } from '../../theme/createStyles';
import { PlayButton } from './PlayButton';
import { PositionSlider } from './PositionSlider';

interface DraftPreviewProps {
  path: string;
  bookTitle: string;
  durationSeconds: number;
}

export function DraftPreview({
  path,
  bookTitle,
  durationSeconds,
}: DraftPreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { audioPlayer } = useDevice();
  const playback = usePlaybackService();
  const [player] = useState(
    () => new DraftPlayer({ audioPlayer, playback, path, title: bookTitle }),
  );
  const { status, seconds } = useStore(player.store);
  useEffect(() => player.connect(), [player]);

  return (
    <Card>
      <Text variant="caption" color="textSecondary">
        {t('audio.recorder.listenBack')}
      </Text>
      <View style={styles.controls}>
        <PlayButton
          size="small"
          status={status}
          onPlay={() => player.play()}
          onPause={() => player.pause()}
        />
        <View style={styles.slider}>
          <PositionSlider
            seconds={seconds}
            durationSeconds={durationSeconds}
            onSeek={(targetSeconds) => player.seekTo(targetSeconds)}
          />
        </View>
      </View>
      {status === 'failed' && <InlineAlert message={t('audio.recorder.previewFailed')} />}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  controls: { flexDirection: 'row', gap: spacing.md },
  slider: { flex: 1 },
}));
