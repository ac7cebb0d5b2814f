import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import FileUp from 'lucide-react-native/icons/file-up';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';

interface OptionTileProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  isBusy?: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function OptionTile({
  icon,
  title,
  hint,
  isBusy,
  isDisabled,
  onPress,
}: OptionTileProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={hint}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={styles.tileIcon}>
        {isBusy ? (
          <ActivityIndicator aria-hidden color={colors.accentText} />
        ) : (
          <Icon icon={icon} size="lg" color="accentText" />
        )}
      </View>
      <Text variant="cardTitle">{title}</Text>
      <Text variant="small" color="textSecondary">
        {hint}
      </Text>
    </Touchable>
  );
}

interface AddOptionsProps {
  isReadingFiles: boolean;
  onScan: () => void;
  onAddByHand: () => void;
  onPickFiles: () => void;
}

/** The ways to add a book other than searching. */
export function AddOptions(props: AddOptionsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.options}>
      <Touchable
        aria-label={t('catalog.options.scan')}
        accessibilityHint={t('catalog.options.scanHint')}
        disabled={props.isReadingFiles}
        onPress={props.onScan}
        style={styles.scanCard}
      >
        <View style={styles.scanIcon}>
          <Icon icon={ScanBarcode} size="hero" color="onAccent" />
        </View>
        <View style={styles.scanTexts}>
          <Text variant="detailTitle" color="onAccent">
            {t('catalog.options.scan')}
          </Text>
          <Text variant="small" color="onAccent">
            {t('catalog.options.scanHint')}
          </Text>
        </View>
        <Icon icon={ChevronRight} color="onAccent" />
      </Touchable>
      <View style={styles.tiles}>
        <OptionTile
          icon={PencilLine}
          title={t('catalog.options.byHand')}
          hint={t('catalog.options.byHandHint')}
          isDisabled={props.isReadingFiles}
          onPress={props.onAddByHand}
        />
        <OptionTile
          icon={FileUp}
          title={t('catalog.options.fromFile')}
          hint={t('catalog.options.fromFileHint')}
          isBusy={props.isReadingFiles}
          isDisabled={props.isReadingFiles}
          onPress={props.onPickFiles}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  options: { gap: spacing.md, marginTop: spacing.sm },
  scanCard: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    borderRadius: radii.card,
    backgroundColor: colors.accent,
  },
  scanIcon: {
    padding: spacing.lg,
    borderRadius: radii.group,
    backgroundColor: colors.onAccentTrack,
  },
  scanTexts: { flex: 1, gap: spacing.xxs },
  tiles: { flexDirection: 'row', gap: spacing.md },
  tile: {
    flex: 1,
    gap: spacing.xxs,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tileIcon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.accentTonal,
  },
}));
