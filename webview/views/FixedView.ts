import { FixedLayout } from 'foliate-js/fixed-layout.js';
import type { Section } from '../book/SectionLoader';
import type { TextSpan } from '../text/TextIndex';
import { Frame } from './Frame';
import type { Anchor, View, ViewContext } from './View';

/** One fixed-layout page, scaled to fit, in either mode. */
export class FixedView implements View {
  readonly element = new FixedLayout();
  readonly frames: Frame[] = [];
  anchor!: Anchor;

  constructor(private readonly context: ViewContext) {}

  async load(section: Section): Promise<Frame> {
    this.updateLayout();
    this.element.addEventListener('load', (event) => {
      const frame = new Frame(section, (event as CustomEvent<{ doc: Document }>).detail.doc);
      // Publishers design these pages for a white ground, whatever the theme.
      frame.element.style.background = 'white';
      this.frames.push(frame);
    });
    this.element.open({ sections: [{ load: () => section.url }], rendition: { spread: 'none' } });
    await this.element.goTo({ index: 0 });
    this.anchor = { frame: this.frames[0]!, offset: 0 };
    this.context.onFrameLoaded(this.anchor.frame);
    return this.anchor.frame;
  }

  show(anchor: Anchor): void {
    this.anchor = anchor;
  }

  turnPage(): void {
    // The only page is at both edges.
  }

  isAtEdge(): boolean {
    return true;
  }

  getVisibleSpan(frame: Frame): TextSpan {
    return { start: 0, end: frame.textIndex.text.length };
  }

  updateLayout(): void {
    const { paddingTop, paddingBottom } = this.context.getSettings();
    Object.assign(this.element.style, {
      position: 'absolute',
      top: `${paddingTop}px`,
      height: `calc(100% - ${paddingTop + paddingBottom}px)`,
      overflow: 'hidden',
    });
  }

  destroy(): void {
    this.element.destroy();
    this.element.remove();
    this.frames[0]?.section.dispose();
  }
}
