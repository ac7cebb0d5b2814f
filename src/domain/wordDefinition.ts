import type { Schemas, VocabWord } from '../api/types';
import type { DictionaryEntry, LookupWord } from './lookup/types';

const MAIN_GLOSS_COUNT = 4;

export type WordReading = Schemas['WordReading'];

/** `definition` has one meaning on each line, with the chosen one first. */
export type WordDefinition = Pick<
  VocabWord,
  'lang' | 'readings' | 'chosen_reading_index' | 'definition'
>;

/** What a lookup contributes to a saved word. */
export type DefinedWord = WordDefinition & Pick<VocabWord, 'headword' | 'is_definition_pending'>;

function listEntryMeanings(entry: DictionaryEntry, choiceIndex: number): string[] {
  const reading = entry.readings[choiceIndex];
  if (reading) {
    const { definitions } = reading;
    return [definitions.slice(0, MAIN_GLOSS_COUNT).join('; ')].concat(
      definitions.slice(MAIN_GLOSS_COUNT),
    );
  }
  const meanings = entry.senses.map(({ definition }) => definition);
  const [chosenMeaning = entry.definition] = meanings.splice(choiceIndex, 1);
  return [chosenMeaning, ...meanings];
}

/** `choiceIndex` is an index into the readings of a Chinese entry, or the senses of an English one. */
export function createDefinition(entry: DictionaryEntry, choiceIndex = 0): WordDefinition {
  return {
    lang: entry.lang,
    readings: entry.readings,
    chosen_reading_index: entry.readings.length > 0 ? choiceIndex : null,
    definition: listEntryMeanings(entry, choiceIndex).join('\n'),
  };
}

export function createEmptyDefinition(lang: LookupWord['lang']): WordDefinition {
  return { lang, readings: [], chosen_reading_index: null, definition: '' };
}

export function getChosenReading(word: WordDefinition): WordReading | undefined {
  return word.readings[word.chosen_reading_index ?? 0];
}

export function getMainMeaning(word: WordDefinition): string {
  return word.definition.split('\n', 1)[0] ?? '';
}

export function listOtherMeanings(word: WordDefinition): string[] {
  return word.definition.split('\n').slice(1);
}

/** Returns the `choiceIndex` of `entry` that `word` was saved with, or 0. */
export function findChoiceIndex(entry: DictionaryEntry, word: WordDefinition): number {
  const index =
    entry.readings.length > 0
      ? entry.readings.findIndex(({ pinyin }) => pinyin === getChosenReading(word)?.pinyin)
      : entry.senses.findIndex(({ definition }) => definition === getMainMeaning(word));
  return Math.max(index, 0);
}
