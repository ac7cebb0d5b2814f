import { randomUUID } from 'node:crypto';
import type { Clock } from '../../src/device/types';
import { RequestError } from './errors';

const accessTokenLifetimeSeconds = 15 * 60;

function encodeJwtSegment(value: object): string {
  return Buffer.from(JSON.stringify(value)).toString('base64url');
}

/** Signed-in devices. An access token is shaped like a JWT, but is looked up and not verified. */
export class SessionStore {
  private readonly accountIdsByRefreshToken = new Map<string, string>();
  private readonly grantsByAccessToken = new Map<string, { refreshToken: string; exp: number }>();

  constructor(private readonly clock: Clock) {}

  /** Returns the session's refresh token. */
  createSession(accountId: string): string {
    const refreshToken = randomUUID();
    this.accountIdsByRefreshToken.set(refreshToken, accountId);
    return refreshToken;
  }

  deleteSession(refreshToken: string): void {
    this.accountIdsByRefreshToken.delete(refreshToken);
  }

  createAccessToken(refreshToken: string): string {
    if (!this.accountIdsByRefreshToken.has(refreshToken)) {
      throw new RequestError('invalid_refresh_token', 'refresh_token matches no session');
    }
    const iat = this.getNowSeconds();
    const exp = iat + accessTokenLifetimeSeconds;
    const header = encodeJwtSegment({ alg: 'HS256', typ: 'JWT' });
    const accessToken = `${header}.${encodeJwtSegment({ iat, exp })}.${randomUUID()}`;
    this.grantsByAccessToken.set(accessToken, { refreshToken, exp });
    return accessToken;
  }

  /** Returns undefined if `accessToken` is unknown, expired or revoked. */
  findAccountId(accessToken: string): string | undefined {
    const grant = this.grantsByAccessToken.get(accessToken);
    if (!grant || grant.exp <= this.getNowSeconds()) {
      return undefined;
    }
    return this.accountIdsByRefreshToken.get(grant.refreshToken);
  }

  private getNowSeconds(): number {
    return Math.floor(this.clock.getNow().getTime() / 1000);
  }
}
