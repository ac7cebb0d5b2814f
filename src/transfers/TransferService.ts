import type { QueryClient } from '@tanstack/react-query';
import { createEmitter } from '../device/createEmitter';
import type { Device, Unsubscribe } from '../device/types';
import { collectImageIds, findFile } from '../domain/bookFiles';
import type { Tables } from '../domain/tables';
import { createMemberStorage, createScopedStorage } from '../sync/scopedStorage';
import type { SyncEngine, SyncStatus } from '../sync/SyncEngine';
import { DownloadQueue } from './DownloadQueue';
import { ImageCache } from './ImageCache';
import type { TransferScheduler } from './TransferScheduler';
import type { Download, ImageKind, ImageSize, Upload, UploadInput } from './types';
import { UploadQueue } from './UploadQueue';
import { findImageId, hasOwner } from './uploadRules';

export interface TransferServiceOptions {
  engine: SyncEngine;
  serverUrl: string;
  device: Device;
  queryClient: QueryClient;
}

/** Moves one signed-in member's files and images between the device and the server. Starts once. */
export class TransferService {
  readonly uploadQueue: UploadQueue;
  readonly downloadQueue: DownloadQueue;
  readonly imageCache: ImageCache;

  private readonly options: TransferServiceOptions;
  private readonly imageChanges = createEmitter<void>();
  /** Everything in it can be fetched again. */
  private readonly cacheDirectory: string;
  private subscriptions: Unsubscribe[] = [];
  private loading: Promise<void> = Promise.resolve();
  private followedTables: Tables | undefined;

  constructor(options: TransferServiceOptions) {
    const { engine, serverUrl, device } = options;
    const storage = createMemberStorage(device.storage, serverUrl, engine.memberId);
    const directory = `members/${engine.memberId}`;
    this.options = options;
    this.cacheDirectory = `${directory}/cache`;
    this.imageCache = new ImageCache({
      engine,
      device,
      directory: `${this.cacheDirectory}/images`,
    });
    this.downloadQueue = new DownloadQueue({
      engine,
      device,
      directory: `${this.cacheDirectory}/downloads`,
    });
    this.uploadQueue = new UploadQueue({
      engine,
      device,
      directory: `${directory}/uploads`,
      storage: createScopedStorage(storage, 'uploads'),
      adoptFile: (upload, path) => this.adoptFile(upload, path),
    });
  }

  /** Nothing is read from the device before `prerequisite` resolves. */
  startService(prerequisite: Promise<void>): void {
    this.loading = prerequisite.then(async () => {
      await Promise.all([
        this.uploadQueue.loadUploads().catch(console.warn),
        this.downloadQueue.loadDownloads().catch(console.warn),
        this.imageCache.loadImages().catch(console.warn),
      ]);
      this.subscribeToChanges();
      this.followTables();
    });
  }

  /** Resolves once the stored uploads, downloads and images are known. */
  waitUntilLoaded(): Promise<void> {
    return this.loading;
  }

  async stopService(): Promise<void> {
    await this.loading;
    for (const unsubscribe of this.subscriptions) unsubscribe();
    await Promise.all(this.listSchedulers().map((scheduler) => scheduler.stopTransfers()));
  }

  /** Removes the downloads and the images. Uploads stay, as queued writes do. */
  clearCache(): Promise<void> {
    return this.options.device.files.remove(this.cacheDirectory);
  }

  /**
   * Moves `input.file` into the queue and resolves with the id of the future file. If it rejects,
   * the file is still the caller's. An EPUB, cover or avatar replaces its unfinished predecessor.
   */
  async enqueueUpload(input: UploadInput): Promise<string> {
    await this.loading;
    return this.uploadQueue.enqueueUpload(input);
  }

  /** Stops an upload, or discards a failed one, and deletes its file. */
  cancelUpload(uploadId: string): Promise<void> {
    return this.uploadQueue.cancelUpload(uploadId);
  }

  retryUpload(uploadId: string): Promise<void> {
    return this.uploadQueue.retryUpload(uploadId);
  }

  getDownload(fileId: string): Download {
    return this.downloadQueue.getDownload(fileId);
  }

  /** Requests an EPUB or a track, or retries a failed one. Never rejects; see `getDownload`. */
  async startDownload(fileId: string): Promise<void> {
    await this.loading;
    const isUploading = this.uploadQueue.getUploads().some(({ id }) => id === fileId);
    if (!isUploading) await this.downloadQueue.startDownload(fileId);
  }

  /** Cancels a download, or removes a finished one from the device. */
  removeDownload(fileId: string): Promise<void> {
    return this.downloadQueue.removeDownload(fileId);
  }

  /** The id of a book's cover or a member's avatar. One that is still uploading comes first. */
  findImageId(kind: ImageKind, ownerId: string): string | null {
    const pending = this.uploadQueue
      .getUploads()
      .find((upload) => upload.kind === kind && upload.ownerId === ownerId && !upload.failure);
    return pending?.id ?? findImageId(this.options.engine.getSnapshot().tables, kind, ownerId);
  }

  /** The `FileStore` path of an image, or undefined while no size of it is on the device. */
  findImagePath(imageId: string, size: ImageSize = 'thumbnail'): string | undefined {
    const isUploading = this.uploadQueue.getUploads().some(({ id }) => id === imageId);
    const uploadPath = isUploading ? this.uploadQueue.getPath(imageId) : undefined;
    return this.imageCache.findPath(imageId, size) ?? uploadPath;
  }

  /** Calls `listener` when `findImageId` or `findImagePath` may have a new result. */
  subscribeToImages(listener: () => void): Unsubscribe {
    return this.imageChanges.subscribe(listener);
  }

  private subscribeToChanges(): void {
    const { engine, device, queryClient } = this.options;
    this.subscriptions = [
      queryClient.getQueryCache().subscribe(({ type }) => {
        const hasChanged = engine.confirmedData.getSnapshot().tables !== this.followedTables;
        if (type === 'updated' && hasChanged) this.followTables();
      }),
      engine.queue.store.subscribe(() => {
        this.imageChanges.emit();
        this.uploadQueue.scheduler.startTransfers();
      }),
      engine.statusStore.subscribe((status, previous) => this.followStatus(status, previous)),
      device.lifecycle.subscribe((isForeground) => {
        if (isForeground) this.resumeTransfers();
      }),
      this.uploadQueue.store.subscribe(() => this.imageChanges.emit()),
      this.imageCache.changes.subscribe(() => this.imageChanges.emit()),
    ];
  }

  private followTables(): void {
    this.followedTables = this.options.engine.confirmedData.getSnapshot().tables;
    this.imageCache.setImageIds(collectImageIds(this.followedTables));
    this.imageChanges.emit();
    for (const scheduler of this.listSchedulers()) scheduler.startTransfers();
  }

  private followStatus(status: SyncStatus, previous: SyncStatus): void {
    const hasReconnected = status.isConnected && !previous.isConnected;
    const hasRecovered = status.problem === null && previous.problem !== null;
    if (hasReconnected || hasRecovered) this.resumeTransfers();
    if (previous.isSyncing && !status.isSyncing && status.problem === null) {
      this.removeOrphans().catch(console.warn);
    }
  }

  private resumeTransfers(): void {
    for (const scheduler of this.listSchedulers()) scheduler.resumeTransfers();
  }

  /** Removes what belongs to deleted rows. Only a complete pull proves that a row is gone. */
  private async removeOrphans(): Promise<void> {
    const { engine } = this.options;
    const { tables, isHistoryLoaded } = engine.confirmedData.getSnapshot();
    if (!isHistoryLoaded) return;
    // An unreadable queued write may be the one that creates an upload's book.
    const uploads =
      engine.queue.store.getState().unreadableCount > 0 ? [] : this.uploadQueue.getUploads();
    await Promise.all([
      ...uploads
        .filter((upload) => !hasOwner(engine.getSnapshot().tables, upload))
        .map(({ id }) => this.cancelUpload(id)),
      ...this.downloadQueue
        .listFileIds()
        .filter((fileId) => !findFile(tables, fileId))
        .map((fileId) => this.removeDownload(fileId)),
      this.imageCache.removeUnusedImages(),
    ]);
  }

  private adoptFile({ id }: Upload, path: string): Promise<void> {
    const file = findFile(this.options.engine.confirmedData.getSnapshot().tables, id);
    return file ? this.downloadQueue.adoptFile(file, path) : this.imageCache.adoptImage(id, path);
  }

  private listSchedulers(): TransferScheduler[] {
    const { uploadQueue, downloadQueue, imageCache } = this;
    return [
      uploadQueue.scheduler,
      downloadQueue.scheduler,
      downloadQueue.dictionaryScheduler,
      imageCache.scheduler,
    ];
  }
}
