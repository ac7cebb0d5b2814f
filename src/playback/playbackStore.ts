import { createStore, type StoreApi } from 'zustand';
import type { AppServices } from '../state/appServices';
import type { EngineStore } from '../sync/engineStore';
import type { TransferStore } from '../transfers/transferStore';
import { PlaybackService } from './PlaybackService';

/** The running service. Null whenever the engine is. */
export type PlaybackStore = StoreApi<{ playback: PlaybackService | null }>;

/** Starts and stops a `PlaybackService` with each `TransferService`. */
export function createPlaybackStore(
  services: AppServices,
  engineStore: EngineStore,
  transferStore: TransferStore,
): PlaybackStore {
  const { device, queryClient, sessionManager } = services;
  const store: PlaybackStore = createStore(() => ({ playback: null as PlaybackService | null }));

  function startService(): PlaybackService | null {
    const session = sessionManager.store.getState();
    const { engine } = engineStore.getState();
    const { transfers } = transferStore.getState();
    if (!engine || !transfers || session.status !== 'signed_in') return null;
    const { serverUrl } = session;
    return new PlaybackService({ engine, transfers, serverUrl, device, queryClient });
  }

  function followTransfers(): void {
    store.getState().playback?.stopService().catch(console.warn);
    store.setState({ playback: startService() });
  }

  followTransfers();
  transferStore.subscribe(followTransfers);
  return store;
}
