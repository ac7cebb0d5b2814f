import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../types';

export function createConnectivity(): Connectivity {
  // The reachability test polls a third-party host by default.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasConnected: boolean | undefined;
      // NetInfo also reports changes of signal strength and network type.
      return NetInfo.addEventListener((state) => {
        // An unknown state (null) counts as connected, so that requests are still attempted.
        const isConnected = state.isConnected !== false;
        if (isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
    },
  };
}
