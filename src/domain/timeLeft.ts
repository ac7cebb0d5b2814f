const WORDS_PER_MINUTE = 230;
const CHARACTERS_PER_MINUTE = 350;

/** `characterCount` counts Chinese and Japanese text. Any text at all takes at least a minute. */
export function estimateReadingMinutes(text: {
  wordCount: number;
  characterCount: number;
}): number {
  return Math.ceil(text.wordCount / WORDS_PER_MINUTE + text.characterCount / CHARACTERS_PER_MINUTE);
}
