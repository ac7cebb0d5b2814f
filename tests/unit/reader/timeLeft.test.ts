import { estimateReadingMinutes } from '../../../src/domain/timeLeft';

test.each([
  [0, 0, 0],
  [3, 0, 1],
  [2300, 0, 10],
  [0, 3500, 10],
  [230, 350, 2],
])('%d words and %d characters take %d minutes', (wordCount, characterCount, expectedMinutes) => {
  expect(estimateReadingMinutes({ wordCount, characterCount })).toBe(expectedMinutes);
});
