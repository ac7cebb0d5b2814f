import type { TFunction } from 'i18next';

import { formatBytes, isTrack, sumFileBytes, type StoredFile } from '../../domain/bookFiles';
import { formatDuration } from '../../domain/tracks';
import type { Upload } from '../../transfers/types';
import { isImageUpload } from '../../transfers/uploadRules';

/** "2.1 MB" for an EPUB, "4:05 · 3.8 MB" for a track, and "12 tracks · 80 MB" for several. */
export function describeFiles(t: TFunction, files: readonly StoredFile[]): string {
  const size = formatBytes(sumFileBytes(files));
  const [file] = files;
  if (!file || !isTrack(file)) return size;
  const length =
    files.length > 1
      ? t('files.trackCount', { count: files.length })
      : formatDuration(file.duration_seconds);
  return `${length} · ${size}`;
}

export function getUploadName(t: TFunction, upload: Upload): string {
  return isImageUpload(upload) ? t(`files.kinds.${upload.kind}`) : upload.title || upload.fileName;
}

export function getFileTitle(t: TFunction, file: StoredFile): string {
  return isTrack(file) ? file.title : t('files.kinds.epub');
}
