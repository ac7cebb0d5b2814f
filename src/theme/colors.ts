export type ColorScheme = 'light' | 'dark';

const sharedColors = {
  accent: '#8852E0',
  onAccent: '#FFFFFF',
  onAccentTrack: 'rgba(255, 255, 255, 0.24)',
  dangerFill: '#C62828',
  onMember: '#11161F',
  scrim: 'rgba(0, 0, 0, 0.65)',
  transparent: 'transparent',
};

const darkColors = {
  ...sharedColors,
  background: '#09090B',
  card: '#0E0E11',
  input: '#0C0C0E',
  tile: '#101013',
  track: '#1A1A1E',
  border: '#27272B',
  text: '#F2F2F2',
  textSecondary: '#A1A1AA',
  placeholder: '#85858F',
  accentText: '#B794F6',
  accentTonal: '#33224F',
  accentMuted: '#4A2F78',
  success: '#5DC47E',
  warning: '#F2B036',
  warningTonal: '#2A1F0A',
  error: '#F87171',
  errorTonal: '#2C1214',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

export type Colors = typeof darkColors;
export type ColorName = keyof Colors;

const lightColors: Colors = {
  ...sharedColors,
  background: '#F6F6F9',
  card: '#FFFFFF',
  input: '#F0F0F4',
  tile: '#FAFAFC',
  track: '#EBEBEF',
  border: '#D9D9DD',
  text: '#121216',
  textSecondary: '#4D4D56',
  placeholder: '#696973',
  accentText: '#6D35C9',
  accentTonal: '#DBCBF6',
  accentMuted: '#C5ABF0',
  success: '#17703A',
  warning: '#8A5300',
  warningTonal: '#FCEFD3',
  error: '#B91C1C',
  errorTonal: '#FCE6E6',
  shadow: 'rgba(18, 18, 22, 0.16)',
};

export const colorsByScheme: Record<ColorScheme, Colors> = { dark: darkColors, light: lightColors };

const memberColors = ['#FD717C', '#36CAF1', '#F9AD26', '#47C58C', '#BC88F4'] as const;

/** Returns the colour of the member who joined at the zero-based `joinIndex`. */
export function getMemberColor(joinIndex: number): string {
  return memberColors[joinIndex % memberColors.length] ?? memberColors[0];
}
