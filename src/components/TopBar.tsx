import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme/createStyles';
import { sizes } from '../theme/tokens';
import { maxFontScales } from '../theme/typography';
import { FadeInView } from './FadeInView';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface TopBarProps {
  title: string | undefined;
  isOpaque: boolean;
  sidePadding: number;
  actions?: ReactNode;
  onBack?: () => void;
}

/** The compact bar that floats over the top of a screen. */
export function TopBar({
  title,
  isOpaque,
  sidePadding,
  actions,
  onBack,
}: TopBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    height: insets.top + sizes.topBar,
    paddingTop: insets.top,
    paddingHorizontal: sidePadding,
  };

  return (
    <View style={[styles.bar, insetStyle]}>
      {isOpaque && <FadeInView style={[StyleSheet.absoluteFill, styles.surface]} />}
      {onBack && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />}
      <View style={styles.title}>
        {title !== undefined && (
          <Text
            role="heading"
            variant="barTitle"
            isCentered={onBack !== undefined}
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.fixed}
          >
            {title}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  surface: {
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  title: { flex: 1 },
  // As wide as the back button when empty, which keeps the title centred.
  actions: {
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
}));
