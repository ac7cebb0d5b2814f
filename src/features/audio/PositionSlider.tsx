import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { formatDuration } from '../../domain/tracks';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { maxFontScales } from '../../theme/typography';

interface PositionSliderProps {
  seconds: number;
  durationSeconds: number;
  /** Shown between the elapsed and the remaining time. */
  caption?: string;
  onSeek: (seconds: number) => void;
}

export function PositionSlider({
  seconds,
  durationSeconds,
  caption,
  onSeek,
}: PositionSliderProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  // The slider keeps `startSeconds` during a drag, or each progress event would move its thumb.
  const [drag, setDrag] = useState<{ startSeconds: number; seconds: number } | null>(null);
  const shownSeconds = Math.min(Math.floor(drag?.seconds ?? seconds), durationSeconds);
  const labelProps = {
    variant: 'mono',
    color: 'textSecondary',
    maxFontSizeMultiplier: maxFontScales.fixed,
  } as const;

  return (
    <View>
      <Slider
        aria-label={t('audio.player.position')}
        aria-valuetext={formatDuration(shownSeconds)}
        tapToSeek
        maximumValue={Math.max(durationSeconds, 1)}
        value={drag?.startSeconds ?? seconds}
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={scheme === 'dark' ? colors.onAccent : colors.accent}
        onSlidingStart={() => setDrag({ startSeconds: seconds, seconds })}
        onValueChange={(value) => setDrag((current) => current && { ...current, seconds: value })}
        onSlidingComplete={(value) => {
          onSeek(value);
          setDrag(null);
        }}
        style={styles.slider}
      />
      <View style={styles.labels}>
        <Text {...labelProps} testID="elapsed-time">
          {formatDuration(shownSeconds)}
        </Text>
        <Text {...labelProps} isCentered numberOfLines={1} style={styles.caption}>
          {caption}
        </Text>
        <Text {...labelProps}>−{formatDuration(durationSeconds - shownSeconds)}</Text>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  slider: { height: sizes.touchTarget },
  labels: { flexDirection: 'row', gap: spacing.sm, marginTop: -spacing.sm, pointerEvents: 'none' },
  caption: { flex: 1 },
}));
