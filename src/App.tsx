import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ErrorBoundary } from './components/ErrorBoundary';
import type { AppConfig, Device } from './device/types';
import { i18n, resolveLanguage } from './i18n/i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { ToastHost } from './navigation/ToastHost';
import { PlaybackContext } from './playback/hooks';
import { createPlaybackStore, type PlaybackStore } from './playback/playbackStore';
import {
  AppServicesContext,
  loadAppServices,
  useDevice,
  usePreferences,
  type AppServices,
} from './state/appServices';
import { createEngineStore, type EngineStore } from './sync/engineStore';
import { ThemeProvider } from './theme/ThemeProvider';
import { TransfersContext } from './transfers/hooks';
import { createTransferStore, type TransferStore } from './transfers/transferStore';

interface AppProps {
  device: Device;
  config: AppConfig;
}

interface Runtime {
  services: AppServices;
  engineStore: EngineStore;
  transferStore: TransferStore;
  playbackStore: PlaybackStore;
}

// Android mounts `App` again when it recreates the activity. A second sync engine on the same
// storage would send the queue twice, so each device keeps its runtime.
const runtimesByDevice = new WeakMap<Device, Promise<Runtime>>();

function createRuntime(services: AppServices): Runtime {
  const engineStore = createEngineStore(services);
  const transferStore = createTransferStore(services, engineStore);
  const playbackStore = createPlaybackStore(services, engineStore, transferStore);
  return { services, engineStore, transferStore, playbackStore };
}

function loadRuntime(device: Device, config: AppConfig): Promise<Runtime> {
  const runtime =
    runtimesByDevice.get(device) ?? loadAppServices(device, config).then(createRuntime);
  runtimesByDevice.set(device, runtime);
  return runtime;
}

/** Renders nothing, behind the splash screen, until the session and the preferences are read. */
export function App({ device, config }: AppProps): ReactElement | null {
  const [runtime, setRuntime] = useState<Runtime | null>(null);

  useEffect(() => {
    void loadRuntime(device, config).then(setRuntime);
  }, [device, config]);

  if (!runtime) {
    return null;
  }
  return (
    <AppServicesContext value={runtime.services}>
      <QueryClientProvider client={runtime.services.queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <AppContent runtime={runtime} />
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </AppServicesContext>
  );
}

/** Applies the appearance and language preferences to the screens. */
function AppContent({ runtime }: { runtime: Runtime }): ReactElement {
  const { transfers } = useStore(runtime.transferStore);
  const { playback } = useStore(runtime.playbackStore);
  const device = useDevice();
  const preferences = usePreferences();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preferences.appearance === 'system' ? systemScheme : preferences.appearance;
  const language =
    preferences.language === 'system'
      ? resolveLanguage(device.getLanguageTags())
      : preferences.language;

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  useLayoutEffect(() => {
    device.setAppearance(preferences.appearance);
  }, [device, preferences.appearance]);

  useEffect(() => device.hideSplashScreen(), [device]);

  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider scheme={scheme}>
        <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
        <ErrorBoundary>
          <TransfersContext value={transfers}>
            <PlaybackContext value={playback}>
              <RootNavigator engineStore={runtime.engineStore} />
              <ToastHost />
            </PlaybackContext>
          </TransfersContext>
        </ErrorBoundary>
      </ThemeProvider>
    </I18nextProvider>
  );
}
