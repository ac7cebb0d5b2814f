import {
  listSavedWords,
  pickSessionWords,
  REVIEW_SESSION_SIZE,
  searchWords,
} from '../../../src/domain/savedWords';

function buildWord(headword, fields = {}) {
  return {
    id: headword,
    member_id: 'mei',
    headword,
    readings: [],
    definition: '',
    created_at: '2024-03-01T00:00:00Z',
    ...fields,
  };
}

function buildReview(wordId, result, day) {
  return { word_id: wordId, result, reviewed_at: `2024-03-${day}T00:00:00Z` };
}

function listWords(words, reviews = []) {
  return listSavedWords(words, reviews, 'mei');
}

function getHeadwords(savedWords) {
  return savedWords.map(({ word }) => word.headword);
}

test('a word without reviews is new', () => {
  expect(listWords([buildWord('alp')])).toMatchObject([
    { state: 'new', reviewCount: 0, lastReviewedAt: null },
  ]);
});

test('the latest review decides the state, in any order of arrival', () => {
  const reviews = [buildReview('alp', 'again', 12), buildReview('alp', 'known', 11)];

  expect(listWords([buildWord('alp')], reviews)).toMatchObject([
    { state: 'learning', reviewCount: 2, lastReviewedAt: '2024-03-12T00:00:00Z' },
  ]);
});

test('another member’s word is left out', () => {
  expect(listWords([buildWord('alp', { member_id: 'tom' })])).toEqual([]);
});

test.each(['银', 'yinhang', 'yín háng', 'BANK'])('the search %s finds 银行', (query) => {
  const bank = buildWord('银行', { readings: [{ pinyin: 'yín háng' }], definition: 'bank' });

  expect(getHeadwords(searchWords(listWords([bank, buildWord('alp')]), query))).toEqual(['银行']);
});

describe('pickSessionWords', () => {
  test('orders unreviewed words first, then the least recently reviewed', () => {
    const words = ['recent', 'earlier', 'unreviewed'].map((headword) => buildWord(headword));
    const reviews = [buildReview('recent', 'again', 12), buildReview('earlier', 'again', 11)];

    const session = pickSessionWords(listWords(words, reviews));

    expect(getHeadwords(session)).toEqual(['unreviewed', 'earlier', 'recent']);
  });

  test('leaves out known words while another is due', () => {
    const words = listWords(
      [buildWord('alp'), buildWord('goat')],
      [buildReview('alp', 'known', 11)],
    );

    expect(getHeadwords(pickSessionWords(words))).toEqual(['goat']);
  });

  test('uses known words when none is due', () => {
    const words = listWords([buildWord('alp')], [buildReview('alp', 'known', 11)]);

    expect(getHeadwords(pickSessionWords(words))).toEqual(['alp']);
  });

  test('limits the size of a session', () => {
    const words = Array.from({ length: 5000 }, (_item, index) => buildWord(`word${index}`));

    expect(pickSessionWords(listWords(words))).toHaveLength(REVIEW_SESSION_SIZE);
  });
});
