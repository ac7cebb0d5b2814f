import { BLOCK_SEPARATOR, PICTURE_CHARACTER, type TextSpan } from './TextIndex';

export const CJK_CHARACTERS = '\\p{Script=Han}\\p{Script=Hiragana}\\p{Script=Katakana}';

/** How far a sentence may extend on each side of the pressed character. */
const MAX_REACH = 240;
const INVISIBLE_PATTERN = new RegExp(`[\u00ad\u200b\u2060\ufeff${PICTURE_CHARACTER}]`, 'g');
const UNSPACED_PATTERN = new RegExp(`[${CJK_CHARACTERS}\u3001-\u303f\uff00-\uffef]`, 'u');
const TERMINATOR_PATTERN = /[。！？]+[”’」』）]*|[.!?…؟]+["'”’»)\]]*(?=\s+[^\s\p{Ll}])|\u2029/gu;
const ABBREVIATION_PATTERN = /\b(Mrs?|Ms|Dr|St|Prof|Sr|Jr|[A-HJ-Z])$/;

/** One code point of a sentence, with its offsets in the document's text. */
export interface SentenceCharacter extends TextSpan {
  value: string;
}

/** Drops invisible characters, collapses white space, and puts each block on its own line. */
export function getReadableText(text: string): string {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .split(BLOCK_SEPARATOR)
    .map((block) => block.replace(/\s+/g, ' '))
    .join('\n')
    .replace(/ ?\n\s*/g, '\n');
}

function findSentenceSpan(text: string, offset: number): TextSpan {
  const windowStart = Math.max(offset - MAX_REACH, 0);
  const nearbyText = text.slice(windowStart, offset + MAX_REACH);
  let start = windowStart;
  for (const match of nearbyText.matchAll(TERMINATOR_PATTERN)) {
    const isAbbreviation =
      match[0] === '.' && ABBREVIATION_PATTERN.test(nearbyText.slice(0, match.index));
    if (isAbbreviation) continue;
    const end = windowStart + match.index + match[0].length;
    if (end > offset) return { start, end };
    start = end;
  }
  return { start, end: windowStart + nearbyText.length };
}

/** Returns the sentence around `offset`, trimmed and with white space collapsed. */
export function findSentence(text: string, offset: number): SentenceCharacter[] {
  const span = findSentenceSpan(text, offset);
  const characters: SentenceCharacter[] = [];
  let whiteSpace = '';
  let end = span.start;
  for (const value of text.slice(span.start, span.end)) {
    const start = end;
    end += value.length;
    if (value.match(INVISIBLE_PATTERN) || /\p{Surrogate}/u.test(value)) continue;
    if (/\s/.test(value)) {
      whiteSpace += value;
      continue;
    }
    const previous = characters[characters.length - 1];
    if (previous && whiteSpace) {
      // A line break in the source between Chinese characters is not a space.
      const isSourceBreak =
        whiteSpace.includes('\n') &&
        UNSPACED_PATTERN.test(previous.value) &&
        UNSPACED_PATTERN.test(value);
      if (!isSourceBreak) characters.push({ value: ' ', start: previous.end, end: start });
    }
    whiteSpace = '';
    characters.push({ value, start, end });
  }
  return characters;
}
