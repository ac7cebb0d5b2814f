import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';

const SIZE = 76;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 9;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

export interface RingSegment {
  /** From 0 to 1. */
  fraction: number;
  color: string;
}

interface RingProps {
  /** Drawn clockwise from the top. A single segment has round ends. */
  segments: RingSegment[];
  children: ReactNode;
}

/** Hidden from screen readers: the text beside it gives the same figures. */
export function Ring({ segments, children }: RingProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const circleProps = {
    cx: CENTER,
    cy: CENTER,
    r: RADIUS,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };

  function getStartDegrees(segmentIndex: number): number {
    const earlierSegments = segments.slice(0, segmentIndex);
    return earlierSegments.reduce((degrees, { fraction }) => degrees + fraction * 360, -90);
  }

  return (
    <View aria-hidden style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={colors.track} />
        {segments.map(
          ({ fraction, color }, segmentIndex) =>
            fraction > 0 && (
              <Circle
                key={color}
                {...circleProps}
                stroke={color}
                strokeLinecap={segments.length === 1 ? 'round' : 'butt'}
                strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
                transform={`rotate(${getStartDegrees(segmentIndex)} ${CENTER} ${CENTER})`}
              />
            ),
        )}
      </Svg>
      {children}
    </View>
  );
}

const useStyles = createStyles(() => ({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
}));
