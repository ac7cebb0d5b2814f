import {
  convertDecibelsToLevel,
  type Recorder,
  type RecorderProgress,
} from '../../../src/device/recorder';
import type { BlobStore } from './blobStore';

const progressIntervalMs = 100;
const aacMimeType = 'audio/mp4;codecs=mp4a.40.2';

type ProgressListener = (progress: RecorderProgress) => void;

interface Recording {
  mediaRecorder: MediaRecorder;
  finish(): Promise<void>;
}

function measureLevel(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return convertDecibelsToLevel(20 * Math.log10(Math.max(...samples.map(Math.abs))));
}

async function startRecording(
  saveBlob: (blob: Blob) => Promise<void>,
  onProgress: ProgressListener,
): Promise<Recording> {
  const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
  // A browser without an AAC encoder puts Opus in the same container.
  const mimeType = MediaRecorder.isTypeSupported(aacMimeType) ? aacMimeType : 'audio/mp4';
  const mediaRecorder = new MediaRecorder(stream, { mimeType });
  const recordedBlob = new Promise<Blob>((resolve) => {
    mediaRecorder.ondataavailable = (event) => resolve(event.data);
  });
  const audioContext = new AudioContext();
  const analyser = audioContext.createAnalyser();
  audioContext.createMediaStreamSource(stream).connect(analyser);

  let elapsedMs = 0;
  const timer = setInterval(() => {
    if (mediaRecorder.state === 'recording') {
      elapsedMs += progressIntervalMs;
      onProgress({ elapsedMs, level: measureLevel(analyser) });
    }
  }, progressIntervalMs);
  mediaRecorder.start();

  return {
    mediaRecorder,
    async finish() {
      clearInterval(timer);
      mediaRecorder.stop();
      stream.getTracks().forEach((track) => track.stop());
      await audioContext.close();
      await saveBlob(await recordedBlob);
    },
  };
}

export function createRecorder(blobs: BlobStore): Recorder {
  const listeners = new Set<ProgressListener>();
  let recording: Recording | undefined;

  return {
    async start(path) {
      recording = await startRecording(
        (blob) => blobs.putBlob(path, blob),
        (progress) => listeners.forEach((listener) => listener(progress)),
      );
    },
    pause: () => Promise.resolve(recording?.mediaRecorder.pause()),
    resume: () => Promise.resolve(recording?.mediaRecorder.resume()),
    async stop() {
      const stoppedRecording = recording;
      recording = undefined;
      await stoppedRecording?.finish();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
