import { findRun, getSpan, isLatin, joinCharacters, type Character } from './characters';
import type { Candidate } from './types';

/** A possessive or a contracted verb. */
const CLITIC_PATTERN = /'(s|d|ll|m|re|ve)$/i;

/** Returns the pressed run of Latin letters, continued over any of `joiners` between two letters. */
export function findLatinWord(
  characters: readonly Character[],
  pressedIndex: number,
  joiners: readonly string[] = ["'", '-'],
): Character[] {
  const getValue = (index: number): string => characters[index]?.value ?? '';
  const isJoiner = (index: number): boolean =>
    joiners.includes(getValue(index)) &&
    isLatin(getValue(index - 1)) &&
    isLatin(getValue(index + 1));
  return findRun(characters, pressedIndex, (index) => isLatin(getValue(index)) || isJoiner(index));
}

export function removeClitic(word: readonly Character[]): Character[] {
  const clitic = CLITIC_PATTERN.exec(joinCharacters(word))?.[0] ?? '';
  return word.slice(0, word.length - clitic.length);
}

/** Hyphenation varies: "to-day" is listed as "today", and "ice-cream" as "ice cream". */
function listSpellings(word: readonly Character[]): Candidate[] {
  const form = joinCharacters(word).toLowerCase();
  const span = getSpan(word);
  return [form, form.replace(/-/g, ''), form.replace(/-/g, ' ')].map((spelling) => ({
    form: spelling,
    span,
  }));
}

/** The whole word, then the pressed part of a hyphenated one. Forms may repeat. */
export function listEnglishCandidates(
  characters: readonly Character[],
  pressedIndex: number,
): Candidate[] {
  return [findLatinWord(characters, pressedIndex), findLatinWord(characters, pressedIndex, ["'"])]
    .filter((word) => word.length > 0)
    .flatMap((word) => [word, removeClitic(word)])
    .flatMap(listSpellings);
}
