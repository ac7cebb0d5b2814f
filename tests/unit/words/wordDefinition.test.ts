import { findEntries } from '../../../dev/fakeServer/dictionary/entries';
import {
  createDefinition,
  findChoiceIndex,
  getChosenReading,
  getMainMeaning,
  listOtherMeanings,
} from '../../../src/domain/wordDefinition';

const [chineseEntry] = findEntries('长');
const englishEntry = {
  lang: 'en',
  readings: [],
  senses: [{ definition: 'a place for money' }, { definition: 'the side of a river' }],
};

test('a Chinese word keeps every reading, and takes its meaning from the chosen one', () => {
  const definition = createDefinition(chineseEntry, 1);

  expect(definition.readings).toHaveLength(2);
  expect(getChosenReading(definition).pinyin).toBe('zhǎng');
  expect(getMainMeaning(definition)).toBe('to grow; elder');
});

test('an English word keeps every sense, with the chosen one first', () => {
  const definition = createDefinition(englishEntry, 1);

  expect(getMainMeaning(definition)).toBe('the side of a river');
  expect(listOtherMeanings(definition)).toEqual(['a place for money']);
});

test.each([chineseEntry, englishEntry])('the choice of a saved $lang word is found', (entry) => {
  expect(findChoiceIndex(entry, createDefinition(entry, 1))).toBe(1);
});
