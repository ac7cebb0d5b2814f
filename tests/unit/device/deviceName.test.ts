import { Platform } from 'react-native';

import { getDeviceName } from '../../../src/device/native/deviceName';

afterEach(() => jest.restoreAllMocks());

test.each([
  [true, 'iPad'],
  [false, 'iPhone'],
])('names an iOS device with isPad %s', (isPad, expectedName) => {
  jest.spyOn(Platform, 'isPad', 'get').mockReturnValue(isPad);

  expect(getDeviceName()).toBe(expectedName);
});

test('names an Android device by its model', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'constants', 'get').mockReturnValue({ Model: 'Pixel 8' });

  expect(getDeviceName()).toBe('Pixel 8');
});
