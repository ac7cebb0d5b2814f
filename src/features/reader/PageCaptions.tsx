import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ReaderLocation } from '../../epub/readerProtocol';
import { createStyles } from '../../theme/createStyles';
import { sizes } from '../../theme/tokens';
import { maxFontScales } from '../../theme/typography';
import { CAPTION_HEIGHT } from './readerLayout';
import { useProgressText } from './useProgressText';

interface ChapterCaptionProps {
  title: string;
  color: string;
  top: number;
}

export function ChapterCaption({ title, color, top }: ChapterCaptionProps): ReactElement {
  const styles = useStyles();
  const frameStyle = { top };
  const colorStyle = { color };
  return (
    <View style={[styles.caption, styles.header, frameStyle]}>
      <Text
        testID="reader-chapter"
        variant="caption"
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.fixed}
        style={colorStyle}
      >
        {title}
      </Text>
    </View>
  );
}

interface ProgressCaptionProps {
  location: ReaderLocation;
  color: string;
  bottom: number;
  onPress: () => void;
}

/** Stands in for the hidden bar, and brings it back. */
export function ProgressCaption({
  location,
  color,
  bottom,
  onPress,
}: ProgressCaptionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const progressText = useProgressText(location, 'chapter');
  const frameStyle = { bottom: bottom - (sizes.touchTarget - CAPTION_HEIGHT) };
  const colorStyle = { color };
  return (
    <Touchable
      aria-label={t('reader.bar.show')}
      onPress={onPress}
      style={[styles.caption, styles.footer, frameStyle]}
    >
      <Text
        variant="mono"
        isCentered
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScales.fixed}
        style={colorStyle}
      >
        {progressText}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  caption: {
    position: 'absolute',
    left: spacing.xxl,
    right: spacing.xxl,
    justifyContent: 'center',
  },
  header: { height: CAPTION_HEIGHT, pointerEvents: 'none' },
  footer: { height: sizes.touchTarget },
}));
