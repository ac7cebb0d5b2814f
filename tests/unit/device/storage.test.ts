import { storage } from '../../../src/device/native/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

afterEach(async () => {
  await storage.removeItems(await storage.getAllKeys());
});

test('returns a stored value', async () => {
  await storage.setItem('cursor', '42');

  expect(await storage.getItem('cursor')).toBe('42');
});

test('returns null for a missing key', async () => {
  expect(await storage.getItem('cursor')).toBeNull();
});

test('removes only the given keys', async () => {
  await storage.setItem('books', '[]');
  await storage.setItem('logs', '[]');
  await storage.setItem('queue', '[]');

  await storage.removeItems(['books', 'logs']);

  expect(await storage.getAllKeys()).toEqual(['queue']);
});
