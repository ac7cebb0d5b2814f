import { containsHan, isWordCharacter } from './lookup/characters';
import type { Span } from './lookup/types';

/** In code points. The server refuses a longer context. */
export const MAX_CONTEXT_LENGTH = 2000;

/** The characters that `splitSentence` keeps before the word when it shortens a sentence. */
const PREVIEW_LEAD_LENGTH = 14;
/** A final letter that an ending replaces, as in "making" and "carried". */
const DROPPED_LETTER_PATTERN = /(.{3})[ey]$/;
const ENDING_PATTERN = /^.?(s|es|d|ed|ing|er|est)$/;

export interface SentenceParts {
  before: string;
  word: string;
  after: string;
}

export function truncateContext(sentence: string): string {
  return Array.from(sentence.trim()).slice(0, MAX_CONTEXT_LENGTH).join('');
}

/** Finds `headword`, or else a regular inflection of it. Returns null for an irregular one. */
export function findWordSpan(sentence: string, headword: string): Span | null {
  const characters = Array.from(sentence, (value) => value.toLowerCase().replace('’', "'"));
  const isInWord = (index: number): boolean => isWordCharacter(characters[index] ?? '');
  const hasBoundaries = !containsHan(headword);

  function findSpan(prefix: string, isEnding: (ending: string) => boolean): Span | null {
    const expected = Array.from(prefix);
    for (let start = 0; start < characters.length; start++) {
      if (hasBoundaries && isInWord(start - 1)) continue;
      if (!expected.every((value, index) => characters[start + index] === value)) continue;
      const prefixEnd = start + expected.length;
      let end = prefixEnd;
      while (hasBoundaries && isInWord(end)) end++;
      if (isEnding(characters.slice(prefixEnd, end).join(''))) return { start, end };
    }
    return null;
  }

  const form = headword.toLowerCase();
  return (
    findSpan(form, (ending) => ending === '') ??
    findSpan(form.replace(DROPPED_LETTER_PATTERN, '$1'), (ending) => ENDING_PATTERN.test(ending))
  );
}

/** `isPreview` drops the start of a long sentence, so that the word is on the first line. */
export function splitSentence(sentence: string, span: Span, isPreview = false): SentenceParts {
  const characters = Array.from(sentence);
  const start = isPreview ? Math.max(0, span.start - PREVIEW_LEAD_LENGTH) : 0;
  const lead = characters.slice(start, span.start).join('');
  return {
    before: start > 0 ? `…${lead.replace(/^\S*\s/, '')}` : lead,
    word: characters.slice(span.start, span.end).join(''),
    after: characters.slice(span.end).join(''),
  };
}
