import type {
  ReaderPageSettings,
  ReaderTarget,
  RelocationCause,
  TurnDirection,
} from '../src/epub/readerProtocol';
import { createOffsetTarget, type BookMap, type SectionTarget } from './book/BookMap';
import { LocationDescriber } from './book/LocationDescriber';
import type { SectionLoader } from './book/SectionLoader';
import { postEvent, reportFailure } from './bridge';
import type { TextSpan } from './text/TextIndex';
import { clamp } from './utilities';
import { FixedView } from './views/FixedView';
import type { Frame } from './views/Frame';
import { PagedView } from './views/PagedView';
import { ScrollView } from './views/ScrollView';
import type { View, ViewContext } from './views/View';

/** The next section is prepared once fewer characters than this remain. */
const PREFETCH_DISTANCE = 3000;
const PREFETCH_DELAY_MS = 100;

export interface NavigatorListener {
  onFrameLoaded(frame: Frame): void;
  onMoved(cause: RelocationCause): void;
}

export interface FrameSpan extends TextSpan {
  frame: Frame;
}

/** Owns the current view, runs one navigation at a time, and reports each new location. */
export class Navigator {
  view: View | null = null;
  private readonly describer: LocationDescriber;
  private readonly viewContext: ViewContext;
  private queue: Promise<unknown> = Promise.resolve();
  private isNavigating = false;
  private jumpCount = 0;
  private reportedLocationKey = '';
  private reportedFrame: Frame | null = null;
  private prefetchTimer: number | undefined;

  constructor(
    private readonly map: BookMap,
    private readonly sections: SectionLoader,
    public settings: ReaderPageSettings,
    private readonly listener: NavigatorListener,
  ) {
    this.describer = new LocationDescriber(map);
    this.viewContext = {
      map,
      sections,
      getSettings: () => this.settings,
      onFrameLoaded: listener.onFrameLoaded,
      onChanged: (view, cause) => view === this.view && !this.isNavigating && this.report(cause),
      onOverscroll: (direction) => this.turnPage(direction),
    };
  }

  get isLeftward(): boolean {
    const { pageProgression } = this.map.book;
    if (pageProgression !== 'default') return pageProgression === 'rtl';
    return this.view?.anchor.frame.isLeftward ?? false;
  }

  open(target: ReaderTarget): void {
    this.enqueue(async () => {
      await this.showFirstOf([
        ...this.map.resolveTarget(target),
        this.map.createPercentageTarget(0),
      ]);
      this.report('open');
    });
  }

  /** Of the jumps that wait, as during a slider drag, only the latest is made. */
  goTo(target: ReaderTarget, onShown?: (span: FrameSpan) => void): void {
    const jumpNumber = ++this.jumpCount;
    this.enqueue(async () => {
      if (jumpNumber !== this.jumpCount) return;
      const span = await this.showFirstOf(this.map.resolveTarget(target));
      this.report(span ? 'jump' : 'relayout');
      if (span) onShown?.(span);
    });
  }

  turnPage(direction: TurnDirection): void {
    this.enqueue(async () => {
      const { view } = this;
      if (!view) return;
      if (!view.isAtEdge(direction)) {
        view.turnPage(direction);
        return this.report('pageTurn');
      }
      const { spineIndex } = this.getEdgeFrame(view, direction);
      const adjacentIndex = this.map.getAdjacentIndex(spineIndex, direction);
      if (adjacentIndex !== null) {
        await this.show(createOffsetTarget(adjacentIndex, direction === 'next' ? 0 : Infinity));
        return this.report('pageTurn');
      }
      view.drag?.(null);
      if (direction === 'next' && this.isAtEnd(view)) postEvent({ type: 'turnedPastEnd' });
    });
  }

  /** Also call this when the window's size changes. */
  applySettings(settings: ReaderPageSettings | null): void {
    this.enqueue(async () => {
      const previousMode = this.settings.mode;
      this.settings = settings ?? this.settings;
      if (!this.view) return;
      const { frame, offset } = this.view.anchor;
      if (this.settings.mode === previousMode) this.view.updateLayout();
      else await this.showInNewView(createOffsetTarget(frame.spineIndex, offset));
      this.report('relayout');
    });
  }

  private enqueue(navigate: () => Promise<void>): void {
    this.queue = this.queue.then(async () => {
      this.isNavigating = true;
      await navigate().catch(reportFailure);
      this.isNavigating = false;
    });
  }

  private async showFirstOf(targets: SectionTarget[]): Promise<FrameSpan | null> {
    for (const target of targets) {
      const span = await this.show(target);
      if (span) return span;
    }
    return null;
  }

  private show(target: SectionTarget): Promise<FrameSpan | null> {
    const frame = this.view?.frames.find(({ spineIndex }) => spineIndex === target.spineIndex);
    return this.view && frame ? this.showIn(this.view, frame, target) : this.showInNewView(target);
  }

  private async showIn(view: View, frame: Frame, target: SectionTarget) {
    const span = frame.section.failure ? { start: 0, end: 0 } : target.findSpan(frame.textIndex);
    if (!span) return null;
    await view.show({ frame, offset: clamp(span.start, 0, frame.textIndex.text.length - 1) });
    return { frame, ...span };
  }

  /** The old view stays on screen until the new one is laid out. */
  private async showInNewView(target: SectionTarget): Promise<FrameSpan | null> {
    const section = await this.sections.load(target.spineIndex);
    const ReflowableView = this.settings.mode === 'paged' ? PagedView : ScrollView;
    const view: View = new (section.isFixedLayout ? FixedView : ReflowableView)(this.viewContext);
    view.element.style.opacity = '0';
    document.body.prepend(view.element);
    let span: FrameSpan | null = null;
    try {
      span = await this.showIn(view, await view.load(section), target);
    } finally {
      (span ? this.view : view)?.destroy();
    }
    if (!span) return null;
    view.element.style.opacity = '';
    this.view = view;
    return span;
  }

  private getEdgeFrame({ frames }: View, direction: TurnDirection): Frame {
    return frames[direction === 'next' ? frames.length - 1 : 0]!;
  }

  private isAtEnd(view: View): boolean {
    const { spineIndex } = this.getEdgeFrame(view, 'next');
    return this.map.isLastSection(spineIndex) && view.isAtEdge('next');
  }

  private report(cause: RelocationCause): void {
    const { view } = this;
    if (!view) return;
    const { frame, offset } = view.anchor;
    const { spineIndex, textIndex, section } = frame;
    for (const loadedFrame of view.frames) loadedFrame.loadNearbyImages();
    this.listener.onMoved(cause);

    const location = this.describer.describe({ spineIndex, textIndex, offset }, this.isAtEnd(view));
    const locationKey = `${location.cfi} ${location.isAtEnd}`;
    // A view reports every layout, and most of them change nothing that the app shows.
    if (!this.isNavigating && cause === 'relayout' && locationKey === this.reportedLocationKey)
      return;
    this.reportedLocationKey = locationKey;
    postEvent({ type: 'relocated', cause, location });
    if (section.failure && frame !== this.reportedFrame) {
      postEvent({ type: 'chapterFailed', spineIndex, ...section.failure });
    }
    this.reportedFrame = frame;
    if (textIndex.text.length - offset < PREFETCH_DISTANCE) this.schedulePrefetch(view);
  }

  private schedulePrefetch(view: View): void {
    clearTimeout(this.prefetchTimer);
    const nextIndex = this.map.getAdjacentIndex(view.anchor.frame.spineIndex, 'next');
    // The scroll view loads its own neighbours.
    if (nextIndex === null || view instanceof ScrollView) return;
    this.prefetchTimer = setTimeout(() => this.sections.prefetch(nextIndex), PREFETCH_DELAY_MS);
  }
}
