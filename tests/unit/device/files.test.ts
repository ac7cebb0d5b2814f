import fs from 'node:fs';
import { Platform } from 'react-native';

import { DiskFullError } from '../../../src/device/files';
import { files as nativeFiles } from '../../../src/device/native/files';
import { excludeFilesFromBackup } from '../../../src/device/native/fileSystem';
import { createMemoryFiles } from '../../support/memoryFiles';
import {
  cacheDirectory,
  createContainer,
  documentDirectory,
  mockBlobUtil,
  removeContainer,
} from './support/mockBlobUtil';

jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('./support/mockBlobUtil').mockBlobUtil,
);

beforeEach(createContainer);
afterEach(removeContainer);

describe.each([
  ['native', () => nativeFiles],
  ['in-memory', createMemoryFiles],
])('%s file store', (_name, createFiles) => {
  let files;
  beforeEach(async () => {
    files = createFiles();
    await files.writeText('books/a.txt', 'abcdef');
  });

  test('reports a size, and null for a missing file', async () => {
    expect([await files.getSize('books/a.txt'), await files.getSize('b.txt')]).toEqual([6, null]);
  });

  test('lists files and directories', async () => {
    await files.writeBase64('books/covers/a.jpg', 'AAAA');

    expect(await files.list('books')).toEqual([
      { name: 'a.txt', isDirectory: false, sizeBytes: 6 },
      { name: 'covers', isDirectory: true, sizeBytes: 0 },
    ]);
  });

  test('removes a directory, and accepts a missing one', async () => {
    await files.remove('books');
    await files.remove('books');

    expect(await files.list('books')).toEqual([]);
  });

  test.each(['new/b.txt', 'books/existing.txt'])('moves a file to %s', async (destination) => {
    await files.writeText('books/existing.txt', 'old');

    await files.move('books/a.txt', destination);

    expect(await files.readText(destination)).toBe('abcdef');
    expect(await files.getSize('books/a.txt')).toBeNull();
  });

  test.each([
    [1, 2, 'bc'],
    [4, 10, 'ef'],
    [8, 2, ''],
  ])('reads offset %i and length %i', async (offset, length, expectedText) => {
    expect(await files.readBase64('books/a.txt', { offset, length })).toBe(btoa(expectedText));
  });

  test('appends to a missing, then an existing file', async () => {
    await files.appendFile('books/a.txt', 'books/b.txt');
    await files.appendFile('books/a.txt', 'books/b.txt');

    expect(await files.readText('books/b.txt')).toBe('abcdefabcdef');
  });
});

test('reports a silently failed append on a full disk', async () => {
  await nativeFiles.writeText('chunk', 'abc');
  await nativeFiles.writeText('book', '');
  mockBlobUtil.fs.appendFile.mockResolvedValueOnce(3);
  mockBlobUtil.fs.df.mockResolvedValueOnce({ free: 0 });

  await expect(nativeFiles.appendFile('chunk', 'book')).rejects.toThrow(DiskFullError);
});

test('reads the free bytes of internal storage on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  mockBlobUtil.fs.df.mockResolvedValueOnce({ internal_free: '4096', external_free: '1' });

  expect(await nativeFiles.getFreeBytes()).toBe(4096);
  platform.restore();
});

test('hashes the absolute path with SHA-256', async () => {
  await nativeFiles.calculateSha256('a.epub');

  expect(mockBlobUtil.fs.hash).toHaveBeenCalledWith(`${documentDirectory}/files/a.epub`, 'sha256');
});

test('percent-encodes a file URI', async () => {
  expect(await nativeFiles.getUri('a #1.jpg')).toBe(
    `file://${documentDirectory}/files/a%20%231.jpg`,
  );
});

test('excludes the root directory from iOS backups', async () => {
  await excludeFilesFromBackup();

  expect(mockBlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith(`${documentDirectory}/files`);
});

describe('transfers', () => {
  const url = 'https://books.test/files';
  const range = { offset: 2, length: 3 };

  function createRequest(signal = new AbortController().signal) {
    return { method: 'POST', url, headers: { Authorization: 'Bearer a' }, path: 'a/book', signal };
  }

  function createResponse(status, headers, text = '') {
    return { info: () => ({ status, headers }), text: () => text };
  }

  function mockDownload(content, headers) {
    mockBlobUtil.fetch.mockImplementationOnce(async () => {
      fs.writeFileSync(mockBlobUtil.config.mock.lastCall[0].path, content);
      return createResponse(206, headers);
    });
  }

  test('uploads the range, and removes its temporary copy', async () => {
    await nativeFiles.writeText('a/book', 'abcdef');
    mockBlobUtil.fetch.mockImplementationOnce(async (_method, _url, _headers, body) =>
      createResponse(429, { 'Retry-After': '7' }, fs.readFileSync(body.split('://')[1], 'utf8')),
    );

    const response = await nativeFiles.uploadRange({ ...createRequest(), range });

    expect(response).toEqual({ status: 429, retryAfter: '7', bodyText: 'cde' });
    expect(fs.readdirSync(cacheDirectory)).toEqual([]);
  });

  test('downloads with a JSON body, and lower-cases header names', async () => {
    mockDownload('abc', { 'Content-Length': '3' });

    const response = await nativeFiles.downloadToFile({ ...createRequest(), jsonBody: { a: 1 } });

    const expectedHeaders = { Authorization: 'Bearer a', 'Content-Type': 'application/json' };
    expect(mockBlobUtil.fetch).toHaveBeenCalledWith('POST', url, expectedHeaders, '{"a":1}');
    expect(response).toEqual({ status: 206, headers: { 'content-length': '3' } });
    expect(await nativeFiles.readText('a/book')).toBe('abc');
  });

  test('rejects a download that is shorter than Content-Length', async () => {
    mockDownload('a', { 'Content-Length': '3' });

    await expect(nativeFiles.downloadToFile(createRequest())).rejects.toThrow('expectedBytes 3');
  });

  test('cancels the task when the signal is aborted', async () => {
    const controller = new AbortController();
    mockBlobUtil.fetch.mockImplementationOnce(() => {
      let cancel;
      const task = new Promise(
        (_resolve, reject) => (cancel = () => reject(new Error('canceled'))),
      );
      setImmediate(() => controller.abort());
      return Object.assign(task, { cancel });
    });

    await expect(nativeFiles.downloadToFile(createRequest(controller.signal))).rejects.toThrow(
      'canceled',
    );
  });

  test('starts no request for an aborted signal', async () => {
    const controller = new AbortController();
    controller.abort();

    await expect(nativeFiles.downloadToFile(createRequest(controller.signal))).rejects.toThrow(
      'aborted',
    );
    expect(mockBlobUtil.fetch).not.toHaveBeenCalled();
  });
});
