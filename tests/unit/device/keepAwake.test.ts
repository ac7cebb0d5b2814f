import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import { keepAwake } from '../../../src/device/native/keepAwake';

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

test.each([
  [true, activateKeepAwake],
  [false, deactivateKeepAwake],
])('forwards isEnabled %s', (isEnabled, expectedFunction) => {
  keepAwake.setEnabled(isEnabled);

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});
