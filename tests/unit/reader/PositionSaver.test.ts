import { PositionSaver, SAVE_DELAY_MS } from '../../../src/features/reader/PositionSaver';
import { savePosition } from '../../../src/sync/actions/positionActions';
import { createRelocation } from './relocations';

jest.mock('../../../src/sync/actions/positionActions');

const savePositionMock = jest.mocked(savePosition);
const listSavedPercentages = () => savePositionMock.mock.calls.map(([, , { epub }]) => epub.pct);

function createSaver(options = {}) {
  return new PositionSaver({
    context: { memberId: 'mei' },
    bookId: 'heidi',
    fileId: 'file',
    isPreview: false,
    onError: jest.fn(),
    ...options,
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  savePositionMock.mockReset().mockResolvedValue();
});

afterEach(() => jest.useRealTimers());

test.each(['open', 'relayout'])('P1: cause %s saves nothing', async (cause) => {
  const saver = createSaver();

  saver.handleRelocation(createRelocation(cause, 20));
  await saver.flush();

  expect(listSavedPercentages()).toEqual([]);
});

test('quick page turns save only the last position', () => {
  const saver = createSaver();

  saver.handleRelocation(createRelocation('pageTurn', 20));
  saver.handleRelocation(createRelocation('pageTurn', 21.5));
  jest.advanceTimersByTime(SAVE_DELAY_MS);

  expect(listSavedPercentages()).toEqual([21.5]);
});

test('a flush saves at once, and only once', async () => {
  const saver = createSaver();

  saver.handleRelocation(createRelocation('jump', 60));
  await saver.flush();
  jest.advanceTimersByTime(SAVE_DELAY_MS);

  expect(listSavedPercentages()).toEqual([60]);
});

test('a preview saves nothing until the member reads on', async () => {
  const saver = createSaver({ isPreview: true });

  saver.handleRelocation(createRelocation('jump', 30));
  await saver.flush();
  saver.handleRelocation(createRelocation('scroll', 31));
  await saver.flush();

  expect(listSavedPercentages()).toEqual([31]);
});

test('P3: a delayed save belongs to the member who moved', () => {
  createSaver().handleRelocation(createRelocation('pageTurn', 60));
  createSaver({ context: { memberId: 'lily' } }).handleRelocation(createRelocation('pageTurn', 5));
  jest.advanceTimersByTime(SAVE_DELAY_MS);

  expect(savePositionMock.mock.calls).toMatchObject([
    [{ memberId: 'mei' }, 'heidi', { progress_pct: 60 }],
    [{ memberId: 'lily' }, 'heidi', { progress_pct: 5 }],
  ]);
});

test('a failed save is reported', async () => {
  const onError = jest.fn();
  const saver = createSaver({ onError });
  savePositionMock.mockRejectedValue(new Error('disk is full'));

  saver.handleRelocation(createRelocation('pageTurn', 20));
  await saver.flush();

  expect(onError).toHaveBeenCalledTimes(1);
});
