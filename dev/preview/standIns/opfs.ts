import { DiskFullError } from '../../../src/device/files';
import { isDiskFull } from './previewControls';

function hasErrorName(error: unknown, name: string): boolean {
  return error instanceof DOMException && error.name === name;
}

export function splitPath(path: string): { directory: string; name: string } {
  const separatorIndex = path.lastIndexOf('/');
  return {
    directory: path.slice(0, Math.max(separatorIndex, 0)),
    name: path.slice(separatorIndex + 1),
  };
}

export async function getNullIfMissing<Result>(operation: Promise<Result>): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (hasErrorName(error, 'NotFoundError')) return null;
    throw error;
  }
}

export async function openDirectory(
  path: string,
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
  let handle = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    handle = await handle.getDirectoryHandle(name, options);
  }
  return handle;
}

async function openFile(
  path: string,
  options?: FileSystemGetFileOptions,
): Promise<FileSystemFileHandle> {
  const { directory, name } = splitPath(path);
  return (await openDirectory(directory, options)).getFileHandle(name, options);
}

export async function readFile(path: string): Promise<File> {
  return (await openFile(path)).getFile();
}

export async function writeFile(
  path: string,
  data: Blob,
  mode: 'replace' | 'append' = 'replace',
): Promise<void> {
  if (isDiskFull()) throw new DiskFullError(path);
  try {
    const handle = await openFile(path, { create: true });
    const position = mode === 'append' ? (await handle.getFile()).size : 0;
    const stream = await handle.createWritable({ keepExistingData: mode === 'append' });
    await stream.write({ type: 'write', position, data });
    await stream.close();
  } catch (error) {
    throw hasErrorName(error, 'QuotaExceededError') ? new DiskFullError(path) : error;
  }
}
