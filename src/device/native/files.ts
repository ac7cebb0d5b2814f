import BlobUtil from 'react-native-blob-util';

import type { FileStore } from '../files';
import {
  getAbsolutePath,
  getFileSize,
  getFileUri,
  getFreeBytes,
  moveIntoStore,
  removeIfExists,
  runWrite,
  verifySize,
  withSlice,
} from './fileSystem';
import { downloadToFile, uploadRange } from './fileTransfers';

const { fs } = BlobUtil;

function writeFile(path: string, content: string, encoding: 'utf8' | 'base64'): Promise<void> {
  const write = (): Promise<void> => fs.writeFile(getAbsolutePath(path), content, encoding);
  return runWrite(path, write, content.length);
}

export const files: FileStore = {
  getSize: (path) => getFileSize(getAbsolutePath(path)),

  async list(directory) {
    if (!(await fs.exists(getAbsolutePath(directory)))) return [];
    const entries = await fs.lstat(getAbsolutePath(directory));
    return entries.map(({ filename, type, size }) => ({
      name: filename,
      isDirectory: type === 'directory',
      // Unlike stat, lstat returns the size as a string.
      sizeBytes: type === 'directory' ? 0 : Number(size),
    }));
  },

  remove: (path) => removeIfExists(getAbsolutePath(path)),
  move: (sourcePath, destinationPath) =>
    runWrite(destinationPath, () => moveIntoStore(getAbsolutePath(sourcePath), destinationPath)),
  readBase64: (path, range) =>
    withSlice(path, range, (slicePath) => fs.readFile(slicePath, 'base64') as Promise<string>),
  readText: (path) => fs.readFile(getAbsolutePath(path), 'utf8') as Promise<string>,
  writeText: (path, text) => writeFile(path, text, 'utf8'),
  writeBase64: (path, base64) => writeFile(path, base64, 'base64'),

  async appendFile(sourcePath, destinationPath) {
    const source = getAbsolutePath(sourcePath);
    const destination = getAbsolutePath(destinationPath);
    const expectedBytes = (await fs.stat(source)).size + ((await getFileSize(destination)) ?? 0);
    await runWrite(destinationPath, async () => {
      await fs.appendFile(destination, source, 'uri');
      await verifySize(destination, expectedBytes);
    });
  },

  calculateSha256: (path) => fs.hash(getAbsolutePath(path), 'sha256'),
  getFreeBytes,
  getUri: (path) => Promise.resolve(getFileUri(path)),
  uploadRange,
  downloadToFile,
};
