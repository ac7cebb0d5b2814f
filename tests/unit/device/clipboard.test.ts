import SystemClipboard from '@react-native-clipboard/clipboard';

import { clipboard } from '../../../src/device/native/clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));

test('writes text to the system clipboard', () => {
  clipboard.setText('K7MQ4X');

  expect(SystemClipboard.setString).toHaveBeenCalledWith('K7MQ4X');
});
