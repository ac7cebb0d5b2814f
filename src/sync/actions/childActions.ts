import { hasErrorCode } from '../../api/errors';
import type { Schemas } from '../../api/types';
import type { SyncEngine } from '../SyncEngine';
import { sendAndSync } from './familyActions';

// These need a connection: each rejects with `UnreachableError` or `ApiError`, and queues nothing.

/** A repeat with the same `body.id` changes nothing. */
export function addChild(engine: SyncEngine, body: Schemas['ChildCreateRequest']): Promise<void> {
  return sendAndSync(engine, (client) => client.POST('/children', { body }));
}

export function setGuardian(
  engine: SyncEngine,
  memberId: string,
  isGuardian: boolean,
): Promise<void> {
  const options = { params: { path: { member_id: memberId } }, body: { is_guardian: isGuardian } };
  return sendAndSync(engine, (client) => client.PUT('/members/{member_id}/guardian', options));
}

/** Replaces the child's previous code. */
export function createPairingCode(
  engine: SyncEngine,
  childId: string,
): Promise<Schemas['PairingCode']> {
  const params = { path: { member_id: childId } };
  return engine.api.fetchData((client) =>
    client.POST('/children/{member_id}/pairing-code', { params }),
  );
}

export async function fetchChildDevices(
  engine: SyncEngine,
  childId: string,
): Promise<Schemas['Device'][]> {
  const params = { path: { member_id: childId } };
  const { devices } = await engine.api.fetchData((client) =>
    client.GET('/children/{member_id}/devices', { params }),
  );
  return devices;
}

/** A device that is already signed out counts as revoked. */
export async function revokeChildDevice(
  engine: SyncEngine,
  childId: string,
  sessionId: string,
): Promise<void> {
  const params = { path: { member_id: childId, session_id: sessionId } };
  try {
    await engine.api.sendCommand((client) =>
      client.DELETE('/children/{member_id}/devices/{session_id}', { params }),
    );
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
}
