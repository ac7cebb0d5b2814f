import Delete from 'lucide-react-native/icons/delete';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { PIN_LENGTH } from '../../domain/profiles';
import { createStyles } from '../../theme/createStyles';
import { maxFontScales } from '../../theme/typography';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

interface PinPadProps {
  isDisabled: boolean;
  /** Called with the last digit. The pad then starts empty again. */
  onComplete: (pin: string) => void;
}

export function PinPad({ isDisabled, onComplete }: PinPadProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [digits, setDigits] = useState('');

  function addDigit(digit: string): void {
    const pin = digits + digit;
    setDigits(pin.length < PIN_LENGTH ? pin : '');
    if (pin.length === PIN_LENGTH) onComplete(pin);
  }

  function renderKey(digit: string): ReactElement {
    return (
      <Touchable
        key={digit}
        disabled={isDisabled}
        onPress={() => addDigit(digit)}
        style={[styles.key, styles.digitKey]}
      >
        <Text variant="detailTitle" maxFontSizeMultiplier={maxFontScales.fixed}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={[styles.pad, isDisabled && styles.disabled]}>
      <View
        accessible
        role="img"
        aria-label={t('children.pin.progress', { entered: digits.length, total: PIN_LENGTH })}
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < digits.length && styles.filledDot]} />
        ))}
      </View>
      {DIGIT_ROWS.map((row) => (
        <View key={row.join()} style={styles.row}>
          {row.map(renderKey)}
        </View>
      ))}
      <View style={styles.row}>
        <View style={styles.key} />
        {renderKey('0')}
        <Touchable
          aria-label={t('children.pin.erase')}
          onPress={() => setDigits(digits.slice(0, -1))}
          style={styles.key}
        >
          <Icon icon={Delete} size="xl" color="textSecondary" />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, opacities, radii, sizes, spacing }) => ({
  pad: { width: '100%', maxWidth: 360, alignSelf: 'center', gap: spacing.sm },
  disabled: { opacity: opacities.disabled },
  dots: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  dot: {
    width: 16,
    height: 16,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.placeholder,
  },
  filledDot: { borderColor: colors.accent, backgroundColor: colors.accent },
  row: { flexDirection: 'row', gap: spacing.sm },
  key: { flex: 1, minHeight: sizes.row, alignItems: 'center', justifyContent: 'center' },
  digitKey: { borderRadius: radii.button, backgroundColor: colors.track },
}));
