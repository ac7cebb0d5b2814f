import { createStore, type StoreApi } from 'zustand';
import type { AppServices } from '../state/appServices';
import type { Session } from '../state/SessionManager';
import { SyncEngine } from './SyncEngine';

/** The running engine. Null unless a member of a family is signed in. */
export type EngineStore = StoreApi<{ engine: SyncEngine | null }>;

function isEngineForSession(engine: SyncEngine, session: Session): boolean {
  return (
    session.status === 'signed_in' &&
    session.api === engine.api &&
    session.account.member_id === engine.memberId
  );
}

/**
 * Starts and stops a `SyncEngine` as the session changes. Signing out or leaving the family also
 * deletes the cached rows from the device. The write queue is always kept.
 */
export function createEngineStore(services: AppServices): EngineStore {
  const { device, queryClient, sessionManager } = services;
  const store: EngineStore = createStore(() => ({ engine: null as SyncEngine | null }));

  function startEngine(session: Session): SyncEngine | null {
    if (session.status !== 'signed_in' || session.account.member_id === null) return null;
    const engine = new SyncEngine({
      api: session.api,
      serverUrl: session.serverUrl,
      memberId: session.account.member_id,
      device,
      queryClient,
      // If this request fails, the next cycle reports the same end again.
      onMembershipEnd: () => void sessionManager.refreshAccount().catch(console.warn),
    });
    void engine.startSync();
    return engine;
  }

  function followSession(session: Session): void {
    const { engine } = store.getState();
    if (engine && isEngineForSession(engine, session)) return;
    engine?.stopSync();
    engine?.confirmedData.clearCache().catch(console.warn);
    store.setState({ engine: startEngine(session) });
  }

  followSession(sessionManager.store.getState());
  sessionManager.store.subscribe(followSession);
  return store;
}
