import { createStore, type StoreApi } from 'zustand';
import type { AudioTrack } from '../api/types';
import type { PlayerEvent } from '../device/audioPlayer';
import {
  clampSeekSeconds,
  findAdjacentTrack,
  getPlaylist,
  isNearEnd,
  resolvePosition,
  type TrackPosition,
} from '../domain/listening';
import type { CommandQueue } from './CommandQueue';
import type { ListeningPreferences } from './ListeningPreferences';
import { ListeningSession } from './ListeningSession';
import { TrackController } from './TrackController';
import { TrackResolver } from './TrackResolver';
import type { Playback, PlaybackDependencies, PlaybackStatus, SleepTimer } from './types';

export interface BookPlayerOptions extends PlaybackDependencies {
  commands: CommandQueue;
  preferences: ListeningPreferences;
  memberId: string;
  tracks: readonly AudioTrack[];
  start: TrackPosition;
}

/** One member's playback of one book: its tracks in sequence, and its sleep timer. */
export class BookPlayer {
  readonly store: StoreApi<Playback>;
  private readonly preferences: ListeningPreferences;
  private readonly resolver: TrackResolver;
  private readonly controller: TrackController;
  private readonly session: ListeningSession;
  private hasSeekedToEnd = false;

  constructor(options: BookPlayerOptions) {
    const { engine, device, preferences, memberId, tracks, start } = options;
    const bookId = start.track.book_id;
    this.preferences = preferences;
    this.store = createStore<Playback>(() => ({
      ...start,
      memberId,
      bookId,
      tracks,
      status: 'paused',
      failure: null,
      sleepTimer: null,
      remotePosition: null,
      hasSaveFailed: false,
    }));
    this.session = new ListeningSession({
      context: { engine, device, memberId },
      bookId,
      preferences,
      onSaveResult: (hasSaveFailed) => this.store.setState({ hasSaveFailed }),
    });
    this.resolver = new TrackResolver(options);
    this.controller = new TrackController({
      commands: options.commands,
      resolver: this.resolver,
      isConnected: () => engine.statusStore.getState().isConnected,
      onStatus: (status) => this.setStatus(status),
      onProgress: (seconds) => this.handleProgress(seconds),
      onEnd: () => this.handleEnd(),
      onFailure: (failure) => this.setStatus('failed', failure),
    });
    this.controller.setRate(preferences.getPreferences(memberId).rate);
  }

  /** Resumes, retries after a failure, or starts the playlist again after its end. */
  play(): void {
    const { status, tracks, track, seconds } = this.store.getState();
    if (status === 'failed') this.loadPosition({ track, seconds });
    else if (status === 'ended') this.playTrack(getPlaylist(tracks, track)[0] ?? track);
    else this.controller.setPlaying(true);
  }

  pause(): void {
    this.controller.setPlaying(false);
  }

  seekTo(targetSeconds: number): void {
    const { status, track } = this.store.getState();
    const position = { track, seconds: clampSeekSeconds(track, targetSeconds) };
    if (status === 'ended') this.loadPosition(position, false);
    else void this.controller.seekTo(position.seconds);
    this.hasSeekedToEnd = isNearEnd(position);
    this.moveTo(position);
    this.saveMove();
  }

  skipBy(offsetSeconds: number): void {
    const { status, seconds } = this.store.getState();
    if (status !== 'ended' || offsetSeconds < 0) this.seekTo(seconds + offsetSeconds);
  }

  playAdjacentTrack(step: -1 | 1): void {
    const { tracks, track } = this.store.getState();
    const adjacentTrack = findAdjacentTrack(tracks, track, step);
    if (adjacentTrack) this.playTrack(adjacentTrack);
  }

  /** The stored position changes only once audio plays, so a failed load does not replace it. */
  loadPosition({ track, seconds }: TrackPosition, shouldPlay = true): void {
    this.saveMove();
    this.hasSeekedToEnd = false;
    this.store.setState({ track, seconds });
    this.controller.loadTrack(track, seconds, shouldPlay);
    const nextTrack = findAdjacentTrack(this.store.getState().tracks, track, 1);
    if (nextTrack) this.resolver.prefetchSource(nextTrack.id);
  }

  setRate(rate: number): void {
    this.preferences.setRate(this.store.getState().memberId, rate);
    this.controller.setRate(rate);
  }

  setSleepTimer(sleepTimer: SleepTimer | null): void {
    this.store.setState({ sleepTimer });
  }

  acceptRemotePosition(): void {
    const { remotePosition } = this.store.getState();
    this.dismissRemotePosition();
    if (remotePosition) this.loadPosition(remotePosition);
  }

  dismissRemotePosition(): void {
    this.store.setState({ remotePosition: null });
  }

  finishBook(): Promise<void> {
    return this.session.finishBook();
  }

  saveMove(): void {
    void this.session.saveMove();
  }

  handleEvent(event: PlayerEvent): void {
    this.controller.handleEvent(event);
  }

  /** Follows changed rows. Returns false if the track is deleted or the reading is a past one. */
  updateTracks(tracks: readonly AudioTrack[]): boolean {
    const previous = this.store.getState();
    const track = tracks.find(({ id }) => id === previous.track.id);
    if (!track || !this.session.isCurrentReading()) {
      this.session.discardMove();
      return false;
    }
    const offer = resolvePosition(tracks, this.session.takeRemotePosition());
    const remotePosition = offer ?? previous.remotePosition;
    const isOfferValid = tracks.some(({ id }) => id === remotePosition?.track.id);
    this.store.setState({ tracks, track, remotePosition: isOfferValid ? remotePosition : null });
    return true;
  }

  /** Saves the progress and unloads the track. */
  async close(): Promise<void> {
    await Promise.all([this.session.saveProgress(), this.controller.unloadTrack()]);
  }

  private playTrack(track: AudioTrack): void {
    this.loadPosition({ track, seconds: 0 });
  }

  private setStatus(status: PlaybackStatus, failure: Playback['failure'] = null): void {
    this.store.setState({ status, failure });
    this.session.countTime(status === 'playing');
    if (status === 'playing') this.session.markStarted(this.store.getState().track);
    else if (status !== 'loading') void this.session.saveProgress();
  }

  private moveTo(position: TrackPosition): void {
    this.store.setState(position);
    this.session.recordMove(this.store.getState().tracks, position);
  }

  private handleProgress(seconds: number): void {
    const { status, track, sleepTimer } = this.store.getState();
    if (status !== 'playing') return;
    const elapsedMs = this.session.countTime(true);
    this.moveTo({ track, seconds });
    if (sleepTimer?.mode !== 'duration') return;
    const remainingMs = sleepTimer.remainingMs - elapsedMs;
    this.setSleepTimer(remainingMs > 0 ? { ...sleepTimer, remainingMs } : null);
    if (remainingMs <= 0) this.pause();
  }

  private handleEnd(): void {
    const { tracks, track, sleepTimer } = this.store.getState();
    const nextTrack = findAdjacentTrack(tracks, track, 1);
    const shouldSleep = sleepTimer?.mode === 'endOfTrack';
    if (shouldSleep || !nextTrack) this.setSleepTimer(null);
    if (nextTrack) {
      const position = { track: nextTrack, seconds: 0 };
      this.moveTo(position);
      this.loadPosition(position, !shouldSleep);
      return;
    }
    this.moveTo({ track, seconds: track.duration_seconds });
    this.setStatus('ended');
    if (track.kind === 'audio' && !this.hasSeekedToEnd) void this.finishBook();
  }
}
