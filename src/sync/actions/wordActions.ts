import type { VocabWord } from '../../api/types';
import type { ReviewResult } from '../../domain/savedWords';
import { truncateContext } from '../../domain/wordContext';
import type { DefinedWord, WordDefinition } from '../../domain/wordDefinition';
import { getWordId, type WordKey } from '../../domain/wordMutations';
import type { QueuedWrite } from '../queuedWrite';
import { getEntityKeys, type Write } from '../writes/registry';
import { getEntityKey } from '../writes/types';
import { createTimestampAfter, type WriteContext } from './writeContext';

/** Where the member met a word. A typed word has no location, and may have no sentence. */
export type WordSource = Pick<VocabWord, 'book_id' | 'context' | 'epub_cfi' | 'epub_file_id'>;

function getWordKey({ member_id, book_id, headword }: WordKey): WordKey {
  return { member_id, book_id, headword };
}

/** The pending and failed writes to a word and to its reviews, oldest first. */
function listUnsyncedWrites({ engine }: WriteContext, wordId: string): QueuedWrite[] {
  const key = getEntityKey('vocab_words', wordId);
  return engine.queue
    .getWrites()
    .filter(({ status, write }) => status !== 'sent' && getEntityKeys(write).includes(key));
}

/**
 * Saves a word, or updates it and keeps its reviews. A source without a sentence keeps the previous
 * one. A refused write to the word would block this one, so it is corrected and retried.
 */
export async function saveWord(
  context: WriteContext,
  word: DefinedWord,
  source: WordSource,
): Promise<void> {
  const { engine, device, memberId } = context;
  const { books, vocab_words: words } = engine.getSnapshot().tables;
  const key = { member_id: memberId, book_id: source.book_id, headword: word.headword };
  const previous = words.get(getWordId(key));
  const keptSource = previous && source.context.trim() === '' ? previous : source;
  const write: Write = {
    type: 'save_word',
    body: {
      ...word,
      ...key,
      book_title: books.get(source.book_id)?.title ?? previous?.book_title ?? '',
      context: truncateContext(keptSource.context),
      epub_cfi: keptSource.epub_cfi,
      epub_file_id: keptSource.epub_file_id,
      changed_at: device.clock.getNow().toISOString(),
    },
  };
  await engine.enqueueWrite(write);

  for (const queued of listUnsyncedWrites(context, getWordId(key))) {
    if (queued.status === 'failed' && queued.write.type !== 'review_word') {
      await engine.retryWrite(queued, write);
    }
  }
}

/** Does nothing if the word has been deleted or defined meanwhile. */
export async function addPendingDefinition(
  { engine }: WriteContext,
  wordId: string,
  definition: WordDefinition,
): Promise<void> {
  const word = engine.getSnapshot().tables.vocab_words.get(wordId);
  if (!word?.is_definition_pending) return;
  await engine.enqueueWrite({ type: 'update_word', body: { ...getWordKey(word), ...definition } });
}

export function reviewWord(
  context: WriteContext,
  word: VocabWord,
  result: ReviewResult,
): Promise<void> {
  const reviews = [...context.engine.getSnapshot().tables.word_reviews.values()];
  const seenTimestamps = reviews
    .filter((review) => review.word_id === word.id)
    .map((review) => review.reviewed_at);
  return context.engine.enqueueWrite({
    type: 'review_word',
    body: {
      id: context.device.createUuid(),
      member_id: word.member_id,
      word_id: word.id,
      result,
      reviewed_at: createTimestampAfter(context, seenTimestamps),
    },
  });
}

/** Also discards the word's unsynced writes, because a refused one would block the deletion. */
export async function removeWord(context: WriteContext, word: VocabWord): Promise<void> {
  const obsoleteWrites = listUnsyncedWrites(context, word.id);
  await context.engine.enqueueWrite({ type: 'delete_word', key: getWordKey(word) });
  for (const queued of obsoleteWrites) await context.engine.discardWrite(queued);
}
