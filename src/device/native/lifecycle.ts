import { AppState } from 'react-native';

import type { AppLifecycle } from '../types';

export const lifecycle: AppLifecycle = {
  subscribe(listener) {
    let wasForeground = AppState.currentState !== 'background';
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports `inactive` while a system overlay covers the app, which keeps running.
      const isForeground = state !== 'background';
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
