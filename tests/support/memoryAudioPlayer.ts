import { createEmitter } from '../../src/device/createEmitter';

/** An in-memory `AudioPlayer`. Time passes only in `advanceBy`, which also advances `clock`. */
export function createMemoryAudioPlayer({ clock, getDurationSeconds = (_track) => 600 } = {}) {
  const { emit, subscribe } = createEmitter();
  const output = { track: null, state: 'idle', positionSeconds: 0, durationSeconds: 0, rate: 1 };

  function setState(state) {
    output.state = state;
    emit({ type: 'state', state });
  }

  function setPosition(positionSeconds) {
    output.positionSeconds = Math.min(Math.max(positionSeconds, 0), output.durationSeconds);
  }

  function getProgress() {
    return { positionSeconds: output.positionSeconds, durationSeconds: output.durationSeconds };
  }

  function playOneSecond() {
    setPosition(output.positionSeconds + output.rate);
    emit({ type: 'progress', ...getProgress() });
    if (output.track && output.positionSeconds === output.durationSeconds) {
      setState('ended');
      emit({ type: 'end' });
    }
  }

  return {
    output,
    async advanceBy(durationSeconds) {
      for (let second = 0; second < durationSeconds; second += 1) {
        clock?.advanceBy(1000);
        if (output.state === 'playing') playOneSecond();
        // Lets subscribers finish their asynchronous work before the next second.
        await new Promise(setImmediate);
      }
    },
    emitError(message) {
      setState('error');
      emit({ type: 'error', message });
    },
    sendRemoteCommand: (command) => emit({ type: 'remote', command }),

    async load(track, positionSeconds) {
      Object.assign(output, { track, durationSeconds: getDurationSeconds(track), rate: 1 });
      setPosition(positionSeconds);
      setState('loading');
      setState('paused');
    },
    async play() {
      if (output.state === 'paused') setState('playing');
    },
    async pause() {
      if (output.state === 'playing') setState('paused');
    },
    async seekTo(positionSeconds) {
      setPosition(positionSeconds);
      if (output.state === 'ended') setState('paused');
    },
    setRate: async (rate) => void (output.rate = rate),
    getProgress: async () => getProgress(),
    async stop() {
      Object.assign(output, { track: null, positionSeconds: 0, durationSeconds: 0 });
      setState('idle');
    },
    subscribe,
  };
}
