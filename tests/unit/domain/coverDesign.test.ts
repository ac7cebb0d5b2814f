import { COVER_MOTIFS, getCoverDesign } from '../../../src/domain/coverDesign';
import { coverPalettes } from '../../../src/theme/coverPalette';

/** The WCAG contrast ratio of white text on `color`. */
function calculateWhiteContrast(color: string) {
  const luminance = [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
  return 1.05 / (luminance + 0.05);
}

test('case and outer spaces do not change a cover', () => {
  expect(getCoverDesign(' MATILDA ', coverPalettes)).toEqual(
    getCoverDesign('Matilda', coverPalettes),
  );
});

test('similar titles use every palette and motif', () => {
  const designs = Array.from({ length: 100 }, (_, index) =>
    getCoverDesign(`Volume ${index}`, coverPalettes),
  );
  expect(new Set(designs.map((design) => design.palette)).size).toBe(coverPalettes.length);
  expect(new Set(designs.map((design) => design.motif)).size).toBe(COVER_MOTIFS.length);
});

test.each(coverPalettes.flatMap(({ top, bottom }) => [top, bottom]))(
  'a white title on %s has a contrast of 4.5',
  (color) => {
    expect(calculateWhiteContrast(color)).toBeGreaterThanOrEqual(4.5);
  },
);
