import { z } from 'zod';
import { ApiClient } from '../api/ApiClient';
import { ApiError } from '../api/errors';
import { parseJson } from '../api/transport';
import type { Device } from '../device/types';

const SECRET_KEY = 'tokens_to_revoke';
/** Bounds the keychain entry when a server never answers again. */
const MAX_TOKEN_COUNT = 20;

const revocationsSchema = z
  .array(z.object({ serverUrl: z.string(), refreshToken: z.string() }))
  .catch([]);

type Revocation = z.infer<typeof revocationsSchema>[number];

function isFinalRefusal(error: unknown): boolean {
  return error instanceof ApiError && error.status < 500 && error.status !== 429;
}

/**
 * The refresh tokens of signed-out sessions that their server has not ended yet. They stay in the
 * keychain, and are sent only to `/auth/signout` of the server that issued them.
 */
export class RevocationQueue {
  private readonly device: Device;
  private lastUpdate: Promise<unknown> = Promise.resolve();

  constructor(device: Device) {
    this.device = device;
  }

  /** Sends the queue now if connected, then on every reconnect and return to the foreground. */
  startRetrying(): void {
    const flushWhenTrue = (value: boolean): void => {
      if (value) this.flushQueue();
    };
    this.device.connectivity.subscribe(flushWhenTrue);
    this.device.lifecycle.subscribe(flushWhenTrue);
  }

  /** Resolves once `revocation` is stored, without waiting for the server. */
  async enqueueRevocation(revocation: Revocation): Promise<void> {
    await this.updateRevocations((stored) => [...stored, revocation].slice(-MAX_TOKEN_COUNT));
    this.flushQueue();
  }

  private flushQueue(): void {
    this.readRevocations()
      .then((stored) => Promise.all(stored.map((revocation) => this.sendRevocation(revocation))))
      .catch(console.warn);
  }

  private async sendRevocation(revocation: Revocation): Promise<void> {
    const api = new ApiClient({
      ...revocation,
      device: this.device,
      accessToken: null,
      onSessionEnd: () => undefined,
    });
    try {
      await api.revokeSession();
    } catch (error) {
      if (!isFinalRefusal(error)) return;
    }
    await this.updateRevocations((stored) =>
      stored.filter(({ refreshToken }) => refreshToken !== revocation.refreshToken),
    );
  }

  private async readRevocations(): Promise<Revocation[]> {
    const text = await this.device.secrets.getSecret(SECRET_KEY);
    return revocationsSchema.parse(parseJson(text ?? '[]'));
  }

  /** Updates run one at a time, so that none overwrites another. */
  private updateRevocations(change: (stored: Revocation[]) => Revocation[]): Promise<void> {
    const update = this.lastUpdate.then(async () => {
      const revocations = change(await this.readRevocations());
      if (revocations.length === 0) {
        await this.device.secrets.removeSecret(SECRET_KEY);
      } else {
        await this.device.secrets.setSecret(SECRET_KEY, JSON.stringify(revocations));
      }
    });
    this.lastUpdate = update.catch(() => undefined);
    return update;
  }
}
