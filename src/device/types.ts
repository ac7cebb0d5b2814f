import type { ComponentType } from 'react';

import type { AudioPlayer } from './audioPlayer';
import type { BarcodeScannerProps } from './barcodeScanner';
import type { FileStore } from './files';
import type { KeepAwake } from './keepAwake';
import type { Links } from './links';
import type { Permissions } from './permissions';
import type { DocumentPicker, PhotoPicker } from './pickers';
import type { Recorder } from './recorder';
import type { Sharing } from './sharing';
import type { WebViewProps } from './webView';

export type Unsubscribe = () => void;

/** Persistent strings. A value must stay under 1 MB, or Android cannot read it back. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItems(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

/** Persistent secrets, kept in the keychain. */
export interface SecretStorage {
  getSecret(key: string): Promise<string | null>;
  setSecret(key: string, value: string): Promise<void>;
  removeSecret(key: string): Promise<void>;
}

/** Whether the device has a network link. It says nothing about the server. */
export interface Connectivity {
  /** Calls `listener` with the current value, then on every change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  /** Calls `listener` on every change between foreground and background. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Clock {
  getNow(): Date;
}

export interface Clipboard {
  setText(text: string): void;
}

export interface DatePickerProps {
  /** A local date, `YYYY-MM-DD`. */
  value: string;
  maximumDate: string;
  accessibilityLabel: string;
  locale: string;
  colorScheme: 'light' | 'dark';
  onSelect(date: string): void;
  onDismiss(): void;
}

/** Everything that the app needs from the platform. Each entry point supplies its own. */
export interface Device {
  storage: KeyValueStorage;
  secrets: SecretStorage;
  connectivity: Connectivity;
  lifecycle: AppLifecycle;
  clock: Clock;
  clipboard: Clipboard;
  files: FileStore;
  documentPicker: DocumentPicker;
  photoPicker: PhotoPicker;
  permissions: Permissions;
  sharing: Sharing;
  links: Links;
  keepAwake: KeepAwake;
  audioPlayer: AudioPlayer;
  recorder: Recorder;
  BarcodeScanner: ComponentType<BarcodeScannerProps>;
  WebView: ComponentType<WebViewProps>;
  /** The system calendar, shown for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>;
  fetch(request: Request): Promise<Response>;
  createUuid(): string;
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
  /** The model, such as `iPad` or `Pixel 8`. It does not name the owner. */
  getDeviceName(): string;
  hideSplashScreen(): void;
  /** Sets the colour scheme of the system's dialogs, pickers and keyboards within the app. */
  setAppearance(appearance: 'system' | 'light' | 'dark'): void;
}

export interface AppConfig {
  /** Pre-fills the server field of Sign in. Empty when the build has no default server. */
  defaultServerUrl: string;
  /** False in release builds, which accept HTTPS only. */
  allowsHttp: boolean;
}
