import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MINI_PLAYER_HEIGHT } from '../features/audio/MiniPlayer';
import { useBookPlayer } from '../playback/hooks';
import { useMaxFooterHeight } from '../components/footerHeightStore';
import { dismissToast, useToastStore } from '../state/toastStore';
import { createStyles } from '../theme/createStyles';
import { sizes, spacing } from '../theme/tokens';
import { maxFontScales } from '../theme/typography';
import { Button } from '../components/Button';
import { FadeInView } from '../components/FadeInView';
import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { useAnnouncement } from '../components/useAnnouncement';

const TOAST_DURATION_MS = 3000;
const ACTION_TOAST_DURATION_MS = 6000;

/** Renders the toast of `toastStore` above the tab bar and the mini player, or a screen's footer. */
export function ToastHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);
  const miniPlayerOffset = useBookPlayer() ? MINI_PLAYER_HEIGHT + spacing.sm : 0;
  const footerHeight = useMaxFooterHeight();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const needsAttention = toast.onUndo !== undefined || toast.tone === 'error';
    const timer = setTimeout(
      dismissToast,
      needsAttention ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) {
    return null;
  }
  const isError = toast.tone === 'error';
  const tabBarOffset = insets.bottom + sizes.tabBar + miniPlayerOffset + spacing.xxl;
  const offsetStyle = { bottom: Math.max(tabBarOffset, footerHeight + spacing.md) };

  return (
    <View style={[styles.host, offsetStyle]}>
      <FadeInView role="status" style={styles.toast}>
        <Icon icon={isError ? CircleAlert : CircleCheck} color={isError ? 'error' : 'success'} />
        <Text
          variant="fieldLabel"
          maxFontSizeMultiplier={maxFontScales.title}
          style={styles.message}
        >
          {toast.message}
        </Text>
        {toast.onUndo && (
          <Button
            variant="link"
            size="small"
            label={t('common.undo')}
            onPress={() => {
              dismissToast();
              toast.onUndo?.();
            }}
          />
        )}
      </FadeInView>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, scheme }) => ({
  host: {
    position: 'absolute',
    left: sizes.gutter,
    right: sizes.gutter,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.group,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: scheme === 'dark' ? colors.track : colors.card,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  message: { flexShrink: 1, paddingVertical: spacing.md },
}));
