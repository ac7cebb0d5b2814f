import type { AppLifecycle, Connectivity, Device, SecretStorage } from '../../../src/device/types';
import { createBrowserAudioPlayer } from './browserAudioPlayer';
import { BrowserBarcodeScanner } from './BrowserBarcodeScanner';
import { BrowserDatePicker } from './BrowserDatePicker';
import { browserFiles } from './browserFiles';
import { browserDocumentPicker, browserPhotoPicker } from './browserPickers';
import { createBrowserRecorder } from './browserRecorder';
import {
  browserKeepAwake,
  browserLinks,
  browserPermissions,
  browserSharing,
} from './browserSystem';
import { BrowserWebView } from './BrowserWebView';
import { openIndexedDbStorage } from './indexedDbStorage';
import { previewControls } from './previewControls';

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
  window.previewControls = previewControls;
  return {
    storage: await openIndexedDbStorage('storage'),
    secrets: await openSecretStorage(),
    connectivity,
    lifecycle,
    clock: { getNow: () => new Date() },
    clipboard: { setText: (text) => void navigator.clipboard.writeText(text) },
    files: browserFiles,
    documentPicker: browserDocumentPicker,
    photoPicker: browserPhotoPicker,
    permissions: browserPermissions,
    sharing: browserSharing,
    links: browserLinks,
    keepAwake: browserKeepAwake,
    audioPlayer: createBrowserAudioPlayer(),
    recorder: createBrowserRecorder(),
    BarcodeScanner: BrowserBarcodeScanner,
    WebView: BrowserWebView,
    DatePicker: BrowserDatePicker,
    fetch: (request) => window.fetch(request),
    createUuid: () => crypto.randomUUID(),
    getLanguageTags: () => [...navigator.languages],
    getDeviceName: () => 'Browser preview',
    hideSplashScreen: () => document.getElementById('splash-screen')?.remove(),
    // A page cannot set the colour scheme of the browser's own dialogs.
    setAppearance: () => undefined,
  };
}
