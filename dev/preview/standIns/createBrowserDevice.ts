import type { AppLifecycle, Connectivity, Device, SecretStorage } from '../../../src/device/types';
import { BrowserDatePicker } from './BrowserDatePicker';
import { openIndexedDbStorage } from './indexedDbStorage';

const connectivity: Connectivity = {
  subscribe(listener) {
    const notifyListener = (): void => listener(navigator.onLine);
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    notifyListener();
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};

const lifecycle: AppLifecycle = {
  subscribe(listener) {
    const notifyListener = (): void => listener(document.visibilityState === 'visible');
    document.addEventListener('visibilitychange', notifyListener);
    return () => document.removeEventListener('visibilitychange', notifyListener);
  },
};

async function openSecretStorage(): Promise<SecretStorage> {
  const storage = await openIndexedDbStorage('secrets');
  return {
    getSecret: (key) => storage.getItem(key),
    setSecret: (key, value) => storage.setItem(key, value),
    removeSecret: (key) => storage.removeItems([key]),
  };
}

export async function createBrowserDevice(): Promise<Device> {
  return {
    storage: await openIndexedDbStorage('storage'),
    secrets: await openSecretStorage(),
    connectivity,
    lifecycle,
    clock: { getNow: () => new Date() },
    clipboard: { setText: (text) => void navigator.clipboard.writeText(text) },
    DatePicker: BrowserDatePicker,
    fetch: (request) => window.fetch(request),
    createUuid: () => crypto.randomUUID(),
    getLanguageTags: () => [...navigator.languages],
    hideSplashScreen: () => document.getElementById('splash-screen')?.remove(),
  };
}
