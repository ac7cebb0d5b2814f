import { COVER_MOTIFS, getCoverDesign } from '../../../src/domain/coverDesign';
import { coverColors, coverPalettes } from '../../../src/theme/coverPalette';
import { calculateContrastRatio } from '../../support/contrast';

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
    expect(calculateContrastRatio(coverColors.title, color)).toBeGreaterThanOrEqual(4.5);
  },
);
