import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { maxFontScales } from '../theme/typography';
import { Text } from './Text';

interface CodeCellsProps {
  code: string;
  cellCount: number;
  focusedIndex?: number;
  isInvalid?: boolean;
}

/** One cell per character of `code`. The parent supplies the accessible name. */
export function CodeCells({
  code,
  cellCount,
  focusedIndex,
  isInvalid = false,
}: CodeCellsProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.cells}>
      {Array.from({ length: cellCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.cell,
            isInvalid && styles.invalid,
            index === focusedIndex && styles.focused,
          ]}
        >
          <Text variant="code" maxFontSizeMultiplier={maxFontScales.fixed}>
            {code.charAt(index)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  invalid: { borderColor: colors.error },
  focused: { borderColor: colors.accent },
}));
