import { clock } from '../../../src/device/native/clock';

afterEach(() => jest.useRealTimers());

test('returns the system time', () => {
  const now = new Date('2026-03-08T09:30:00Z');
  jest.useFakeTimers({ now });

  expect(clock.getNow()).toEqual(now);
});
