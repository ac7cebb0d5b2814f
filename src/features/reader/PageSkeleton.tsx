import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../../theme/createStyles';
import type { ReaderTheme } from '../../theme/readerThemes';
import { BarButton } from './BarButton';

const LINES_PER_PARAGRAPH = 5;
const LINE_INDEXES = Array.from({ length: 3 * LINES_PER_PARAGRAPH }, (_, index) => index);

/** Lines in the page's colours, shown until the first page is laid out. */
export function PageSkeleton({ theme }: { theme: ReaderTheme }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const pageStyle = { backgroundColor: theme.page, paddingTop: useSafeAreaInsets().top };
  const lineStyle = { backgroundColor: theme.border };

  return (
    <View style={[StyleSheet.absoluteFill, styles.page, pageStyle]}>
      <BarButton
        icon={ChevronLeft}
        label={t('common.back')}
        color={theme.text}
        onPress={() => navigation.goBack()}
      />
      <View accessible aria-busy aria-label={t('common.loading')} style={styles.lines}>
        {LINE_INDEXES.map((index) => (
          <View
            key={index}
            style={[
              styles.line,
              lineStyle,
              (index + 1) % LINES_PER_PARAGRAPH === 0 && styles.lastLine,
            ]}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ opacities, radii, spacing }) => ({
  page: { paddingHorizontal: spacing.sm },
  lines: { gap: spacing.lg, padding: spacing.lg, opacity: opacities.disabled },
  line: { height: 13, borderRadius: radii.round },
  lastLine: { width: '55%', marginBottom: spacing.md },
}));
