import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  placeholder?: string;
  query: string;
  onChange: (query: string) => void;
  onFocus?: () => void;
}

export function SearchField({
  label,
  placeholder = label,
  query,
  onChange,
  onFocus,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(): void {
    setIsFocused(true);
    onFocus?.();
  }

  return (
    <View style={[styles.box, isFocused && styles.focused]}>
      <Icon icon={Search} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        placeholderTextColor={colors.placeholder}
        cursorColor={colors.accentText}
        keyboardAppearance={scheme}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        value={query}
        onChangeText={onChange}
        onFocus={handleFocus}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          variant="plain"
          icon={X}
          label={t('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing, typography }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: radii.round,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.accent },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: 0,
    color: colors.text,
    // The border of `box` shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
