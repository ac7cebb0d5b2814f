import { Linking, Platform } from 'react-native';
import { check, request } from 'react-native-permissions';

import { permissions } from '../../../src/device/native/permissions';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

test.each([
  ['ios', 'camera', 'ios.permission.CAMERA'],
  ['ios', 'microphone', 'ios.permission.MICROPHONE'],
  ['android', 'camera', 'android.permission.CAMERA'],
  ['android', 'microphone', 'android.permission.RECORD_AUDIO'],
])('on %s, requests %s as %s', async (os, name, expectedPermission) => {
  const platform = jest.replaceProperty(Platform, 'OS', os);

  await permissions.request(name);

  expect(request).toHaveBeenCalledWith(expectedPermission);
  platform.restore();
});

test.each([
  ['granted', 'granted'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('reports the system status %s as %s', async (systemStatus, expectedStatus) => {
  check.mockResolvedValueOnce(systemStatus);

  expect(await permissions.getStatus('camera')).toBe(expectedStatus);
});

test('opens the settings of the app', async () => {
  await permissions.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
