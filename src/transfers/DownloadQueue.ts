import { createStore } from 'zustand';
import { ApiError } from '../api/errors';
import { findFile, getFileFormat, type StoredFile } from '../domain/bookFiles';
import { ChunkSizer } from './ChunkSizer';
import { DICTIONARY_NAME, downloadDictionary, downloadFile, PARTIAL_NAME } from './downloadFile';
import { getTransferFailure } from './failures';
import { TransferScheduler } from './TransferScheduler';
import type { Download, TransferContext } from './types';

const CONCURRENCY = 2;
const CONTENT_NAME_PATTERN = /^content\.(epub|mp3|m4a)$/;
const ABSENT_DOWNLOAD: Download = { status: 'absent' };

export type DownloadsByFile = ReadonlyMap<string, Download>;

/** One directory for each requested file. The directories are the only persisted state. */
export class DownloadQueue {
  readonly store = createStore<{ downloads: DownloadsByFile }>(() => ({ downloads: new Map() }));
  readonly scheduler: TransferScheduler;
  readonly dictionaryScheduler: TransferScheduler;
  private readonly context: TransferContext;
  private readonly chunkSizer: ChunkSizer;
  /** The server refused these. They are requested again after a restart. */
  private readonly refusedDictionaryIds = new Set<string>();

  constructor(context: TransferContext) {
    const { engine, device } = context;
    this.context = context;
    this.chunkSizer = new ChunkSizer(device.clock);
    this.scheduler = new TransferScheduler({
      engine,
      concurrency: CONCURRENCY,
      listPendingIds: () =>
        this.listFileIds().filter(
          (id) => this.getDownload(id).status === 'waiting' && this.findRow(id),
        ),
      runTransfer: (id, signal) => this.runDownload(id, signal),
    });
    this.dictionaryScheduler = new TransferScheduler({
      engine,
      concurrency: 1,
      listPendingIds: () => this.listFileIds().filter((id) => this.needsDictionary(id)),
      runTransfer: (id, signal) => this.runDictionaryDownload(id, signal),
    });
  }

  getDownload(fileId: string): Download {
    return this.store.getState().downloads.get(fileId) ?? ABSENT_DOWNLOAD;
  }

  listFileIds(): string[] {
    return [...this.store.getState().downloads.keys()];
  }

  async loadDownloads(): Promise<void> {
    const entries = await this.context.device.files.list(this.context.directory);
    const downloads = await Promise.all(
      entries.map(async ({ name }) => [name, await this.readDownload(name)] as const),
    );
    this.store.setState({ downloads: new Map(downloads) });
  }

  async startDownload(fileId: string): Promise<void> {
    const previous = this.getDownload(fileId);
    if (previous.status === 'failed') {
      this.setDownload(fileId, { status: 'waiting', receivedBytes: previous.receivedBytes });
    } else if (previous.status === 'absent') {
      this.setDownload(fileId, await this.recordRequest(fileId));
    }
    this.scheduler.resumeTransfers();
  }

  async removeDownload(fileId: string): Promise<void> {
    this.setDownload(fileId, ABSENT_DOWNLOAD);
    await this.scheduler.abortTransfer(fileId);
    await this.dictionaryScheduler.abortTransfer(fileId);
    await this.context.device.files.remove(this.getDirectory(fileId));
  }

  /** Moves a file that has the content of `file` into its directory, and marks it ready. */
  async adoptFile(file: StoredFile, sourcePath: string): Promise<void> {
    const directory = this.getDirectory(file.id);
    const path = `${directory}/content.${getFileFormat(file)}`;
    await this.context.device.files.move(sourcePath, path);
    this.setDownload(file.id, { status: 'ready', path, directory, dictionaryPath: null });
    this.dictionaryScheduler.resumeTransfers();
  }

  private async recordRequest(fileId: string): Promise<Download> {
    try {
      await this.context.device.files.writeText(`${this.getDirectory(fileId)}/${PARTIAL_NAME}`, '');
    } catch (error) {
      const failure = getTransferFailure(error) ?? 'file_unreadable';
      return { status: 'failed', receivedBytes: 0, failure };
    }
    return { status: 'waiting', receivedBytes: 0 };
  }

  private async readDownload(fileId: string): Promise<Download> {
    const directory = this.getDirectory(fileId);
    const entries = await this.context.device.files.list(directory);
    const content = entries.find(({ name }) => CONTENT_NAME_PATTERN.test(name));
    if (!content) {
      const partial = entries.find(({ name }) => name === PARTIAL_NAME);
      return { status: 'waiting', receivedBytes: partial?.sizeBytes ?? 0 };
    }
    const hasDictionary = entries.some(({ name }) => name === DICTIONARY_NAME);
    const dictionaryPath = hasDictionary ? `${directory}/${DICTIONARY_NAME}` : null;
    return { status: 'ready', path: `${directory}/${content.name}`, directory, dictionaryPath };
  }

  private async runDownload(fileId: string, signal: AbortSignal): Promise<void> {
    const file = this.findRow(fileId);
    const download = this.getDownload(fileId);
    if (!file || download.status !== 'waiting') return;
    let { receivedBytes } = download;
    this.setDownload(fileId, { status: 'downloading', receivedBytes });
    try {
      const path = await downloadFile(this.context, {
        file,
        directory: this.getDirectory(fileId),
        chunkSizer: this.chunkSizer,
        signal,
        onProgress: (byteCount) => {
          if (signal.aborted) return;
          receivedBytes = byteCount;
          const status = receivedBytes < file.size_bytes ? 'downloading' : 'verifying';
          this.scheduler.resetBackoff();
          this.setDownload(fileId, { status, receivedBytes });
        },
      });
      if (!signal.aborted) await this.adoptFile(file, path);
    } catch (error) {
      if (signal.aborted) return;
      const failure = getTransferFailure(error);
      if (failure === 'checksum_mismatch') receivedBytes = 0;
      this.setDownload(
        fileId,
        failure
          ? { status: 'failed', receivedBytes, failure }
          : { status: 'waiting', receivedBytes },
      );
      if (!failure) throw error;
    }
  }

  private needsDictionary(fileId: string): boolean {
    const download = this.getDownload(fileId);
    return (
      download.status === 'ready' &&
      download.path.endsWith('.epub') &&
      download.dictionaryPath === null &&
      !this.refusedDictionaryIds.has(fileId)
    );
  }

  private async runDictionaryDownload(fileId: string, signal: AbortSignal): Promise<void> {
    const download = this.getDownload(fileId);
    if (download.status !== 'ready') return;
    try {
      const { directory } = download;
      const dictionaryPath = await downloadDictionary(this.context, { fileId, directory, signal });
      if (!signal.aborted) this.setDownload(fileId, { ...download, dictionaryPath });
    } catch (error) {
      const isRefused = error instanceof ApiError && getTransferFailure(error) !== null;
      if (!isRefused) throw error;
      this.refusedDictionaryIds.add(fileId);
    }
  }

  private findRow(fileId: string): StoredFile | undefined {
    return findFile(this.context.engine.confirmedData.getSnapshot().tables, fileId);
  }

  private getDirectory(fileId: string): string {
    return `${this.context.directory}/${fileId}`;
  }

  private setDownload(fileId: string, download: Download): void {
    const downloads = new Map(this.store.getState().downloads);
    if (download.status === 'absent') downloads.delete(fileId);
    else downloads.set(fileId, download);
    this.store.setState({ downloads });
  }
}
