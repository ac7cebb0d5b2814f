import { createStore } from 'zustand';
import type { AudioPlayer, PlayerEvent } from '../device/audioPlayer';
import type { Unsubscribe } from '../device/types';
import { CommandQueue, type PlayerCommand } from './CommandQueue';
import type { PlaybackService } from './PlaybackService';
import type { PlaybackStatus } from './types';

export interface DraftPlayerOptions {
  audioPlayer: AudioPlayer;
  playback: PlaybackService;
  /** The `FileStore` path of the recording. */
  path: string;
  /** For the lock screen. */
  title: string;
}

/** Plays an unsaved recording back. It writes no position and no log. */
export class DraftPlayer {
  readonly store = createStore<{ status: PlaybackStatus; seconds: number }>(() => ({
    status: 'paused',
    seconds: 0,
  }));
  private readonly options: DraftPlayerOptions;
  private readonly commands: CommandQueue;
  /** Until then, the device's player and its events are the playback service's. */
  private isLoaded = false;

  constructor(options: DraftPlayerOptions) {
    this.options = options;
    this.commands = new CommandQueue(options.audioPlayer);
  }

  connect(): Unsubscribe {
    const unsubscribe = this.options.audioPlayer.subscribe((event) => this.handleEvent(event));
    return () => {
      unsubscribe();
      this.unloadDraft();
    };
  }

  play(): void {
    const { playback, path, title } = this.options;
    this.runCommand(async (player) => {
      if (!this.isLoaded) {
        await playback.stopPlayback();
        this.isLoaded = true;
        await player.load({ source: { path }, title, artist: '' }, this.store.getState().seconds);
        await player.setRate(1);
      }
      await player.play();
    });
  }

  pause(): void {
    this.runCommand((player) => player.pause());
  }

  seekTo(seconds: number): void {
    this.store.setState({ seconds });
    if (this.isLoaded) this.runCommand((player) => player.seekTo(seconds));
  }

  private handleEvent(event: PlayerEvent): void {
    if (!this.isLoaded) return;
    if (event.type === 'state' && (event.state === 'playing' || event.state === 'paused')) {
      this.store.setState({ status: event.state });
    } else if (event.type === 'progress') {
      this.store.setState({ seconds: event.positionSeconds });
    } else if (event.type === 'end' || event.type === 'error') {
      this.unloadDraft();
      this.store.setState({ status: event.type === 'end' ? 'ended' : 'failed', seconds: 0 });
    } else if (event.type === 'remote') {
      if (event.command.name === 'play') this.play();
      if (event.command.name === 'pause') this.pause();
    }
  }

  private unloadDraft(): void {
    this.runCommand(async (player) => {
      if (!this.isLoaded) return;
      this.isLoaded = false;
      await player.stop();
    });
  }

  private runCommand(command: PlayerCommand): void {
    this.commands.runCommand(command).catch(() => {
      this.isLoaded = false;
      this.store.setState({ status: 'failed' });
    });
  }
}
