import type { Unsubscribe } from './types';

/** The URL scheme that the Android and iOS projects register. */
export const APP_URL_PREFIX = 'hearthleaf://';

/** Incoming URLs are untrusted, and need not start with `APP_URL_PREFIX`. */
export interface Links {
  /** The URL that launched the app. */
  getInitialUrl(): Promise<string | null>;
  /** Calls `listener` with each URL that arrives while the app runs. */
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Opens `url` in another app. Rejects if none handles it. */
  openExternalUrl(url: string): Promise<void>;
}
