import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { secrets } from '../../../src/device/native/secrets';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('stores a secret for this device only, readable after the first unlock', async () => {
  setGenericPassword.mockResolvedValue({ service: 'session' });

  await secrets.setSecret('session', 'token');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token', {
    service: 'session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('rejects when the keychain does not store the secret', async () => {
  setGenericPassword.mockResolvedValue(false);

  await expect(secrets.setSecret('session', 'token')).rejects.toThrow('key session');
});

test('returns the password of the service named by the key', async () => {
  getGenericPassword.mockImplementation(async ({ service }) => ({ password: `${service} token` }));

  expect(await secrets.getSecret('session')).toBe('session token');
});

test('returns null for a missing key', async () => {
  getGenericPassword.mockResolvedValue(false);

  expect(await secrets.getSecret('session')).toBeNull();
});

test('removes only the service named by the key', async () => {
  await secrets.removeSecret('session');

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'session' });
});
