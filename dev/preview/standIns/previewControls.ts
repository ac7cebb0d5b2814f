import type { RemoteCommand } from '../../../src/device/audioPlayer';
import { createEmitter } from '../../../src/device/createEmitter';
import type { PermissionName, PermissionStatus } from '../../../src/device/permissions';

/** What the app asked of the system since the page loaded. */
export interface SystemActivity {
  sharedTexts: string[];
  openedUrls: string[];
  settingsOpenCount: number;
  isKeptAwake: boolean;
}

/** Plays the part of the phone, for tests and for developers in the browser's console. */
export interface PreviewControls {
  activity: SystemActivity;
  audioElement: HTMLAudioElement;
  /** Survives a reload. Every permission starts as `granted`. */
  setPermission(name: PermissionName, status: PermissionStatus): void;
  /** Survives a reload. */
  setDiskFull(isFull: boolean): void;
  presentBarcode(code: string): void;
  openLink(url: string): void;
  sendRemoteCommand(command: RemoteCommand): void;
  endWebViewProcess(): void;
}

declare global {
  interface Window {
    previewControls: PreviewControls;
  }
}

export const barcodeEvents = createEmitter<string>();
export const linkEvents = createEmitter<string>();
export const remoteCommandEvents = createEmitter<RemoteCommand>();
export const processEndEvents = createEmitter<void>();

export function getPermissionStatus(name: PermissionName): PermissionStatus {
  return (localStorage.getItem(`permission/${name}`) ?? 'granted') as PermissionStatus;
}

export function isDiskFull(): boolean {
  return localStorage.getItem('isDiskFull') === 'true';
}

export const previewControls: PreviewControls = {
  activity: { sharedTexts: [], openedUrls: [], settingsOpenCount: 0, isKeptAwake: false },
  audioElement: new Audio(),
  setPermission: (name, status) => localStorage.setItem(`permission/${name}`, status),
  setDiskFull: (isFull) => localStorage.setItem('isDiskFull', String(isFull)),
  presentBarcode: barcodeEvents.emit,
  openLink: linkEvents.emit,
  sendRemoteCommand: remoteCommandEvents.emit,
  endWebViewProcess: processEndEvents.emit,
};
