import type { Point } from '../text/geometry';
import type { Frame } from '../views/Frame';

const LONG_PRESS_DELAY_MS = 450;
const TAP_TOLERANCE_PX = 10;
const SWIPE_DISTANCE_PX = 40;

/** foliate-js has gestures of its own on these events, which page vertical text up and down. */
const INTERCEPTED_EVENTS = ['touchstart', 'touchmove', 'touchend', 'focusin'];

/** Points are in shell coordinates. `frame` is null outside the book's frames. */
export interface GestureListener {
  onTap(point: Point, frame: Frame | null, target: Element): void;
  /** Returns false if there is nothing to press, so that the touch goes on as a tap or a swipe. */
  onLongPress(point: Point, frame: Frame): boolean;
  onDrag(distance: Point): void;
  /** `distance` is null if the drag was too short or was cancelled. */
  onDragEnd(distance: Point | null): void;
}

interface Gesture {
  pointerId: number;
  start: Point;
  isDragging: boolean;
  longPressTimer: number;
}

export class GestureRecognizer {
  private gesture: Gesture | null = null;
  private shouldIgnoreClick = false;

  constructor(private readonly listener: GestureListener) {}

  listen(target: Window, frame: Frame | null): void {
    const handlers = {
      pointerdown: (event: PointerEvent, point: Point) => this.handleDown(event, point, frame),
      pointermove: (event: PointerEvent, point: Point) => this.handleMove(event, point),
      pointerup: (event: PointerEvent, point: Point) => this.handleUp(event, point, frame),
      pointercancel: () => this.cancel(),
    };
    for (const type of Object.keys(handlers) as (keyof typeof handlers)[]) {
      const handleEvent = (event: PointerEvent): void => {
        const point = { x: event.clientX, y: event.clientY };
        if (frame) event.stopPropagation();
        handlers[type](event, frame?.toShellPoint(point) ?? point);
      };
      // In the shell this listens last, so that the selection handles can keep their events.
      target.addEventListener(type, handleEvent, { capture: frame !== null });
    }
    for (const type of INTERCEPTED_EVENTS) {
      target.addEventListener(type, (event) => event.stopPropagation(), { capture: true });
    }
    for (const type of ['contextmenu', 'dragstart']) {
      target.addEventListener(type, (event) => event.preventDefault());
    }
    target.addEventListener('click', (event) => this.filterClick(event), { capture: true });
  }

  /** A long press or a drag that ends on a link is not a click on it. */
  private filterClick(event: Event): void {
    if (!this.shouldIgnoreClick) return;
    this.shouldIgnoreClick = false;
    event.preventDefault();
    event.stopPropagation();
  }

  private handleDown(event: PointerEvent, start: Point, frame: Frame | null): void {
    this.cancel();
    this.shouldIgnoreClick = false;
    if (!event.isPrimary || event.button !== 0) return;
    const longPressTimer = setTimeout(() => {
      if (!frame || !this.listener.onLongPress(start, frame)) return;
      this.gesture = null;
      this.shouldIgnoreClick = true;
    }, LONG_PRESS_DELAY_MS);
    this.gesture = { pointerId: event.pointerId, start, isDragging: false, longPressTimer };
  }

  private handleMove(event: PointerEvent, { x, y }: Point): void {
    const { gesture } = this;
    if (gesture?.pointerId !== event.pointerId) return;
    const distance = { x: x - gesture.start.x, y: y - gesture.start.y };
    gesture.isDragging ||= Math.hypot(distance.x, distance.y) > TAP_TOLERANCE_PX;
    if (!gesture.isDragging) return;
    clearTimeout(gesture.longPressTimer);
    this.listener.onDrag(distance);
  }

  private handleUp(event: PointerEvent, point: Point, frame: Frame | null): void {
    const { gesture } = this;
    if (gesture?.pointerId !== event.pointerId) return;
    clearTimeout(gesture.longPressTimer);
    this.gesture = null;
    if (!gesture.isDragging) return this.listener.onTap(point, frame, event.target as Element);
    this.shouldIgnoreClick = true;
    const distance = { x: point.x - gesture.start.x, y: point.y - gesture.start.y };
    const isSwipe = Math.hypot(distance.x, distance.y) >= SWIPE_DISTANCE_PX;
    this.listener.onDragEnd(isSwipe ? distance : null);
  }

  private cancel(): void {
    clearTimeout(this.gesture?.longPressTimer);
    if (this.gesture?.isDragging) this.listener.onDragEnd(null);
    this.gesture = null;
  }
}
