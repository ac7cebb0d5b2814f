import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '../theme/createStyles';

interface ProgressBarProps {
  /** From 0 to 100. */
  percent: number;
  /** The accessible name. Without one, screen readers skip the bar. */
  label?: string;
  fillColor?: string;
  /** Overrides the track's height, radius or colour. */
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ percent, label, fillColor, style }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const clampedPercent = Math.round(Math.min(100, Math.max(0, percent)));
  const widthStyle: ViewStyle = { width: `${clampedPercent}%` };
  const colorStyle = fillColor !== undefined && { backgroundColor: fillColor };

  return (
    <View
      role="progressbar"
      accessible={label !== undefined}
      aria-hidden={label === undefined}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={clampedPercent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, widthStyle, colorStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  track: {
    height: 4,
    overflow: 'hidden',
    borderRadius: radii.round,
    backgroundColor: colors.track,
  },
  fill: { height: '100%', borderRadius: radii.round, backgroundColor: colors.accent },
}));
