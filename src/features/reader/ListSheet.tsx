import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import type { SheetControlProps } from '../../components/Sheet';
import { SheetModal } from '../../components/SheetModal';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/createStyles';
import { maxFontScales } from '../../theme/typography';

const BODY_HEIGHT_RATIO = 0.7;

interface ListSheetProps extends SheetControlProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

/** A tall sheet for a virtualized list, which `Sheet` would put inside its own scroll view. */
export function ListSheet({
  isOpen,
  onClose,
  onClosed,
  title,
  subtitle,
  children,
}: ListSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const heightStyle = { height: useWindowDimensions().height * BODY_HEIGHT_RATIO };

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="detailTitle" maxFontSizeMultiplier={maxFontScales.fixed}>
          {title}
        </Text>
        <Text variant="small" color="textSecondary" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
    </View>
  );

  return (
    <SheetModal
      isOpen={isOpen}
      label={title}
      header={header}
      onRequestClose={onClose}
      onClosed={onClosed}
    >
      <View style={[styles.body, heightStyle]}>{children}</View>
    </SheetModal>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1, gap: spacing.xxs },
  body: { flexShrink: 1 },
}));
