import type { ReaderThemeName } from '../domain/readerSettings';
import { colorsByScheme, type ColorScheme } from './colors';

export interface ReaderTheme {
  /** The scheme of the sheets that open over the page. */
  scheme: ColorScheme;
  page: string;
  text: string;
  textSecondary: string;
  bar: string;
  border: string;
  link: string;
  highlight: string;
  selection: string;
}

function getSchemeColors(
  scheme: ColorScheme,
): Pick<ReaderTheme, 'scheme' | 'link' | 'highlight' | 'selection'> {
  const { accentText, accent } = colorsByScheme[scheme];
  return { scheme, link: accentText, highlight: '#F2B036', selection: accent };
}

export const readerThemes: Record<ReaderThemeName, ReaderTheme> = {
  paper: {
    ...getSchemeColors('light'),
    page: '#FAF7F0',
    text: '#2F2B22',
    textSecondary: '#6B6357',
    bar: '#F1EDE3',
    border: '#DDD7C9',
  },
  sepia: {
    ...getSchemeColors('light'),
    page: '#F3E7CF',
    text: '#413225',
    textSecondary: '#6C5A49',
    bar: '#ECDCBF',
    border: '#D6C3A0',
  },
  dark: {
    ...getSchemeColors('dark'),
    page: '#1C1C21',
    text: '#E0DDD7',
    textSecondary: '#9F9B93',
    bar: '#151519',
    border: '#34343B',
  },
  black: {
    ...getSchemeColors('dark'),
    page: '#000000',
    text: '#CCCCCC',
    textSecondary: '#858585',
    bar: '#060608',
    border: '#29292E',
  },
};

/** Until the member picks a theme, the page follows the app's `scheme`. */
export function resolveReaderThemeName(
  name: ReaderThemeName | null,
  scheme: ColorScheme,
): ReaderThemeName {
  return name ?? (scheme === 'dark' ? 'dark' : 'paper');
}
