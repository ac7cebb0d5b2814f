import { Linking } from 'react-native';

import { links } from '../../../src/device/native/links';

test('returns the launch URL', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('hearthleaf://public/a');

  expect(await links.getInitialUrl()).toBe('hearthleaf://public/a');
});

test('passes incoming URLs to a subscriber', () => {
  const listener = jest.fn();
  links.subscribe(listener);

  Linking.addEventListener.mock.lastCall[1]({ url: 'hearthleaf://public/a' });

  expect(listener).toHaveBeenCalledWith('hearthleaf://public/a');
});

test('opens an external URL', async () => {
  await links.openExternalUrl('https://books.test/');

  expect(Linking.openURL).toHaveBeenCalledWith('https://books.test/');
});
