import { decodeJwt } from 'jose/jwt/decode';
import type { Device } from '../device/types';
import { ApiError, hasErrorCode, UnreachableError } from './errors';
import {
  fetchData,
  sendCommand,
  sendTransfer,
  type Endpoint,
  type Operation,
  type Transfer,
  type TransferReply,
} from './transport';

const EXPIRY_MARGIN_MS = 30_000;

export interface ApiClientOptions {
  serverUrl: string;
  device: Pick<Device, 'fetch' | 'clock'>;
  refreshToken: string;
  /** Null after a restart; the first request then refreshes. */
  accessToken: string | null;
  /** Called when the server rejects the refresh token, and for no other failure. */
  onSessionEnd(): void;
}

/** Sends requests for one signed-in account and keeps its access token fresh. */
export class ApiClient {
  private readonly options: ApiClientOptions;
  private readonly endpoint: Endpoint;
  private accessToken: string | null;
  private pendingRefresh: Promise<string> | null = null;

  constructor(options: ApiClientOptions) {
    this.options = options;
    this.endpoint = { serverUrl: options.serverUrl, fetch: options.device.fetch };
    this.accessToken = options.accessToken;
  }

  fetchData<Data>(operation: Operation<Data>): Promise<Data> {
    return this.authorizeRequest((endpoint) => fetchData(endpoint, operation));
  }

  sendCommand(operation: Operation<unknown>): Promise<void> {
    return this.authorizeRequest((endpoint) => sendCommand(endpoint, operation));
  }

  sendTransfer<Result extends TransferReply>(transfer: Transfer<Result>): Promise<Result> {
    return this.authorizeRequest((endpoint) => sendTransfer(endpoint, transfer));
  }

  revokeSession(): Promise<void> {
    const body = { refresh_token: this.options.refreshToken };
    return sendCommand(this.endpoint, (client) => client.POST('/auth/signout', { body }));
  }

  private async authorizeRequest<Result>(
    send: (endpoint: Endpoint) => Promise<Result>,
  ): Promise<Result> {
    const accessToken = await this.getAccessToken();
    try {
      return await send({ ...this.endpoint, accessToken });
    } catch (error) {
      if (!hasErrorCode(error, 'not_authenticated')) throw error;
      // A concurrent request may have replaced the token already.
      if (this.accessToken === accessToken) this.accessToken = null;
      return send({ ...this.endpoint, accessToken: await this.getAccessToken() });
    }
  }

  private async getAccessToken(): Promise<string> {
    if (this.accessToken && !this.isExpiring(this.accessToken)) return this.accessToken;
    this.pendingRefresh ??= this.refreshAccessToken().finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  private isExpiring(accessToken: string): boolean {
    const expiresAtMs = (decodeJwt(accessToken).exp ?? 0) * 1000;
    return expiresAtMs - EXPIRY_MARGIN_MS <= this.options.device.clock.getNow().getTime();
  }

  private async refreshAccessToken(): Promise<string> {
    const body = { refresh_token: this.options.refreshToken };
    try {
      const reply = await fetchData(this.endpoint, (client) =>
        client.POST('/auth/refresh', { body }),
      );
      this.accessToken = reply.access_token;
      return reply.access_token;
    } catch (error) {
      if (hasErrorCode(error, 'invalid_refresh_token')) {
        this.options.onSessionEnd();
      } else if (error instanceof ApiError) {
        // The caller's own request was never sent, so it must not look refused.
        throw new UnreachableError('unexpected_reply', error);
      }
      throw error;
    }
  }
}
