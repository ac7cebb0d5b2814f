import fs from 'node:fs';
import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { request } from 'react-native-permissions';

import { DiskFullError } from '../../../src/device/files';
import { documentPicker } from '../../../src/device/native/documentPicker';
import { files } from '../../../src/device/native/files';
import { photoPicker } from '../../../src/device/native/photoPicker';
import { createPickedPath } from '../../../src/device/pickers';
import { cacheDirectory, createContainer, removeContainer } from './support/mockBlobUtil';

jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('./support/mockBlobUtil').mockBlobUtil,
);
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const documentOptions = { directory: 'picked', allowsMultiple: true };

function createTemporaryFile() {
  fs.writeFileSync(`${cacheDirectory}/a b`, 'abc');
  return `file://${cacheDirectory}/a%20b`;
}

beforeEach(createContainer);
afterEach(removeContainer);

test.each([
  ['Story.M4B', 'picked/id.m4b'],
  ['no extension', 'picked/id'],
  ['a./../b', 'picked/id'],
])('derives the path of %s', (name, expectedPath) => {
  expect(createPickedPath('picked', 'id', name)).toBe(expectedPath);
});

test('keeps a picked document in the file store', async () => {
  pick.mockResolvedValue([{ uri: 'content://1', name: '西游记.epub', size: null }]);
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: createTemporaryFile() }]);

  const [file] = await documentPicker.pickFiles(documentOptions);

  expect(file).toMatchObject({ name: '西游记.epub', sizeBytes: 3 });
  expect(await files.readText(file.path)).toBe('abc');
});

test('returns no documents after a cancellation', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickFiles(documentOptions)).toEqual([]);
});

test('reports a full disk if a document does not fit', async () => {
  pick.mockResolvedValue([{ uri: 'content://1', name: 'a.mp3', size: 2 ** 31 }]);
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'write failed' }]);

  await expect(documentPicker.pickFiles(documentOptions)).rejects.toThrow(DiskFullError);
});

test('keeps a library photo without requesting a permission', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ uri: createTemporaryFile(), fileName: 'a.jpg' }],
  });

  const { file } = await photoPicker.pickPhoto({ source: 'library', directory: 'covers' });

  expect(await files.readText(file.path)).toBe('abc');
  expect(request).not.toHaveBeenCalled();
});

test.each([
  ['blocked', {}, 'denied'],
  ['granted', { didCancel: true }, 'cancelled'],
  ['granted', { errorCode: 'camera_unavailable' }, 'unavailable'],
])('maps camera permission %s and response %j to %s', async (status, response, outcome) => {
  request.mockResolvedValueOnce(status);
  launchCamera.mockResolvedValue(response);

  expect(await photoPicker.pickPhoto({ source: 'camera', directory: 'covers' })).toEqual({
    outcome,
  });
});
