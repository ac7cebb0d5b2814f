import { createStore } from 'zustand';
import { SKIP_INTERVAL_SECONDS, type PlayerEvent, type RemoteCommand } from '../device/audioPlayer';
import type { Unsubscribe } from '../device/types';
import { findStartPosition, getAudioPosition } from '../domain/listening';
import { getReadingState } from '../domain/readingState';
import type { Tables } from '../domain/tables';
import { listBookTracks } from '../domain/tracks';
import { createMemberStorage } from '../sync/scopedStorage';
import { BookPlayer } from './BookPlayer';
import { CommandQueue } from './CommandQueue';
import { ListeningPreferences } from './ListeningPreferences';
import type { PlaybackDependencies } from './types';

export interface PlayRequest {
  memberId: string;
  bookId: string;
  /** Defaults to the track of the member's saved position. */
  trackId?: string;
}

function runRemoteCommand(player: BookPlayer, command: RemoteCommand): void {
  switch (command.name) {
    case 'play':
      return player.play();
    case 'pause':
      return player.pause();
    case 'skipForward':
      return player.skipBy(SKIP_INTERVAL_SECONDS);
    case 'skipBackward':
      return player.skipBy(-SKIP_INTERVAL_SECONDS);
    case 'next':
      return player.playAdjacentTrack(1);
    case 'previous':
      return player.playAdjacentTrack(-1);
    case 'seek':
      return player.seekTo(command.positionSeconds);
  }
}

/** Holds at most one `BookPlayer`, and feeds it the device's events with no screen mounted. */
export class PlaybackService {
  readonly store = createStore<{ player: BookPlayer | null }>(() => ({ player: null }));
  readonly preferences: ListeningPreferences;
  private readonly dependencies: PlaybackDependencies;
  private readonly commands: CommandQueue;
  private readonly subscriptions: Unsubscribe[];
  private followedTables: Tables | undefined;

  constructor(dependencies: PlaybackDependencies) {
    const { engine, serverUrl, device, queryClient } = dependencies;
    this.dependencies = dependencies;
    this.commands = new CommandQueue(device.audioPlayer);
    this.preferences = new ListeningPreferences(
      createMemberStorage(device.storage, serverUrl, engine.memberId),
    );
    this.subscriptions = [
      device.audioPlayer.subscribe((event) => this.handleEvent(event)),
      device.lifecycle.subscribe(() => this.getPlayer()?.saveMove()),
      engine.queue.store.subscribe(() => this.followTables()),
      queryClient.getQueryCache().subscribe(({ type }) => {
        if (type === 'updated') this.followTables();
      }),
    ];
  }

  getPlayer(): BookPlayer | null {
    return this.store.getState().player;
  }

  /** Plays from the member's saved position. Does nothing if the book has no such track. */
  playBook({ memberId, bookId, trackId }: PlayRequest): void {
    const previous = this.getPlayer();
    const playback = previous?.store.getState();
    const openPlayer =
      playback?.memberId === memberId && playback.bookId === bookId ? previous : null;
    const isTrackOpen =
      playback?.status !== 'ended' && (trackId === undefined || trackId === playback?.track.id);
    if (openPlayer && isTrackOpen) {
      openPlayer.play();
      return;
    }

    const { tables } = this.dependencies.engine.getSnapshot();
    const tracks = listBookTracks(tables.audio_tracks, bookId);
    const savedPositions = [
      getAudioPosition(getReadingState(tables, memberId, bookId)),
      this.preferences.getPreferences(memberId).audiobookPositions[bookId] ?? null,
    ];
    const start = findStartPosition(tracks, savedPositions, trackId);
    if (!start) return;

    if (!openPlayer) void previous?.close();
    const { dependencies, commands, preferences } = this;
    const player =
      openPlayer ??
      new BookPlayer({ ...dependencies, commands, preferences, memberId, tracks, start });
    this.store.setState({ player });
    player.loadPosition(start);
  }

  /** Saves the progress and closes the player. Call it before a profile switch. Never rejects. */
  async stopPlayback(): Promise<void> {
    const player = this.getPlayer();
    this.store.setState({ player: null });
    await player?.close();
  }

  stopService(): Promise<void> {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    return this.stopPlayback();
  }

  private handleEvent(event: PlayerEvent): void {
    const player = this.getPlayer();
    if (!player) return;
    if (event.type === 'remote') runRemoteCommand(player, event.command);
    else player.handleEvent(event);
  }

  private followTables(): void {
    const player = this.getPlayer();
    if (!player) return;
    const { tables, isShelfLoaded } = this.dependencies.engine.getSnapshot();
    if (!isShelfLoaded || tables === this.followedTables) return;
    this.followedTables = tables;
    const { bookId } = player.store.getState();
    const hasBook = tables.books.has(bookId);
    if (player.updateTracks(hasBook ? listBookTracks(tables.audio_tracks, bookId) : [])) return;
    (hasBook ? this.stopPlayback() : this.stopDeletedBook(bookId)).catch(console.warn);
  }

  /** Closing turns the session's checkpoint into logs, which the server would now refuse. */
  private async stopDeletedBook(bookId: string): Promise<void> {
    const { engine } = this.dependencies;
    const earlierSequences = new Set(engine.queue.getWrites().map(({ sequence }) => sequence));
    await this.stopPlayback();
    for (const queued of engine.queue.getWrites()) {
      const { write, sequence } = queued;
      const isLogOfBook = write.type === 'create_log' && write.body.book_id === bookId;
      if (isLogOfBook && !earlierSequences.has(sequence)) await engine.discardWrite(queued);
    }
  }
}
