import type { Schemas, VocabWord } from '../api/types';
import type { TablesDraft } from './TablesDraft';

// Each function mirrors one route of the server.

export type WordKey = Pick<VocabWord, 'member_id' | 'book_id' | 'headword'>;

export function getWordId({ member_id, book_id, headword }: WordKey): string {
  return `${member_id}:${book_id}:${headword}`;
}

export function saveWord(draft: TablesDraft, request: Schemas['WordSaveRequest']): void {
  const id = getWordId(request);
  const previous = draft.getRow('vocab_words', id);
  const { changed_at: changedAt, ...fields } = request;

  if (previous && !previous.is_definition_pending && request.is_definition_pending) {
    const { context, epub_cfi, epub_file_id } = request;
    draft.putRow('vocab_words', { ...previous, context, epub_cfi, epub_file_id });
  } else {
    draft.putRow('vocab_words', { ...fields, id, created_at: previous?.created_at ?? changedAt });
  }
}

export function updateWord(draft: TablesDraft, request: Schemas['WordUpdateRequest']): void {
  const word = draft.getRow('vocab_words', getWordId(request));
  if (!word) return;
  const isPending = word.is_definition_pending && request.definition === undefined;
  draft.putRow('vocab_words', { ...word, ...request, is_definition_pending: isPending });
}

export function deleteWord(draft: TablesDraft, key: WordKey): void {
  const id = getWordId(key);
  if (!draft.getRow('vocab_words', id)) return;
  draft.removeRow('vocab_words', id);
  for (const review of draft.getRows('word_reviews')) {
    if (review.word_id === id) draft.removeRow('word_reviews', review.id);
  }
}

export function createWordReview(draft: TablesDraft, review: Schemas['WordReviewRequest']): void {
  if (!draft.getRow('vocab_words', review.word_id) || draft.getRow('word_reviews', review.id))
    return;
  draft.putRow('word_reviews', review);
}
