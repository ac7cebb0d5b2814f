import { resolveHref } from '../../src/epub/href';
import type { ReaderTarget, TurnDirection } from '../../src/epub/readerProtocol';
import { flattenToc } from '../../src/epub/toc';
import type { EpubBook } from '../../src/epub/types';
import type { TextIndex, TextSpan } from '../text/TextIndex';
import { clamp, findFirstIndex } from '../utilities';
import { createCfi, parseCfi, type CfiTarget } from './cfi';

/** A text offset in one spine item's document. */
export interface TextPosition {
  spineIndex: number;
  textIndex: TextIndex;
  offset: number;
}

export type SectionTarget = CfiTarget;

interface TocTarget {
  tocIndex: number;
  label: string;
  spineIndex: number;
  fragment: string | null;
}

/** Absorbs the rounding of a percentage that was calculated from a section's first offset. */
const ROUNDING_TOLERANCE_BYTES = 1e-3;

export function createOffsetTarget(spineIndex: number, offset: number): SectionTarget {
  return { spineIndex, findSpan: () => ({ start: offset, end: offset }) };
}

/** Converts between positions and what the app knows: CFIs, hrefs, percentages and contents. */
export class BookMap {
  /** Where each spine item starts among the linear items' bytes, followed by their total. */
  private readonly startBytes = [0];
  private readonly spineIndexes: Map<string, number>;
  private readonly tocTargets: TocTarget[];

  constructor(readonly book: EpubBook) {
    book.spine.forEach(({ isLinear, sizeBytes }, index) => {
      this.startBytes.push(this.getStartBytes(index) + (isLinear ? Math.max(sizeBytes, 1) : 0));
    });
    this.spineIndexes = new Map(book.spine.map(({ path }, index) => [path.toLowerCase(), index]));
    this.tocTargets = flattenToc(book.toc)
      .flatMap(({ label, href }, tocIndex) => {
        const target = href ? this.resolveHref(href) : null;
        return target ? { tocIndex, label, ...target } : [];
      })
      .sort((left, right) => left.spineIndex - right.spineIndex);
  }

  get totalBytes(): number {
    return this.getStartBytes(this.book.spine.length);
  }

  getStartBytes(spineIndex: number): number {
    return this.startBytes[spineIndex]!;
  }

  /** Returns the nearest linear spine item in `direction`, or null. */
  getAdjacentIndex(spineIndex: number, direction: TurnDirection): number | null {
    const step = direction === 'next' ? 1 : -1;
    for (let index = spineIndex + step; this.book.spine[index]; index += step) {
      if (this.book.spine[index]!.isLinear) return index;
    }
    return null;
  }

  isLastSection(spineIndex: number): boolean {
    const { isLinear } = this.book.spine[spineIndex]!;
    return isLinear && this.getAdjacentIndex(spineIndex, 'next') === null;
  }

  getCfi(spineIndex: number, textIndex: TextIndex, span: TextSpan): string {
    return createCfi(this.book.spine[spineIndex]!, textIndex.createRange(span));
  }

  getPercentage({ spineIndex, textIndex, offset }: TextPosition): number {
    const startBytes = this.getStartBytes(spineIndex);
    const sizeBytes = this.getStartBytes(spineIndex + 1) - startBytes;
    const fraction = offset / Math.max(textIndex.text.length, 1);
    return clamp((100 * (startBytes + fraction * sizeBytes)) / this.totalBytes, 0, 100);
  }

  /** Returns the contents entries at or before `position`, and after it. */
  findChapter(position: TextPosition): { current?: TocTarget; next?: TocTarget } {
    const nextIndex = findFirstIndex(this.tocTargets.length, (index) => {
      const { spineIndex, fragment } = this.tocTargets[index]!;
      if (spineIndex !== position.spineIndex) return spineIndex > position.spineIndex;
      return position.textIndex.getFragmentOffset(fragment) > position.offset;
    });
    return { current: this.tocTargets[nextIndex - 1], next: this.tocTargets[nextIndex] };
  }

  resolveHref(href: string): { spineIndex: number; fragment: string | null } | null {
    const target = resolveHref('', href);
    const spineIndex = this.spineIndexes.get(target?.path.toLowerCase() ?? '');
    return target && spineIndex !== undefined ? { spineIndex, fragment: target.fragment } : null;
  }

  /** Lists the places to try for `target`, best first. */
  resolveTarget({ cfi, href, percentage }: ReaderTarget): SectionTarget[] {
    return [
      cfi ? parseCfi(cfi, this.book.spine) : null,
      href ? this.createHrefTarget(href) : null,
      typeof percentage === 'number' ? this.createPercentageTarget(percentage) : null,
    ].filter((candidate) => candidate !== null);
  }

  createPercentageTarget(percentage: number): SectionTarget {
    const { totalBytes } = this;
    const bytes = clamp((percentage / 100) * totalBytes, 0, totalBytes - 0.5);
    const spineIndex = findFirstIndex(
      this.book.spine.length,
      (index) => this.getStartBytes(index + 1) > bytes + ROUNDING_TOLERANCE_BYTES,
    );
    const startBytes = this.getStartBytes(spineIndex);
    const sizeBytes = this.getStartBytes(spineIndex + 1) - startBytes;
    const fraction = percentage >= 100 ? 1 : (bytes - startBytes) / sizeBytes;
    const findSpan = ({ text }: TextIndex): TextSpan => {
      const offset = Math.round(fraction * text.length);
      return { start: offset, end: offset };
    };
    return { spineIndex, findSpan };
  }

  private createHrefTarget(href: string): SectionTarget | null {
    const target = this.resolveHref(href);
    if (!target) return null;
    const findSpan = (textIndex: TextIndex): TextSpan => {
      const offset = textIndex.getFragmentOffset(target.fragment);
      return { start: offset, end: offset };
    };
    return { spineIndex: target.spineIndex, findSpan };
  }
}
