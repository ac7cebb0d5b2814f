import type { QueryClient } from '@tanstack/react-query';
import type { AudioTrack } from '../api/types';
import type { Device } from '../device/types';
import type { TrackPosition } from '../domain/listening';
import type { SyncEngine } from '../sync/SyncEngine';
import type { TransferService } from '../transfers/TransferService';

export interface PlaybackDependencies {
  engine: SyncEngine;
  transfers: TransferService;
  serverUrl: string;
  device: Device;
  queryClient: QueryClient;
}

/** `loading`: about to play. `ended`: the last track of the playlist has played to its end. */
export type PlaybackStatus = 'loading' | 'playing' | 'paused' | 'ended' | 'failed';

export type PlaybackFailure = 'unreachable' | 'missing' | 'unplayable';

/** A `duration` timer counts playing time only. */
export type SleepTimer =
  { mode: 'duration'; minutes: number; remainingMs: number } | { mode: 'endOfTrack' };

export interface Playback extends TrackPosition {
  /** The member who started it. Positions and logs are theirs. */
  memberId: string;
  bookId: string;
  /** All tracks of the book, in playing order. */
  tracks: readonly AudioTrack[];
  status: PlaybackStatus;
  /** Null unless `status` is `failed`. */
  failure: PlaybackFailure | null;
  sleepTimer: SleepTimer | null;
  /** A later position from another device, until the member accepts or dismisses it. */
  remotePosition: TrackPosition | null;
  /** The last write of a position, status or log to the device's storage failed. */
  hasSaveFailed: boolean;
}
