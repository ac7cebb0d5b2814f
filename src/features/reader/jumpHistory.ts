import type { EpubPosition } from '../../domain/readerPosition';
import type { ReaderEventOf } from '../../epub/readerProtocol';
import { isReadingMove } from './PositionSaver';

/** The origin is dropped once the member has read this far from a jump's destination. */
const MAX_DISTANCE_PCT = 3;
/** In a short book one page exceeds that distance, so it also takes this many moves. */
const MIN_MOVE_COUNT = 5;

export interface JumpHistory {
  current: EpubPosition | null;
  /** Where "Back to where you were" leads. */
  origin: EpubPosition | null;
  destinationPct: number;
  /** Page turns and scrolls since the last jump. */
  moveCount: number;
  /** The next jump is the return to the origin, and so records none. */
  isReturning: boolean;
}

export type JumpAction = ReaderEventOf<'relocated'> | { type: 'returned' | 'dismissed' };

export function createJumpHistory(origin: EpubPosition | null): JumpHistory {
  return { current: null, origin, destinationPct: 0, moveCount: 0, isReturning: false };
}

function getOriginAfterJump(history: JumpHistory): EpubPosition | null {
  if (history.isReturning) return null;
  // Consecutive jumps, as through search results, keep the origin of the first.
  return history.origin && history.moveCount === 0 ? history.origin : history.current;
}

export function reduceJumpHistory(history: JumpHistory, action: JumpAction): JumpHistory {
  if (action.type !== 'relocated') {
    return { ...history, origin: null, isReturning: action.type === 'returned' };
  }
  const { cfi, percentage } = action.location;
  const current = { cfi, percentage };
  if (action.cause === 'jump') {
    const origin = getOriginAfterJump(history);
    const distinctOrigin = origin?.cfi === cfi ? null : origin;
    return { ...createJumpHistory(distinctOrigin), current, destinationPct: percentage };
  }
  if (action.cause === 'open') return { ...history, current, destinationPct: percentage };
  if (!isReadingMove(action.cause)) return { ...history, current };

  const moveCount = history.moveCount + 1;
  const hasReadOn =
    moveCount >= MIN_MOVE_COUNT && Math.abs(percentage - history.destinationPct) > MAX_DISTANCE_PCT;
  return { ...history, current, moveCount, origin: hasReadOn ? null : history.origin };
}
