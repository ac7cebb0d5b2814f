import type { ReaderLocation, TextAmount } from '../../src/epub/readerProtocol';
import { CJK_CHARACTERS } from '../text/sentence';
import { getOrCreate } from '../utilities';
import type { BookMap, TextPosition } from './BookMap';

const SAMPLE_LENGTH = 20_000;
const CHARACTER_PATTERN = new RegExp(`[${CJK_CHARACTERS}]`, 'gu');
const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{N}\p{M}'’\u00ad-]*/gu;
const NO_TEXT: TextAmount = { wordCount: 0, characterCount: 0 };

/** Typical text in this many bytes of markup. It dominates only until a real chapter is seen. */
const PRIOR_SIZE_BYTES = 4000;
const PRIOR_ALPHABETIC: TextAmount = { wordCount: 600, characterCount: 0 };
const PRIOR_CJK: TextAmount = { wordCount: 0, characterCount: 1000 };

function addScaled(base: TextAmount, amount: TextAmount, factor: number): TextAmount {
  return {
    wordCount: Math.round(base.wordCount + amount.wordCount * factor),
    characterCount: Math.round(base.characterCount + amount.characterCount * factor),
  };
}

function estimateAmount(text: string): TextAmount {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const amount = {
    wordCount: sample.replace(CHARACTER_PATTERN, ' ').match(WORD_PATTERN)?.length ?? 0,
    characterCount: sample.match(CHARACTER_PATTERN)?.length ?? 0,
  };
  return addScaled(NO_TEXT, amount, text.length / Math.max(sample.length, 1));
}

/** Builds `ReaderLocation`s. Unseen sections are assumed to be as dense in text as the seen ones. */
export class LocationDescriber {
  private readonly sectionAmounts = new Map<number, TextAmount>();
  private seenAmount: TextAmount;
  private seenSizeBytes = PRIOR_SIZE_BYTES;

  constructor(private readonly map: BookMap) {
    const isCjk = /^(zh|ja)/i.test(map.book.metadata.language ?? '');
    this.seenAmount = isCjk ? PRIOR_CJK : PRIOR_ALPHABETIC;
  }

  describe(position: TextPosition, isAtEnd: boolean): ReaderLocation {
    const { spineIndex, textIndex, offset } = position;
    const { current, next } = this.map.findChapter(position);
    const sectionCount = this.map.book.spine.length;
    const sectionEnd = textIndex.text.length;
    const chapterEnd =
      next?.spineIndex === spineIndex ? textIndex.getFragmentOffset(next.fragment) : sectionEnd;
    const estimate = (endOffset: number, endSpineIndex: number): TextAmount =>
      isAtEnd ? NO_TEXT : this.estimateRemaining(position, endOffset, endSpineIndex);
    return {
      cfi: this.map.getCfi(spineIndex, textIndex, { start: offset, end: offset }),
      percentage: isAtEnd ? 100 : this.map.getPercentage(position),
      spineIndex,
      tocLabel: current?.label ?? null,
      tocIndex: current?.tocIndex ?? null,
      remainingInChapter: estimate(chapterEnd, next?.spineIndex ?? sectionCount),
      remainingInBook: estimate(sectionEnd, sectionCount),
      isAtEnd,
    };
  }

  /** Counts to `endOffset` in this section, plus the whole sections before `endSpineIndex`. */
  private estimateRemaining(position: TextPosition, endOffset: number, endSpineIndex: number) {
    const { spineIndex, textIndex, offset } = position;
    const fraction = Math.max(endOffset - offset, 0) / Math.max(textIndex.text.length, 1);
    const inSection = addScaled(NO_TEXT, this.getSectionAmount(position), fraction);
    const laterBytes =
      this.map.getStartBytes(endSpineIndex) - this.map.getStartBytes(spineIndex + 1);
    return addScaled(inSection, this.seenAmount, Math.max(laterBytes, 0) / this.seenSizeBytes);
  }

  private getSectionAmount({ spineIndex, textIndex }: TextPosition): TextAmount {
    return getOrCreate(this.sectionAmounts, spineIndex, () => {
      const amount = estimateAmount(textIndex.text);
      this.seenAmount = addScaled(this.seenAmount, amount, 1);
      this.seenSizeBytes += this.map.book.spine[spineIndex]!.sizeBytes;
      return amount;
    });
  }
}
