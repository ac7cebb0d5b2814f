import fc from 'fast-check';
import {
  createPressQuery,
  createSelectionQuery,
  createTypedQuery,
  listForms,
  MAX_FORM_LENGTH,
} from '../../../src/domain/lookup/queries';
import type { Candidate, LookupQuery } from '../../../src/domain/lookup/types';
import cases from '../../cases/dictionary.json';

function getForms(query: LookupQuery | null) {
  return query ? listForms(query) : [];
}

describe('a press on Chinese text', () => {
  test('generates every word of up to 4 characters around it, longest first', () => {
    expect(getForms(createPressQuery('一二三四五六七八九', 4)).join(' ')).toBe(
      '二三四五 三四五六 四五六七 五六七八 三四五 四五六 五六七 四五 五六 五',
    );
  });

  test('stops at punctuation', () => {
    expect(getForms(createPressQuery('好，去银行。走', 4))).toEqual(['去银行', '银行', '行']);
  });

  test('counts a character above U+FFFF once', () => {
    expect(createPressQuery('𰻝面', 1)?.candidates).toEqual([
      { form: '𰻝面', span: { start: 0, end: 2 } },
      { form: '面', span: { start: 1, end: 2 } },
    ]);
  });

  test('includes a Latin letter with its case', () => {
    expect(getForms(createPressQuery('T恤', 1))).toEqual(['T恤', '恤']);
  });

  test('falls back to the pressed character', () => {
    expect(createPressQuery('去银行', 2)?.fallback).toMatchObject({ headword: '行', lang: 'zh' });
  });
});

describe('a press on English text', () => {
  test.each([
    ['"Hello," he said', 2, ['hello']],
    ['I don’t know', 3, ["don't"]],
    ['the whale’s tail', 5, ["whale's", 'whale']],
    ['an ice-cream van', 8, ['ice-cream', 'icecream', 'ice cream', 'cream']],
    ['sea—sky', 0, ['sea']],
    ['我爱cats啊', 3, ['cats']],
  ])('in %s at %i generates %j', (sentence, offset, expectedForms) => {
    expect(getForms(createPressQuery(sentence, offset))).toEqual(expectedForms);
  });

  test('spans a soft hyphen and leaves it out of the form', () => {
    expect(createPressQuery('a won\u00adder', 2)?.candidates).toEqual([
      { form: 'wonder', span: { start: 2, end: 9 } },
    ]);
  });

  test('falls back to the word as printed, without its possessive', () => {
    expect(createPressQuery('Queequeg’s bag', 0)?.fallback).toEqual({
      headword: 'Queequeg',
      lang: 'en',
      span: { start: 0, end: 8 },
    });
  });

  test.each(cases.english_presses)(
    'generates only forms that the server finds in $sentence',
    ({ sentence, forms }) => {
      const generatedForms = Array.from(sentence).flatMap((_, offset) =>
        getForms(createPressQuery(sentence, offset)),
      );
      expect(new Set(generatedForms)).toEqual(new Set(forms));
    },
  );
});

test('a word in another script has no candidates and can be saved', () => {
  expect(createPressQuery('«Привет!»', 2)).toEqual({
    candidates: [],
    fallback: { headword: 'Привет', lang: 'other', span: { start: 1, end: 7 } },
  });
});

test.each([-1, 1, 2, 4, 5])('a press on no word, at offset %i, has no query', (offset) => {
  expect(createPressQuery('a, 行。', offset)).toBeNull();
});

describe('a selection', () => {
  test('of Chinese is tried whole, then by its first characters', () => {
    const query = createSelectionQuery('说“九牛二虎之力”吧', { start: 1, end: 9 });
    expect(getForms(query)).toEqual(['九牛二虎之力', '九牛二虎', '九牛二', '九牛', '九']);
  });

  test('of an English phrase is tried whole', () => {
    const query = createSelectionQuery('an Ice\n cream, please', { start: 2, end: 14 });
    expect(query?.candidates).toEqual([{ form: 'ice cream', span: { start: 3, end: 13 } }]);
  });

  test('falls back to its whole text', () => {
    expect(createSelectionQuery('孙悟空来', { start: 0, end: 3 })?.fallback.headword).toBe(
      '孙悟空',
    );
  });
});

describe('a typed word', () => {
  test('loses its punctuation and case', () => {
    expect(getForms(createTypedQuery(' "Hello," '))).toEqual(['hello']);
  });

  test.each(['', ' …! ', 'a'.repeat(MAX_FORM_LENGTH + 1)])('has no query for %j', (text) => {
    expect(createTypedQuery(text)).toBeNull();
  });
});

describe('for any sentence', () => {
  const characters = fc.constantFrom(...Array.from("银行𰻝aSé3я'’- ，\u00ad😀"));
  const presses = fc
    .array(characters, { minLength: 1, maxLength: 30 })
    .chain((values) => fc.tuple(fc.constant(values.join('')), fc.nat(values.length - 1)));

  function assertForCandidates(
    assertCandidates: (candidates: Candidate[], sentence: string, offset: number) => void,
  ) {
    const property = fc.property(presses, ([sentence, offset]) => {
      assertCandidates(createPressQuery(sentence, offset)?.candidates ?? [], sentence, offset);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  }

  test('a press generates distinct forms', () => {
    assertForCandidates((candidates) => {
      expect(new Set(candidates.map(({ form }) => form)).size).toBe(candidates.length);
    });
  });

  test('the first candidate contains the press', () => {
    assertForCandidates((candidates, _sentence, offset) => {
      const { start, end } = candidates[0]?.span ?? { start: 0, end: Infinity };
      expect(start <= offset && offset < end).toBe(true);
    });
  });

  test('each span has the letters of its form', () => {
    const getLetters = (text: string) => text.toLowerCase().replace(/['’\u00ad -]/g, '');
    assertForCandidates((candidates, sentence) => {
      const spanTexts = candidates.map(({ span }) =>
        Array.from(sentence).slice(span.start, span.end).join(''),
      );
      expect(spanTexts.map(getLetters)).toEqual(candidates.map(({ form }) => getLetters(form)));
    });
  });
});
