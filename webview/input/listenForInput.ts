import type { Annotations } from '../annotations/Annotations';
import { postEvent, reportFailure } from '../bridge';
import type { Point } from '../text/geometry';
import type { Frame } from '../views/Frame';
import { FixedView } from '../views/FixedView';
import { findLink, followLink, type LinkContext } from './followLink';
import { GestureRecognizer } from './GestureRecognizer';

const SIDE_ZONE_FRACTION = 0.3;
const INTERACTION_INTERVAL_MS = 1000;

/** Connects gestures and keys to the reader. Returns the function that adds a frame's events. */
export function listenForInput(
  context: LinkContext,
  annotations: Annotations,
): (frame: Frame) => void {
  const { navigator } = context;
  let lastInteractionMs = -Infinity;

  function turnTowards(side: 'left' | 'right'): void {
    navigator.turnPage((side === 'left') === navigator.isLeftward ? 'next' : 'previous');
  }

  function handleTap(point: Point, frame: Frame | null, target: Element): void {
    if (findLink(target) || annotations.handleTap(point, frame)) return;
    if (point.x < innerWidth * SIDE_ZONE_FRACTION) turnTowards('left');
    else if (point.x > innerWidth * (1 - SIDE_ZONE_FRACTION)) turnTowards('right');
    else postEvent({ type: 'centerTapped' });
  }

  function handleDrag({ x }: Point): void {
    const { view } = navigator;
    // A chapter may run against the book's direction, and would then slide the wrong way.
    if (view?.anchor.frame.isLeftward === navigator.isLeftward) view.drag?.(x);
  }

  function handleDragEnd(distance: Point | null): void {
    const { view, settings } = navigator;
    const isScrollMode = settings.mode === 'scroll';
    if (isScrollMode && !(view instanceof FixedView)) return;
    if (distance && Math.abs(distance.x) > Math.abs(distance.y)) {
      turnTowards(distance.x < 0 ? 'right' : 'left');
    } else if (distance && isScrollMode) navigator.turnPage(distance.y < 0 ? 'next' : 'previous');
    else navigator.view?.drag?.(null);
  }

  function handleKey(event: KeyboardEvent): void {
    if (event.key === 'ArrowLeft') turnTowards('left');
    else if (event.key === 'ArrowRight') turnTowards('right');
    else if (event.key === 'PageDown' || event.key === ' ') navigator.turnPage('next');
    else if (event.key === 'PageUp') navigator.turnPage('previous');
    else return;
    event.preventDefault();
  }

  function reportInteraction(): void {
    if (performance.now() - lastInteractionMs < INTERACTION_INTERVAL_MS) return;
    lastInteractionMs = performance.now();
    postEvent({ type: 'interacted' });
  }

  const gestures = new GestureRecognizer({
    onTap: handleTap,
    onLongPress: (point, frame) => annotations.handleLongPress(point, frame),
    onDrag: handleDrag,
    onDragEnd: handleDragEnd,
  });

  function listenTo(target: Window, frame: Frame | null): void {
    for (const type of ['pointerdown', 'wheel', 'keydown']) {
      target.addEventListener(type, reportInteraction, { capture: true, passive: true });
    }
    target.addEventListener('keydown', handleKey, { capture: true });
    gestures.listen(target, frame);
  }

  listenTo(window, null);
  return (frame) => {
    listenTo(frame.doc.defaultView!, frame);
    // Links use `click`, which screen readers and keyboards also send.
    frame.doc.addEventListener('click', (event) => {
      const link = findLink(event.target as Element);
      if (!link) return;
      event.preventDefault();
      followLink(link, frame, context).catch(reportFailure);
    });
  };
}
