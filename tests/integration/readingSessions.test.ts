import { mergeLogs } from '../../src/domain/logEntries';
import { getReadingState } from '../../src/domain/readingState';
import { savePosition } from '../../src/sync/actions/positionActions';
import { setStatus } from '../../src/sync/actions/readingActions';
import { createTestFamily } from '../support/testFamily';

async function createSessionFixture() {
  const { owner, clock, bookId } = await createTestFamily();
  return {
    phone: owner,
    clock,
    bookId,
    startSession: (source) =>
      owner.engine.sessionRecorder.startSession({
        memberId: owner.engine.memberId,
        bookId,
        source,
      }),
    async spendSeconds(seconds, ...sessions) {
      for (let index = 0; index < seconds; index++) {
        clock.advanceBy(1000);
        for (const session of sessions) await session.addTime(1000);
      }
    },
    listMinutes: () => mergeLogs(owner.tables.reading_logs.values()).map((entry) => entry.minutes),
  };
}

test('a session under 60 s writes no log', async () => {
  const { startSession, spendSeconds, listMinutes } = await createSessionFixture();
  const session = startSession('reader');

  await spendSeconds(59, session);
  await session.writeLogs();

  expect(listMinutes()).toEqual([]);
});

test('T2: two sessions of 90 s in one day are one log of 3 minutes', async () => {
  const { startSession, spendSeconds, listMinutes } = await createSessionFixture();

  for (const session of [startSession('reader'), startSession('reader')]) {
    await spendSeconds(90, session);
    await session.writeLogs();
  }

  expect(listMinutes()).toEqual([3]);
});

test('a short stretch after a pause belongs to its session', async () => {
  const { startSession, spendSeconds, listMinutes } = await createSessionFixture();
  const session = startSession('audio');

  for (const seconds of [80, 40]) {
    await spendSeconds(seconds, session);
    await session.writeLogs();
  }

  expect(listMinutes()).toEqual([2]);
});

test('a kill loses less than 15 s', async () => {
  const { phone, startSession, spendSeconds } = await createSessionFixture();
  await spendSeconds(134, startSession('reader'));

  await phone.restartApp();
  await phone.restartApp();

  expect(phone.listRows('reading_logs')).toMatchObject([{ seconds: 120, source: 'reader' }]);
});

test('a corrupt checkpoint does not block the recovery of another', async () => {
  const { phone, startSession, spendSeconds } = await createSessionFixture();
  await spendSeconds(60, startSession('reader'));
  await spendSeconds(120, startSession('reader'));
  const { values } = phone.device.storage;
  values.set(
    [...values.keys()].find((key) => key.includes('/sessions/')),
    '[{',
  );
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

  await phone.restartApp();

  expect(phone.listRows('reading_logs')).toMatchObject([{ seconds: 120 }]);
});

test('a session across midnight is split', async () => {
  const { phone, startSession } = await createSessionFixture();
  const session = startSession('audio');

  await session.addTime(38 * 60_000, new Date(2024, 2, 12, 0, 19));
  await session.writeLogs();

  expect(phone.listRows('reading_logs')).toMatchObject([
    { date: '2024-03-11', seconds: 19 * 60 },
    { date: '2024-03-12', seconds: 19 * 60 },
  ]);
});

test('reading while listening counts once', async () => {
  const { startSession, spendSeconds, listMinutes } = await createSessionFixture();
  const audio = startSession('audio');
  const reader = startSession('reader');

  await spendSeconds(300, audio, reader);
  await spendSeconds(120, reader);
  await audio.writeLogs();
  await reader.writeLogs();

  expect(listMinutes()).toEqual([5, 2]);
});

test('a session’s log keeps a pause that was set during it', async () => {
  const { phone, bookId, startSession, spendSeconds } = await createSessionFixture();
  const session = startSession('audio');
  await spendSeconds(90, session);
  await setStatus(phone.context, bookId, 'paused');

  await session.writeLogs();

  expect(getReadingState(phone.tables, phone.engine.memberId, bookId).status).toBe('paused');
});

test('a newer position replaces a queued one', async () => {
  const { phone, bookId } = await createSessionFixture();
  phone.setOnline(false);

  for (const seconds of [10, 20]) {
    const audio = { track_id: bookId, seconds };
    await savePosition(phone.context, bookId, { audio, progress_pct: 1 });
  }

  expect(phone.writes).toMatchObject([{ write: { body: { audio: { seconds: 20 } } } }]);
});
