import { listSavedWords } from '../../src/domain/savedWords';
import { createEmptyDefinition } from '../../src/domain/wordDefinition';
import { resolvePendingDefinitions } from '../../src/features/words/pendingDefinitions';
import { removeWord, reviewWord, saveWord } from '../../src/sync/actions/wordActions';
import {
  createErrorResponse,
  createTestFamily,
  dropResponse,
  launchPhone,
  signIn,
  syncPhones,
} from '../support/testFamily';

function saveTestWord(phone, bookId, { context = 'A goat.', ...fields } = {}) {
  return saveWord(
    phone.context,
    { ...createEmptyDefinition('en'), headword: 'goat', is_definition_pending: false, ...fields },
    { book_id: bookId, context, epub_cfi: null, epub_file_id: null },
  );
}

function listWords(phone) {
  const reviews = phone.listRows('word_reviews');
  return listSavedWords(phone.listRows('vocab_words'), reviews, phone.engine.memberId);
}

/** Leaves a failed save in the queue, with a review waiting behind it. */
async function createRefusedWord() {
  const { owner, bookId } = await createTestFamily();
  owner.interceptRequests(({ route }) =>
    route === 'PUT /words' ? createErrorResponse(403, 'forbidden') : undefined,
  );
  await saveTestWord(owner, bookId);
  await reviewWord(owner.context, listWords(owner)[0].word, 'known');
  await owner.sync();
  expect(owner.writes.map(({ status }) => status)).toEqual(['failed', 'pending']);
  owner.interceptRequests(undefined);
  return { owner, bookId };
}

test('saving from a second device updates the context and keeps the reviews', async () => {
  const { backend, owner, bookId } = await createTestFamily();
  const tablet = await launchPhone(backend);
  await signIn(tablet, 'Mei');
  tablet.setOnline(false);
  await saveTestWord(owner, bookId);
  await reviewWord(owner.context, listWords(owner)[0].word, 'known');
  await owner.sync();

  await saveTestWord(tablet, bookId, { context: 'Another goat.' });
  tablet.setOnline(true);
  await syncPhones(tablet, owner);

  expect(listWords(owner)).toMatchObject([
    { word: { context: 'Another goat.' }, state: 'known', reviewCount: 1 },
  ]);
});

test('saving again without a sentence keeps the previous one', async () => {
  const { owner, bookId } = await createTestFamily();
  await saveTestWord(owner, bookId);

  await saveTestWord(owner, bookId, { context: '' });

  expect(listWords(owner)[0].word.context).toBe('A goat.');
});

test('a retried review counts once', async () => {
  const { owner, bookId } = await createTestFamily();
  await saveTestWord(owner, bookId);
  owner.interceptRequests(({ route, forward }) =>
    route === 'POST /word-reviews' ? dropResponse(forward) : undefined,
  );
  await reviewWord(owner.context, listWords(owner)[0].word, 'again');
  await owner.sync();

  owner.interceptRequests(undefined);
  await syncPhones(owner);

  expect(owner.writes).toEqual([]);
  expect(listWords(owner)).toMatchObject([{ state: 'learning', reviewCount: 1 }]);
});

test('deleting a refused word empties the queue', async () => {
  const { owner } = await createRefusedWord();

  await removeWord(owner.context, listWords(owner)[0].word);
  await syncPhones(owner);

  expect(owner.writes).toEqual([]);
  expect(listWords(owner)).toEqual([]);
});

test('saving a refused word again sends it, with its review', async () => {
  const { owner, bookId } = await createRefusedWord();

  await saveTestWord(owner, bookId, { context: 'Corrected.' });
  await syncPhones(owner);

  expect(owner.writes).toEqual([]);
  expect(listWords(owner)).toMatchObject([{ word: { context: 'Corrected.' }, reviewCount: 1 }]);
});

test.each([
  ['ran', 'to move faster than a walk'],
  ['snarfblat', ''],
  ['书书', ''],
])('the pending word %s resolves to the definition "%s"', async (headword, definition) => {
  const { owner, bookId } = await createTestFamily();
  await saveTestWord(owner, bookId, { headword, is_definition_pending: true });

  await resolvePendingDefinitions(owner.context);
  await syncPhones(owner);

  expect(listWords(owner)[0].word).toMatchObject({ definition, is_definition_pending: false });
});
