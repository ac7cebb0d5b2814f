import { z } from 'zod';
import { createStore } from 'zustand';
import { UnreachableError } from '../api/errors';
import type { KeyValueStorage } from '../device/types';
import { MAX_FILE_NAME_LENGTH } from '../domain/bookFiles';
import { ChunkSizer } from './ChunkSizer';
import { getTransferFailure } from './failures';
import { sendFileChunk, sendImage, type UploadSource } from './requests';
import { TransferScheduler } from './TransferScheduler';
import type { TransferContext, Upload, UploadInput } from './types';
import { canStartUpload, isAttached, isImageUpload, isReplacedBy } from './uploadRules';

const CONCURRENCY = 3;

const storedUploadSchema = z.object({
  id: z.string(),
  ownerId: z.string(),
  fileName: z.string(),
  createdAt: z.string(),
  sizeBytes: z.number(),
  sentBytes: z.number(),
});

/** Throws if `text` is corrupt. */
function parseUpload(text: string | null): Upload {
  const upload = JSON.parse(text ?? '') as Upload;
  storedUploadSchema.parse(upload);
  return upload;
}

export interface UploadQueueOptions extends TransferContext {
  storage: KeyValueStorage;
  /** Moves the file of an upload whose row has synced out of `path`. */
  adoptFile(upload: Upload, path: string): Promise<void>;
}

/** The persisted uploads of one member, oldest first. */
export class UploadQueue {
  readonly store = createStore<{ uploads: readonly Upload[] }>(() => ({ uploads: [] }));
  readonly scheduler: TransferScheduler;
  private readonly options: UploadQueueOptions;
  private readonly chunkSizer: ChunkSizer;

  constructor(options: UploadQueueOptions) {
    const { engine, device } = options;
    this.options = options;
    this.chunkSizer = new ChunkSizer(device.clock);
    this.scheduler = new TransferScheduler({
      engine,
      concurrency: CONCURRENCY,
      listPendingIds: () =>
        this.getUploads()
          .filter((upload) => canStartUpload(engine, upload))
          .map(({ id }) => id),
      runTransfer: (id, signal) => this.runUpload(id, signal),
    });
  }

  getUploads(): readonly Upload[] {
    return this.store.getState().uploads;
  }

  getPath(uploadId: string): string {
    return `${this.options.directory}/${uploadId}`;
  }

  /** An unreadable record stays in storage with its file. */
  async loadUploads(): Promise<void> {
    const { storage } = this.options;
    const results = await Promise.allSettled(
      (await storage.getAllKeys()).map((key) => storage.getItem(key).then(parseUpload)),
    );
    const uploads = results
      .flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []))
      .sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt));
    this.store.setState({ uploads });
  }

  async enqueueUpload({ file, ...input }: UploadInput): Promise<string> {
    const { device, storage } = this.options;
    const sizeBytes = await device.files.getSize(file.path);
    if (sizeBytes === null) throw new Error(`no file exists at path ${file.path}`);
    const upload: Upload = {
      ...input,
      id: device.createUuid(),
      fileName: [...file.name].slice(-MAX_FILE_NAME_LENGTH).join(''),
      createdAt: device.clock.getNow().toISOString(),
      sizeBytes,
      sentBytes: 0,
      sha256: null,
      status: 'waiting',
      failure: null,
    };
    // The record comes first, so that a kill cannot leave the file where nothing refers to it.
    await this.storeUpload(upload);
    try {
      await device.files.move(file.path, this.getPath(upload.id));
    } catch (error) {
      await storage.removeItems([upload.id]);
      throw error;
    }
    for (const earlier of this.getUploads()) {
      if (isReplacedBy(earlier, upload)) await this.cancelUpload(earlier.id);
    }
    this.store.setState({ uploads: [...this.getUploads(), upload] });
    this.scheduler.resumeTransfers();
    return upload.id;
  }

  async retryUpload(id: string): Promise<void> {
    await this.updateUpload(id, { status: 'waiting', failure: null, sha256: null });
    this.scheduler.resumeTransfers();
  }

  async cancelUpload(id: string): Promise<void> {
    const upload = this.findUpload(id);
    if (!upload) return;
    this.unlistUpload(id);
    await this.scheduler.abortTransfer(id);
    await this.deleteUpload(id);
    if (upload.sha256 === null) return;
    // If this request fails, the server expires the upload by itself.
    this.options.engine.api
      .sendCommand((client) =>
        client.DELETE('/uploads/{upload_id}', { params: { path: { upload_id: id } } }),
      )
      .catch(() => undefined);
  }

  private async runUpload(id: string, signal: AbortSignal): Promise<void> {
    const upload = this.findUpload(id);
    if (!upload) return;
    const path = this.getPath(id);
    try {
      await this.updateUpload(id, { status: 'uploading' });
      if (!isAttached(this.options.engine, upload)) await this.sendUpload({ upload, path, signal });
      if (!signal.aborted) await this.completeUpload(upload, path);
    } catch (error) {
      if (signal.aborted) return;
      const failure = getTransferFailure(error);
      await this.updateUpload(id, { status: failure ? 'failed' : 'waiting', failure });
      if (!failure) throw error;
    }
  }

  private async sendUpload(source: UploadSource): Promise<void> {
    const { engine, device } = this.options;
    if ((await device.files.getSize(source.path)) === null) {
      throw new Error(`no file exists at path ${source.path}`);
    }
    await (isImageUpload(source.upload)
      ? sendImage(this.options, source)
      : this.sendChunks(source));
    if (!source.signal.aborted) await engine.syncNow();
  }

  private async sendChunks(source: UploadSource): Promise<void> {
    const { id, sizeBytes } = source.upload;
    const sha256 =
      source.upload.sha256 ?? (await this.options.device.files.calculateSha256(source.path));
    const hashedSource = { ...source, upload: { ...source.upload, sha256 } };
    await this.updateUpload(id, { sha256 });

    let { sentBytes } = source.upload;
    let isComplete = false;
    while (!isComplete) {
      // After the last byte, repeating it asks for the result without an empty body.
      const offset = Math.max(0, Math.min(sentBytes, sizeBytes - 1));
      const progress = await this.chunkSizer.sendChunk(sizeBytes - offset, (length) =>
        sendFileChunk(this.options, hashedSource, { offset, length }),
      );
      isComplete = progress.is_complete;
      if (!isComplete && progress.received_bytes === sentBytes) {
        throw new UnreachableError('unexpected_reply');
      }
      sentBytes = progress.received_bytes;
      this.scheduler.resetBackoff();
      await this.updateUpload(id, { sentBytes });
    }
  }

  /** An upload stays listed until its row has synced, so that the screens never show neither. */
  private async completeUpload(upload: Upload, path: string): Promise<void> {
    const { engine, device, adoptFile } = this.options;
    if (isAttached(engine, upload)) {
      if ((await device.files.getSize(path)) !== null) await adoptFile(upload, path);
    } else if (engine.statusStore.getState().problem !== null) {
      throw new UnreachableError('network');
    }
    this.unlistUpload(upload.id);
    await this.deleteUpload(upload.id);
  }

  private findUpload(id: string): Upload | undefined {
    return this.getUploads().find((upload) => upload.id === id);
  }

  /** Does nothing if the upload was cancelled meanwhile. */
  private async updateUpload(id: string, changes: Partial<Upload>): Promise<void> {
    const previous = this.findUpload(id);
    if (!previous) return;
    const updated = { ...previous, ...changes };
    const uploads = this.getUploads().map((upload) => (upload === previous ? updated : upload));
    this.store.setState({ uploads });
    // The server knows the offset, so a record that is out of date costs one request.
    await this.storeUpload(updated).catch(console.warn);
  }

  private storeUpload(upload: Upload): Promise<void> {
    const status = upload.status === 'uploading' ? 'waiting' : upload.status;
    return this.options.storage.setItem(upload.id, JSON.stringify({ ...upload, status }));
  }

  private unlistUpload(id: string): void {
    this.store.setState({ uploads: this.getUploads().filter((upload) => upload.id !== id) });
  }

  private async deleteUpload(id: string): Promise<void> {
    await this.options.storage.removeItems([id]);
    await this.options.device.files.remove(this.getPath(id));
  }
}
