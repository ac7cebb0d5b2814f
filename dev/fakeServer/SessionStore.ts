import { randomUUID } from 'node:crypto';
import type { Schemas } from '../../src/api/types';
import type { Clock } from '../../src/device/types';
import { RequestError } from './errors';

const accessTokenLifetimeSeconds = 15 * 60;

function encodeJwtSegment(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

export interface StoredSession {
  refreshToken: string;
  accountId: string;
  device: Schemas['Device'];
}

/** Signed-in devices. An access token is shaped like a JWT, but is looked up and not verified. */
export class SessionStore {
  private readonly sessionsByRefreshToken = new Map<string, StoredSession>();
  private readonly grantsByAccessToken = new Map<string, { refreshToken: string; exp: number }>();

  constructor(private readonly clock: Clock) {}

  /** Returns the session's refresh token. */
  createSession(accountId: string, deviceName = ''): string {
    const refreshToken = randomUUID();
    const now = this.clock.getNow().toISOString();
    const device = {
      id: randomUUID(),
      device_name: deviceName,
      created_at: now,
      last_used_at: now,
    };
    this.sessionsByRefreshToken.set(refreshToken, { refreshToken, accountId, device });
    return refreshToken;
  }

  deleteSession(refreshToken: string): void {
    this.sessionsByRefreshToken.delete(refreshToken);
  }

  /** The most recently used session comes first. */
  listSessions(accountId: string): StoredSession[] {
    return [...this.sessionsByRefreshToken.values()]
      .filter((session) => session.accountId === accountId)
      .sort((left, right) => right.device.last_used_at.localeCompare(left.device.last_used_at));
  }

  listDevices(accountId: string): Schemas['Device'][] {
    return this.listSessions(accountId).map((session) => session.device);
  }

  /** Throws `not_found` unless the account has a session with the id `sessionId`. */
  deleteDevice(accountId: string, sessionId: string): void {
    const session = this.listSessions(accountId).find(({ device }) => device.id === sessionId);
    if (!session) {
      throw new RequestError('not_found', `Account ${accountId} has no session ${sessionId}`);
    }
    this.deleteSession(session.refreshToken);
  }

  deleteAccountSessions(accountId: string, keptSession?: StoredSession): void {
    for (const session of this.listSessions(accountId)) {
      if (session !== keptSession) this.deleteSession(session.refreshToken);
    }
  }

  createAccessToken(refreshToken: string): string {
    const session = this.sessionsByRefreshToken.get(refreshToken);
    if (!session) {
      throw new RequestError('invalid_refresh_token', 'refresh_token matches no session');
    }
    session.device.last_used_at = this.clock.getNow().toISOString();
    const iat = this.getNowSeconds();
    const exp = iat + accessTokenLifetimeSeconds;
    const header = encodeJwtSegment({ alg: 'HS256', typ: 'JWT' });
    const accessToken = `${header}.${encodeJwtSegment({ iat, exp })}.${randomUUID()}`;
    this.grantsByAccessToken.set(accessToken, { refreshToken, exp });
    return accessToken;
  }

  /** Returns undefined if `accessToken` is unknown, expired or revoked. */
  findSession(accessToken: string): StoredSession | undefined {
    const grant = this.grantsByAccessToken.get(accessToken);
    if (!grant || grant.exp <= this.getNowSeconds()) {
      return undefined;
    }
    return this.sessionsByRefreshToken.get(grant.refreshToken);
  }

  private getNowSeconds(): number {
    return Math.floor(this.clock.getNow().getTime() / 1000);
  }
}
