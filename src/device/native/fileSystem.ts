import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { DiskFullError, type ByteRange } from '../files';
import { createUuid } from './uuid';

const { fs } = BlobUtil;

const FILE_URI_PREFIX = 'file://';

/** A write that fails with less than this to spare is attributed to a full disk. */
const MIN_FREE_BYTES = 16 * 1024 * 1024;

/** Resolved on each use, because the iOS container moves when the app is updated. */
function getRootDirectory(): string {
  return `${fs.dirs.DocumentDir}/files`;
}

export function getAbsolutePath(path: string): string {
  return `${getRootDirectory()}/${path}`;
}

export function getFileUri(path: string): string {
  return FILE_URI_PREFIX + getAbsolutePath(path).split('/').map(encodeURIComponent).join('/');
}

async function createDirectory(absolutePath: string): Promise<void> {
  try {
    await fs.mkdir(absolutePath);
  } catch (error) {
    // mkdir rejects if the directory exists, or if a concurrent call has just created it.
    if (!(await fs.isDir(absolutePath))) throw error;
  }
}

export function createParentDirectory(path: string): Promise<void> {
  const absolutePath = getAbsolutePath(path);
  return createDirectory(absolutePath.slice(0, absolutePath.lastIndexOf('/')));
}

/** Android needs no call: its manifest turns backups off. */
export async function excludeFilesFromBackup(): Promise<void> {
  if (Platform.OS === 'ios') {
    await createDirectory(getRootDirectory());
    await BlobUtil.ios.excludeFromBackupKey(getRootDirectory());
  }
}

export async function getFreeBytes(): Promise<number> {
  const usage = await fs.df();
  return Number(Platform.OS === 'ios' ? usage.free : usage.internal_free);
}

export async function getFileSize(absolutePath: string): Promise<number | null> {
  return (await fs.exists(absolutePath)) ? (await fs.stat(absolutePath)).size : null;
}

export async function removeIfExists(absolutePath: string): Promise<void> {
  if (await fs.exists(absolutePath)) await fs.unlink(absolutePath);
}

/** The library has no error code for a full disk, so the free space decides after a failure. */
export async function runWrite<Result>(
  path: string,
  write: () => Promise<Result>,
  requiredBytes = 0,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    const isDiskFull = (await getFreeBytes()) < requiredBytes + MIN_FREE_BYTES;
    throw isDiskFull ? new DiskFullError(path) : error;
  }
}

/** On iOS the library ignores stream errors, so a failed write shows only as a short file. */
export async function verifySize(absolutePath: string, expectedBytes: number): Promise<void> {
  const { size } = await fs.stat(absolutePath);
  if (size < expectedBytes) {
    throw new Error(`${absolutePath} has size ${size}, below expectedBytes ${expectedBytes}`);
  }
}

export async function moveIntoStore(absoluteSourcePath: string, path: string): Promise<void> {
  await createParentDirectory(path);
  // On iOS, mv does not replace an existing file.
  await removeIfExists(getAbsolutePath(path));
  await fs.mv(absoluteSourcePath, getAbsolutePath(path));
}

/** Moves a picker's temporary file to `path`, and resolves with its size in bytes. */
export async function importFile(fileUri: string, path: string): Promise<number> {
  await moveIntoStore(decodeURIComponent(fileUri.slice(FILE_URI_PREFIX.length)), path);
  return (await fs.stat(getAbsolutePath(path))).size;
}

/** The library reads and uploads whole files only, so `range` is copied to a temporary one. */
export async function withSlice<Result>(
  path: string,
  range: ByteRange,
  consume: (slicePath: string) => Promise<Result>,
): Promise<Result> {
  const { size } = await fs.stat(getAbsolutePath(path));
  const start = Math.min(range.offset, size);
  const end = Math.min(range.offset + range.length, size);
  const slicePath = `${fs.dirs.CacheDir}/slice-${createUuid()}`;
  try {
    await runWrite(path, async () => {
      await fs.slice(getAbsolutePath(path), slicePath, start, end);
      await verifySize(slicePath, end - start);
    });
    return await consume(slicePath);
  } finally {
    await removeIfExists(slicePath);
  }
}
