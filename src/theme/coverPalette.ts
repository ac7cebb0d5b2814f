export interface CoverPalette {
  /** The ends of the background gradient. Both keep a contrast of 4.5 with `coverColors.title`. */
  top: string;
  bottom: string;
  /** The motif's tones. */
  light: string;
  medium: string;
  dark: string;
  highlight: string;
}

// prettier-ignore
export const coverPalettes: readonly [CoverPalette, ...CoverPalette[]] = [
  { top: '#277A62', bottom: '#1F5148', light: '#57D3AA', medium: '#2AA191', dark: '#164A4E', highlight: '#F6E9A8' },
  { top: '#8A3B2F', bottom: '#55301F', light: '#F09A6B', medium: '#BC5B3B', dark: '#3F1B15', highlight: '#FBDF7E' },
  { top: '#47772A', bottom: '#2A551E', light: '#9BE564', medium: '#4FA23C', dark: '#18440F', highlight: '#E6F7A1' },
  { top: '#303C86', bottom: '#262457', light: '#A583F5', medium: '#6353C4', dark: '#1A1D4A', highlight: '#FFD9A0' },
  { top: '#2D6585', bottom: '#1F3A5A', light: '#5BADDA', medium: '#2B66A6', dark: '#18285A', highlight: '#FFF1C2' },
  { top: '#852F82', bottom: '#561F49', light: '#EE8FD5', medium: '#B04BA0', dark: '#3F153E', highlight: '#FFB3C7' },
  { top: '#53308C', bottom: '#3A2060', light: '#B08AF5', medium: '#7D4FD0', dark: '#2A1050', highlight: '#F08BEA' },
  { top: '#96600F', bottom: '#66380F', light: '#F7C35C', medium: '#D4882A', dark: '#47250B', highlight: '#FFF0C4' },
  { top: '#A02F4C', bottom: '#611C38', light: '#FA8F9B', medium: '#D04A68', dark: '#451228', highlight: '#FFD9B0' },
  { top: '#16707D', bottom: '#124457', light: '#62D8DC', medium: '#239BAB', dark: '#0C3242', highlight: '#FFC9A3' },
  { top: '#44546B', bottom: '#252E40', light: '#A9BCD6', medium: '#657C9E', dark: '#181E2C', highlight: '#FFB86B' },
];

/** The same in both schemes, since they are drawn on a cover. */
export const coverColors = {
  title: '#FFFFFF',
  border: 'rgba(255, 255, 255, 0.14)',
  progressTrack: 'rgba(0, 0, 0, 0.55)',
  progressFill: '#C9AEFA',
} as const;
