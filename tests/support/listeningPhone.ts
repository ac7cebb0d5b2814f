import { createPlaybackStore } from '../../src/playback/playbackStore';
import { getReadingState } from '../../src/domain/readingState';
import { createTransferStore } from '../../src/transfers/transferStore';
import { createMemoryAudioPlayer } from './memoryAudioPlayer';
import { createMemoryFiles } from './memoryFiles';
import { createMemoryRecorder } from './memoryRecorder';
import { createTestFamily, syncPhones } from './testFamily';
import { waitUntil } from './waitUntil';

export const M4A_BYTES = Buffer.from('\0\0\0\x18ftypM4A \0\0\0\0M4A isom recording');

const runningListeners = new Set<Listener>();

afterEach(async () => {
  for (const listener of runningListeners) await listener.stopServices();
});

/** A `TestPhone` with the transfer and playback services, on in-memory audio and files. */
export class Listener {
  isKeptAwake = false;
  microphoneStatus = 'granted';
  phone;
  audio;
  private transferStore;
  private playbackStore;

  constructor(phone) {
    const { device } = phone;
    this.phone = phone;
    this.audio = createMemoryAudioPlayer({
      clock: device.clock,
      getDurationSeconds: ({ title }) =>
        phone.listRows('audio_tracks').find((track) => track.title === title)?.duration_seconds ??
        5,
    });
    const files = createMemoryFiles({ fetch: device.fetch });
    const getStatus = async () => this.microphoneStatus;
    Object.assign(device, {
      files,
      audioPlayer: this.audio,
      recorder: createMemoryRecorder({ files, content: M4A_BYTES }),
      permissions: { getStatus, request: getStatus },
      keepAwake: { setEnabled: (isEnabled) => (this.isKeptAwake = isEnabled) },
    });
  }

  get transfers() {
    return this.transferStore.getState().transfers;
  }

  get service() {
    return this.playbackStore.getState().playback;
  }

  get player() {
    return this.service.getPlayer();
  }

  get playback() {
    return this.player.store.getState();
  }

  get memberId() {
    return this.phone.engine.memberId;
  }

  getState(bookId, memberId = this.memberId) {
    return getReadingState(this.phone.tables, memberId, bookId);
  }

  /** Kills the app without letting it save, and launches it again. */
  async restartApp() {
    this.phone.killApp();
    await this.stopServices();
    await this.phone.launchApp();
    const { services, engineStore } = this.phone;
    this.transferStore = createTransferStore(services, engineStore);
    this.playbackStore = createPlaybackStore(services, engineStore, this.transferStore);
    runningListeners.add(this);
    await this.transfers.waitUntilLoaded();
  }

  async stopServices() {
    runningListeners.delete(this);
    if (!this.transferStore) return;
    // After a kill, a write to storage never resolves.
    void this.service?.stopService();
    await this.transfers?.stopService();
  }

  async playBook(bookId, request = {}) {
    this.service.playBook({ memberId: this.memberId, bookId, ...request });
    await this.waitForStatus('playing');
  }

  waitForStatus(status) {
    return waitUntil(() => this.playback.status === status);
  }

  /** Plays through track changes, which take no time on the test clock. */
  async playFor(durationSeconds) {
    for (let second = 0; second < durationSeconds; second += 1) {
      await waitUntil(() => this.player === null || this.playback.status !== 'loading');
      await this.audio.advanceBy(1);
    }
    await flushPromises();
  }

  async seekTo(seconds) {
    this.player.seekTo(seconds);
    await flushPromises();
  }

  async pause() {
    this.player.pause();
    await flushPromises();
  }
}

export function flushPromises() {
  return new Promise(setImmediate);
}

export async function launchListener(phone) {
  const listener = new Listener(phone);
  await listener.restartApp();
  return listener;
}

/** The fake server derives a duration from the size, so the row's is replaced in its replies. */
function overrideDurations(server, durationsByTitle) {
  const forward = server.fetch;
  server.fetch = async (request) => {
    const response = await forward(request);
    if (new URL(request.url).pathname !== '/sync' || !response.ok) return response;
    const body = await response.json();
    for (const track of body.rows.audio_tracks) {
      track.duration_seconds = durationsByTitle.get(track.title) ?? track.duration_seconds;
    }
    return Response.json(body);
  };
}

/** The test family, where Mei has added `tracks` (title, seconds, kind) and Tom listens. */
export async function createListeningFamily(tracks = [['One', 600]]) {
  const family = await createTestFamily();
  const durationsByTitle = new Map();
  overrideDurations(family.backend.server, durationsByTitle);
  const mei = await launchListener(family.owner);
  const tom = await launchListener(family.member);

  async function addTrack(bookId, [title, durationSeconds, kind = 'audio']) {
    durationsByTitle.set(title, durationSeconds);
    await mei.phone.device.files.writeBase64('source', M4A_BYTES.toString('base64'));
    const file = { path: 'source', name: `${durationsByTitle.size}.m4a` };
    const input = { kind, title, file, ownerId: bookId, memberId: mei.memberId };
    const trackId = await mei.transfers.enqueueUpload(input);
    await waitUntil(() => mei.phone.tables.audio_tracks.has(trackId));
    await syncPhones(tom.phone);
    return trackId;
  }

  const trackIds = [];
  for (const track of tracks) trackIds.push(await addTrack(family.bookId, track));
  return { ...family, mei, tom, trackIds, addTrack };
}
