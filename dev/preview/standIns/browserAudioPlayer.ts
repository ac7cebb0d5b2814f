import type {
  AudioPlayer,
  PlayerEvent,
  PlayerProgress,
  PlayerState,
} from '../../../src/device/audioPlayer';
import { createEmitter } from '../../../src/device/createEmitter';
import { getNullIfMissing, readFile } from './opfs';
import { previewControls, remoteCommandEvents } from './previewControls';

const progressIntervalMs = 1000;
const stateEventNames = ['loadstart', 'canplay', 'play', 'playing', 'waiting', 'pause', 'emptied'];

function getState(audio: HTMLAudioElement): PlayerState {
  if (!audio.src) return 'idle';
  if (audio.error) return 'error';
  if (audio.ended) return 'ended';
  if (audio.readyState < HTMLMediaElement.HAVE_FUTURE_DATA) return 'loading';
  return audio.paused ? 'paused' : 'playing';
}

function getProgress({ currentTime, duration }: HTMLAudioElement): PlayerProgress {
  return {
    positionSeconds: currentTime,
    durationSeconds: Number.isFinite(duration) ? duration : 0,
  };
}

/** A missing file gives an empty source, which fails with an `error` event as it does on a phone. */
async function createFileUrl(path: string): Promise<string> {
  return URL.createObjectURL((await getNullIfMissing(readFile(path))) ?? new Blob());
}

export function createBrowserAudioPlayer(): AudioPlayer {
  const audio = previewControls.audioElement;
  const { emit, subscribe } = createEmitter<PlayerEvent>();
  const emitState = (): void => emit({ type: 'state', state: getState(audio) });

  stateEventNames.forEach((name) => audio.addEventListener(name, emitState));
  audio.addEventListener('ended', () => emit({ type: 'end' }));
  audio.addEventListener('error', () => {
    emitState();
    emit({ type: 'error', message: audio.error?.message ?? '' });
  });
  remoteCommandEvents.subscribe((command) => emit({ type: 'remote', command }));
  setInterval(() => {
    if (getState(audio) === 'playing') emit({ type: 'progress', ...getProgress(audio) });
  }, progressIntervalMs);

  function runCommand(command: () => void): Promise<void> {
    command();
    return Promise.resolve();
  }

  return {
    async load({ source }, positionSeconds) {
      audio.src = 'url' in source ? source.url : await createFileUrl(source.path);
      audio.currentTime = positionSeconds;
    },
    // Like the native player, this does not wait for playback; a bad source is an `error` event.
    play: () => runCommand(() => void audio.play().catch(emitState)),
    pause: () => runCommand(() => audio.pause()),
    seekTo: (positionSeconds) => runCommand(() => (audio.currentTime = positionSeconds)),
    setRate: (rate) => runCommand(() => (audio.playbackRate = rate)),
    getProgress: () => Promise.resolve(getProgress(audio)),
    stop: () =>
      runCommand(() => {
        audio.removeAttribute('src');
        audio.load();
      }),
    subscribe,
  };
}
