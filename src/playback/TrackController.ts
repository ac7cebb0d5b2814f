import { ApiError, UnreachableError } from '../api/errors';
import type { AudioTrack } from '../api/types';
import type { PlayerEvent, PlayerState } from '../device/audioPlayer';
import type { CommandQueue, PlayerCommand } from './CommandQueue';
import type { TrackResolver } from './TrackResolver';
import type { PlaybackFailure } from './types';

/** An error this soon after a reload is reported, where a later one causes another reload. */
const MIN_SECONDS_BETWEEN_RELOADS = 10;
const STALL_CHECK_INTERVAL_MS = 5000;

export interface TrackControllerOptions {
  commands: CommandQueue;
  resolver: TrackResolver;
  isConnected(): boolean;
  onStatus(status: 'loading' | 'playing' | 'paused'): void;
  onProgress(seconds: number): void;
  onEnd(): void;
  onFailure(failure: PlaybackFailure): void;
}

/** One attempt to load a track. Before `ready`, the player's events may be the previous track's. */
interface LoadAttempt {
  track: AudioTrack;
  phase: 'resolving' | 'loading' | 'ready';
  isStream: boolean;
}

function classifyError(error: unknown): PlaybackFailure {
  if (error instanceof ApiError) return error.status === 404 ? 'missing' : 'unreachable';
  return error instanceof UnreachableError ? 'unreachable' : 'unplayable';
}

/** Plays one track at a time, and reloads it from a new URL after an error. */
export class TrackController {
  private readonly options: TrackControllerOptions;
  private attempt: LoadAttempt | null = null;
  private seconds = 0;
  private rate = 1;
  private shouldPlay = false;
  private reloadedAtSeconds: number | null = null;
  private pendingSeekCount = 0;
  private stallTimer: ReturnType<typeof setInterval> | undefined;

  constructor(options: TrackControllerOptions) {
    this.options = options;
  }

  loadTrack(track: AudioTrack, seconds: number, shouldPlay: boolean): void {
    this.seconds = seconds;
    this.shouldPlay = shouldPlay;
    this.reloadedAtSeconds = null;
    void this.runAttempt(track);
  }

  setPlaying(shouldPlay: boolean): void {
    if (!this.attempt || this.shouldPlay === shouldPlay) return;
    this.shouldPlay = shouldPlay;
    this.reportStatus(shouldPlay ? 'loading' : 'paused');
    void this.runIfReady((player) => (shouldPlay ? player.play() : player.pause()));
  }

  async seekTo(seconds: number): Promise<void> {
    this.seconds = seconds;
    this.pendingSeekCount += 1;
    await this.runIfReady((player) => player.seekTo(seconds));
    this.pendingSeekCount -= 1;
  }

  setRate(rate: number): void {
    this.rate = rate;
    void this.runIfReady((player) => player.setRate(rate));
  }

  unloadTrack(): Promise<void> {
    this.endAttempt();
    return this.options.commands.runCommand((player) => player.stop()).catch(console.warn);
  }

  handleEvent(event: PlayerEvent): void {
    const { attempt } = this;
    if (!attempt || attempt.phase === 'resolving') return;
    if (event.type === 'error') this.recoverFromError(attempt);
    if (attempt.phase !== 'ready') return;

    if (event.type === 'state') {
      this.handleState(event.state);
    } else if (event.type === 'progress' && this.pendingSeekCount === 0) {
      this.seconds = event.positionSeconds;
      this.options.onProgress(event.positionSeconds);
    } else if (event.type === 'end') {
      this.endAttempt();
      this.options.onEnd();
    }
  }

  /** The system also pauses and resumes the player, for a call or unplugged headphones. */
  private handleState(state: PlayerState): void {
    if (state === 'playing' || state === 'paused') {
      this.shouldPlay = state === 'playing';
      this.reportStatus(state);
    } else if (state === 'loading' && this.shouldPlay) {
      this.reportStatus(state);
    }
  }

  private async runAttempt(track: AudioTrack): Promise<void> {
    const attempt: LoadAttempt = { track, phase: 'resolving', isStream: false };
    this.attempt = attempt;
    this.reportStatus(this.shouldPlay ? 'loading' : 'paused');
    try {
      await this.options.commands.runCommand((player) => player.pause());
      const playerTrack = await this.options.resolver.resolveTrack(track);
      await this.options.commands.runCommand(async (player) => {
        if (this.attempt !== attempt) return;
        const startSeconds = this.seconds;
        attempt.phase = 'loading';
        attempt.isStream = 'url' in playerTrack.source;
        await player.load(playerTrack, startSeconds);
        attempt.phase = 'ready';
        await player.setRate(this.rate);
        if (this.attempt !== attempt) return;
        if (this.seconds !== startSeconds) await player.seekTo(this.seconds);
        if (this.shouldPlay) await player.play();
      });
    } catch (error) {
      if (this.attempt === attempt) this.reportFailure(classifyError(error));
    }
  }

  private recoverFromError({ track }: LoadAttempt): void {
    const { reloadedAtSeconds, seconds } = this;
    this.options.resolver.invalidateUrl(track.id);
    if (
      reloadedAtSeconds !== null &&
      Math.abs(seconds - reloadedAtSeconds) < MIN_SECONDS_BETWEEN_RELOADS
    ) {
      this.reportFailure('unplayable');
      return;
    }
    this.reloadedAtSeconds = seconds;
    void this.runAttempt(track);
  }

  private reportStatus(status: 'loading' | 'playing' | 'paused'): void {
    clearInterval(this.stallTimer);
    if (status === 'loading') {
      this.stallTimer = setInterval(() => this.checkForStall(), STALL_CHECK_INTERVAL_MS);
    }
    this.options.onStatus(status);
  }

  /** Without a network, a player can buffer indefinitely and report no error. */
  private checkForStall(): void {
    if (this.attempt?.isStream && !this.options.isConnected()) this.recoverFromError(this.attempt);
  }

  private reportFailure(failure: PlaybackFailure): void {
    this.endAttempt();
    this.options.commands.runCommand((player) => player.pause()).catch(console.warn);
    this.options.onFailure(failure);
  }

  private endAttempt(): void {
    clearInterval(this.stallTimer);
    this.attempt = null;
  }

  /** Before `ready`, `runAttempt` applies the changed fields itself. */
  private async runIfReady(command: PlayerCommand): Promise<void> {
    const { attempt } = this;
    if (attempt?.phase !== 'ready') return;
    await this.options.commands.runCommand(command).catch(() => {
      if (this.attempt === attempt) this.recoverFromError(attempt);
    });
  }
}
