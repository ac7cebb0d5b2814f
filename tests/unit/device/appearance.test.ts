import { Appearance } from 'react-native';

import { setAppearance } from '../../../src/device/native/appearance';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('for appearance %s, sets the colour scheme to %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();

  setAppearance(appearance);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});
