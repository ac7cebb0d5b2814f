import { colorsByScheme } from '../../../src/theme/colors';
import { readerThemes } from '../../../src/theme/readerThemes';
import { calculateContrastRatio } from '../../support/contrast';

const MIN_TEXT_CONTRAST = 4.5;

const surfaces = ['background', 'card', 'input', 'tile', 'track'];
const backgroundsByTextColor = {
  text: [...surfaces, 'accentTonal', 'warningTonal', 'errorTonal'],
  textSecondary: [...surfaces, 'accentTonal'],
  placeholder: ['input', 'card'],
  accentText: [...surfaces, 'accentTonal'],
  success: surfaces,
  warning: [...surfaces, 'warningTonal'],
  error: [...surfaces, 'errorTonal'],
  onAccent: ['accent', 'dangerFill'],
};
const colorPairs = Object.entries(backgroundsByTextColor).flatMap(([text, backgrounds]) =>
  backgrounds.map((background) => [text, background]),
);

describe.each(Object.entries(colorsByScheme))('the %s scheme', (_name, colors) => {
  test.each(colorPairs)('%s on %s meets WCAG AA', (text, background) => {
    const ratio = calculateContrastRatio(colors[text], colors[background]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});

describe.each(Object.entries(readerThemes))('the %s reader theme', (_name, theme) => {
  test.each([
    ['text', 'page'],
    ['text', 'bar'],
    ['textSecondary', 'page'],
    ['textSecondary', 'bar'],
    ['link', 'page'],
  ])('%s on %s meets WCAG AA', (text, background) => {
    const ratio = calculateContrastRatio(theme[text], theme[background]);

    expect(ratio).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
