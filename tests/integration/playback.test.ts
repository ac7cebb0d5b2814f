import { deleteBook } from '../../src/sync/actions/bookActions';
import { removeFile } from '../../src/sync/actions/fileActions';
import { setStatus, startReread } from '../../src/sync/actions/readingActions';
import { createListeningFamily, flushPromises } from '../support/listeningPhone';
import { createErrorResponse, signIn, syncPhones } from '../support/testFamily';
import { waitUntil } from '../support/waitUntil';

const TWO_TRACKS = [
  ['One', 60],
  ['Two', 140],
];

async function startListening(tracks?) {
  const family = await createListeningFamily(tracks);
  await family.tom.playBook(family.bookId);
  return family;
}

async function downloadTrack(listener, trackId) {
  await listener.transfers.startDownload(trackId);
  await waitUntil(() => listener.transfers.getDownload(trackId).status === 'ready');
}

describe('status and progress', () => {
  test('starting to listen moves want to reading', async () => {
    const { tom, bookId } = await startListening();
    await flushPromises();
    expect(tom.getState(bookId).status).toBe('reading');
  });

  test('progress is measured over all audio tracks', async () => {
    const { tom, bookId, trackIds } = await startListening(TWO_TRACKS);
    await tom.playFor(100);
    await tom.pause();
    expect(tom.getState(bookId)).toMatchObject({
      audio_track_id: trackIds[1],
      audio_position_seconds: 40,
      progress_pct: 50,
    });
  });

  test('the end of the audiobook finishes the book', async () => {
    const { tom, bookId } = await startListening(TWO_TRACKS);
    await tom.playFor(200);
    await syncPhones(tom.phone);
    expect(tom.getState(bookId)).toMatchObject({ status: 'finished', progress_pct: 100 });
    expect(tom.phone.listRows('book_completions')).toHaveLength(1);
  });

  test('seeking to the end does not finish the book', async () => {
    const { tom, bookId } = await startListening();
    await tom.seekTo(600);
    await tom.playFor(2);
    expect(tom.playback.status).toBe('ended');
    expect(tom.getState(bookId).status).toBe('reading');
  });

  test('the end of a narration leaves the book unfinished, with no progress', async () => {
    const { tom, bookId } = await startListening([['Story', 30, 'narration']]);
    await tom.playFor(30);
    expect(tom.playback.status).toBe('ended');
    expect(tom.getState(bookId)).toMatchObject({ status: 'reading', position_pct: null });
  });
});

describe('sleep timer', () => {
  test('pauses after its playing time', async () => {
    const { tom } = await startListening();
    tom.player.setSleepTimer({ mode: 'duration', minutes: 5, remainingMs: 300_000 });
    await tom.playFor(400);
    expect(tom.audio.output).toMatchObject({ state: 'paused', positionSeconds: 300 });
    expect(tom.playback.sleepTimer).toBeNull();
  });

  test('at the end of a track leaves the next one paused at its start', async () => {
    const { tom, bookId, trackIds } = await startListening(TWO_TRACKS);
    tom.player.setSleepTimer({ mode: 'endOfTrack' });
    await tom.playFor(90);
    expect(tom.playback.status).toBe('paused');
    expect(tom.getState(bookId)).toMatchObject({
      audio_track_id: trackIds[1],
      audio_position_seconds: 0,
    });
  });
});

describe('controls', () => {
  test('the speed applies to the next track', async () => {
    const { tom } = await startListening(TWO_TRACKS);
    tom.player.setRate(2);
    await flushPromises();
    await tom.playFor(35);
    expect(tom.audio.output).toMatchObject({ track: { title: 'Two' }, rate: 2 });
  });

  test('the speed survives a restart', async () => {
    const { tom, bookId } = await startListening();
    tom.player.setRate(1.5);
    await tom.restartApp();
    await tom.playBook(bookId);
    expect(tom.audio.output.rate).toBe(1.5);
  });

  test.each([
    [{ name: 'pause' }, { state: 'paused' }],
    [{ name: 'skipForward' }, { positionSeconds: 35 }],
    [{ name: 'skipBackward' }, { positionSeconds: 5 }],
    [{ name: 'seek', positionSeconds: 42 }, { positionSeconds: 42 }],
    [{ name: 'next' }, { track: { title: 'Two' }, state: 'playing' }],
  ])('the lock screen command %j acts on the player', async (command, expectedOutput) => {
    const { tom } = await startListening(TWO_TRACKS);
    await tom.playFor(20);
    tom.audio.sendRemoteCommand(command);
    await waitUntil(() => tom.playback.status !== 'loading');
    await flushPromises();
    expect(tom.audio.output).toMatchObject(expectedOutput);
  });

  test('a pause by the system saves the position', async () => {
    const { tom, bookId } = await startListening();
    await tom.playFor(7);
    await tom.audio.pause();
    await flushPromises();
    expect(tom.playback.status).toBe('paused');
    expect(tom.getState(bookId).audio_position_seconds).toBe(7);
  });
});

describe('sources and failures', () => {
  test('a stream error reloads from a newly signed URL at the same position', async () => {
    const { tom } = await startListening();
    const expiredUrl = tom.audio.output.track.source.url;
    await tom.playFor(20);
    tom.audio.emitError('HTTP 401');
    await tom.waitForStatus('playing');
    expect(tom.audio.output.track.source.url).not.toBe(expiredUrl);
    expect(tom.audio.output.positionSeconds).toBe(20);
  });

  test('a repeated error is reported', async () => {
    const { tom } = await startListening();
    tom.audio.emitError('decoder failed');
    await tom.waitForStatus('playing');
    tom.audio.emitError('decoder failed');
    expect(tom.playback).toMatchObject({ status: 'failed', failure: 'unplayable' });
  });

  test('a retry after a lost network resumes at the same position', async () => {
    const { tom } = await startListening();
    await tom.playFor(20);
    tom.phone.setOnline(false);
    tom.audio.emitError('connection lost');
    await waitUntil(() => tom.playback.failure === 'unreachable');
    tom.phone.setOnline(true);
    tom.player.play();
    await tom.waitForStatus('playing');
    expect(tom.audio.output.positionSeconds).toBe(20);
  });

  test('a missing track is reported and leaves the stored position', async () => {
    const { tom, bookId, trackIds } = await startListening([...TWO_TRACKS, ['Three', 60]]);
    await tom.playFor(20);
    tom.phone.interceptRequests(({ route }) =>
      route.endsWith('/url') ? createErrorResponse(404, 'not_found') : undefined,
    );
    tom.service.playBook({ memberId: tom.memberId, bookId, trackId: trackIds[2] });
    await tom.waitForStatus('failed');
    expect(tom.playback.failure).toBe('missing');
    expect(tom.getState(bookId)).toMatchObject({
      audio_track_id: trackIds[0],
      audio_position_seconds: 20,
    });
  });

  test('a download whose file has vanished is streamed', async () => {
    const { tom, bookId, trackIds } = await createListeningFamily();
    await downloadTrack(tom, trackIds[0]);
    await tom.phone.device.files.remove(tom.transfers.getDownload(trackIds[0]).path);
    await tom.playBook(bookId);
    expect(tom.audio.output.track.source).toHaveProperty('url');
  });
});

describe('stopping', () => {
  test('signing out stops the audio', async () => {
    const { tom } = await startListening();
    await tom.phone.sessionManager.signOut();
    await flushPromises();
    expect(tom.audio.output.state).toBe('idle');
  });

  test('signing out keeps the position and the time for the next sign-in', async () => {
    const { tom, bookId } = await startListening();
    await tom.playFor(70);
    await tom.phone.sessionManager.signOut();
    await signIn(tom.phone, 'Tom');
    expect(tom.getState(bookId).audio_position_seconds).toBe(70);
    expect(tom.phone.listRows('reading_logs')).toMatchObject([{ seconds: 70 }]);
  });

  test('reading again closes the player and leaves the position reset', async () => {
    const { tom, bookId } = await startListening();
    await tom.playFor(20);
    await setStatus(tom.phone.context, bookId, 'finished');
    await startReread(tom.phone.context, bookId);
    await flushPromises();
    expect(tom.player).toBeNull();
    expect(tom.getState(bookId).audio_track_id).toBeNull();
  });

  test('deleting the track stops the audio', async () => {
    const { tom, mei } = await startListening(TWO_TRACKS);
    await removeFile(mei.phone.context, tom.playback.track);
    await syncPhones(mei.phone, tom.phone);
    expect(tom.player).toBeNull();
    expect(tom.audio.output.state).toBe('idle');
  });

  test('deleting the book stops the audio and leaves no write in the queue', async () => {
    const { tom, mei, bookId } = await startListening();
    await tom.playFor(70);
    await deleteBook(mei.phone.context, bookId);
    await syncPhones(mei.phone, tom.phone);
    expect(tom.audio.output.state).toBe('idle');
    expect(tom.phone.writes).toEqual([]);
  });
});
