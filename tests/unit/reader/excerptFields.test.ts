import { MAX_LOCATION_LENGTH } from '../../../src/domain/reviewForms';
import { createExcerptFields } from '../../../src/features/reader/excerptFields';

function getLocation(tocLabel) {
  const selection = { text: 'Spring', cfi: 'epubcfi(/6/2)', percentage: 42.9, tocLabel };
  return createExcerptFields(selection, 'file').location;
}

test('the location names the chapter and the percentage', () => {
  expect(getLocation('The River Bank')).toBe('The River Bank · 42%');
});

test('the location outside any chapter is the percentage', () => {
  expect(getLocation(null)).toBe('42%');
});

test('a long chapter label is cut to fit the location', () => {
  expect([...getLocation('𠮷'.repeat(400))].length).toBeLessThanOrEqual(MAX_LOCATION_LENGTH);
});
