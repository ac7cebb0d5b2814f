import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

import type { ColorScheme } from './colors';
import { themes, type Theme } from './theme';

const ThemeContext = createContext<Theme>(themes.dark);

interface ThemeProviderProps {
  scheme: ColorScheme;
  children: ReactNode;
}

export function ThemeProvider({ scheme, children }: ThemeProviderProps): ReactElement {
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
