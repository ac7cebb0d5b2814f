import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Library from 'lucide-react-native/icons/library';
import Sprout from 'lucide-react-native/icons/sprout';
import UserRound from 'lucide-react-native/icons/user-round';
import { useContext, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { MiniPlayer } from '../features/audio/MiniPlayer';
import { useBookPlayer } from '../playback/hooks';
import { createStyles } from '../theme/createStyles';
import { spacing } from '../theme/tokens';
import { maxFontScales } from '../theme/typography';
import type { TabParamList } from './routes';

const tabIcons: Record<keyof TabParamList, LucideIcon> = {
  Bookshelf: Library,
  Growth: Sprout,
  Profile: UserRound,
};

/** Overlays the screens, which clear it and the mini player through `BottomTabBarHeightContext`. */
export function TabBar(props: BottomTabBarProps): ReactElement {
  const styles = useOverlayStyles();
  const player = useBookPlayer();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={styles.overlay}
    >
      {player && (
        <View style={styles.miniPlayer}>
          <MiniPlayer player={player} />
        </View>
      )}
      <TabList {...props} />
    </View>
  );
}

function TabList({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const isAndroid = Platform.OS === 'android';
  const capsuleStyles = useCapsuleStyles();
  const materialStyles = useMaterialStyles();
  const styles = isAndroid ? materialStyles : capsuleStyles;
  const insetStyle = {
    paddingBottom: isAndroid ? insets.bottom : Math.max(insets.bottom - spacing.sm, spacing.lg),
  };

  return (
    <View style={[styles.dock, insetStyle]}>
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'accentText' : 'textSecondary';

          function selectTab(): void {
            const event = navigation.emit({
              type: 'tabPress',
              target: route.key,
              canPreventDefault: true,
            });
            if (!isSelected && !event.defaultPrevented) {
              navigation.navigate(route.name);
            }
          }

          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={selectTab}
              style={[styles.tab, isSelected && !isAndroid && styles.selected]}
            >
              <View style={[styles.indicator, isSelected && isAndroid && styles.selected]}>
                <Icon icon={tabIcons[route.name as keyof TabParamList]} size="xl" color={color} />
              </View>
              <Text
                variant={isAndroid ? 'label' : 'tabLabel'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={maxFontScales.fixed}
              >
                {descriptors[route.key]?.options.title}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useOverlayStyles = createStyles(() => ({
  overlay: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
  miniPlayer: {
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
}));

const useCapsuleStyles = createStyles(({ colors, radii, sizes }) => ({
  dock: {
    alignItems: 'center',
    paddingHorizontal: sizes.gutter,
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 302,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.round,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.tile,
    boxShadow: `0 10px 28px ${colors.shadow}`,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    borderRadius: radii.round,
  },
  indicator: { alignItems: 'center' },
  selected: { backgroundColor: colors.track },
}));

const useMaterialStyles = createStyles(({ colors, radii, sizes }) => ({
  dock: {
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  bar: { flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  // Without `overflow`, Android drops the radius when the background is added after mounting.
  indicator: {
    width: 64,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.group,
  },
  selected: { backgroundColor: colors.accentTonal },
}));
