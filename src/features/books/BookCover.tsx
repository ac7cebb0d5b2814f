import { memo, useId, useState, type ReactElement } from 'react';
import { Image, StyleSheet, Text, View, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { getCoverDesign } from '../../domain/coverDesign';
import { coverColors, coverPalettes } from '../../theme/coverPalette';
import { radii, sizes } from '../../theme/tokens';
import { fonts } from '../../theme/typography';
import { useOwnerImageUri } from '../../transfers/hooks';
import { motifLayers } from './coverMotifs';

/** Height over width. */
export const COVER_HEIGHT_RATIO = 1.5;
/** A narrower cover is a thumbnail, with no title. */
const MIN_TITLED_WIDTH = 64;
const LONG_TITLE_LENGTH = 26;
const LONG_WORD_PATTERN = /[a-z]{11}/i;

interface BookCoverProps {
  title: string;
  /** Shows this book's cover image, if it has one. */
  bookId?: string;
  /** Shows this image in place of any other, such as a photo that is not saved yet. */
  imageUri?: string;
  width: number;
  /** From 0 to 100. Draws a strip on the bottom edge. */
  progress?: number;
  hasTitle?: boolean;
}

function CoverTitle({ title, width }: Pick<BookCoverProps, 'title' | 'width'>): ReactElement {
  const isLong = title.length > LONG_TITLE_LENGTH || LONG_WORD_PATTERN.test(title);
  const fontSize = width * (isLong ? 0.105 : 0.128);
  const scaledStyle = { margin: width * 0.095, fontSize, lineHeight: fontSize * 1.2 };
  return (
    <Text allowFontScaling={false} numberOfLines={4} style={[styles.title, scaledStyle]}>
      {title}
    </Text>
  );
}

function GeneratedCover({
  title,
  width,
  hasTitle = width >= MIN_TITLED_WIDTH,
}: Pick<BookCoverProps, 'title' | 'width' | 'hasTitle'>): ReactElement {
  const gradientId = useId();
  const { palette, motif } = getCoverDesign(title, coverPalettes);
  const height = width * COVER_HEIGHT_RATIO;
  return (
    <>
      <Svg width={width} height={height} viewBox="0 0 100 150" style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0.5" y2="1">
            <Stop offset="0" stopColor={palette.top} />
            <Stop offset="1" stopColor={palette.bottom} />
          </LinearGradient>
        </Defs>
        <Rect width={100} height={150} fill={`url(#${gradientId})`} />
        {motifLayers[motif].map(({ tone, path }, layerIndex) => (
          <Path key={layerIndex} d={path} fill={palette[tone]} />
        ))}
      </Svg>
      {hasTitle && <CoverTitle title={title} width={width} />}
    </>
  );
}

/**
 * The book's cover image, or a cover generated from the title. It is decorative, so show the title
 * beside it for screen readers.
 */
export const BookCover = memo(function BookCover({
  title,
  bookId,
  imageUri,
  width,
  progress,
  hasTitle,
}: BookCoverProps): ReactElement {
  const storedUri = useOwnerImageUri('cover', bookId);
  const [undecodableUri, setUndecodableUri] = useState<string>();
  const uri = imageUri ?? storedUri;
  const borderRadius = Math.min(radii.cover, width / 8);
  const shapeStyle = { width, height: width * COVER_HEIGHT_RATIO, borderRadius };
  const fillStyle: ViewStyle = { width: `${progress ?? 0}%` };

  return (
    <View aria-hidden style={[styles.cover, shapeStyle]}>
      {uri !== undefined && uri !== undecodableUri ? (
        <Image
          key={uri}
          source={{ uri }}
          fadeDuration={0}
          onError={() => setUndecodableUri(uri)}
          style={styles.image}
        />
      ) : (
        <GeneratedCover title={title} width={width} hasTitle={hasTitle} />
      )}
      {progress !== undefined && (
        <View style={styles.progressTrack}>
          <View style={[styles.progressFill, fillStyle]} />
        </View>
      )}
      <View style={[styles.border, shapeStyle]} />
    </View>
  );
});

const styles = StyleSheet.create({
  cover: { overflow: 'hidden' },
  image: { width: '100%', height: '100%', backgroundColor: coverColors.progressTrack },
  title: { fontFamily: fonts.display, color: coverColors.title },
  border: { position: 'absolute', borderWidth: sizes.border, borderColor: coverColors.border },
  progressTrack: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 4,
    backgroundColor: coverColors.progressTrack,
  },
  progressFill: { height: '100%', backgroundColor: coverColors.progressFill },
});
