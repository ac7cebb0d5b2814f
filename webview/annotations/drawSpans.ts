import { getSpanRects } from '../text/geometry';
import type { TextSpan } from '../text/TextIndex';
import type { Frame } from '../views/Frame';

const LAYER_NAME = 'reader-overlay';
const OPACITY = 0.32;

export interface ColoredSpan extends TextSpan {
  kind: 'highlight' | 'mark' | 'selection';
  color: string;
}

function createBox(frame: Frame, name: string, css: string): HTMLElement {
  const element = frame.doc.createElement(name);
  element.style.cssText = `all: initial; pointer-events: none; ${css}`;
  return element;
}

/**
 * Replaces what is drawn over the frame's text. The layer follows the body, so it changes no CFI,
 * and it is fixed to an iframe that never scrolls, so it moves with the text.
 */
export function drawSpans(frame: Frame, spans: ColoredSpan[]): void {
  const root = frame.doc.documentElement;
  if (root.lastElementChild?.localName === LAYER_NAME) root.lastElementChild.remove();
  if (spans.length === 0) return;
  const layer = createBox(
    frame,
    LAYER_NAME,
    'position: fixed; left: 0; top: 0; z-index: 2147483647',
  );
  for (const span of spans) {
    for (const { left, top, width, height } of getSpanRects(frame.textIndex, span)) {
      const css = `position: absolute; left: ${left}px; top: ${top}px; width: ${width}px;
        height: ${height}px; border-radius: 3px; background: ${span.color}; opacity: ${OPACITY}`;
      layer.append(createBox(frame, `reader-${span.kind}`, css));
    }
  }
  root.append(layer);
}
