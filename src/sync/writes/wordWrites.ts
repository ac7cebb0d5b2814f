import type { Schemas } from '../../api/types';
import {
  createWordReview,
  deleteWord,
  getWordId,
  saveWord,
  updateWord,
  type WordKey,
} from '../../domain/wordMutations';
import { getEntityKey, type EntityKey, type WriteHandlers } from './types';

export interface WordPayloads {
  save_word: { body: Schemas['WordSaveRequest'] };
  update_word: { body: Schemas['WordUpdateRequest'] };
  delete_word: { key: WordKey };
  review_word: { body: Schemas['WordReviewRequest'] };
}

/** A word outlives its book, so the book is not one of its parents. */
function getWordKeys(key: WordKey): [EntityKey] {
  return [getEntityKey('vocab_words', getWordId(key))];
}

export const WORD_HANDLERS: WriteHandlers<WordPayloads> = {
  save_word: {
    kind: 'update',
    getEntityKeys: ({ body }) => getWordKeys(body),
    applyWrite: (draft, { body }) => saveWord(draft, body),
    sendWrite: (client, { body }) => client.PUT('/words', { body }),
  },
  update_word: {
    kind: 'update',
    getEntityKeys: ({ body }) => getWordKeys(body),
    applyWrite: (draft, { body }) => updateWord(draft, body),
    sendWrite: (client, { body }) => client.PATCH('/words', { body }),
  },
  delete_word: {
    kind: 'delete',
    getEntityKeys: ({ key }) => getWordKeys(key),
    applyWrite: (draft, { key }) => deleteWord(draft, key),
    sendWrite: (client, { key }) => client.DELETE('/words', { params: { query: key } }),
  },
  review_word: {
    kind: 'create',
    getEntityKeys: ({ body }) => [
      getEntityKey('word_reviews', body.id),
      getEntityKey('vocab_words', body.word_id),
    ],
    applyWrite: (draft, { body }) => createWordReview(draft, body),
    sendWrite: (client, { body }) => client.POST('/word-reviews', { body }),
  },
};
