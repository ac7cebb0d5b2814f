import { Buffer } from 'buffer';

import type { ErrorCode } from '../../api/types';
import type { PickedFile } from '../../device/pickers';
import type { Device } from '../../device/types';
import {
  detectFileFormat,
  FILE_HEADER_BYTES,
  MAX_FILE_BYTES,
  MAX_IMAGE_BYTES,
} from '../../domain/bookFiles';
import { compareFileNames } from '../../domain/tracks';
import { authorsSchema, LIMITS } from '../../domain/validation';
import { EpubError, type EpubErrorCode } from '../../epub/EpubError';
import { readEpubDetails, type EpubCover } from '../../epub/readEpubDetails';
import { getTransferFailure } from '../../transfers/failures';
import { PICKED_DIRECTORY } from '../../transfers/transferStore';
import type { TransferFailure } from '../../transfers/types';
import { createFileSource } from './createFileSource';

type PickerDevice = Pick<Device, 'documentPicker' | 'files' | 'createUuid'>;

export interface PickedEpub {
  file: PickedFile;
  /** Empty if the EPUB has none. */
  title: string;
  authors: string[];
  cover: PickedFile | null;
}

export interface FileRefusal {
  fileName: string;
  /** `second_epub`: a book has one EPUB, and an earlier file of the same selection is one. */
  cause: TransferFailure | 'second_epub' | 'epub_forbidden';
}

/** The caller enqueues each file or removes it. What is left goes when the app next starts. */
export interface PickedBookFiles {
  epub: PickedEpub | null;
  /** In natural order. */
  tracks: PickedFile[];
  refusals: FileRefusal[];
}

const CAUSES_BY_EPUB_ERROR: Partial<Record<EpubErrorCode, ErrorCode>> = {
  not_epub: 'unsupported_file_type',
  archive_too_large: 'archive_bomb',
  drm_protected: 'drm_protected',
};

function getRefusalCause(error: unknown): TransferFailure {
  if (error instanceof EpubError) return CAUSES_BY_EPUB_ERROR[error.code] ?? 'file_damaged';
  return getTransferFailure(error) ?? 'file_unreadable';
}

async function saveCover(device: PickerDevice, cover: EpubCover): Promise<PickedFile | null> {
  const sizeBytes = Buffer.byteLength(cover.base64, 'base64');
  if (sizeBytes > MAX_IMAGE_BYTES) return null;
  const extension = cover.mediaType.replace('image/', '');
  const path = `${PICKED_DIRECTORY}/${device.createUuid()}.${extension}`;
  await device.files.writeBase64(path, cover.base64);
  return { path, name: `cover.${extension}`, sizeBytes };
}

async function readEpub(device: PickerDevice, file: PickedFile): Promise<PickedEpub> {
  const details = await readEpubDetails(createFileSource(device.files, file.path, file.sizeBytes));
  return {
    file,
    title: [...details.title].slice(0, LIMITS.titleLength).join(''),
    authors: details.authors
      .filter((author) => authorsSchema.safeParse([author]).success)
      .slice(0, LIMITS.authorCount),
    cover: details.cover && (await saveCover(device, details.cover)),
  };
}

/** Adds `file` to `picked` and returns null, or returns why it is refused. */
async function acceptFile(
  device: PickerDevice,
  picked: PickedBookFiles,
  file: PickedFile,
): Promise<FileRefusal['cause'] | null> {
  if (file.sizeBytes === 0) return 'file_damaged';
  const header = await device.files.readBase64(file.path, { offset: 0, length: FILE_HEADER_BYTES });
  const format = detectFileFormat(Buffer.from(header, 'base64').toString('hex'));
  if (!format) return 'unsupported_file_type';
  if (file.sizeBytes > MAX_FILE_BYTES[format]) return 'file_too_large';
  if (format !== 'epub') {
    picked.tracks.push(file);
    return null;
  }
  const epub = await readEpub(device, file);
  if (picked.epub) return 'second_epub';
  picked.epub = epub;
  return null;
}

/**
 * Opens the document picker and judges each file by its content, without the server. The result is
 * empty if the member cancels. Rejects with `DiskFullError` if the files cannot be copied.
 */
export async function pickBookFiles(
  device: PickerDevice,
  { allowsMultiple = true } = {},
): Promise<PickedBookFiles> {
  const files = await device.documentPicker.pickFiles({
    directory: PICKED_DIRECTORY,
    allowsMultiple,
  });
  const picked: PickedBookFiles = { epub: null, tracks: [], refusals: [] };
  for (const file of [...files].sort((left, right) => compareFileNames(left.name, right.name))) {
    const cause = await acceptFile(device, picked, file).catch(getRefusalCause);
    if (cause === null) continue;
    picked.refusals.push({ fileName: file.name, cause });
    await device.files.remove(file.path);
  }
  return picked;
}
