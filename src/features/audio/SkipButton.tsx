import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SKIP_INTERVAL_SECONDS } from '../../device/audioPlayer';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';

interface SkipButtonProps {
  direction: 'skipBackward' | 'skipForward';
  onSkip: (offsetSeconds: number) => void;
}

export function SkipButton({ direction, onSkip }: SkipButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isForward = direction === 'skipForward';
  const Glyph = isForward ? RotateCw : RotateCcw;

  return (
    <Touchable
      aria-label={t(`audio.player.${direction}`, { seconds: SKIP_INTERVAL_SECONDS })}
      onPress={() => onSkip(isForward ? SKIP_INTERVAL_SECONDS : -SKIP_INTERVAL_SECONDS)}
      style={styles.button}
    >
      <Glyph size={42} strokeWidth={1.4} color={colors.text} />
      <Text variant="pill" allowFontScaling={false} style={styles.seconds}>
        {SKIP_INTERVAL_SECONDS}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(() => ({
  button: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center' },
  seconds: { position: 'absolute' },
}));
