import type { TurnDirection } from '../../src/epub/readerProtocol';
import type { Section } from '../book/SectionLoader';
import { reportFailure } from '../bridge';
import { listenForOverscroll } from '../input/listenForOverscroll';
import { findFirstOffset, findNearestBox } from '../text/geometry';
import type { TextSpan } from '../text/TextIndex';
import { Frame } from './Frame';
import { ScrollAxis } from './ScrollAxis';
import { layOutPage, type Anchor, type View, type ViewContext } from './View';

const SETTLE_DELAY_MS = 120;
const PRELOAD_SCREEN_COUNT = 3;
const UNLOAD_SCREEN_COUNT = 8;
const TURN_SCREEN_FRACTION = 0.9;
const TOLERANCE_PX = 2;

/** Consecutive reflowable sections, each in its own iframe, in one scrolling container. */
export class ScrollView implements View {
  readonly element = document.createElement('div');
  readonly frames: Frame[] = [];
  anchor!: Anchor;
  private axis!: ScrollAxis;
  /** The anchor's distance from the start of the scrolled content, when it was last measured. */
  private anchorPosition = 0;
  /** Tells the member's scroll events from those that this class causes. */
  private expectedOffset = 0;
  private settleTimer: number | undefined;
  private readonly extensions: Partial<Record<TurnDirection, Promise<void>>> = {};
  /** Sections that need another view: fixed-layout, or written in the other direction. */
  private readonly incompatibleIndexes = new Set<number>();

  constructor(private readonly context: ViewContext) {}

  async load(section: Section): Promise<Frame> {
    const frame = await this.loadFrame(section, 'next');
    this.axis = new ScrollAxis(this.element, frame);
    this.anchor = { frame, offset: 0 };
    this.addFrame(frame, 'next');
    this.element.addEventListener('scroll', () => this.handleScroll());
    return frame;
  }

  async show(anchor: Anchor): Promise<void> {
    this.scrollToAnchor(anchor);
    // Near a section's end, the anchor reaches the top only once the next section follows it.
    if (this.axis.remainingSize > TOLERANCE_PX) return this.updateFrames();
    await this.extend('next');
    this.scrollToAnchor(anchor);
    this.updateFrames();
  }

  turnPage(direction: TurnDirection): void {
    const distance = this.axis.viewportSize * TURN_SCREEN_FRACTION;
    this.scrollTo(this.axis.scrollOffset + (direction === 'next' ? distance : -distance));
    this.anchorToViewport();
    this.updateFrames();
  }

  isAtEdge(direction: TurnDirection): boolean {
    return this.getDistanceToEdge(direction) <= TOLERANCE_PX;
  }

  getVisibleSpan(frame: Frame): TextSpan {
    const findOffsetAt = (position: number): number =>
      findFirstOffset(frame.textIndex, (rect) => {
        const { start, end } = this.axis.measure(frame, rect);
        return (start + end) / 2 >= position;
      });
    return { start: findOffsetAt(0), end: findOffsetAt(this.axis.viewportSize) };
  }

  updateLayout(): void {
    for (const frame of this.frames) this.applySettings(frame);
    this.scrollToAnchor(this.anchor);
    this.updateFrames();
  }

  destroy(): void {
    clearTimeout(this.settleTimer);
    this.element.remove();
    for (const frame of this.frames.splice(0)) frame.section.dispose();
  }

  /** Loads hidden but in its final position, because moving an iframe would reload it. */
  private loadFrame(section: Section, direction: TurnDirection): Promise<Frame> {
    const iframe = document.createElement('iframe');
    // WebKit runs the shell's event listeners in a frame only if it allows scripts.
    iframe.setAttribute('sandbox', 'allow-same-origin allow-scripts');
    iframe.setAttribute('scrolling', 'no');
    iframe.style.cssText = 'display: none; flex: none; border: 0; width: 100%; height: 100%';
    iframe.src = section.url;
    this.element.insertBefore(iframe, direction === 'next' ? null : this.element.firstChild);
    return new Promise((resolve) => {
      iframe.onload = () => resolve(new Frame(section, iframe.contentDocument!));
    });
  }

  private addFrame(frame: Frame, direction: TurnDirection): void {
    this.frames.splice(direction === 'next' ? this.frames.length : 0, 0, frame);
    frame.element.style.display = 'block';
    this.applySettings(frame);
    const frameWindow = frame.doc.defaultView!;
    new frameWindow.ResizeObserver(() => {
      if (!this.frames.includes(frame)) return;
      this.keepAnchorStill(() => this.axis.fitFrame(frame));
      this.context.onChanged(this, 'relayout');
    }).observe(frame.doc.body);
    listenForOverscroll(frame, this.axis, this, this.context.onOverscroll);
    this.context.onFrameLoaded(frame);
  }

  private applySettings(frame: Frame): void {
    const settings = this.context.getSettings();
    frame.applySettings(settings, layOutPage(this.element, settings, frame.isVertical));
    this.axis.fitFrame(frame);
  }

  private handleScroll(): void {
    if (Math.abs(this.axis.scrollOffset - this.expectedOffset) < 1) return;
    this.expectedOffset = this.axis.scrollOffset;
    if (this.isNearEdge('next')) this.extend('next').catch(reportFailure);
    for (const frame of this.frames) frame.loadNearbyImages();
    clearTimeout(this.settleTimer);
    this.settleTimer = setTimeout(() => {
      this.anchorToViewport();
      this.updateFrames();
      this.context.onChanged(this, 'scroll');
    }, SETTLE_DELAY_MS);
  }

  /** Runs only at rest: a change before the viewport moves the offset, which stops a fling on iOS. */
  private updateFrames(): void {
    const unloadDistance = this.axis.viewportSize * UNLOAD_SCREEN_COUNT;
    for (const frame of [...this.frames]) {
      const { start, end } = this.axis.measureFrame(frame);
      const isDistant = end < -unloadDistance || start > unloadDistance;
      const direction = end < 0 ? 'previous' : 'next';
      if (!isDistant || frame === this.anchor.frame || this.extensions[direction]) continue;
      this.frames.splice(this.frames.indexOf(frame), 1);
      this.keepAnchorStill(() => frame.element.remove());
      frame.section.dispose();
    }
    for (const direction of ['next', 'previous'] as const) {
      if (this.isNearEdge(direction)) this.extend(direction).catch(reportFailure);
    }
  }

  private extend(direction: TurnDirection): Promise<void> {
    return (this.extensions[direction] ??= this.loadAdjacentFrame(direction).finally(() => {
      delete this.extensions[direction];
    }));
  }

  private async loadAdjacentFrame(direction: TurnDirection): Promise<void> {
    const { map, sections } = this.context;
    const edgeFrame = this.frames[direction === 'next' ? this.frames.length - 1 : 0];
    const spineIndex = edgeFrame ? map.getAdjacentIndex(edgeFrame.spineIndex, direction) : null;
    if (spineIndex === null || this.incompatibleIndexes.has(spineIndex)) return;

    const section = await sections.load(spineIndex);
    const canLoad = this.element.isConnected && !section.isFixedLayout;
    const frame = canLoad ? await this.loadFrame(section, direction) : null;
    if (frame && this.axis.accepts(frame)) {
      this.keepAnchorStill(() => this.addFrame(frame, direction));
    } else {
      this.incompatibleIndexes.add(spineIndex);
      frame?.element.remove();
      section.dispose();
    }
  }

  private getDistanceToEdge(direction: TurnDirection): number {
    return direction === 'next' ? this.axis.remainingSize : this.axis.scrollOffset;
  }

  private isNearEdge(direction: TurnDirection): boolean {
    return this.getDistanceToEdge(direction) < this.axis.viewportSize * PRELOAD_SCREEN_COUNT;
  }

  private measureAnchor(): number {
    const { frame, offset } = this.anchor;
    const box = offset > 0 ? findNearestBox(frame.textIndex, offset) : null;
    const { start } = box ? this.axis.measure(frame, box.rect) : this.axis.measureFrame(frame);
    return start + this.axis.scrollOffset;
  }

  private scrollTo(offset: number): void {
    this.axis.scrollOffset = offset;
    this.expectedOffset = this.axis.scrollOffset;
  }

  private scrollToAnchor(anchor: Anchor): void {
    clearTimeout(this.settleTimer);
    this.anchor = anchor;
    this.anchorPosition = this.measureAnchor();
    this.scrollTo(this.anchorPosition);
  }

  private anchorToViewport(): void {
    const frame =
      this.frames.find((candidate) => this.axis.measureFrame(candidate).end > TOLERANCE_PX) ??
      this.anchor.frame;
    this.anchor = { frame, offset: this.getVisibleSpan(frame).start };
    this.anchorPosition = this.measureAnchor();
  }

  /** Scrolls by as much as `change`, or a layout since the last measurement, moved the anchor. */
  private keepAnchorStill(change: () => void): void {
    const { scrollOffset } = this.axis;
    change();
    const shift = this.measureAnchor() - this.anchorPosition;
    if (Math.abs(shift) < 1) return;
    this.anchorPosition += shift;
    this.scrollTo(scrollOffset + shift);
  }
}
