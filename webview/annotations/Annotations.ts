import type { ReaderHighlight, RelocationCause, SentenceSpan } from '../../src/epub/readerProtocol';
import type { BookMap } from '../book/BookMap';
import { parseCfi } from '../book/cfi';
import { postEvent } from '../bridge';
import type { FrameSpan, Navigator } from '../Navigator';
import { findCharacterAt, getDistance, getSpanRects, type Point } from '../text/geometry';
import { findSentence, type SentenceCharacter } from '../text/sentence';
import type { TextSpan } from '../text/TextIndex';
import type { Frame } from '../views/Frame';
import { drawSpans, type ColoredSpan } from './drawSpans';
import { TextSelection } from './TextSelection';

/** Covers the space between lines, and a ruby annotation beside its base character. */
const PRESS_TOLERANCE_PX = 16;

type HighlightSpan = TextSpan & { id: string };

/** What is drawn over the text: highlights, the mark on a word or a match, and the selection. */
export class Annotations {
  readonly selection: TextSelection;
  private highlights: ReaderHighlight[] = [];
  private highlightSpans = new WeakMap<Frame, HighlightSpan[]>();
  private mark: FrameSpan | null = null;
  private pressed: { frame: Frame; sentence: SentenceCharacter[] } | null = null;

  constructor(
    private readonly map: BookMap,
    private readonly navigator: Navigator,
  ) {
    this.selection = new TextSelection(map, navigator, () => this.redraw());
  }

  setHighlights(highlights: ReaderHighlight[]): void {
    this.highlights = highlights;
    this.highlightSpans = new WeakMap();
    this.redraw();
  }

  setMark(mark: FrameSpan | null): void {
    this.mark = mark;
    this.redraw();
  }

  markSpan(span: SentenceSpan): void {
    this.setMark(this.resolveSentenceSpan(span));
  }

  selectSpan(span: SentenceSpan | null): void {
    this.mark = null;
    this.selection.select(this.resolveSentenceSpan(span ?? { start: 0, end: Infinity }));
  }

  handleMove(cause: RelocationCause): void {
    const frames = this.navigator.view?.frames ?? [];
    const selectedFrame = this.selection.span?.frame;
    if (cause !== 'relayout') this.mark = null;
    if (this.pressed && !frames.includes(this.pressed.frame)) this.pressed = null;
    if (selectedFrame && (cause === 'jump' || !frames.includes(selectedFrame))) {
      this.selection.select(null);
    }
    this.redraw();
  }

  /** Returns true if the tap dismissed the selection or hit a highlight. */
  handleTap(point: Point, frame: Frame | null): boolean {
    if (this.selection.span) {
      this.selection.select(null);
      return true;
    }
    if (!frame) return false;
    const framePoint = frame.toFramePoint(point);
    const highlight = this.getHighlightSpans(frame).find(
      (span) => getDistance(framePoint, getSpanRects(frame.textIndex, span)) === 0,
    );
    if (highlight) postEvent({ type: 'highlightTapped', id: highlight.id });
    return highlight !== undefined;
  }

  /** Returns true if there is text at `point`. */
  handleLongPress(point: Point, frame: Frame): boolean {
    const { view } = this.navigator;
    if (!view?.frames.includes(frame)) return false;
    const { spineIndex, textIndex } = frame;
    const character = findCharacterAt(
      textIndex,
      view.getVisibleSpan(frame),
      frame.toFramePoint(point),
    );
    if (!character || character.distance > PRESS_TOLERANCE_PX) return false;
    const sentence = findSentence(textIndex.text, character.start);
    const offset = sentence.findIndex(({ value, end }) => end > character.start && value !== ' ');
    if (offset < 0) return false;

    this.selection.select(null);
    this.pressed = { frame, sentence };
    postEvent({
      type: 'wordPressed',
      sentence: sentence.map(({ value }) => value).join(''),
      offset,
      cfi: this.map.getCfi(spineIndex, textIndex, sentence[offset]!),
    });
    return true;
  }

  private resolveSentenceSpan({ start, end }: SentenceSpan): FrameSpan | null {
    const characters = this.pressed?.sentence.slice(start, end) ?? [];
    const [first] = characters;
    if (!this.pressed || !first) return null;
    return { frame: this.pressed.frame, start: first.start, end: characters.pop()!.end };
  }

  private getHighlightSpans(frame: Frame): HighlightSpan[] {
    const spans =
      this.highlightSpans.get(frame) ??
      this.highlights.flatMap(({ id, cfi }) => {
        const target = parseCfi(cfi, this.map.book.spine);
        const span = target?.spineIndex === frame.spineIndex && target.findSpan(frame.textIndex);
        return span ? { id, ...span } : [];
      });
    this.highlightSpans.set(frame, spans);
    return spans;
  }

  private redraw(): void {
    const { view, settings } = this.navigator;
    const { highlight, selection } = settings.colors;
    for (const frame of view?.frames ?? []) {
      const spans = this.getHighlightSpans(frame).map((span): ColoredSpan => ({
        ...span,
        kind: 'highlight',
        color: highlight,
      }));
      if (this.mark?.frame === frame) spans.push({ ...this.mark, kind: 'mark', color: highlight });
      const selected = this.selection.span;
      if (selected?.frame === frame)
        spans.push({ ...selected, kind: 'selection', color: selection });
      drawSpans(frame, spans);
    }
    this.selection.placeHandles();
  }
}
