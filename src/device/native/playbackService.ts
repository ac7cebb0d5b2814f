import type { EmitterSubscription } from 'react-native';
import TrackPlayer, { Event, State } from 'react-native-track-player';

import type { PlayerEvent, PlayerState, RemoteCommand } from '../audioPlayer';
import { createEmitter } from '../createEmitter';

const PLAYER_STATES: Record<State, PlayerState> = {
  [State.None]: 'idle',
  [State.Stopped]: 'idle',
  [State.Loading]: 'loading',
  [State.Buffering]: 'loading',
  [State.Ready]: 'paused',
  [State.Paused]: 'paused',
  [State.Playing]: 'playing',
  [State.Ended]: 'ended',
  [State.Error]: 'error',
};

export const playerEvents = createEmitter<PlayerEvent>();

let subscriptions: EmitterSubscription[] = [];
let isPlayRequested = false;

function emitState(state: State): void {
  // Ready also occurs between Buffering and Playing, where it is no pause.
  const isStarting = state === State.Ready && isPlayRequested;
  playerEvents.emit({ type: 'state', state: isStarting ? 'loading' : PLAYER_STATES[state] });
}

function emitCommand(command: RemoteCommand): void {
  playerEvents.emit({ type: 'remote', command });
}

/**
 * Forwards the player's events to `playerEvents`. Android runs it as a headless task on every start
 * of its service, and fires timers in the background only while such a task is pending. `fetch`
 * resolves through a timer, so the returned promise never settles.
 */
export function runPlaybackService(): Promise<never> {
  const { addEventListener } = TrackPlayer;
  subscriptions.forEach((subscription) => subscription.remove());
  subscriptions = [
    addEventListener(Event.PlaybackPlayWhenReadyChanged, ({ playWhenReady }) => {
      isPlayRequested = playWhenReady;
    }),
    addEventListener(Event.PlaybackState, ({ state }) => emitState(state)),
    addEventListener(Event.PlaybackProgressUpdated, ({ position, duration }) =>
      playerEvents.emit({ type: 'progress', positionSeconds: position, durationSeconds: duration }),
    ),
    addEventListener(Event.PlaybackQueueEnded, () => playerEvents.emit({ type: 'end' })),
    addEventListener(Event.PlaybackError, (error) =>
      // The payload's keys differ between the platforms.
      playerEvents.emit({ type: 'error', message: JSON.stringify(error) }),
    ),
    addEventListener(Event.RemotePlay, () => emitCommand({ name: 'play' })),
    addEventListener(Event.RemotePause, () => emitCommand({ name: 'pause' })),
    addEventListener(Event.RemoteJumpForward, () => emitCommand({ name: 'skipForward' })),
    addEventListener(Event.RemoteJumpBackward, () => emitCommand({ name: 'skipBackward' })),
    addEventListener(Event.RemoteNext, () => emitCommand({ name: 'next' })),
    addEventListener(Event.RemotePrevious, () => emitCommand({ name: 'previous' })),
    addEventListener(Event.RemoteSeek, ({ position }) =>
      emitCommand({ name: 'seek', positionSeconds: position }),
    ),
  ];
  return new Promise(() => {});
}
