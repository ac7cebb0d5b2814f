import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { BookCover } from '../books/BookCover';

const COLUMN_COUNT = 4;
const MIN_COVER_WIDTH = 104;

const TITLES = [
  ['Black Beauty', 'Little Women', '唐诗三百首', 'Kim'],
  ['Peter Pan', 'The Secret Garden', 'Heidi', 'Pinocchio'],
  ['The Wind in the Willows', '西游记', 'Treasure Island', 'Just So Stories'],
  ['The Jungle Book', 'Anne of Green Gables', '山海经', 'White Fang'],
];

/** Tilted columns of covers that fill their parent and fade into the background. */
export function CoverCollage(): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const coverWidth = Math.max(
    MIN_COVER_WIDTH,
    Math.round((useWindowDimensions().width * 1.16) / COLUMN_COUNT),
  );

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.collage]}>
      <View style={styles.columns}>
        {TITLES.map((titles, columnIndex) => (
          <View
            key={columnIndex}
            style={[styles.column, columnIndex % 2 === 1 && styles.staggered]}
          >
            {titles.map((title) => (
              <BookCover key={title} title={title} width={coverWidth} />
            ))}
          </View>
        ))}
      </View>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id="collageFade" x1="0" y1="0" x2="0" y2="1">
            {/* The top is veiled so that the status bar stays legible. */}
            <Stop offset="0" stopColor={colors.background} stopOpacity={0.85} />
            <Stop offset="0.2" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.55" stopColor={colors.background} stopOpacity={0} />
            <Stop offset="0.97" stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#collageFade)" />
      </Svg>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  collage: { alignItems: 'center', overflow: 'hidden' },
  columns: {
    flexDirection: 'row',
    gap: spacing.md,
    marginTop: -110,
    transform: [{ rotate: '-10deg' }],
  },
  column: { gap: spacing.md },
  staggered: { marginTop: 70 },
}));
