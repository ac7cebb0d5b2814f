import { pickMatches } from '../../../src/domain/lookup/matches';
import { createPressQuery } from '../../../src/domain/lookup/queries';
import type { DictionaryEntry, EntriesByForm } from '../../../src/domain/lookup/types';

function createEntry(headword: string, lang: 'zh' | 'en' = 'en'): DictionaryEntry {
  return { headword, lang, readings: [], senses: [], definition: '' };
}

function pickForPress(sentence: string, offset: number, entriesByForm: EntriesByForm) {
  const query = createPressQuery(sentence, offset);
  if (!query) throw new Error(`offset ${offset} is not on a word of ${sentence}`);
  return pickMatches(query, entriesByForm).map(({ entry, span }) => [
    entry.headword,
    span.start,
    span.end,
  ]);
}

test('W2: pressing 行 in 去银行。 gives 银行 and offers 行', () => {
  const entries = { 行: [createEntry('行', 'zh')], 银行: [createEntry('银行', 'zh')] };
  expect(pickForPress('去银行。', 2, entries)).toEqual([
    ['银行', 1, 3],
    ['行', 2, 3],
  ]);
});

test('the entries of one form keep their order', () => {
  expect(pickForPress('saw', 0, { saw: [createEntry('see'), createEntry('saw')] })).toEqual([
    ['see', 0, 3],
    ['saw', 0, 3],
  ]);
});

test('a headword that two forms reach is offered once', () => {
  const entries = {
    'ice-creams': [createEntry('ice cream')],
    'ice creams': [createEntry('ice cream')],
  };
  expect(pickForPress('ice-creams', 0, entries)).toEqual([['ice cream', 0, 10]]);
});

test('an inherited object key is not an entry', () => {
  expect(pickForPress('constructor', 0, {})).toEqual([]);
});
