import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import type { BookPlayer } from '../../playback/BookPlayer';
import { createStyles } from '../../theme/createStyles';
import { PlayButton } from './PlayButton';
import { PositionSlider } from './PositionSlider';
import { SkipButton } from './SkipButton';
import { SleepTimerButton } from './SleepTimerButton';
import { SpeedButton } from './SpeedButton';
import { useTimeLeftText } from './useTimeLeftText';

export function PlayerControls({ player }: { player: BookPlayer }): ReactElement {
  const styles = useStyles();
  const playback = useStore(player.store);
  const timeLeftText = useTimeLeftText(playback);
  const skipBy = (offsetSeconds: number): void => player.skipBy(offsetSeconds);

  return (
    <View style={styles.controls}>
      <PositionSlider
        key={playback.track.id}
        seconds={playback.seconds}
        durationSeconds={playback.track.duration_seconds}
        caption={timeLeftText}
        onSeek={(seconds) => player.seekTo(seconds)}
      />
      <View style={styles.buttons}>
        <SpeedButton player={player} />
        <SkipButton direction="skipBackward" onSkip={skipBy} />
        <PlayButton
          size="large"
          status={playback.status}
          onPlay={() => player.play()}
          onPause={() => player.pause()}
        />
        <SkipButton direction="skipForward" onSkip={skipBy} />
        <SleepTimerButton player={player} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  controls: { gap: spacing.xl },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
