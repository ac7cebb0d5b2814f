import type { Point } from '../text/geometry';
import type { Frame } from './Frame';

/** Measures along the direction of scrolling: down for horizontal text, sideways for vertical. */
export class ScrollAxis {
  private readonly isSideways: boolean;
  private readonly isLeftward: boolean;

  constructor(
    private readonly container: HTMLElement,
    frame: Frame,
  ) {
    this.isSideways = frame.isVertical;
    this.isLeftward = frame.isVertical && frame.isLeftward;
    Object.assign(container.style, {
      display: 'flex',
      flexDirection: this.isSideways ? 'row' : 'column',
      direction: this.isLeftward ? 'rtl' : 'ltr',
      overflow: this.isSideways ? 'auto hidden' : 'hidden auto',
      overflowAnchor: 'none',
      overscrollBehavior: 'contain',
    });
  }

  get scrollOffset(): number {
    const { scrollLeft, scrollTop } = this.container;
    return this.project({ x: scrollLeft, y: scrollTop });
  }

  set scrollOffset(offset: number) {
    if (this.isSideways) this.container.scrollLeft = this.isLeftward ? -offset : offset;
    else this.container.scrollTop = offset;
  }

  get viewportSize(): number {
    return this.isSideways ? this.container.clientWidth : this.container.clientHeight;
  }

  /** The distance that remains to be scrolled. */
  get remainingSize(): number {
    const { scrollWidth, scrollHeight } = this.container;
    return (this.isSideways ? scrollWidth : scrollHeight) - this.viewportSize - this.scrollOffset;
  }

  accepts(frame: Frame): boolean {
    return this.isSideways
      ? frame.isVertical && frame.isLeftward === this.isLeftward
      : !frame.isVertical;
  }

  project({ x, y }: Point): number {
    if (!this.isSideways) return y;
    return this.isLeftward ? -x : x;
  }

  /** Returns how far past the viewport's start `rect` of `frame` starts and ends. */
  measure(frame: Frame, rect: DOMRect): { start: number; end: number } {
    const viewport = this.container.getBoundingClientRect();
    const origin = this.project({
      x: this.isLeftward ? viewport.right : viewport.left,
      y: viewport.top,
    });
    const corner = this.project(
      frame.toShellPoint({ x: this.isLeftward ? rect.right : rect.left, y: rect.top }),
    );
    const start = corner - origin;
    return { start, end: start + (this.isSideways ? rect.width : rect.height) };
  }

  measureFrame(frame: Frame): { start: number; end: number } {
    const { offsetWidth, offsetHeight } = frame.element;
    return this.measure(frame, new DOMRect(0, 0, offsetWidth, offsetHeight));
  }

  /** Makes the iframe as long as its content, and at least one screen long. */
  fitFrame({ element, doc }: Frame): void {
    const side = this.isSideways ? 'width' : 'height';
    const contentSize = Math.ceil(doc.documentElement.getBoundingClientRect()[side]);
    element.style[side] = `${Math.max(contentSize, this.viewportSize)}px`;
  }
}
