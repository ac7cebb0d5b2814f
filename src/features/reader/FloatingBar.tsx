import Slider from '@react-native-community/slider';
import type { LucideIcon } from 'lucide-react-native';
import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import List from 'lucide-react-native/icons/list';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { FadeInView } from '../../components/FadeInView';
import { Text } from '../../components/Text';
import type { ReaderSettings } from '../../domain/readerSettings';
import type { ReaderHost } from '../../epub/ReaderHost';
import type { ReaderLocation } from '../../epub/readerProtocol';
import { createStyles } from '../../theme/createStyles';
import type { ReaderTheme } from '../../theme/readerThemes';
import { useTheme } from '../../theme/ThemeProvider';
import { sizes, spacing } from '../../theme/tokens';
import { ReadingWithButton } from '../children/ReadingWithButton';
import { BarButton } from './BarButton';
import type { ReaderLayout } from './readerLayout';
import { useProgressText } from './useProgressText';

export type BarAction = 'close' | 'contents' | 'search' | 'settings' | 'readingWith';

interface FloatingBarProps extends Pick<ViewProps, 'onLayout'> {
  host: ReaderHost;
  bookId: string;
  location: ReaderLocation;
  /** The chapter's label, or the book's title where there is none. */
  title: string;
  settings: ReaderSettings;
  theme: ReaderTheme;
  layout: ReaderLayout;
  isRightToLeft: boolean;
  onAction: (action: BarAction) => void;
}

export function FloatingBar({
  host,
  bookId,
  location,
  title,
  settings,
  theme,
  layout,
  isRightToLeft,
  onAction,
  onLayout,
}: FloatingBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const progressText = useProgressText(location, 'short');
  const [draggedPercent, setDraggedPercent] = useState<number | null>(null);
  const { isSummaryInline } = layout;

  const frameStyle = { bottom: layout.barBottom, width: layout.barWidth };
  const surfaceStyle = {
    backgroundColor: theme.bar,
    borderColor: theme.border,
    opacity: settings.overlayOpacity,
  };
  const fontStyle = { fontSize: settings.barFontSize, lineHeight: layout.barLineHeight };
  const titleStyle = { ...fontStyle, color: theme.text };
  const progressStyle = { ...fontStyle, color: theme.textSecondary };

  function handleSlidingComplete(percentage: number): void {
    setDraggedPercent(null);
    host.goTo({ percentage });
  }

  // The member sets this text's size here, so the system font scale does not multiply it.
  const summary = (
    <View
      accessible
      accessibilityActions={[
        { name: 'next', label: t('reader.bar.nextPage') },
        { name: 'previous', label: t('reader.bar.previousPage') },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        host.turnPage(nativeEvent.actionName === 'previous' ? 'previous' : 'next')
      }
      style={isSummaryInline ? styles.inlineSummary : styles.stackedSummary}
    >
      <Text
        variant="label"
        isCentered
        numberOfLines={1}
        allowFontScaling={false}
        style={titleStyle}
      >
        {title}
      </Text>
      <Text
        testID="reader-progress"
        variant="mono"
        isCentered
        numberOfLines={1}
        allowFontScaling={false}
        style={progressStyle}
      >
        {draggedPercent === null ? progressText : t('reader.bar.goTo', { percent: draggedPercent })}
      </Text>
    </View>
  );

  function renderButton(action: Exclude<BarAction, 'readingWith'>, icon: LucideIcon): ReactElement {
    const label = t(`reader.bar.${action}`);
    return (
      <BarButton icon={icon} label={label} color={theme.text} onPress={() => onAction(action)} />
    );
  }

  return (
    <FadeInView testID="reader-bar" onLayout={onLayout} style={[styles.bar, frameStyle]}>
      <View
        testID="reader-bar-surface"
        style={[StyleSheet.absoluteFill, styles.surface, surfaceStyle]}
      />
      {!isSummaryInline && summary}
      <View style={styles.sliderRow}>
        <Slider
          accessibilityLabel={t('reader.bar.position')}
          tapToSeek
          inverted={isRightToLeft}
          maximumValue={100}
          step={1}
          value={location.percentage}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={theme.border}
          thumbTintColor={colors.accent}
          onValueChange={(percentage) => setDraggedPercent(Math.round(percentage))}
          onSlidingComplete={handleSlidingComplete}
          style={styles.slider}
        />
        <ReadingWithButton
          bookId={bookId}
          color={theme.text}
          onPress={() => onAction('readingWith')}
        />
      </View>
      <View style={styles.buttons}>
        {renderButton('close', ChevronLeft)}
        {renderButton('contents', List)}
        {isSummaryInline && summary}
        {renderButton('search', Search)}
        {renderButton('settings', ALargeSmall)}
      </View>
    </FadeInView>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
  },
  surface: {
    borderRadius: radii.card,
    borderWidth: sizes.border,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  sliderRow: {
    flexDirection: 'row',
    gap: spacing.sm,
    marginBottom: -spacing.sm,
    paddingHorizontal: spacing.md,
  },
  slider: { flex: 1, height: sizes.touchTarget },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  inlineSummary: { flex: 1 },
  stackedSummary: { marginBottom: -spacing.sm, paddingHorizontal: spacing.md, paddingTop: 10 },
}));
