import { deriveTitle } from '../../../src/features/catalog/bookDrafts';

test.each([
  [['Fahrenheit_451.m4b'], 'Fahrenheit 451'],
  [['Heidi - 01.mp3', 'Heidi - 02.mp3'], 'Heidi'],
  [['Heidi - Chapter 1.mp3', 'Heidi - Chapter 2.mp3'], 'Heidi'],
  [['西游记第1章.mp3', '西游记第2章.mp3'], '西游记'],
  [['Track 1.mp3', 'Track 2.mp3'], ''],
  [['1.mp3', '2.mp3'], ''],
])('the files %j suggest the title %j', (fileNames, expectedTitle) => {
  expect(deriveTitle(fileNames)).toBe(expectedTitle);
});
