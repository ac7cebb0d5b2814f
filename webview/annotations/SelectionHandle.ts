import type { Point } from '../text/geometry';
import type { Frame } from '../views/Frame';

const TOUCH_SIZE_PX = 44;
const KNOB_RADIUS_PX = 7;

export type SelectionEdge = 'start' | 'end';

export interface HandleListener {
  /** `point` is where the edge's character would now be, in shell coordinates. */
  onMove(edge: SelectionEdge, point: Point): void;
  onRelease(): void;
}

/** A draggable knob at one end of the selection. */
export class SelectionHandle {
  private readonly element = document.createElement('div');
  private characterCenter: Point = { x: 0, y: 0 };
  /** From the finger to the character, which the finger therefore does not cover. */
  private grabOffset: Point | null = null;

  constructor(
    private readonly edge: SelectionEdge,
    listener: HandleListener,
  ) {
    const { element } = this;
    element.dataset.selectionHandle = edge;
    element.hidden = true;
    element.style.cssText = `position: fixed; width: ${TOUCH_SIZE_PX}px; height: ${TOUCH_SIZE_PX}px;
      margin: ${-TOUCH_SIZE_PX / 2}px; touch-action: none; background: radial-gradient(circle,
      currentColor ${KNOB_RADIUS_PX}px, transparent ${KNOB_RADIUS_PX + 0.5}px)`;
    document.body.append(element);

    element.addEventListener('pointerdown', (event) => {
      event.stopPropagation();
      element.setPointerCapture(event.pointerId);
      const { x, y } = this.characterCenter;
      this.grabOffset = { x: x - event.clientX, y: y - event.clientY };
    });
    element.addEventListener('pointermove', ({ clientX, clientY }) => {
      if (!this.grabOffset) return;
      listener.onMove(edge, { x: clientX + this.grabOffset.x, y: clientY + this.grabOffset.y });
    });
    element.addEventListener('lostpointercapture', () => {
      this.grabOffset = null;
      listener.onRelease();
    });
  }

  /** Places the knob at the outer corner of the character in `rect`. */
  show(frame: Frame, rect: DOMRect, color: string): void {
    const isStart = this.edge === 'start';
    const corner = frame.toShellPoint({
      x: isStart === frame.isLeftward ? rect.right : rect.left,
      y: isStart ? rect.top : rect.bottom,
    });
    this.characterCenter = frame.toShellPoint({
      x: rect.left + rect.width / 2,
      y: rect.top + rect.height / 2,
    });
    const top = corner.y + (isStart ? -KNOB_RADIUS_PX : KNOB_RADIUS_PX) / 2;
    Object.assign(this.element.style, { left: `${corner.x}px`, top: `${top}px`, color });
    this.element.hidden = false;
  }

  hide(): void {
    this.element.hidden = true;
  }
}
