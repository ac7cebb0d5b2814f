import { Linking } from 'react-native';

import type { Links } from '../links';

export const links: Links = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },

  async openExternalUrl(url) {
    await Linking.openURL(url);
  },
};
