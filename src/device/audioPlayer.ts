import type { Unsubscribe } from './types';

export const SKIP_INTERVAL_SECONDS = 15;

/** A `path` is in the `FileStore`. iOS needs it to end in `.mp3` or `.m4a`. */
export type AudioSource = { url: string } | { path: string };

export interface PlayerTrack {
  source: AudioSource;
  title: string;
  artist: string;
  /** A `FileStore` path of the lock screen's image. */
  artworkPath?: string;
}

/** `idle`: no track is loaded. `loading` includes buffering. */
export type PlayerState = 'idle' | 'loading' | 'playing' | 'paused' | 'ended' | 'error';

export interface PlayerProgress {
  positionSeconds: number;
  /** 0 while unknown. */
  durationSeconds: number;
}

/** A request from the lock screen or a headset. The player does nothing until a subscriber acts. */
export type RemoteCommand =
  | { name: 'play' | 'pause' | 'skipForward' | 'skipBackward' | 'next' | 'previous' }
  | { name: 'seek'; positionSeconds: number };

export type PlayerEvent =
  /** The same state can be reported twice in a row. */
  | { type: 'state'; state: PlayerState }
  /** About once a second while playing, in the background too. */
  | ({ type: 'progress' } & PlayerProgress)
  /** The track played to its end. */
  | { type: 'end' }
  /** Load the track again to recover. */
  | { type: 'error'; message: string }
  | { type: 'remote'; command: RemoteCommand };

/** Plays one track. It pauses by itself for an interruption or unplugged headphones. */
export interface AudioPlayer {
  /**
   * Replaces the track and leaves it paused at `positionSeconds`; call `setRate` afterwards. A source
   * that cannot be played is reported as an `error` event. Make the first call in the foreground.
   */
  load(track: PlayerTrack, positionSeconds: number): Promise<void>;
  play(): Promise<void>;
  pause(): Promise<void>;
  seekTo(positionSeconds: number): Promise<void>;
  setRate(rate: number): Promise<void>;
  getProgress(): Promise<PlayerProgress>;
  /** Unloads the track and removes the lock screen's controls. */
  stop(): Promise<void>;
  /** Events arrive whether or not a screen is mounted. */
  subscribe(listener: (event: PlayerEvent) => void): Unsubscribe;
}
