import { createEmitter } from '../../src/device/createEmitter';

/** An in-memory `Recorder`. `stop` writes `content` to `files`; time passes only in `advanceBy`. */
export function createMemoryRecorder({ files, content = Buffer.from('recording') }) {
  const { emit, subscribe } = createEmitter();
  let recording = null;

  function getRecording() {
    if (!recording) throw new Error('No recording has been started');
    return recording;
  }

  return {
    advanceBy(durationMs, level = 0.5) {
      if (!recording || recording.isPaused) return;
      recording.elapsedMs += durationMs;
      emit({ elapsedMs: recording.elapsedMs, level });
    },

    start: async (path) => void (recording = { path, elapsedMs: 0, isPaused: false }),
    pause: async () => void (getRecording().isPaused = true),
    resume: async () => void (getRecording().isPaused = false),
    async stop() {
      const { path } = getRecording();
      recording = null;
      await files.writeBase64(path, content.toString('base64'));
    },
    subscribe,
  };
}
