import { Paginator } from 'foliate-js/paginator.js';
import type { TurnDirection } from '../../src/epub/readerProtocol';
import type { Section } from '../book/SectionLoader';
import { findBox, findFirstOffset, findNearestBox } from '../text/geometry';
import type { TextSpan } from '../text/TextIndex';
import { clamp } from '../utilities';
import { Frame } from './Frame';
import { layOutPage, type Anchor, type View, type ViewContext } from './View';

const TURN_DURATION_MS = 220;

/** With a gap or a margin, pages drift in WebKit. The book's body has the side padding instead. */
const PAGINATOR_ATTRIBUTES = {
  gap: '0%',
  margin: '0px',
  'max-column-count': '1',
  'max-inline-size': '100000px',
  'max-block-size': '100000px',
};

/** Floats can place an earlier leaf after the last one, so several are checked for the last page. */
const TRAILING_LEAF_COUNT = 8;
const MAX_BLANK_PAGE_COUNT = 2;

/**
 * One reflowable section in pages. foliate-js lays out the columns. This class sets the scroll
 * position itself, because the paginator's own turns are dropped within 100 ms of each other.
 */
export class PagedView implements View {
  readonly element = new Paginator();
  readonly frames: Frame[] = [];
  anchor!: Anchor;
  private pageIndex = 0;
  private firstPageIndex = 0;
  private pageCount = 1;
  private animationId = 0;
  private isMoving = false;

  constructor(private readonly context: ViewContext) {
    for (const [name, value] of Object.entries(PAGINATOR_ATTRIBUTES)) {
      this.element.setAttribute(name, value);
    }
  }

  async load(section: Section): Promise<Frame> {
    const { element, context } = this;
    // The paginator dispatches this before it lays the document out.
    element.addEventListener('load', (event) => {
      this.frames.push(new Frame(section, (event as CustomEvent<{ doc: Document }>).detail.doc));
      this.applySettings();
    });
    element.open({ sections: [{ load: () => section.url }] });
    await element.goTo({ index: 0 });
    this.anchor = { frame: this.frame, offset: 0 };

    // It relocates to its own anchor after each layout, as when a font or an image has loaded.
    const restoreAnchor = (): void => {
      if (!element.isConnected) return;
      this.show(this.anchor);
      context.onChanged(this, 'relayout');
    };
    element.addEventListener('relocate', restoreAnchor);
    // A late image can add pages without resizing the body, which is all that it observes.
    this.frame.doc.body.addEventListener('load', () => element.render(), true);
    element.addEventListener('scroll', () => this.followExternalScroll());
    context.onFrameLoaded(this.frame);
    return this.frame;
  }

  show(anchor: Anchor): void {
    this.anchor = anchor;
    this.pageCount = this.countPages();
    // Spacing before a heading that forces a page break leaves the first page empty.
    this.firstPageIndex = Math.min(this.findPageOf(0), MAX_BLANK_PAGE_COUNT);
    this.pageIndex = Math.max(
      anchor.offset > 0 ? this.findPageOf(anchor.offset) : 0,
      this.firstPageIndex,
    );
    this.scrollToPage(false);
  }

  turnPage(direction: TurnDirection): void {
    if (!this.isAtEdge(direction)) this.goToPage(this.pageIndex + (direction === 'next' ? 1 : -1));
  }

  isAtEdge(direction: TurnDirection): boolean {
    return this.pageIndex === (direction === 'next' ? this.pageCount - 1 : this.firstPageIndex);
  }

  getVisibleSpan(): TextSpan {
    return {
      start: this.findPageStart(this.pageIndex),
      end: this.findPageStart(this.pageIndex + 1),
    };
  }

  drag(distancePx: number | null): void {
    if (distancePx === null) return this.scrollToPage(true);
    if (this.frame.isVertical) return;
    cancelAnimationFrame(this.animationId);
    this.isMoving = true;
    this.element.containerPosition = this.getScrollPosition() - distancePx;
  }

  updateLayout(): void {
    this.applySettings();
    this.element.render();
  }

  destroy(): void {
    cancelAnimationFrame(this.animationId);
    this.element.remove();
    this.frames[0]?.section.dispose();
    // The paginator's pending animation frame callback needs its view.
    requestAnimationFrame(() => this.element.destroy());
  }

  private get frame(): Frame {
    return this.frames[0]!;
  }

  /** Vertical text is paged downwards, whichever way its lines are stacked. */
  private get isScrollNegative(): boolean {
    return this.frame.isLeftward && !this.frame.isVertical;
  }

  private applySettings(): void {
    const settings = this.context.getSettings();
    this.frame.applySettings(settings, layOutPage(this.element, settings, this.frame.isVertical));
  }

  private goToPage(pageIndex: number): void {
    this.pageIndex = pageIndex;
    this.anchor = { frame: this.frame, offset: this.findPageStart(pageIndex) };
    this.scrollToPage(true);
  }

  /** A screen reader or the keyboard focus can scroll the container to text on another page. */
  private followExternalScroll(): void {
    const { containerPosition, size, isConnected } = this.element;
    if (!isConnected || this.isMoving) return;
    if (Math.abs(containerPosition - this.getScrollPosition()) < 2) return;
    const pageIndex = Math.round(Math.abs(containerPosition) / size) - 1;
    this.goToPage(clamp(pageIndex, this.firstPageIndex, this.pageCount - 1));
    this.context.onChanged(this, 'scroll');
  }

  private getPageIndex({ x, y, width, height }: DOMRect): number {
    const { size, pages } = this.element;
    // Measured just inside the start edge, since a box may be wider than the page.
    const inset = Math.min(width, height, size) / 2;
    if (this.frame.isVertical) return Math.floor((y + inset) / size);
    if (this.isScrollNegative) return pages - 3 - Math.floor((x + width - inset) / size);
    return Math.floor((x + inset) / size);
  }

  private findPageOf(offset: number): number {
    const box = findNearestBox(this.frame.textIndex, offset);
    return clamp(box ? this.getPageIndex(box.rect) : 0, 0, this.pageCount - 1);
  }

  private findPageStart(pageIndex: number): number {
    if (pageIndex <= this.firstPageIndex) return 0;
    return findFirstOffset(this.frame.textIndex, (rect) => this.getPageIndex(rect) >= pageIndex);
  }

  /** Leaves out final pages that hold only margins or empty elements. */
  private countPages(): number {
    const { textIndex } = this.frame;
    const columnCount = Math.max(this.element.pages - 2, 1);
    const usedCounts = textIndex.leaves.slice(-TRAILING_LEAF_COUNT).map(({ end }) => {
      const box = findBox(textIndex, end - 1, -1);
      return box ? this.getPageIndex(box.rect) + 1 : 1;
    });
    return clamp(Math.max(...usedCounts, columnCount - MAX_BLANK_PAGE_COUNT), 1, columnCount);
  }

  private getScrollPosition(): number {
    return (this.pageIndex + 1) * this.element.size * (this.isScrollNegative ? -1 : 1);
  }

  private scrollToPage(shouldAnimate: boolean): void {
    const { element } = this;
    const from = element.containerPosition;
    const to = this.getScrollPosition();
    const isAnimated =
      shouldAnimate && !this.frame.isVertical && !this.context.getSettings().isMotionReduced;
    const startMs = performance.now();
    const renderStep = (): void => {
      const progress = isAnimated
        ? Math.min((performance.now() - startMs) / TURN_DURATION_MS, 1)
        : 1;
      element.containerPosition = to + (from - to) * (1 - progress) ** 3;
      this.isMoving = progress < 1;
      if (this.isMoving) this.animationId = requestAnimationFrame(renderStep);
      else if (isAnimated) this.context.onChanged(this, 'relayout');
    };
    cancelAnimationFrame(this.animationId);
    renderStep();
  }
}
