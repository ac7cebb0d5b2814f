import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durationsMs } from '../theme/tokens';

export function FadeInView({ style, ...viewProps }: ViewProps): ReactElement {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(1, { duration: durationsMs.fade }));
  }, [opacity]);

  return <Animated.View {...viewProps} style={[style, fadeStyle]} />;
}
