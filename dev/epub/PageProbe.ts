export interface VisibleWord {
  text: string;
  /** False if the page's edge cuts the word. */
  isWhole: boolean;
  /** The word's first rectangle, in window coordinates. */
  left: number;
  top: number;
  width: number;
  height: number;
}

/** A word, or one Chinese character. */
const WORD_PATTERN = /\p{Script=Han}|[^\s\p{Script=Han}]+/gu;

/** Glyph boxes may overhang their line by a little. */
const TOLERANCE_PX = 4;

function intersects(left: DOMRect, right: DOMRect): boolean {
  return (
    Math.min(left.right, right.right) - Math.max(left.left, right.left) > TOLERANCE_PX &&
    Math.min(left.bottom, right.bottom) - Math.max(left.top, right.top) > TOLERANCE_PX
  );
}

function contains(outer: DOMRect, inner: DOMRect): boolean {
  const overhangs = [
    outer.left - inner.left,
    outer.top - inner.top,
    inner.right - outer.right,
    inner.bottom - outer.bottom,
  ];
  return Math.max(...overhangs) <= TOLERANCE_PX;
}

/** Reports what the reader page shows, from the layout alone and with none of the reader's code. */
export class PageProbe {
  private readonly shadowRoots: WeakRef<ShadowRoot>[] = [];

  constructor(private readonly iframe: HTMLIFrameElement) {}

  /** foliate-js keeps its frames in closed shadow roots. Call this before the page runs. */
  recordShadowRoots(): void {
    const { prototype } = (this.iframe.contentWindow as typeof window).Element;
    const { attachShadow } = prototype;
    const { shadowRoots } = this;
    prototype.attachShadow = function (options) {
      const root = attachShadow.call(this, options);
      shadowRoots.push(new WeakRef(root));
      return root;
    };
  }

  getDocuments(): Document[] {
    return [this.iframe.contentDocument, ...this.shadowRoots.map((root) => root.deref())]
      .flatMap((root) => [...(root?.querySelectorAll('iframe') ?? [])])
      .flatMap((frame) => (frame.contentDocument?.body ? frame.contentDocument : []));
  }

  getVisibleWords(): VisibleWord[] {
    return this.getDocuments().flatMap((doc) => {
      const walker = doc.createTreeWalker(doc.body, NodeFilter.SHOW_TEXT);
      const nodes: Node[] = [];
      while (walker.nextNode()) nodes.push(walker.currentNode);
      return nodes.flatMap((node) => this.getVisibleWordsOf(node, doc));
    });
  }

  getVisibleText(): string {
    return this.getVisibleWords()
      .map((word) => word.text)
      .join(' ');
  }

  getVisibleElements<Type extends Element>(selector: string): Type[] {
    const page = this.getPageRect();
    return this.getDocuments().flatMap((doc) =>
      [...doc.querySelectorAll<Type>(selector)].filter((element) =>
        this.getWindowRects(element, doc).some((rect) => intersects(page, rect)),
      ),
    );
  }

  /** Counts the visible images that show an entry of the book, not a placeholder. */
  countLoadedImages(): number {
    return this.getVisibleElements<HTMLImageElement>('img').filter(
      (image) => image.complete && image.naturalWidth > 0 && image.currentSrc.startsWith('blob:'),
    ).length;
  }

  private getPageRect(): DOMRect {
    const views = this.iframe.contentDocument!.querySelectorAll<HTMLElement>('body > [style]');
    return [...views].find((view) => view.style.opacity !== '0')!.getBoundingClientRect();
  }

  private getWindowRects(target: Range | Element, doc: Document): DOMRect[] {
    const frame = doc.defaultView!.frameElement as HTMLElement;
    const { left, top, width } = frame.getBoundingClientRect();
    const scale = frame.style.transform ? width / frame.offsetWidth : 1;
    return [...target.getClientRects()].map(
      (rect) =>
        new DOMRect(
          left + rect.x * scale,
          top + rect.y * scale,
          rect.width * scale,
          rect.height * scale,
        ),
    );
  }

  private getVisibleWordsOf(node: Node, doc: Document): VisibleWord[] {
    const page = this.getPageRect();
    const range = doc.createRange();
    range.selectNodeContents(node);
    if (!this.getWindowRects(range, doc).some((rect) => intersects(page, rect))) return [];
    return [...node.nodeValue!.matchAll(WORD_PATTERN)].flatMap((match) => {
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const rects = this.getWindowRects(range, doc).filter((rect) => intersects(page, rect));
      if (!rects[0]) return [];
      const { left, top, width, height } = rects[0];
      const isWhole = rects.every((rect) => contains(page, rect));
      return { text: match[0], isWhole, left, top, width, height };
    });
  }
}
