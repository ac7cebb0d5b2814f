import type { ReaderPageSettings, TurnDirection } from '../../src/epub/readerProtocol';
import type { BookMap } from '../book/BookMap';
import type { Section, SectionLoader } from '../book/SectionLoader';
import type { TextSpan } from '../text/TextIndex';
import { SIDE_PADDING_PX } from './bookStyles';
import type { Frame } from './Frame';

const MAX_PAGE_WIDTH_PX = 760;

export interface ViewContext {
  map: BookMap;
  sections: SectionLoader;
  getSettings(): ReaderPageSettings;
  onFrameLoaded(frame: Frame): void;
  /** The view moved or was laid out again other than by a call to it. */
  onChanged(view: View, cause: 'scroll' | 'relayout'): void;
  /** The member scrolled against an edge that the view cannot extend. */
  onOverscroll(direction: TurnDirection): void;
}

/** The text that a view keeps in sight through any change of layout. */
export interface Anchor {
  frame: Frame;
  offset: number;
}

/** Presents one or more consecutive sections. It owns them, and disposes of them. */
export interface View {
  readonly element: HTMLElement;
  readonly frames: readonly Frame[];
  readonly anchor: Anchor;
  /** Call once, with `element` in the document, and follow it with `show`. */
  load(section: Section): Promise<Frame>;
  show(anchor: Anchor): void | Promise<void>;
  /** Does nothing at an edge. */
  turnPage(direction: TurnDirection): void;
  isAtEdge(direction: TurnDirection): boolean;
  getVisibleSpan(frame: Frame): TextSpan;
  /** Follows a horizontal drag. Null ends it. */
  drag?(distancePx: number | null): void;
  /** Applies the current settings and window size. */
  updateLayout(): void;
  destroy(): void;
}

/** Sizes `element` as the page. Fractions of a device pixel would add up over many pages. */
export function layOutPage(
  element: HTMLElement,
  { paddingTop, paddingBottom }: ReaderPageSettings,
  isVertical: boolean,
): DOMRect {
  const snap = (size: number): number => Math.floor(size * devicePixelRatio) / devicePixelRatio;
  const availableWidth = isVertical
    ? innerWidth - 2 * SIDE_PADDING_PX
    : Math.min(innerWidth, MAX_PAGE_WIDTH_PX);
  const width = snap(availableWidth);
  const height = snap(Math.floor(innerHeight - paddingTop - paddingBottom));
  const rect = new DOMRect(snap((innerWidth - width) / 2), snap(paddingTop), width, height);
  Object.assign(element.style, {
    position: 'absolute',
    left: `${rect.x}px`,
    top: `${rect.y}px`,
    width: `${width}px`,
    height: `${height}px`,
  });
  return rect;
}
