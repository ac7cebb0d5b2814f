import { Platform } from 'react-native';

import { AndroidDatePicker } from '../../../src/device/native/AndroidDatePicker';
import { createNativeDevice } from '../../../src/device/native/createNativeDevice';
import { IosDatePicker } from '../../../src/device/native/IosDatePicker';

jest.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: jest.fn() }));
jest.mock('@react-native-clipboard/clipboard', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('react-native-bootsplash', () => ({}));
jest.mock('react-native-keychain', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('@sayem314/react-native-keep-awake', () => ({}));
jest.mock('react-native-blob-util', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-nitro-sound', () => ({}));
jest.mock('react-native-permissions', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('react-native-track-player', () => ({ State: {} }));

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', IosDatePicker],
  ['android', AndroidDatePicker],
])('uses the date picker of %s', (platform, expectedPicker) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(createNativeDevice().DatePicker).toBe(expectedPicker);
});

test('sends a request through the global fetch', async () => {
  jest.spyOn(globalThis, 'fetch').mockImplementation(async (request) => new Response(request.url));

  const response = await createNativeDevice().fetch(new Request('https://books.test/sync'));

  expect(await response.text()).toBe('https://books.test/sync');
});
