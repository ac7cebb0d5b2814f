import { createEmitter } from '../../../src/device/createEmitter';
import {
  convertDecibelsToLevel,
  type Recorder,
  type RecorderProgress,
} from '../../../src/device/recorder';
import { writeFile } from './opfs';

const progressIntervalMs = 100;

interface Recording {
  path: string;
  mediaRecorder: MediaRecorder;
  audioContext: AudioContext;
  progressTimer: number;
}

function measureLevel(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return convertDecibelsToLevel(20 * Math.log10(Math.max(...samples.map(Math.abs))));
}

/** Records an MP4 container. Chromium on Linux has no AAC encoder, and puts Opus in it. */
export function createBrowserRecorder(): Recorder {
  const { emit, subscribe } = createEmitter<RecorderProgress>();
  let activeRecording: Recording | null = null;

  function getRecording(): Recording {
    if (!activeRecording) throw new Error('No recording has been started');
    return activeRecording;
  }

  return {
    async start(path) {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
      const mediaRecorder = new MediaRecorder(stream, { mimeType: 'audio/mp4' });
      // The context is suspended during a pause, so its clock is the recorded time.
      const audioContext = new AudioContext();
      const analyser = audioContext.createAnalyser();
      audioContext.createMediaStreamSource(stream).connect(analyser);
      // With a timeslice, the file's header would have no duration.
      mediaRecorder.start();
      const progressTimer = window.setInterval(() => {
        if (mediaRecorder.state !== 'recording') return;
        emit({ elapsedMs: audioContext.currentTime * 1000, level: measureLevel(analyser) });
      }, progressIntervalMs);
      activeRecording = { path, mediaRecorder, audioContext, progressTimer };
    },

    async pause() {
      getRecording().mediaRecorder.pause();
      await getRecording().audioContext.suspend();
    },

    async resume() {
      getRecording().mediaRecorder.resume();
      await getRecording().audioContext.resume();
    },

    async stop() {
      const { path, mediaRecorder, audioContext, progressTimer } = getRecording();
      activeRecording = null;
      clearInterval(progressTimer);
      const data = await new Promise<Blob>((resolve) => {
        mediaRecorder.ondataavailable = (event) => resolve(event.data);
        mediaRecorder.stop();
      });
      mediaRecorder.stream.getTracks().forEach((track) => track.stop());
      await audioContext.close();
      await writeFile(path, data);
    },

    subscribe,
  };
}
