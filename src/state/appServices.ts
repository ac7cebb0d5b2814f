import { QueryClient } from '@tanstack/react-query';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { AppConfig, Device } from '../device/types';
import { loadPreferencesStore, type Preferences, type PreferencesStore } from './preferencesStore';
import { SessionManager, type Session } from './SessionManager';

/** The objects that live as long as the app does. */
export interface AppServices {
  device: Device;
  config: AppConfig;
  queryClient: QueryClient;
  sessionManager: SessionManager;
  preferencesStore: PreferencesStore;
}

/** Resolves once the session and the preferences are read from the device. */
export async function loadAppServices(device: Device, config: AppConfig): Promise<AppServices> {
  const sessionManager = new SessionManager(device);
  const [preferencesStore] = await Promise.all([
    loadPreferencesStore(device.storage),
    sessionManager.restoreSession(),
  ]);
  // An online-only action fails at once when offline, instead of pausing, so that it can say so.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  return { device, config, queryClient, sessionManager, preferencesStore };
}

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = useContext(AppServicesContext);
  if (!services) throw new Error('useAppServices requires an AppServicesContext provider');
  return services;
}

export function useDevice(): Device {
  return useAppServices().device;
}

export function useSession(): Session {
  return useStore(useAppServices().sessionManager.store);
}

/** The address of the signed-in member's server. */
export function useServerUrl(): string {
  const session = useSession();
  if (session.status !== 'signed_in') {
    throw new Error(`useServerUrl requires status signed_in, not ${session.status}`);
  }
  return session.serverUrl;
}

export function usePreferences(): Preferences {
  return useStore(useAppServices().preferencesStore);
}
