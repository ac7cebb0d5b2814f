import type { ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../theme/ThemeProvider';

/** The shapes of `assets/brand/logo.svg`. */
export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 96 96">
      <Rect width={96} height={96} rx={22} fill={colors.accent} />
      <G fill={colors.onAccent}>
        <Path d="M46.5 62.5C40 55.5 31 53 22 53.5Q20 53.6 20 55.5V69Q20 71 22 70.9C31 70.5 40 72.5 46.5 78Z" />
        <Path d="M49.5 62.5C56 55.5 65 53 74 53.5Q76 53.6 76 55.5V69Q76 71 74 70.9C65 70.5 56 72.5 49.5 78Z" />
        <Path d="M46.4 53.5C39.5 50.5 35.5 45 35.5 38.5C35.5 27.5 46 22.5 56 17C57.5 24 61.5 30 61.5 38.5C61.5 46 56.5 51.5 49.3 53.7C48.6 46 49.3 38.5 51.8 31C47.5 38 46 45.5 46.4 53.5Z" />
      </G>
    </Svg>
  );
}
