import { createStore } from 'zustand';

import type { Device } from '../../device/types';
import { calculatePinDelayMs } from '../../domain/profiles';

const PROFILE_KEY = 'v1/profile';
const PIN_KEY = 'profile_pin';

export interface ProfileState {
  isLoaded: boolean;
  /** The child profile that the guardian has switched to. */
  childId: string | null;
  hasPin: boolean;
  /** No PIN is accepted before this time. */
  lockedUntilMs: number;
}

/** The failures are stored with the PIN, so that a restart does not end the delay. */
interface StoredPin {
  pin: string;
  failureCount: number;
  lockedUntilMs: number;
}

/** Owns this device's current profile, and the PIN that guards the switch back to the guardian. */
export class ProfileManager {
  readonly store = createStore<ProfileState>(() => ({
    isLoaded: false,
    childId: null,
    hasPin: false,
    lockedUntilMs: 0,
  }));
  private readonly device: Pick<Device, 'storage' | 'secrets' | 'clock'>;

  constructor(device: Pick<Device, 'storage' | 'secrets' | 'clock'>) {
    this.device = device;
  }

  /** Never rejects. An unreadable PIN counts as set, so that a keychain error opens nothing. */
  async loadProfile(): Promise<void> {
    try {
      this.store.setState({ childId: await this.device.storage.getItem(PROFILE_KEY) });
      const stored = await this.readPin();
      this.store.setState({ hasPin: stored !== null, lockedUntilMs: stored?.lockedUntilMs ?? 0 });
    } catch (error) {
      console.warn('stored profile or PIN is unreadable', error);
      this.store.setState({ hasPin: true });
    }
    this.store.setState({ isLoaded: true });
  }

  /** Null selects the signed-in member. The choice is persisted before it shows. */
  async selectChild(childId: string | null): Promise<void> {
    if (childId === null) await this.device.storage.removeItems([PROFILE_KEY]);
    else await this.device.storage.setItem(PROFILE_KEY, childId);
    this.store.setState({ childId });
  }

  setPin(pin: string): Promise<void> {
    return this.writePin({ pin, failureCount: 0, lockedUntilMs: 0 });
  }

  async removePin(): Promise<void> {
    await this.device.secrets.removeSecret(PIN_KEY);
    this.store.setState({ hasPin: false, lockedUntilMs: 0 });
  }

  /** False for a wrong `pin`, and for any `pin` before `lockedUntilMs`. */
  async verifyPin(pin: string): Promise<boolean> {
    const stored = await this.readPin();
    if (!stored) return true;
    const nowMs = this.device.clock.getNow().getTime();
    if (nowMs < stored.lockedUntilMs) return false;
    const isCorrect = pin === stored.pin;
    const failureCount = isCorrect ? 0 : stored.failureCount + 1;
    const delayMs = calculatePinDelayMs(failureCount);
    await this.writePin({
      ...stored,
      failureCount,
      lockedUntilMs: delayMs > 0 ? nowMs + delayMs : 0,
    });
    return isCorrect;
  }

  /** Call it while signed out: both belong to the session that has ended. */
  async clearProfileAndPin(): Promise<void> {
    await this.selectChild(null);
    await this.removePin();
  }

  private async readPin(): Promise<StoredPin | null> {
    const text = await this.device.secrets.getSecret(PIN_KEY);
    return text === null ? null : (JSON.parse(text) as StoredPin);
  }

  private async writePin(stored: StoredPin): Promise<void> {
    await this.device.secrets.setSecret(PIN_KEY, JSON.stringify(stored));
    this.store.setState({ hasPin: true, lockedUntilMs: stored.lockedUntilMs });
  }
}
