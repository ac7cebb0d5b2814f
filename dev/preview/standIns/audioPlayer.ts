import type {
  AudioPlayer,
  PlayerEvent,
  PlayerProgress,
  PlayerState,
} from '../../../src/device/audioPlayer';
import type { BlobStore } from './blobStore';

/** Plays through an audio element. It has no lock screen, so it emits no `remote` event. */
export function createAudioPlayer(blobs: BlobStore): AudioPlayer {
  const audio = new Audio();
  const listeners = new Set<(event: PlayerEvent) => void>();

  function emitEvent(event: PlayerEvent): void {
    listeners.forEach((listener) => listener(event));
  }

  function emitState(state: PlayerState): void {
    emitEvent({ type: 'state', state });
  }

  function emitError(message: string): void {
    emitState('error');
    emitEvent({ type: 'error', message });
  }

  function getProgress(): PlayerProgress {
    const durationSeconds = Number.isFinite(audio.duration) ? audio.duration : 0;
    return { positionSeconds: audio.currentTime, durationSeconds };
  }

  audio.onloadstart = audio.onwaiting = () => emitState('loading');
  audio.oncanplay = () => emitState(audio.paused ? 'paused' : 'playing');
  audio.onplaying = () => emitState('playing');
  audio.onpause = () => emitState(audio.ended ? 'ended' : 'paused');
  audio.onended = () => emitEvent({ type: 'end' });
  audio.onerror = () => emitError(audio.error?.message ?? 'The audio element failed');
  setInterval(() => {
    if (!audio.paused && !audio.error) {
      emitEvent({ type: 'progress', ...getProgress() });
    }
  }, 1000);

  return {
    async load({ source }, positionSeconds) {
      try {
        audio.src =
          'url' in source ? source.url : URL.createObjectURL(await blobs.getBlob(source.path));
        audio.currentTime = positionSeconds;
      } catch (error) {
        emitError(String(error));
      }
    },
    play() {
      audio.play().catch((error: DOMException) => {
        // `onerror` reports a bad source, and a later `pause` or `load` is not a failure.
        if (error.name === 'NotAllowedError') {
          emitError(error.message);
        }
      });
      return Promise.resolve();
    },
    pause: () => Promise.resolve(audio.pause()),
    seekTo(positionSeconds) {
      audio.currentTime = positionSeconds;
      return Promise.resolve();
    },
    setRate(rate) {
      audio.playbackRate = rate;
      return Promise.resolve();
    },
    getProgress: () => Promise.resolve(getProgress()),
    stop() {
      audio.removeAttribute('src');
      audio.load();
      emitState('idle');
      return Promise.resolve();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
