import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  /** Hides the text and adds a button that reveals it. */
  isPassword?: boolean;
  /** Shown inside the field, after the text. */
  trailing?: ReactNode;
}

export function TextField({
  ref,
  label,
  note,
  hint,
  error,
  style,
  isPassword = false,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field label={label} note={note} hint={hint} error={error} style={style}>
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <TextInput
          ref={ref}
          aria-label={label}
          accessibilityHint={error ?? hint}
          secureTextEntry={isPassword && !isRevealed}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.accentText}
          keyboardAppearance={scheme}
          submitBehavior={inputProps.returnKeyType === 'next' ? 'submit' : undefined}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {isPassword && (
          <IconButton
            variant="plain"
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? t('common.hidePassword') : t('common.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </View>
    </Field>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing, typography }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.input,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.error },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.field - 2 * sizes.border,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    color: colors.text,
    // The border of `box` shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: {
    minHeight: 112,
    maxHeight: 220,
    paddingTop: 14,
    paddingBottom: 14,
    textAlignVertical: 'top',
  },
}));
