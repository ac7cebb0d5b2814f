import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import {
  clampReaderSettings,
  SETTING_RANGES,
  type NumericSettingName,
  type ReaderSettings,
} from '../../domain/readerSettings';
import { createStyles } from '../../theme/createStyles';
import { maxFontScales } from '../../theme/typography';
import type { ChangeSettings } from './useReaderAppearance';

const formatPixels = (value: number): string => `${value} px`;
const formatRatio = (value: number): string => `${Math.round(value * 100)}%`;

const VALUE_FORMATTERS: Record<NumericSettingName, (value: number) => string> = {
  padTop: formatPixels,
  padBottom: formatPixels,
  barOffset: formatPixels,
  overlayOpacity: formatRatio,
  barFontSize: (value) => `${value} pt`,
  fontScale: formatRatio,
  lineSpacing: (value) => value.toFixed(1),
};

interface SettingStepperProps {
  name: NumericSettingName;
  settings: ReaderSettings;
  onChange: ChangeSettings;
}

export function SettingStepper({ name, settings, onChange }: SettingStepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { min, max, step } = SETTING_RANGES[name];
  const formatValue = VALUE_FORMATTERS[name];
  const label = t(`reader.settings.names.${name}`);
  const value = settings[name];

  function changeBy(difference: number): void {
    const nextValue = clampReaderSettings({ [name]: value + difference })[name];
    onChange({ [name]: nextValue });
    AccessibilityInfo.announceForAccessibility(formatValue(nextValue));
  }

  return (
    <View role="group" aria-label={label} style={styles.row}>
      <Text variant="rowTitle" maxFontSizeMultiplier={maxFontScales.title} style={styles.label}>
        {label}
      </Text>
      <IconButton
        icon={Minus}
        label={t('reader.settings.decrease', { setting: label })}
        isDisabled={value <= min}
        onPress={() => changeBy(-step)}
      />
      <Text
        variant="mono"
        isCentered
        maxFontSizeMultiplier={maxFontScales.fixed}
        style={styles.value}
      >
        {formatValue(value)}
      </Text>
      <IconButton
        icon={Plus}
        label={t('reader.settings.increase', { setting: label })}
        isDisabled={value >= max}
        onPress={() => changeBy(step)}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1, paddingLeft: spacing.xs },
  value: { minWidth: 56, fontSize: 13 },
}));
