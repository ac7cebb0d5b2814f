import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { SecretStorage } from '../types';

/** The keychain holds one credential per service, so each key is its own service. */
export const secrets: SecretStorage = {
  async getSecret(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },

  async setSecret(key, value) {
    const result = await setGenericPassword(key, value, {
      service: key,
      // Readable while the phone is locked, and never restored onto another device.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    if (!result) {
      throw new Error(`The keychain did not store key ${key}`);
    }
  },

  async removeSecret(key) {
    await resetGenericPassword({ service: key });
  },
};
