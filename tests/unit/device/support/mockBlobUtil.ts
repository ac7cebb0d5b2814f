import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const containerDirectory = path.join(os.tmpdir(), `hearthleaf-container-${process.pid}`);

export const documentDirectory = path.join(containerDirectory, 'Documents');
export const cacheDirectory = path.join(containerDirectory, 'Caches');

export function createContainer() {
  fs.mkdirSync(documentDirectory, { recursive: true });
  fs.mkdirSync(cacheDirectory);
}

export function removeContainer() {
  fs.rmSync(containerDirectory, { recursive: true });
}

function rejectExisting(target) {
  if (fs.existsSync(target)) throw new Error(`${target} already exists`);
}

function describeEntry(directory, filename) {
  const stats = fs.statSync(path.join(directory, filename));
  return { filename, type: stats.isDirectory() ? 'directory' : 'file', size: String(stats.size) };
}

/** react-native-blob-util on a temporary directory, with the refusals of its iOS module. */
export const mockBlobUtil = {
  fetch: jest.fn(),
  config: jest.fn(() => mockBlobUtil),
  wrap: (target) => `ReactNativeBlobUtil-file://${target}`,
  ios: { excludeFromBackupKey: jest.fn() },
  fs: {
    dirs: { DocumentDir: documentDirectory, CacheDir: cacheDirectory },
    df: jest.fn(async () => ({ free: 2 ** 30 })),
    exists: async (target) => fs.existsSync(target),
    isDir: async (target) => fs.existsSync(target) && fs.statSync(target).isDirectory(),
    stat: async (target) => ({ size: fs.statSync(target).size }),
    lstat: async (target) => fs.readdirSync(target).map((name) => describeEntry(target, name)),
    unlink: async (target) => fs.rmSync(target, { recursive: true }),
    readFile: async (target, encoding) => fs.readFileSync(target, encoding),
    hash: jest.fn(),
    appendFile: jest.fn(async (target, source) =>
      fs.appendFileSync(target, fs.readFileSync(source)),
    ),
    slice: async (source, target, start, end) =>
      fs.writeFileSync(target, fs.readFileSync(source).subarray(start, end)),
    async mkdir(target) {
      rejectExisting(target);
      fs.mkdirSync(target, { recursive: true });
    },
    async mv(source, target) {
      rejectExisting(target);
      fs.renameSync(source, target);
    },
    async writeFile(target, content, encoding) {
      fs.mkdirSync(path.dirname(target), { recursive: true });
      fs.writeFileSync(target, content, encoding);
    },
  },
};
