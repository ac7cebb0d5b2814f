import { ApiError, UnreachableError } from '../api/errors';
import { createEmitter } from '../device/createEmitter';
import { getTransferFailure } from './failures';
import { fetchToFile } from './requests';
import { TransferScheduler } from './TransferScheduler';
import type { ImageSize, TransferContext } from './types';

const CONCURRENCY = 3;
const IMAGE_TIMEOUT_MS = 60_000;

function getFileName(imageId: string, size: ImageSize): string {
  return `${imageId}.${size}.jpg`;
}

function parseFileName(name: string): { imageId: string; size: string } {
  const [imageId = '', size = ''] = name.split('.');
  return { imageId, size };
}

/** Covers and avatars on the device. An image never changes, so each is fetched once. */
export class ImageCache {
  /** Emits when an image has been stored. */
  readonly changes = createEmitter<void>();
  readonly scheduler: TransferScheduler;
  private readonly context: TransferContext;
  private readonly storedNames = new Set<string>();
  private readonly refusedNames = new Set<string>();
  /** Images that a screen has asked for. They are fetched before the others. */
  private readonly requestedNames = new Set<string>();
  private imageIds: ReadonlySet<string> = new Set();

  constructor(context: TransferContext) {
    this.context = context;
    this.scheduler = new TransferScheduler({
      engine: context.engine,
      concurrency: CONCURRENCY,
      listPendingIds: () => this.listMissingNames(),
      runTransfer: (name, signal) => this.fetchImage(name, signal),
    });
  }

  async loadImages(): Promise<void> {
    const entries = await this.context.device.files.list(this.context.directory);
    for (const { name } of entries) this.storedNames.add(name);
    this.changes.emit();
  }

  /** Falls back to the other size while `size` is not on the device. */
  findPath(imageId: string, size: ImageSize): string | undefined {
    const name = ([size, 'thumbnail', 'full'] as const)
      .map((candidate) => getFileName(imageId, candidate))
      .find((candidate) => this.storedNames.has(candidate));
    return name && this.getPath(name);
  }

  requestImage(imageId: string, size: ImageSize): void {
    const name = getFileName(imageId, size);
    if (this.storedNames.has(name)) return;
    this.requestedNames.add(name);
    this.scheduler.startTransfers();
  }

  /** Sets the images that exist on the server, and fetches the missing thumbnails. */
  setImageIds(imageIds: ReadonlySet<string>): void {
    this.imageIds = imageIds;
    this.scheduler.startTransfers();
  }

  /** Removes every image that `setImageIds` did not name. */
  async removeUnusedImages(): Promise<void> {
    const names = [...this.storedNames].filter(
      (name) => !this.imageIds.has(parseFileName(name).imageId),
    );
    for (const name of names) {
      this.storedNames.delete(name);
      await this.context.device.files.remove(this.getPath(name));
    }
  }

  /** Keeps an uploaded original as the image's full size. */
  adoptImage(imageId: string, sourcePath: string): Promise<void> {
    return this.storeImage(getFileName(imageId, 'full'), sourcePath);
  }

  private listMissingNames(): string[] {
    const thumbnailNames = [...this.imageIds].map((id) => getFileName(id, 'thumbnail'));
    return [...this.requestedNames, ...thumbnailNames].filter(
      (name) =>
        !this.storedNames.has(name) &&
        !this.refusedNames.has(name) &&
        this.imageIds.has(parseFileName(name).imageId),
    );
  }

  private async fetchImage(name: string, signal: AbortSignal): Promise<void> {
    const { imageId, size } = parseFileName(name);
    const route = `/images/${imageId}?size=${size}`;
    const path = this.getPath(`${name}.partial`);
    try {
      const reply = await fetchToFile(this.context, {
        route,
        path,
        signal,
        timeoutMs: IMAGE_TIMEOUT_MS,
      });
      if (!reply.contentType.startsWith('image/')) throw new UnreachableError('unexpected_reply');
      await this.storeImage(name, path);
    } catch (error) {
      await this.context.device.files.remove(path);
      const isRefused = error instanceof ApiError && getTransferFailure(error) !== null;
      if (!isRefused) throw error;
      this.refusedNames.add(name);
    }
  }

  private async storeImage(name: string, sourcePath: string): Promise<void> {
    await this.context.device.files.move(sourcePath, this.getPath(name));
    this.storedNames.add(name);
    this.requestedNames.delete(name);
    this.changes.emit();
  }

  private getPath(name: string): string {
    return `${this.context.directory}/${name}`;
  }
}
