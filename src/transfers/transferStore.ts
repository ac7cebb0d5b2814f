import { createStore, type StoreApi } from 'zustand';
import type { AppServices } from '../state/appServices';
import type { EngineStore } from '../sync/engineStore';
import type { SyncEngine } from '../sync/SyncEngine';
import { TransferService } from './TransferService';

/** Receives picked files until they are enqueued. It is emptied when the app starts. */
export const PICKED_DIRECTORY = 'picked';

/** The running service. Null whenever the engine is. */
export type TransferStore = StoreApi<{ transfers: TransferService | null }>;

/** Starts and stops a `TransferService` with each `SyncEngine`. */
export function createTransferStore(
  services: AppServices,
  engineStore: EngineStore,
): TransferStore {
  const { device, queryClient, sessionManager } = services;
  const store: TransferStore = createStore(() => ({ transfers: null as TransferService | null }));
  let lastCleanup = device.files.remove(PICKED_DIRECTORY).catch(console.warn);

  function startService(engine: SyncEngine | null): TransferService | null {
    const session = sessionManager.store.getState();
    if (!engine || session.status !== 'signed_in') return null;
    const { serverUrl } = session;
    const transfers = new TransferService({ engine, serverUrl, device, queryClient });
    transfers.startService(lastCleanup);
    return transfers;
  }

  function followEngine({ engine }: { engine: SyncEngine | null }): void {
    const previous = store.getState().transfers;
    if (previous) {
      lastCleanup = previous
        .stopService()
        .then(() => previous.clearCache())
        .catch(console.warn);
    }
    store.setState({ transfers: startService(engine) });
  }

  followEngine(engineStore.getState());
  engineStore.subscribe(followEngine);
  return store;
}
