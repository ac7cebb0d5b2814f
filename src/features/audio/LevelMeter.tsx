import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LEVEL_COUNT } from '../../playback/NarrationRecorder';
import { createStyles } from '../../theme/createStyles';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 64;

interface LevelMeterProps {
  /** From 0 to 1, oldest first. */
  levels: readonly number[];
  isActive: boolean;
}

/** The recent loudness as bars, the latest on the right. */
export function LevelMeter({ levels, isActive }: LevelMeterProps): ReactElement {
  const styles = useStyles();
  const barStyles = Array.from({ length: LEVEL_COUNT }, (_item, index) => {
    const level = levels[index - LEVEL_COUNT + levels.length] ?? 0;
    return { height: MIN_BAR_HEIGHT + level * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT) };
  });

  return (
    <View aria-hidden style={styles.meter}>
      {barStyles.map((barStyle, index) => (
        <View key={index} style={[styles.bar, isActive && styles.active, barStyle]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  meter: {
    width: '100%',
    maxWidth: 320,
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: { width: 4, borderRadius: radii.round, backgroundColor: colors.border },
  active: { backgroundColor: colors.accent },
}));
