import {
  containsHan,
  findRun,
  getSpan,
  isLatin,
  isWordCharacter,
  joinCharacters,
  listVisibleCharacters,
  type Character,
} from './characters';
import { listChineseCandidates } from './chineseCandidates';
import { findLatinWord, listEnglishCandidates, removeClitic } from './englishCandidates';
import type { Candidate, LookupQuery, LookupWord, Span, WordLanguage } from './types';

/** In code points. The server refuses a longer form. */
export const MAX_FORM_LENGTH = 100;

function detectLanguage(word: readonly Character[]): WordLanguage {
  const letters = word.map(({ value }) => value).filter(isWordCharacter);
  if (letters.some(containsHan)) return 'zh';
  return letters.every(isLatin) ? 'en' : 'other';
}

function describeWord(word: readonly Character[]): LookupWord {
  const headword = joinCharacters(word).replace(/\s+/g, ' ');
  return { headword, lang: detectLanguage(word), span: getSpan(word) };
}

/** Keeps the first candidate of each form that the server accepts. */
function createQuery(candidates: Candidate[], word: readonly Character[]): LookupQuery | null {
  if (word.length === 0 || word.length > MAX_FORM_LENGTH) return null;
  const forms = candidates.map(({ form }) => form);
  return {
    candidates: candidates.filter(
      ({ form }, index) =>
        forms.indexOf(form) === index && Array.from(form).length <= MAX_FORM_LENGTH,
    ),
    fallback: describeWord(word),
  };
}

function trimPunctuation(characters: readonly Character[]): Character[] {
  const isWordByIndex = characters.map(({ value }) => isWordCharacter(value));
  const start = isWordByIndex.indexOf(true);
  return start < 0 ? [] : characters.slice(start, isWordByIndex.lastIndexOf(true) + 1);
}

/**
 * `pressedOffset` counts code points. Returns null for a press on a space or on punctuation, or on a
 * word over `MAX_FORM_LENGTH`.
 */
export function createPressQuery(sentence: string, pressedOffset: number): LookupQuery | null {
  const characters = listVisibleCharacters(sentence);
  const pressedIndex = characters.findIndex(({ offset }) => offset === pressedOffset);
  const pressed = characters[pressedIndex];
  if (!pressed) return null;
  if (containsHan(pressed.value)) {
    return createQuery(listChineseCandidates(characters, pressedIndex), [pressed]);
  }
  const latinWord = findLatinWord(characters, pressedIndex);
  if (latinWord.length > 0) {
    return createQuery(listEnglishCandidates(characters, pressedIndex), removeClitic(latinWord));
  }
  const otherWord = findRun(characters, pressedIndex, (index) => {
    const value = characters[index]?.value ?? '';
    return isWordCharacter(value) && !containsHan(value) && !isLatin(value);
  });
  return createQuery([], otherWord);
}

/**
 * Tries the selection whole, then the Chinese words that it starts with, or the other spellings of
 * one English word. Returns null if it has no letter or digit, or is over `MAX_FORM_LENGTH`.
 */
export function createSelectionQuery(sentence: string, selection: Span): LookupQuery | null {
  const word = trimPunctuation(
    listVisibleCharacters(sentence).filter(
      ({ offset }) => offset >= selection.start && offset < selection.end,
    ),
  );
  if (word.length === 0) return null;
  const { headword, lang, span } = describeWord(word);
  if (lang === 'other') return createQuery([], word);
  if (lang === 'zh') {
    const prefixes = listChineseCandidates(word, 0).filter(({ form }) => containsHan(form));
    return createQuery([{ form: headword, span }, ...prefixes], word);
  }
  return findLatinWord(word, 0).length === word.length
    ? createQuery(listEnglishCandidates(word, 0), removeClitic(word))
    : createQuery([{ form: headword.toLowerCase(), span }], word);
}

/** A typed word is a selection of the whole text. */
export function createTypedQuery(text: string): LookupQuery | null {
  return createSelectionQuery(text, { start: 0, end: Array.from(text).length });
}

/** What to ask either dictionary for. */
export function listForms(query: LookupQuery): string[] {
  return query.candidates.map(({ form }) => form);
}
