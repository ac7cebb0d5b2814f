import { useId, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { Book } from '../../api/types';
import { getCoverDesign } from '../../domain/coverDesign';
import { coverPalettes } from '../../theme/coverPalette';
import { useTheme } from '../../theme/ThemeProvider';
import { useOwnerImageUri } from '../../transfers/hooks';

const BACKDROP_HEIGHT = 300;
const BLUR_RADIUS = 40;

/** The colours of the book's cover, fading into the background. */
export function BookBackdrop({ book }: { book: Book }): ReactElement {
  const gradientId = useId();
  const { colors } = useTheme();
  const uri = useOwnerImageUri('cover', book.id);
  const paletteStyle = { backgroundColor: getCoverDesign(book.title, coverPalettes).palette.top };

  return (
    <View style={styles.backdrop}>
      {uri === undefined ? (
        <View style={[StyleSheet.absoluteFill, paletteStyle]} />
      ) : (
        <Image source={{ uri }} blurRadius={BLUR_RADIUS} style={StyleSheet.absoluteFill} />
      )}
      <Svg width="100%" height={BACKDROP_HEIGHT} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.background} stopOpacity={0.56} />
            <Stop offset="1" stopColor={colors.background} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ backdrop: { height: BACKDROP_HEIGHT, overflow: 'hidden' } });
