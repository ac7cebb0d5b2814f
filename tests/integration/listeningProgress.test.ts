import { savePosition } from '../../src/sync/actions/positionActions';
import { createListeningFamily, flushPromises } from '../support/listeningPhone';
import { addTestBook, launchPhone, signIn, syncPhones } from '../support/testFamily';
import { waitUntil } from '../support/waitUntil';

const HOUR_SECONDS = 3600;

function listLogs({ phone }) {
  return phone.listRows('reading_logs').map(({ date, seconds, source }) => [date, seconds, source]);
}

async function saveOnSecondPhone({ backend, clock, bookId, trackIds }, seconds) {
  const phone = await launchPhone(backend);
  await signIn(phone, 'Tom');
  clock.advanceBy(1000);
  const audio = { track_id: trackIds[0], seconds };
  await savePosition(phone.context, bookId, { audio, progress_pct: null });
  await phone.sync();
  return phone;
}

describe('positions', () => {
  test('P2: offline playback from 10:00 to 50:00 wins after sync', async () => {
    const family = await createListeningFamily([['One', HOUR_SECONDS]]);
    const { tom, bookId, trackIds } = family;
    const secondPhone = await saveOnSecondPhone(family, 600);
    await tom.phone.sync();
    await tom.transfers.startDownload(trackIds[0]);
    await waitUntil(() => tom.transfers.getDownload(trackIds[0]).status === 'ready');

    tom.phone.setOnline(false);
    await tom.playBook(bookId);
    await tom.playFor(2400);
    await tom.pause();
    tom.phone.setOnline(true);
    await syncPhones(tom.phone, secondPhone);

    expect(secondPhone.listRows('reading_states')).toMatchObject([
      { audio_position_seconds: 3000 },
    ]);
  });

  test('P3: switching books with a save in flight keeps both positions', async () => {
    const { tom, mei, bookId, addTrack } = await createListeningFamily();
    const otherBookId = await addTestBook(mei.phone, { title: 'Matilda' });
    await addTrack(otherBookId, ['Other', 600]);
    let releaseSaves;
    const release = new Promise((resolve) => (releaseSaves = resolve));
    await tom.playBook(bookId);
    tom.phone.interceptRequests(({ route }) => (route.endsWith('/position') ? release : undefined));

    await tom.playFor(20);
    await waitUntil(() => tom.phone.requestLog.includes(`PUT /books/${bookId}/position`));
    await tom.playBook(otherBookId);
    await tom.playFor(8);
    await tom.pause();
    releaseSaves();
    await syncPhones(tom.phone, mei.phone);

    expect(mei.getState(bookId, tom.memberId).audio_position_seconds).toBe(20);
    expect(mei.getState(otherBookId, tom.memberId).audio_position_seconds).toBe(8);
  });

  test('P3: switching profiles with an unsent save keeps both positions', async () => {
    const { tom, mei, bookId, trackIds } = await createListeningFamily();
    await waitUntil(() => mei.transfers.getDownload(trackIds[0]).status === 'ready');
    // The writes stay queued, so Tom can stand in for a child profile on Mei's phone.
    mei.phone.setOnline(false);

    await mei.playBook(bookId);
    await mei.playFor(20);
    void mei.service.stopPlayback();
    await mei.playBook(bookId, { memberId: tom.memberId });
    await mei.playFor(8);
    await mei.pause();

    expect(mei.getState(bookId).audio_position_seconds).toBe(20);
    expect(mei.getState(bookId, tom.memberId).audio_position_seconds).toBe(8);
  });

  test('a kill loses less than 15 seconds of position', async () => {
    const { tom, bookId } = await createListeningFamily();
    await tom.playBook(bookId);
    await tom.playFor(40);
    await tom.restartApp();
    await tom.playBook(bookId);
    expect(tom.audio.output.positionSeconds).toBe(30);
  });

  test('opening and closing the player writes no position', async () => {
    const { tom, bookId } = await createListeningFamily();
    await tom.playBook(bookId);
    await tom.service.stopPlayback();
    expect(tom.getState(bookId).audio_position_updated_at).toBeNull();
  });

  test("another device's position is offered, not jumped to", async () => {
    const family = await createListeningFamily();
    const { tom, bookId } = family;
    await tom.playBook(bookId);
    await tom.playFor(20);
    await tom.pause();
    await saveOnSecondPhone(family, 300);
    await syncPhones(tom.phone);
    expect(tom.playback).toMatchObject({ seconds: 20, remotePosition: { seconds: 300 } });
  });

  test("the device's own position is never offered", async () => {
    const { tom, bookId } = await createListeningFamily();
    await tom.playBook(bookId);
    for (let round = 0; round < 3; round += 1) {
      await tom.playFor(20);
      await tom.phone.sync();
    }
    expect(tom.playback.remotePosition).toBeNull();
  });

  test('the audiobook resumes where it was after a narration', async () => {
    const { tom, bookId, trackIds } = await createListeningFamily([
      ['One', 600],
      ['Story', 30, 'narration'],
    ]);
    await tom.playBook(bookId);
    await tom.playFor(50);
    await tom.playBook(bookId, { trackId: trackIds[1] });
    await tom.playFor(30);
    await tom.playBook(bookId);
    expect(tom.audio.output).toMatchObject({ track: { title: 'One' }, positionSeconds: 50 });
  });
});

describe('logs', () => {
  test('D4: playback from 23:41 to 00:19 logs 19 minutes on each date', async () => {
    const { tom, bookId, clock } = await createListeningFamily([['One', HOUR_SECONDS]]);
    clock.advanceBy(new Date(2024, 2, 14, 23, 41).getTime() - clock.getNow().getTime());
    await tom.playBook(bookId);
    await tom.playFor(38 * 60);
    await tom.pause();
    expect(listLogs(tom)).toEqual([
      ['2024-03-14', 19 * 60, 'audio'],
      ['2024-03-15', 19 * 60, 'audio'],
    ]);
  });

  test('T3: seeking 10 hours ahead and playing 30 minutes logs 30 minutes', async () => {
    const { tom, bookId } = await createListeningFamily([['One', 12 * HOUR_SECONDS]]);
    await tom.playBook(bookId);
    await tom.seekTo(10 * HOUR_SECONDS);
    await tom.playFor(30 * 60);
    await tom.pause();
    expect(tom.phone.listRows('reading_logs')).toMatchObject([{ seconds: 30 * 60 }]);
  });

  test('2 minutes at double speed log 2 minutes', async () => {
    const { tom, bookId } = await createListeningFamily();
    await tom.playBook(bookId);
    tom.player.setRate(2);
    await flushPromises();
    await tom.playFor(120);
    await tom.pause();
    expect(tom.phone.listRows('reading_logs')).toMatchObject([{ seconds: 120 }]);
  });

  test('a pause adds no time', async () => {
    const { tom, bookId, clock } = await createListeningFamily();
    await tom.playBook(bookId);
    await tom.playFor(40);
    await tom.pause();
    clock.advanceBy(600_000);
    await tom.playBook(bookId);
    await tom.playFor(40);
    await tom.pause();
    expect(tom.phone.listRows('reading_logs')).toMatchObject([{ seconds: 80 }]);
  });
});
