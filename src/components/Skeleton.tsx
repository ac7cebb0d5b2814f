import { useEffect, type ReactElement } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStyles } from '../theme/createStyles';
import { durationsMs, opacities, radii } from '../theme/tokens';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

/** A pulsing block in the shape of loading content. Reanimated stops it under reduce motion. */
export function Skeleton({
  width = '100%',
  height,
  radius = radii.cover,
}: SkeletonProps): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const shapeStyle = { width, height, borderRadius: radius };

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(opacities.disabled, { duration: durationsMs.pulse }), -1, true),
    );
  }, [opacity]);

  return <Animated.View aria-hidden style={[styles.block, shapeStyle, pulseStyle]} />;
}

const useStyles = createStyles(({ colors }) => ({
  block: { backgroundColor: colors.track },
}));
