import type { TurnDirection } from '../../src/epub/readerProtocol';
import type { Frame } from '../views/Frame';
import type { ScrollAxis } from '../views/ScrollAxis';
import type { View } from '../views/View';

const MIN_DISTANCE_PX = 60;

/**
 * Reports a swipe against an edge at which `view` already rested. It uses touch events, since
 * native scrolling cancels pointer events.
 */
export function listenForOverscroll(
  frame: Frame,
  axis: ScrollAxis,
  view: View,
  onOverscroll: (direction: TurnDirection) => void,
): void {
  const frameWindow = frame.doc.defaultView!;
  const options = { capture: true, passive: true };
  let startPosition = 0;
  let wasAtEdge = { next: false, previous: false };

  const getPosition = ({ changedTouches }: TouchEvent): number => {
    const { clientX, clientY } = changedTouches[0]!;
    return axis.project(frame.toShellPoint({ x: clientX, y: clientY }));
  };
  const handleStart = (event: TouchEvent): void => {
    startPosition = getPosition(event);
    wasAtEdge = { next: view.isAtEdge('next'), previous: view.isAtEdge('previous') };
  };
  const handleEnd = (event: TouchEvent): void => {
    const distance = startPosition - getPosition(event);
    const direction = distance > 0 ? 'next' : 'previous';
    const isAtEdge = wasAtEdge[direction] && view.isAtEdge(direction);
    if (Math.abs(distance) >= MIN_DISTANCE_PX && isAtEdge) onOverscroll(direction);
  };
  frameWindow.addEventListener('touchstart', handleStart, options);
  frameWindow.addEventListener('touchend', handleEnd, options);
}
