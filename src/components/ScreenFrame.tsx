import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollViewProps,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';
import { LargeTitle } from './LargeTitle';
import { ScreenFooter } from './ScreenFooter';
import { TopBar } from './TopBar';
import { useSidePadding } from './useSidePadding';

const TITLE_COLLAPSE_OFFSET = 72;
const BAR_SURFACE_OFFSET = 8;

export interface ScreenFrameProps {
  title: string;
  /**
   * `large` scrolls away and moves into the top bar; `bar` is always in the top bar; `custom` is
   * drawn by the screen, and appears in the top bar after scrolling.
   */
  titleMode?: 'large' | 'bar' | 'custom';
  eyebrow?: string;
  subtitle?: string;
  /** A sentence below the large title. */
  introduction?: string;
  /** Round buttons, opposite the title. */
  actions?: ReactNode;
  /** Drawn behind the content from the top edge of the window. It does not scroll. */
  backdrop?: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  /** Lets a grid use more of a tablet's width. */
  isWide?: boolean;
  onBack?: () => void;
  /** Enables pull to refresh. The indicator shows until the promise settles. */
  onRefresh?: () => Promise<unknown>;
}

export interface ScrollLayout {
  largeTitle: ReactElement | null;
  contentPadding: ViewStyle;
  scrollProps: Pick<
    ScrollViewProps,
    'onScroll' | 'scrollEventThrottle' | 'refreshControl' | 'keyboardShouldPersistTaps'
  >;
}

/** Owns a screen's insets, bars and keyboard avoidance. `children` renders the scrolling view. */
export function ScreenFrame({
  title,
  titleMode = 'large',
  eyebrow,
  subtitle,
  introduction,
  actions,
  backdrop,
  footer,
  isWide,
  onBack,
  onRefresh,
  children,
}: ScreenFrameProps & { children: (layout: ScrollLayout) => ReactNode }): ReactElement {
  const styles = useStyles();
  const { colors, sizes, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const sidePadding = useSidePadding(isWide);
  const bottomInset = useContext(BottomTabBarHeightContext) ?? insets.bottom;
  const [isScrolled, setIsScrolled] = useState(false);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const hasFixedBar = onBack !== undefined || titleMode === 'bar';

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    const offset = event.nativeEvent.contentOffset.y;
    setIsScrolled(offset > BAR_SURFACE_OFFSET);
    setIsCollapsed(offset > TITLE_COLLAPSE_OFFSET);
  }

  function handleRefresh(): void {
    setIsRefreshing(true);
    void onRefresh?.().finally(() => setIsRefreshing(false));
  }

  const layout: ScrollLayout = {
    largeTitle:
      titleMode === 'large' ? (
        <LargeTitle
          title={title}
          eyebrow={eyebrow}
          subtitle={subtitle}
          introduction={introduction}
          actions={hasFixedBar ? undefined : actions}
          isCovered={isCollapsed}
        />
      ) : null,
    contentPadding: {
      paddingHorizontal: sidePadding,
      paddingTop: hasFixedBar ? spacing.sm : spacing.lg,
      paddingBottom: spacing.xxl + (footer ? 0 : bottomInset),
    },
    scrollProps: {
      onScroll: handleScroll,
      scrollEventThrottle: 32,
      keyboardShouldPersistTaps: 'handled',
      refreshControl: onRefresh && (
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={handleRefresh}
          tintColor={colors.textSecondary}
          colors={[colors.accent]}
          progressBackgroundColor={colors.card}
        />
      ),
    },
  };
  const topInsetStyle = { marginTop: insets.top + (hasFixedBar ? sizes.topBar : 0) };
  const footerPadding = Math.max(bottomInset, spacing.lg);
  const footerInsetStyle = {
    paddingHorizontal: sidePadding,
    paddingBottom: footerPadding,
  };

  // The keyboard covers the home indicator, so the footer needs no inset above it.
  const keyboardOffset = footer ? spacing.md - footerPadding : 0;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset}
      style={styles.screen}
    >
      {backdrop && !isCollapsed && (
        <View aria-hidden style={styles.backdrop}>
          {backdrop}
        </View>
      )}
      {(hasFixedBar || isCollapsed) && (
        <TopBar
          title={titleMode === 'bar' || isCollapsed ? title : undefined}
          isOpaque={isScrolled}
          sidePadding={sidePadding}
          actions={actions}
          onBack={onBack}
        />
      )}
      <View style={[styles.body, topInsetStyle]}>{children(layout)}</View>
      {footer && <ScreenFooter insetStyle={footerInsetStyle}>{footer}</ScreenFooter>}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  body: { flex: 1 },
}));
