import { ActiveTimer } from '../../../src/domain/ActiveTimer';

const MINUTE_MS = 60_000;

function startTimer(nowMs = 0) {
  const timer = new ActiveTimer();
  timer.start(nowMs);
  return timer;
}

test('time stops 5 minutes after the last interaction', () => {
  const timer = startTimer();
  timer.recordInteraction(2 * MINUTE_MS);

  expect(timer.takeInterval(60 * MINUTE_MS)).toEqual({
    durationMs: 5 * MINUTE_MS,
    endMs: 7 * MINUTE_MS,
  });
});

test('an interaction resumes the count without the idle time', () => {
  const timer = startTimer();
  timer.recordInteraction(60 * MINUTE_MS);

  expect(timer.takeInterval(61 * MINUTE_MS).durationMs).toBe(MINUTE_MS);
});

test('an interaction does not start a stopped timer', () => {
  const timer = startTimer();
  timer.stop(MINUTE_MS);
  timer.recordInteraction(2 * MINUTE_MS);

  expect(timer.takeInterval(3 * MINUTE_MS).durationMs).toBe(0);
});

test('a clock that is set back gives no negative time', () => {
  expect(startTimer(10 * MINUTE_MS).takeInterval(MINUTE_MS).durationMs).toBe(0);
});
