import { useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';
import { CodeCells } from './CodeCells';
import { Field, type FieldProps } from './Field';

interface CodeFieldProps extends FieldProps {
  code: string;
  cellCount: number;
  onChange: (code: string) => void;
  onSubmit: () => void;
}

/** An invisible input over `CodeCells`, so that typing, pasting and screen readers all work. */
export function CodeField({
  code,
  cellCount,
  onChange,
  onSubmit,
  ...fieldProps
}: CodeFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field {...fieldProps}>
      <View>
        <CodeCells
          code={code.toUpperCase()}
          cellCount={cellCount}
          focusedIndex={isFocused ? Math.min(code.length, cellCount - 1) : undefined}
          isInvalid={fieldProps.error !== undefined}
        />
        <TextInput
          aria-label={fieldProps.label}
          value={code}
          // `maxLength` would cut a pasted code before its spaces are removed.
          onChangeText={(text) => onChange(text.replace(/[^a-z0-9]/gi, '').slice(0, cellCount))}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          keyboardType="ascii-capable"
          keyboardAppearance={scheme}
          returnKeyType="go"
          caretHidden
          selectionColor={colors.transparent}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  // iOS sends no touches to a view with an opacity below 0.01.
  input: { color: colors.transparent, opacity: 0.02 },
}));
