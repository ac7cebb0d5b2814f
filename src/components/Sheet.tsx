import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { maxFontScales } from '../theme/typography';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { SheetModal } from './SheetModal';
import { Text } from './Text';

export interface SheetControlProps {
  isOpen: boolean;
  /** Must set `isOpen` to false. */
  onClose: () => void;
  /** Called once the sheet has left the screen. iOS drops a modal that is presented earlier. */
  onClosed?: () => void;
}

interface SheetProps extends SheetControlProps {
  title: string;
  subtitle?: string;
  /** Makes the sheet ask before it is dismissed. */
  hasUnsavedChanges?: boolean;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  isOpen,
  onClose,
  onClosed,
  title,
  subtitle,
  hasUnsavedChanges = false,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    if (hasUnsavedChanges) {
      Keyboard.dismiss();
      setIsConfirmingDiscard(!isConfirmingDiscard);
    } else {
      onClose();
    }
  }

  function handleClosed(): void {
    setIsConfirmingDiscard(false);
    onClosed?.();
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text
          role="heading"
          variant="detailTitle"
          numberOfLines={3}
          maxFontSizeMultiplier={maxFontScales.fixed}
        >
          {isConfirmingDiscard ? t('common.discard.title') : title}
        </Text>
        {subtitle !== undefined && !isConfirmingDiscard && (
          <Text variant="small" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton icon={X} label={t('common.close')} onPress={requestClose} />
    </View>
  );

  return (
    <SheetModal
      isOpen={isOpen}
      label={title}
      header={header}
      onRequestClose={requestClose}
      onClosed={handleClosed}
    >
      {/* Hidden rather than unmounted, so that "Keep editing" finds the typed text. */}
      <View style={[styles.body, isConfirmingDiscard && styles.hidden]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
      {isConfirmingDiscard && (
        <>
          <View style={styles.content}>
            <Text color="textSecondary">{t('common.discard.message')}</Text>
          </View>
          <View style={styles.footer}>
            <Button variant="destructive" label={t('common.discard.confirm')} onPress={onClose} />
            <Button
              variant="raised"
              label={t('common.discard.cancel')}
              onPress={() => setIsConfirmingDiscard(false)}
            />
          </View>
        </>
      )}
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
  hidden: { display: 'none' },
  content: { gap: spacing.lg, paddingHorizontal: sizes.gutter, paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingTop: spacing.md },
}));
