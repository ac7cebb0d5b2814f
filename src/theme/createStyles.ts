import { StyleSheet } from 'react-native';

import type { ColorScheme } from './colors';
import type { Theme } from './theme';
import { useTheme } from './ThemeProvider';

/** Returns a hook that yields the styles of `buildStyles`, built once per colour scheme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};

  function getStyles(theme: Theme): Styles {
    return (stylesByScheme[theme.scheme] ??= StyleSheet.create(buildStyles(theme)));
  }

  return function useStyles(): Styles {
    return getStyles(useTheme());
  };
}
