import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Touchable } from '../../components/Touchable';
import type { PlaybackStatus } from '../../playback/types';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';

const GLYPH_SIZES = { small: 18, large: 30 } as const;

interface PlayButtonProps {
  status: PlaybackStatus;
  size: keyof typeof GLYPH_SIZES;
  onPlay: () => void;
  onPause: () => void;
}

export function PlayButton({ status, size, onPlay, onPause }: PlayButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isLoading = status === 'loading';
  const isActive = isLoading || status === 'playing';
  const Glyph = isActive ? Pause : Play;

  return (
    <Touchable
      aria-label={t(isActive ? 'audio.player.pause' : 'audio.player.play')}
      aria-busy={isLoading}
      onPress={isActive ? onPause : onPlay}
      style={[styles.button, styles[size]]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors.onAccent} />
      ) : (
        <Glyph size={GLYPH_SIZES[size]} color={colors.onAccent} fill={colors.onAccent} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
  small: { width: sizes.touchTarget, height: sizes.touchTarget },
  large: { width: 76, height: 76 },
}));
