import { findWordSpan, splitSentence } from '../../../src/domain/wordContext';

test.each([
  ['𠮷妈妈去银行。', '银行', '银行'],
  ['The other said He would.', 'he', 'He'],
  ['I don’t know.', "don't", 'don’t'],
  ['Picking the daisies.', 'daisy', 'daisies'],
  ['She kept running.', 'run', 'running'],
])('in %s, the headword %s is %s', (sentence, headword, expectedWord) => {
  expect(splitSentence(sentence, findWordSpan(sentence, headword)).word).toBe(expectedWord);
});

test('a longer word that starts with the headword is not marked', () => {
  expect(findWordSpan('The caterpillar smoked.', 'cat')).toBeNull();
});

test('a preview starts at a whole word shortly before the span', () => {
  const sentence = 'The Mole had been working very hard all morning.';

  const { before } = splitSentence(sentence, findWordSpan(sentence, 'hard'), true);

  expect(before).toBe('…working very ');
});
