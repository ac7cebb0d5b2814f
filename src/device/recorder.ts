import type { Unsubscribe } from './types';

export interface RecorderProgress {
  /** Recorded time, without pauses. */
  elapsedMs: number;
  /** Loudness, from 0 (silence) to 1. */
  level: number;
}

/** Records AAC audio. Request the microphone permission and pause the player first. */
export interface Recorder {
  /** `path` is a `FileStore` path that ends in `.m4a`. */
  start(path: string): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** Completes the file, which is unplayable until this resolves. */
  stop(): Promise<void>;
  /** Calls `listener` about ten times a second while recording. */
  subscribe(listener: (progress: RecorderProgress) => void): Unsubscribe;
}

const SILENCE_DECIBELS = -60;

/** Maps decibels relative to full scale onto `RecorderProgress.level`. */
export function convertDecibelsToLevel(decibels: number): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));
}
