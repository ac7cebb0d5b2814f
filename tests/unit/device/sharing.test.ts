import Share from 'react-native-share';

import { sharing } from '../../../src/device/native/sharing';

jest.mock('react-native-blob-util', () => ({ fs: { dirs: { DocumentDir: '/documents' } } }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shares text', async () => {
  await sharing.shareText('https://books.test/public/a');

  expect(Share.open).toHaveBeenCalledWith({
    message: 'https://books.test/public/a',
    failOnCancel: false,
  });
});

test('shares a file by its URI', async () => {
  await sharing.shareFile({ path: 'reading log.html', mimeType: 'text/html' });

  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///documents/files/reading%20log.html',
    type: 'text/html',
    failOnCancel: false,
  });
});
