import type { ReaderPageSettings } from '../../src/epub/readerProtocol';
import type { Section } from '../book/SectionLoader';
import type { Point } from '../text/geometry';
import { TextIndex } from '../text/TextIndex';
import { createDefaultCss, createInputCss, createOverrideCss } from './bookStyles';
import { addReaderFonts } from './readerFonts';

/** Images load when they come within this many screens of the visible one. */
const IMAGE_PRELOAD_SCREEN_COUNT = 2;

/** A section's live document in its iframe. "Shell" coordinates are those of the WebView. */
export class Frame {
  readonly textIndex: TextIndex;
  readonly element: HTMLElement;
  readonly isVertical: boolean;
  /** Reading proceeds to the left: right-to-left text, or vertical lines stacked from the right. */
  readonly isLeftward: boolean;
  private readonly defaultStyle: HTMLStyleElement;
  private readonly overrideStyle: HTMLStyleElement;

  constructor(
    readonly section: Section,
    readonly doc: Document,
  ) {
    this.textIndex = new TextIndex(doc);
    this.element = doc.defaultView!.frameElement as HTMLElement;
    const { writingMode, direction } = doc.defaultView!.getComputedStyle(doc.body);
    this.isVertical = writingMode.startsWith('vertical');
    this.isLeftward = this.isVertical ? writingMode === 'vertical-rl' : direction === 'rtl';
    this.defaultStyle = doc.createElement('style');
    this.overrideStyle = doc.createElement('style');
    doc.head.prepend(this.defaultStyle);
    doc.head.append(this.overrideStyle);
    if (section.isFixedLayout) this.overrideStyle.textContent = createInputCss(false);
    else addReaderFonts(doc);
  }

  get spineIndex(): number {
    return this.section.spineIndex;
  }

  applySettings(settings: ReaderPageSettings, { width, height }: DOMRect): void {
    const { isVertical } = this;
    this.defaultStyle.textContent = createDefaultCss(settings);
    this.overrideStyle.textContent = createOverrideCss(settings, { width, height, isVertical });
  }

  toShellPoint({ x, y }: Point): Point {
    const { left, top, scale } = this.getPlacement();
    return { x: left + x * scale, y: top + y * scale };
  }

  toFramePoint({ x, y }: Point): Point {
    const { left, top, scale } = this.getPlacement();
    return { x: (x - left) / scale, y: (y - top) / scale };
  }

  loadNearbyImages(): void {
    const { images } = this.section;
    const deferredImages = images.getDeferredImages(this.doc);
    if (deferredImages.length === 0) return;
    const { x, y } = this.toFramePoint({ x: 0, y: 0 });
    const isNear = (start: number, end: number, size: number): boolean =>
      end > -size * IMAGE_PRELOAD_SCREEN_COUNT && start < size * (IMAGE_PRELOAD_SCREEN_COUNT + 1);
    const nearbyImages = deferredImages.filter((image) => {
      const { left, right, top, bottom, width, height } = image.getBoundingClientRect();
      const isNearOnX = isNear(left - x, right - x, innerWidth);
      return width + height > 0 && isNearOnX && isNear(top - y, bottom - y, innerHeight);
    });
    for (const image of nearbyImages) void images.loadImage(image);
  }

  private getPlacement(): { left: number; top: number; scale: number } {
    const { left, top, width } = this.element.getBoundingClientRect();
    return { left, top, scale: this.section.isFixedLayout ? width / this.element.offsetWidth : 1 };
  }
}
