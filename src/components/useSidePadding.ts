import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '../theme/tokens';

/** Returns the horizontal padding that centres a screen's content and clears the side insets. */
export function useSidePadding(isWide = false): number {
  const { width } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const maxWidth = isWide ? sizes.maxWideContentWidth : sizes.maxContentWidth;
  return Math.max(sizes.gutter + Math.max(left, right), (width - maxWidth) / 2);
}

/** Returns the width of the content of a `Screen` with the same `isWide`. */
export function useContentWidth(isWide = false): number {
  return useWindowDimensions().width - 2 * useSidePadding(isWide);
}
