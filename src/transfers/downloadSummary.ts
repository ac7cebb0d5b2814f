import type { StoredFile } from '../domain/bookFiles';
import type { DownloadsByFile } from './DownloadQueue';
import type { Download, TransferFailure } from './types';

/** The status of several files is the first of these that any of them has. */
const STATUS_PRIORITY = ['downloading', 'verifying', 'waiting', 'failed', 'absent'] as const;

export interface DownloadSummary {
  status: Download['status'];
  failure: TransferFailure | null;
  readyCount: number;
  /** The bytes on the device. */
  receivedBytes: number;
  /** The size of the files that are requested or ready. */
  totalBytes: number;
}

export function summarizeDownloads(
  files: readonly StoredFile[],
  downloads: DownloadsByFile,
): DownloadSummary {
  const summary: DownloadSummary = {
    status: 'ready',
    failure: null,
    readyCount: 0,
    receivedBytes: 0,
    totalBytes: 0,
  };
  const statuses = new Set<Download['status']>();
  for (const file of files) {
    const download = downloads.get(file.id) ?? { status: 'absent' };
    statuses.add(download.status);
    if (download.status === 'absent') continue;
    if (download.status === 'failed') summary.failure ??= download.failure;
    if (download.status === 'ready') summary.readyCount += 1;
    summary.receivedBytes += download.status === 'ready' ? file.size_bytes : download.receivedBytes;
    summary.totalBytes += file.size_bytes;
  }
  return { ...summary, status: STATUS_PRIORITY.find((status) => statuses.has(status)) ?? 'ready' };
}
