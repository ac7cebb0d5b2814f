import { createJumpHistory, reduceJumpHistory } from '../../../src/features/reader/jumpHistory';
import { createRelocation } from './relocations';

const jumpTo = (percentage) => createRelocation('jump', percentage);
const turnTo = (percentage) => createRelocation('pageTurn', percentage);

/** The origin's percentage after `actions`, in a book that opened at 10%. */
function getOriginPct(...actions) {
  const history = [createRelocation('open', 10), ...actions].reduce(
    reduceJumpHistory,
    createJumpHistory(null),
  );
  return history.origin?.percentage;
}

test('consecutive jumps keep the first origin', () => {
  expect(getOriginPct(jumpTo(50), jumpTo(70))).toBe(10);
});

test('a jump after a page turn starts from that page', () => {
  expect(getOriginPct(jumpTo(50), turnTo(51), jumpTo(70))).toBe(51);
});

test('the return leaves no origin', () => {
  expect(getOriginPct(jumpTo(50), { type: 'returned' }, jumpTo(10))).toBeUndefined();
});

test('a jump to the current position leaves no origin', () => {
  expect(getOriginPct(jumpTo(10))).toBeUndefined();
});

test('the origin is dropped once the member has read on', () => {
  expect(getOriginPct(jumpTo(50), ...[51, 52, 53, 54].map(turnTo))).toBe(10);
  expect(getOriginPct(jumpTo(50), ...[51, 52, 53, 54, 55].map(turnTo))).toBeUndefined();
});
