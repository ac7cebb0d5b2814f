import { createStore } from 'zustand';
import { ApiClient } from '../api/ApiClient';
import { fetchData, type Operation } from '../api/transport';
import type { Account, Schemas } from '../api/types';
import type { Device } from '../device/types';
import {
  eraseMembers,
  finishCleanup,
  listMemberIds,
  recordMemberId,
  runCleanup,
  scheduleCleanup,
} from './deviceCleanup';
import { RevocationQueue } from './RevocationQueue';

const SESSION_KEY = 'v1/session';
const REFRESH_TOKEN_KEY = 'refresh_token';
const MAX_DEVICE_NAME_LENGTH = 100;

export interface SignedInSession {
  status: 'signed_in';
  serverUrl: string;
  account: Account;
  api: ApiClient;
  /** The account had a family and lost it through someone else's action. */
  wasRemoved: boolean;
}

export interface SignedOutSession {
  status: 'signed_out';
  /** The server last used, if any. */
  serverUrl: string | null;
  /** Set when the server ended the session, to pre-fill Sign in. */
  expiredEmail: string | null;
}

export type Session = { status: 'loading' } | SignedOutSession | SignedInSession;

interface StoredSession {
  serverUrl: string;
  account: Account | null;
}

/** Owns who is signed in. The refresh token is in the keychain; the access token is in memory. */
export class SessionManager {
  readonly store = createStore<Session>(() => ({ status: 'loading' }));
  private readonly device: Device;
  private readonly revocationQueue: RevocationQueue;

  constructor(device: Device) {
    this.device = device;
    this.revocationQueue = new RevocationQueue(device);
  }

  /** Reads the stored session. It needs no network, and signs out if storage is unreadable. */
  async restoreSession(): Promise<void> {
    this.revocationQueue.startRetrying();
    finishCleanup(this.device).catch(console.warn);
    try {
      const [text, refreshToken] = await Promise.all([
        this.device.storage.getItem(SESSION_KEY),
        this.device.secrets.getSecret(REFRESH_TOKEN_KEY),
      ]);
      const stored = text === null ? null : (JSON.parse(text) as StoredSession);
      if (stored?.account && refreshToken) {
        this.setSignedIn(stored.serverUrl, stored.account, refreshToken, null);
      } else {
        this.setSignedOut(stored?.serverUrl ?? null, stored?.account?.email ?? null);
      }
    } catch (error) {
      console.warn('stored session is unreadable', error);
      this.setSignedOut(null, null);
    }
  }

  signUp(serverUrl: string, fields: Schemas['SignUpRequest']): Promise<void> {
    const body = this.addDeviceName(fields);
    return this.authenticate(serverUrl, (client) => client.POST('/auth/signup', { body }));
  }

  signIn(serverUrl: string, fields: Schemas['SignInRequest']): Promise<void> {
    const body = this.addDeviceName(fields);
    return this.authenticate(serverUrl, (client) => client.POST('/auth/signin', { body }));
  }

  /** Signs this device in as one child profile. */
  pairDevice(serverUrl: string, code: string): Promise<void> {
    const body = this.addDeviceName({ code });
    return this.authenticate(serverUrl, (client) => client.POST('/auth/pair', { body }));
  }

  /** Sets a new password with a recovery code, and signs in. */
  confirmRecovery(
    serverUrl: string,
    fields: { email: string; code: string; new_password: string },
  ): Promise<void> {
    const body = this.addDeviceName(fields);
    return this.authenticate(serverUrl, (client) =>
      client.POST('/auth/recovery/confirm', { body }),
    );
  }

  /** Works offline. Queued writes stay on the device for the account's next sign-in. */
  async signOut(): Promise<void> {
    const { serverUrl } = this.getSignedInSession();
    const refreshToken = await this.device.secrets.getSecret(REFRESH_TOKEN_KEY);
    // In this order, a token that is queued for revocation can never restore a session.
    await this.device.secrets.removeSecret(REFRESH_TOKEN_KEY);
    if (refreshToken !== null) {
      await this.revocationQueue.enqueueRevocation({ serverUrl, refreshToken }).catch(console.warn);
    }
    this.setSignedOut(serverUrl, null);
    await this.storeSession({ serverUrl, account: null });
    await runCleanup(this.device).catch(console.warn);
  }

  /**
   * Signs out of an account that the server has deleted, and removes its data and that of
   * `childIds` from the device. Never rejects: the deletion has happened whatever fails here.
   */
  async eraseAccount({ serverUrl, account }: SignedInSession, childIds: string[]): Promise<void> {
    const { storage, secrets } = this.device;
    this.setSignedOut(serverUrl, null);
    try {
      const memberIds = [...(await listMemberIds(storage, account)), ...childIds];
      // On a full disk these writes fail, and the removals must still run.
      await scheduleCleanup(storage, { memberIds }).catch(console.warn);
      await this.storeSession({ serverUrl, account: null }).catch(console.warn);
      await secrets.removeSecret(REFRESH_TOKEN_KEY);
      await eraseMembers(this.device, memberIds);
      await runCleanup(this.device);
    } catch (error) {
      console.warn(`erasing the data of account ${account.id} failed`, error);
    }
  }

  /** Records a membership change that this device made. */
  async setAccount(account: Account): Promise<void> {
    await this.updateAccount(this.getSignedInSession().api, account, false);
  }

  /** Asks the server for the account's membership, which another device may have changed. */
  async refreshAccount(): Promise<void> {
    const { api, account: previous, wasRemoved } = this.getSignedInSession();
    const account = await api.fetchData((client) => client.GET('/account'));
    const hadFamily = previous.member_id !== null || wasRemoved;
    await this.updateAccount(api, account, hadFamily && account.member_id === null);
  }

  getSignedInSession(): SignedInSession {
    const session = this.store.getState();
    if (session.status !== 'signed_in') {
      throw new Error(`session status is ${session.status}, expected signed_in`);
    }
    return session;
  }

  private addDeviceName<Fields>(fields: Fields): Fields & { device_name: string } {
    return { ...fields, device_name: this.device.getDeviceName().slice(0, MAX_DEVICE_NAME_LENGTH) };
  }

  private async authenticate(
    serverUrl: string,
    operation: Operation<Schemas['AuthResult']>,
  ): Promise<void> {
    const result = await fetchData({ serverUrl, fetch: this.device.fetch }, operation);
    // In this order, a kill between the steps never pairs a token with another account or server.
    await this.storeSession({ serverUrl, account: null });
    await this.device.secrets.setSecret(REFRESH_TOKEN_KEY, result.refresh_token);
    await this.storeSession({ serverUrl, account: result.account });
    this.setSignedIn(serverUrl, result.account, result.refresh_token, result.access_token);
  }

  private async updateAccount(
    api: ApiClient,
    account: Account,
    wasRemoved: boolean,
  ): Promise<void> {
    if (!this.isCurrentClient(api)) return;
    const session = this.getSignedInSession();
    this.store.setState({ ...session, account, wasRemoved }, true);
    await this.storeSession({ serverUrl: session.serverUrl, account });
  }

  /** False for the client of an earlier session, whose late replies must change nothing. */
  private isCurrentClient(api: ApiClient): boolean {
    const session = this.store.getState();
    return session.status === 'signed_in' && session.api === api;
  }

  private setSignedIn(
    serverUrl: string,
    account: Account,
    refreshToken: string,
    accessToken: string | null,
  ): void {
    const api: ApiClient = new ApiClient({
      serverUrl,
      device: this.device,
      refreshToken,
      accessToken,
      onSessionEnd: () => {
        if (!this.isCurrentClient(api)) return;
        this.setSignedOut(serverUrl, account.email);
        this.device.secrets.removeSecret(REFRESH_TOKEN_KEY).catch(console.warn);
        runCleanup(this.device).catch(console.warn);
      },
    });
    this.store.setState({ status: 'signed_in', serverUrl, account, api, wasRemoved: false }, true);
  }

  private setSignedOut(serverUrl: string | null, expiredEmail: string | null): void {
    this.store.setState({ status: 'signed_out', serverUrl, expiredEmail }, true);
  }

  private async storeSession(session: StoredSession): Promise<void> {
    await this.device.storage.setItem(SESSION_KEY, JSON.stringify(session));
    if (session.account) await recordMemberId(this.device.storage, session.account);
  }
}
