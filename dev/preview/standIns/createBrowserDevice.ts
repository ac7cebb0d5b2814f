import type { AppLifecycle, Connectivity, Device, SecretStorage } from '../../../src/device/types';
import { createAudioPlayer } from './audioPlayer';
import { openBlobStore } from './blobStore';
import { BrowserDatePicker } from './BrowserDatePicker';
import { createFileStore } from './fileStore';
import { IframeWebView } from './IframeWebView';
import { openIndexedDbStorage } from './indexedDbStorage';
import { links } from './links';
import { permissions } from './permissions';
import { createDocumentPicker, createPhotoPicker } from './pickers';
import { createRecorder } from './recorder';
import { createSharing } from './sharing';
import { TypedBarcodeScanner } from './TypedBarcodeScanner';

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
  const blobs = await openBlobStore();
  return {
    storage: await openIndexedDbStorage('storage'),
    secrets: await openSecretStorage(),
    connectivity,
    lifecycle,
    clock: { getNow: () => new Date() },
    clipboard: { setText: (text) => void navigator.clipboard.writeText(text) },
    files: createFileStore(blobs),
    documentPicker: createDocumentPicker(blobs),
    photoPicker: createPhotoPicker(blobs),
    permissions,
    sharing: createSharing(blobs),
    links,
    // The preview lets the screen sleep, and exposes the request to tests.
    keepAwake: {
      setEnabled: (isEnabled) => document.body.toggleAttribute('data-keep-awake', isEnabled),
    },
    audioPlayer: createAudioPlayer(blobs),
    recorder: createRecorder(blobs),
    BarcodeScanner: TypedBarcodeScanner,
    WebView: IframeWebView,
    DatePicker: BrowserDatePicker,
    fetch: (request) => window.fetch(request),
    createUuid: () => crypto.randomUUID(),
    getLanguageTags: () => [...navigator.languages],
    getDeviceName: () => 'Browser preview',
    hideSplashScreen: () => document.getElementById('splash-screen')?.remove(),
  };
}
