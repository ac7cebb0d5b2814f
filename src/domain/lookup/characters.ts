import type { Span } from './types';

// `server/dictionary/forms.py` uses the same character classes to find the words of a book.
const HAN_PATTERN = /[\u3007\u3400-\u4dbf\u4e00-\u9fff\uf900-\ufaff\u{20000}-\u{323af}]/u;
const LATIN_PATTERN =
  /[\u0300-\u036f0-9A-Za-z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u024f\ufb00-\ufb06]/;
/** Soft hyphen, zero-width characters and variation selectors. */
const INVISIBLE_PATTERN =
  /[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}]|[\u00ad\u200b-\u200d\u2060\ufeff]/u;
const APOSTROPHE_PATTERN = /[\u2018\u2019\u02bc]/;
const HYPHEN_PATTERN = /[\u2010\u2011]/;
const WORD_CHARACTER_PATTERN = /[\p{L}\p{M}\p{N}]/u;

export interface Character {
  /** One code point, with any apostrophe or hyphen in its ASCII form. */
  value: string;
  /** Its code-point offset in the sentence. */
  offset: number;
}

export function containsHan(text: string): boolean {
  return HAN_PATTERN.test(text);
}

export function isLatin(character: string): boolean {
  return LATIN_PATTERN.test(character);
}

export function isWordCharacter(character: string): boolean {
  return containsHan(character) || WORD_CHARACTER_PATTERN.test(character);
}

export function listVisibleCharacters(sentence: string): Character[] {
  return Array.from(sentence, (value, offset) => ({
    value: value.replace(APOSTROPHE_PATTERN, "'").replace(HYPHEN_PATTERN, '-'),
    offset,
  })).filter(({ value }) => !INVISIBLE_PATTERN.test(value));
}

export function joinCharacters(characters: readonly Character[]): string {
  return characters.map(({ value }) => value).join('');
}

export function getSpan(characters: readonly Character[]): Span {
  const first = characters[0];
  const last = characters[characters.length - 1];
  if (!first || !last) throw new Error('characters is empty, so it has no span');
  return { start: first.offset, end: last.offset + 1 };
}

/** Returns the run around `pressedIndex` of the characters whose index satisfies `isIncluded`. */
export function findRun(
  characters: readonly Character[],
  pressedIndex: number,
  isIncluded: (index: number) => boolean,
): Character[] {
  if (!isIncluded(pressedIndex)) return [];
  let start = pressedIndex;
  let end = pressedIndex + 1;
  while (start > 0 && isIncluded(start - 1)) start--;
  while (end < characters.length && isIncluded(end)) end++;
  return characters.slice(start, end);
}
