import { getSpan, isWordCharacter, joinCharacters, type Character } from './characters';
import type { Candidate } from './types';

const MAX_WORD_LENGTH = 4;

/** Every possible word that contains the pressed character: longest first, then leftmost. */
export function listChineseCandidates(
  characters: readonly Character[],
  pressedIndex: number,
): Candidate[] {
  const candidates: Candidate[] = [];
  for (let length = MAX_WORD_LENGTH; length >= 1; length--) {
    const lastStart = Math.min(pressedIndex, characters.length - length);
    for (let start = Math.max(0, pressedIndex - length + 1); start <= lastStart; start++) {
      const word = characters.slice(start, start + length);
      if (word.every(({ value }) => isWordCharacter(value))) {
        candidates.push({ form: joinCharacters(word), span: getSpan(word) });
      }
    }
  }
  return candidates;
}
