import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { READER_THEME_NAMES, type ReaderThemeName } from '../../domain/readerSettings';
import { createStyles } from '../../theme/createStyles';
import { readerThemes } from '../../theme/readerThemes';
import { maxFontScales } from '../../theme/typography';

interface ThemeSwatchesProps {
  value: ReaderThemeName;
  onChange: (name: ReaderThemeName) => void;
}

export function ThemeSwatches({ value, onChange }: ThemeSwatchesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={t('reader.settings.names.theme')} style={styles.row}>
      {READER_THEME_NAMES.map((name) => {
        const { page, text, border } = readerThemes[name];
        const label = t(`reader.settings.themes.${name}`);
        const swatchStyle = { backgroundColor: page, borderColor: border };
        const textStyle = { color: text };
        return (
          <Touchable
            key={name}
            role="radio"
            aria-label={label}
            aria-checked={name === value}
            onPress={() => onChange(name)}
            style={[styles.swatch, swatchStyle, name === value && styles.selected]}
          >
            <Text variant="barTitle" allowFontScaling={false} style={textStyle}>
              {t('reader.settings.sample')}
            </Text>
            <Text
              variant="small"
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScales.fixed}
              style={textStyle}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  swatch: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: 2 * sizes.border,
  },
  selected: { borderColor: colors.accent },
}));
