import { randomBytes, randomUUID } from 'node:crypto';
import { createTransferStore } from '../../src/transfers/transferStore';
import { createMemoryFiles } from './memoryFiles';
import { createTestFamily, waitForAbort } from './testFamily';
import { waitUntil } from './waitUntil';

export const MEGABYTE = 1024 * 1024;

const transferStores = [];

afterEach(async () => {
  for (const store of transferStores.splice(0)) await store.getState().transfers?.stopService();
});

export function generateTrack(sizeBytes = 1000) {
  return Buffer.concat([Buffer.from('ID3'), randomBytes(sizeBytes - 3)]);
}

export const generateEpub = () => Buffer.concat([Buffer.from('PK\x03\x04'), randomBytes(500)]);
export const generateJpeg = () => Buffer.concat([Buffer.from('ffd8ff', 'hex'), randomBytes(500)]);

/** Adds the transfer service and in-memory files to a `TestPhone`. */
export class TransferPhone {
  files;
  private store;

  constructor(readonly phone) {
    this.files = createMemoryFiles({ fetch: phone.device.fetch });
    this.startTransfers();
  }

  get transfers() {
    return this.store.getState().transfers;
  }

  get uploads() {
    return this.transfers.uploadQueue.getUploads();
  }

  async restartApp() {
    await this.transfers.stopService();
    await this.phone.restartApp();
    this.startTransfers();
    await this.transfers.waitUntilLoaded();
  }

  writePickedFile(content, name = 'track.mp3') {
    const path = `picked/${randomUUID()}`;
    this.files.contents.set(path, content);
    return { path, name, sizeBytes: content.length };
  }

  enqueueUpload(kind, ownerId, content, name?) {
    const { memberId } = this.phone.context;
    const file = this.writePickedFile(content, name);
    return this.transfers.enqueueUpload({ kind, ownerId, memberId, file });
  }

  waitForUploads() {
    return waitUntil(() => this.uploads.length === 0);
  }

  async uploadFile(kind, ownerId, content) {
    const fileId = await this.enqueueUpload(kind, ownerId, content);
    await this.waitForUploads();
    return fileId;
  }

  async waitForDownload(fileId, status) {
    await waitUntil(() => this.transfers.getDownload(fileId).status === status);
    return this.transfers.getDownload(fileId);
  }

  async downloadFile(fileId, expectedStatus = 'ready') {
    await this.phone.sync();
    await this.transfers.startDownload(fileId);
    return this.waitForDownload(fileId, expectedStatus);
  }

  /** Records the offset of each chunk, and never answers one at or after `stallOffset`. */
  recordChunkOffsets(stallOffset = Infinity) {
    const offsets = [];
    this.phone.interceptRequests(({ request }) => {
      const offsetText =
        new URL(request.url).searchParams.get('offset') ??
        request.headers.get('Range')?.match(/\d+/)[0];
      if (offsetText === undefined) return undefined;
      offsets.push(Number(offsetText));
      return Number(offsetText) >= stallOffset ? waitForAbort(request) : undefined;
    });
    return offsets;
  }

  private startTransfers() {
    const { services, engineStore } = this.phone;
    const device = { ...services.device, files: this.files };
    this.store = createTransferStore({ ...services, device }, engineStore);
    transferStores.push(this.store);
  }
}

/** The owner (`mei`), and a member (`tom`) who has added one book. */
export async function createTransferFamily() {
  const { owner, member, bookId } = await createTestFamily();
  return { mei: new TransferPhone(owner), tom: new TransferPhone(member), bookId };
}
