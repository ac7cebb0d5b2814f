import type { TextStyle } from 'react-native';

/** PostScript names, which both platforms resolve. Each weight is its own family. */
export const fonts = {
  regular: 'Geist-Regular',
  medium: 'Geist-Medium',
  semiBold: 'Geist-SemiBold',
  mono: 'GeistMono-Regular',
  monoMedium: 'GeistMono-Medium',
  display: 'SpaceGrotesk-SemiBold',
} as const;

export const typography = {
  screenTitle: { fontFamily: fonts.display, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  detailTitle: { fontFamily: fonts.display, fontSize: 24, lineHeight: 29, letterSpacing: -0.4 },
  statistic: { fontFamily: fonts.display, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  barTitle: { fontFamily: fonts.semiBold, fontSize: 17, lineHeight: 22 },
  cardTitle: { fontFamily: fonts.semiBold, fontSize: 15.5, lineHeight: 20 },
  button: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  rowTitle: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  // No line height: iOS misaligns the text of a single-line input that has one.
  input: { fontFamily: fonts.regular, fontSize: 16 },
  fieldLabel: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 16 },
  tabLabel: { fontFamily: fonts.medium, fontSize: 10.5, lineHeight: 14 },
  mono: { fontFamily: fonts.mono, fontSize: 12, lineHeight: 16 },
  code: { fontFamily: fonts.monoMedium, fontSize: 26, lineHeight: 32 },
  pill: { fontFamily: fonts.monoMedium, fontSize: 11, lineHeight: 15, textTransform: 'uppercase' },
  caption: {
    fontFamily: fonts.monoMedium,
    fontSize: 11.5,
    lineHeight: 15,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Caps on the system font scale, for text that cannot wrap or is already large. */
export const maxFontScales = { besideActions: 1, fixed: 1.3, title: 1.5 } as const;

/** Display type is capped by default, or one word would not fit on a line. */
export const maxFontScalesByVariant: Partial<Record<TextVariant, number>> = {
  screenTitle: maxFontScales.fixed,
  detailTitle: maxFontScales.title,
  statistic: maxFontScales.title,
};
