import type { ErrorCode, Schemas } from '../api/types';
import type { Device } from '../device/types';
import type { SyncEngine } from '../sync/SyncEngine';

export type ImageKind = 'cover' | 'avatar';
export type ImageSize = 'thumbnail' | 'full';
export type UploadKind = 'epub' | Schemas['TrackKind'] | ImageKind;

/** Why a transfer stopped: the server's refusal, or a fault of the device's storage. */
export type TransferFailure = ErrorCode | 'disk_full' | 'file_unreadable';

export interface UploadInput {
  kind: UploadKind;
  /** The member's id for an avatar, and the book's id for every other kind. */
  ownerId: string;
  /** The member who adds the file. */
  memberId: string;
  /** A `FileStore` path and the original file name. A `PickedFile` fits. */
  file: { path: string; name: string };
  /** A track's title. Defaults to its title tag, then to its file name. */
  title?: string;
}

export interface Upload extends Omit<UploadInput, 'file'> {
  /** Becomes the id of the EPUB, track or image. */
  id: string;
  fileName: string;
  createdAt: string;
  sizeBytes: number;
  sentBytes: number;
  /** Null until it is calculated, and for an image. */
  sha256: string | null;
  /** `waiting`: for a connection, for its book to sync, for a retry or for other uploads. */
  status: 'waiting' | 'uploading' | 'failed';
  /** Null unless `status` is `failed`. */
  failure: TransferFailure | null;
}

export interface ReadyDownload {
  status: 'ready';
  /** The verified file. It ends in `.epub`, `.mp3` or `.m4a`. */
  path: string;
  /** Holds this file only, and is removed with it. The reader may cache its index here. */
  directory: string;
  /** An EPUB's offline dictionary. Null until that has been downloaded too. */
  dictionaryPath: string | null;
}

export type Download =
  | { status: 'absent' }
  | { status: 'waiting' | 'downloading' | 'verifying'; receivedBytes: number }
  | ReadyDownload
  | { status: 'failed'; receivedBytes: number; failure: TransferFailure };

export interface TransferContext {
  engine: SyncEngine;
  device: Pick<Device, 'files' | 'clock' | 'createUuid'>;
  /** The `FileStore` directory that one part of the service owns. */
  directory: string;
}
