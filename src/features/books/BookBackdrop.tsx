import { useId, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { getCoverDesign } from '../../domain/coverDesign';
import { coverPalettes } from '../../theme/coverPalette';

const BACKDROP_HEIGHT = 300;

/** The colour of the book's cover, fading into the background. */
export function BookBackdrop({ title }: { title: string }): ReactElement {
  const gradientId = useId();
  const { palette } = getCoverDesign(title, coverPalettes);
  return (
    <Svg width="100%" height={BACKDROP_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={palette.top} stopOpacity={0.48} />
          <Stop offset="1" stopColor={palette.top} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}
