import type { OpenOptions, ReaderColors, ReaderPageSettings } from '../../src/epub/readerProtocol';

const LIGHT_COLORS: ReaderColors = {
  page: '#FAF7F0',
  text: '#2F2B22',
  link: '#6D35C9',
  highlight: '#F2B036',
  selection: '#8852E0',
  isDark: false,
};

export const DARK_COLORS: ReaderColors = {
  ...LIGHT_COLORS,
  page: '#1C1C21',
  text: '#E0DDD7',
  link: '#B794F6',
  isDark: true,
};

export const DEFAULT_SETTINGS: ReaderPageSettings = {
  mode: 'paged',
  paddingTop: 48,
  paddingBottom: 48,
  fontScale: 1,
  font: 'publisher',
  lineSpacing: 1.65,
  colors: LIGHT_COLORS,
  isMotionReduced: true,
};

export const CHAPTER_ERROR_TEXTS: OpenOptions['chapterErrorTexts'] = {
  missing_entry: 'This chapter is missing from the file.',
  damaged_entry: 'This chapter is damaged.',
  entry_too_large: 'This chapter is too large to open.',
  unsupported_content: 'This chapter is in a format that cannot be shown.',
  read_failed: 'This chapter could not be read from storage.',
};
