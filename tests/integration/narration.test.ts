import { listNewNarrations } from '../../src/domain/narrations';
import { NarrationRecorder } from '../../src/playback/NarrationRecorder';
import { createListeningFamily, flushPromises } from '../support/listeningPhone';
import { waitUntil } from '../support/waitUntil';

async function openRecorder(listener, bookId) {
  const { phone, transfers, service: playback, memberId } = listener;
  const { device } = phone;
  const recorder = new NarrationRecorder({ device, transfers, playback, memberId, bookId });
  recorder.connect();
  await flushPromises();
  return recorder;
}

async function startRecording(tracks = []) {
  const family = await createListeningFamily(tracks);
  const recorder = await openRecorder(family.tom, family.bookId);
  await recorder.startRecording();
  family.tom.phone.device.recorder.advanceBy(3000);
  return { ...family, recorder };
}

function listNewTitles({ phone, service, memberId }) {
  const { seenTrackIds } = service.preferences.getPreferences(memberId);
  const now = phone.device.clock.getNow();
  return listNewNarrations(phone.tables, { memberId, seenTrackIds, now }).map(({ title }) => title);
}

describe('recording', () => {
  test('keeps the screen awake until it stops', async () => {
    const { tom, recorder } = await startRecording();
    expect(tom.isKeptAwake).toBe(true);
    await recorder.stopRecording();
    expect(tom.isKeptAwake).toBe(false);
  });

  test('stops playback', async () => {
    const { tom, bookId } = await createListeningFamily();
    await tom.playBook(bookId);
    await (await openRecorder(tom, bookId)).startRecording();
    expect(tom.audio.output.state).toBe('idle');
  });

  test('pauses in the background', async () => {
    const { tom, recorder } = await startRecording();
    tom.phone.device.lifecycle.setValue(false);
    await flushPromises();
    expect(recorder.store.getState().phase).toBe('paused');
  });

  test('does not start without the microphone permission', async () => {
    const { tom, bookId } = await createListeningFamily([]);
    tom.microphoneStatus = 'denied';
    const recorder = await openRecorder(tom, bookId);
    await recorder.startRecording();
    expect(recorder.store.getState()).toMatchObject({ phase: 'idle', problem: 'denied' });
  });

  test('reports a full disk', async () => {
    const { tom, recorder } = await startRecording();
    tom.phone.device.files.setCapacityBytes(0);
    await recorder.stopRecording();
    expect(recorder.store.getState()).toMatchObject({ phase: 'idle', problem: 'disk_full' });
  });

  test('a stopped recording and its title survive a restart', async () => {
    const { tom, bookId, recorder } = await startRecording();
    await recorder.stopRecording();
    await recorder.setTitle('Bedtime');
    await tom.restartApp();
    expect((await openRecorder(tom, bookId)).store.getState()).toMatchObject({
      phase: 'stopped',
      elapsedMs: 3000,
      title: 'Bedtime',
    });
  });

  test('a discarded recording leaves no file', async () => {
    const { tom, recorder } = await startRecording();
    await recorder.discardRecording();
    expect([...tom.phone.device.files.contents.keys()]).toEqual([]);
  });

  test('a recording saved offline survives a restart and uploads when online', async () => {
    const { tom, recorder } = await startRecording();
    tom.phone.setOnline(false);
    await recorder.stopRecording();
    await recorder.saveRecording('Bedtime');
    await tom.restartApp();
    tom.phone.setOnline(true);
    await waitUntil(() => tom.phone.tables.audio_tracks.size > 0);
    expect(tom.phone.listRows('audio_tracks')).toMatchObject([
      { title: 'Bedtime', kind: 'narration', format: 'm4a', added_by_id: tom.memberId },
    ]);
  });
});

describe('a narration is new', () => {
  const TRACKS = [
    ['One', 600],
    ['Story', 30, 'narration'],
  ];

  test('for the other members only', async () => {
    const { tom, mei } = await createListeningFamily(TRACKS);
    expect(listNewTitles(tom)).toEqual(['Story']);
    expect(listNewTitles(mei)).toEqual([]);
  });

  test('until it is played', async () => {
    const { tom, bookId, trackIds } = await createListeningFamily(TRACKS);
    await tom.playBook(bookId, { trackId: trackIds[1] });
    expect(listNewTitles(tom)).toEqual([]);
  });

  test('for 14 days', async () => {
    const { tom, clock } = await createListeningFamily(TRACKS);
    clock.advanceBy(14 * 24 * 3600 * 1000);
    expect(listNewTitles(tom)).toEqual([]);
  });
});
