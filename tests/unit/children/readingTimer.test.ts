import {
  calculateLogMinutes,
  pauseTimer,
  resumeTimer,
  startTimer,
} from '../../../src/domain/readingTimer';

function getTime(minutesAfterStart) {
  return new Date(new Date(2024, 11, 31, 23, 50).getTime() + minutesAfterStart * 60_000);
}

const timer = startTimer('heidi', getTime(0));

test('a pause adds no time', () => {
  const resumed = resumeTimer(pauseTimer(timer, getTime(10)), getTime(40));
  expect(calculateLogMinutes(resumed, getTime(45))).toBe(15);
});

test('a timer that runs past midnight keeps the date of its start', () => {
  expect(pauseTimer(timer, getTime(30)).startDate).toBe('2024-12-31');
});

test('the minutes are clamped to 1..600', () => {
  expect([0.1, 700].map((minutes) => calculateLogMinutes(timer, getTime(minutes)))).toEqual([
    1, 600,
  ]);
});

test('a clock that is set back loses none of the time before the last pause', () => {
  const resumed = resumeTimer(pauseTimer(timer, getTime(10)), getTime(20));
  expect(calculateLogMinutes(resumed, getTime(-60))).toBe(10);
});
