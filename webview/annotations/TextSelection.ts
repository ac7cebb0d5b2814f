import type { BookMap } from '../book/BookMap';
import { postEvent } from '../bridge';
import type { FrameSpan, Navigator } from '../Navigator';
import { findBox, findCharacterAt, getSpanRects, type Point } from '../text/geometry';
import { getReadableText } from '../text/sentence';
import type { TextSpan } from '../text/TextIndex';
import { clamp } from '../utilities';
import { SelectionHandle, type SelectionEdge } from './SelectionHandle';

const WORD_CHARACTER_PATTERN = /[\p{Lu}\p{Ll}\p{Script=Arabic}\p{Script=Hebrew}\p{M}\p{N}\u00ad]/u;

/** Extends both ends to whole words, in scripts that separate them with spaces. */
function extendToWords(text: string, span: TextSpan): TextSpan {
  const isInsideWord = (offset: number): boolean =>
    WORD_CHARACTER_PATTERN.test(text.charAt(offset - 1)) &&
    WORD_CHARACTER_PATTERN.test(text.charAt(offset));
  let { start, end } = span;
  while (isInsideWord(start)) start--;
  while (isInsideWord(end)) end++;
  return { start, end };
}

/**
 * The reader's own selection. A native one would compete for the long press, and neither iOS nor
 * Android gives handles to a selection that a script makes.
 */
export class TextSelection {
  span: FrameSpan | null = null;
  private readonly handles: Record<SelectionEdge, SelectionHandle>;

  constructor(
    private readonly map: BookMap,
    private readonly navigator: Navigator,
    private readonly onChanged: () => void,
  ) {
    const listener = {
      onMove: (edge: SelectionEdge, point: Point) => this.moveEdge(edge, point),
      onRelease: () => this.report(),
    };
    this.handles = {
      start: new SelectionHandle('start', listener),
      end: new SelectionHandle('end', listener),
    };
  }

  select(span: FrameSpan | null): void {
    if (!span && !this.span) return;
    this.span = span;
    this.onChanged();
    this.report();
  }

  /** An edge on another page gets its handle at this page's nearest character, to drag on from. */
  placeHandles(): void {
    const { view, settings } = this.navigator;
    const { span } = this;
    const visible = span && view?.getVisibleSpan(span.frame);
    for (const edge of ['start', 'end'] as const) {
      const handle = this.handles[edge];
      if (!span || !visible || visible.start >= visible.end) {
        handle.hide();
        continue;
      }
      const isStart = edge === 'start';
      const offset = clamp(isStart ? span.start : span.end - 1, visible.start, visible.end - 1);
      const canExtend = isStart ? span.start >= visible.start : span.end <= visible.end;
      const box = canExtend ? findBox(span.frame.textIndex, offset, isStart ? 1 : -1) : null;
      if (box) handle.show(span.frame, box.rect, settings.colors.selection);
      else handle.hide();
    }
  }

  private moveEdge(edge: SelectionEdge, point: Point): void {
    const { view } = this.navigator;
    if (!this.span || !view) return;
    const { frame, start, end } = this.span;
    const { textIndex } = frame;
    const character = findCharacterAt(
      textIndex,
      view.getVisibleSpan(frame),
      frame.toFramePoint(point),
    );
    if (!character) return;
    const moved =
      edge === 'start' ? { start: character.start, end } : { start, end: character.end };
    if (moved.start >= moved.end) return;
    this.span = { frame, ...extendToWords(textIndex.text, moved) };
    this.onChanged();
  }

  private report(): void {
    if (!this.span) return postEvent({ type: 'selectionChanged', selection: null });
    const { frame, start, end } = this.span;
    const { spineIndex, textIndex } = frame;
    const position = { spineIndex, textIndex, offset: start };
    const rects = getSpanRects(textIndex, this.span);
    const toShellY = (y: number): number =>
      clamp(frame.toShellPoint({ x: 0, y }).y, 0, innerHeight);
    const selection = {
      text: getReadableText(textIndex.text.slice(start, end)).trim(),
      cfi: this.map.getCfi(spineIndex, textIndex, this.span),
      tocLabel: this.map.findChapter(position).current?.label ?? null,
      percentage: this.map.getPercentage(position),
      top: toShellY(Math.min(...rects.map((rect) => rect.top))),
      bottom: toShellY(Math.max(...rects.map((rect) => rect.bottom))),
    };
    postEvent({ type: 'selectionChanged', selection });
  }
}
