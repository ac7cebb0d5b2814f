import type { VocabWord } from '../../api/types';
import { createTypedQuery } from '../../domain/lookup/queries';
import type { Table } from '../../domain/tables';
import {
  createDefinition,
  createEmptyDefinition,
  type WordDefinition,
} from '../../domain/wordDefinition';
import { addPendingDefinition } from '../../sync/actions/wordActions';
import type { WriteContext } from '../../sync/actions/writeContext';
import { createServerDictionary, lookUpWord, type Dictionary } from './dictionaries';

export function listPendingWords(words: Table<'vocab_words'>, memberId: string): VocabWord[] {
  return [...words.values()].filter(
    (word) => word.member_id === memberId && word.is_definition_pending,
  );
}

/** Only an entry for the whole headword defines it, not one for a word that it starts with. */
async function findDefinition(dictionary: Dictionary, word: VocabWord): Promise<WordDefinition> {
  const query = createTypedQuery(word.headword);
  if (!query) return createEmptyDefinition(word.lang);
  const matches = await lookUpWord(dictionary, query);
  const match = matches.find(({ span }) => span.end >= query.fallback.span.end);
  return match ? createDefinition(match.entry) : createEmptyDefinition(word.lang);
}

/** Defines the words that were saved without a dictionary. Resolves with their count. */
export async function resolvePendingDefinitions(context: WriteContext): Promise<number> {
  const { engine, memberId } = context;
  const dictionary = createServerDictionary(engine.api);
  const words = listPendingWords(engine.getSnapshot().tables.vocab_words, memberId);
  for (const word of words) {
    await addPendingDefinition(context, word.id, await findDefinition(dictionary, word));
  }
  return words.length;
}
