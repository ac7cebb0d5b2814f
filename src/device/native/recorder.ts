import Sound, { type AudioSet } from 'react-native-nitro-sound';

import { createEmitter } from '../createEmitter';
import { convertDecibelsToLevel, type Recorder, type RecorderProgress } from '../recorder';
import { createParentDirectory, getAbsolutePath, runWrite } from './fileSystem';

// Both platforms default to AAC in an MPEG-4 container. Mono at 64 kbit/s is 29 MB an hour.
const SPEECH_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 64_000,
};
const PROGRESS_INTERVAL_SECONDS = 0.1;
const IS_METERING_ENABLED = true;

const progressEvents = createEmitter<RecorderProgress>();

export const recorder: Recorder = {
  start: (path) =>
    runWrite(path, async () => {
      await createParentDirectory(path);
      Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
      // The library holds one listener, which this replaces.
      Sound.addRecordBackListener(({ currentPosition, currentMetering = -Infinity }) =>
        progressEvents.emit({
          elapsedMs: currentPosition,
          level: convertDecibelsToLevel(currentMetering),
        }),
      );
      await Sound.startRecorder(getAbsolutePath(path), SPEECH_SETTINGS, IS_METERING_ENABLED);
    }),

  async pause() {
    await Sound.pauseRecorder();
  },

  async resume() {
    await Sound.resumeRecorder();
  },

  async stop() {
    Sound.removeRecordBackListener();
    await Sound.stopRecorder();
  },

  subscribe: progressEvents.subscribe,
};
