export interface ByteRange {
  offset: number;
  length: number;
}

export interface FileEntry {
  /** The last segment of the path. */
  name: string;
  isDirectory: boolean;
  /** 0 for a directory. */
  sizeBytes: number;
}

/** A transfer has no timeout of its own: abort `signal` to end it. */
export interface TransferRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH';
  url: string;
  headers: Record<string, string>;
  /** The file that is sent or written. */
  path: string;
  signal: AbortSignal;
}

export interface UploadRequest extends TransferRequest {
  /** The bytes of `path` that are sent as the `application/octet-stream` body. */
  range: ByteRange;
}

export interface UploadResponse {
  status: number;
  /** The `Retry-After` header. */
  retryAfter: string | null;
  bodyText: string;
}

export interface DownloadRequest extends TransferRequest {
  jsonBody?: object;
}

export interface DownloadResponse {
  status: number;
  /** Header names are lower case. */
  headers: Record<string, string>;
}

export class DiskFullError extends Error {
  override name = 'DiskFullError';

  constructor(path: string) {
    super(`No space is left on the device for path ${path}`);
  }
}

/**
 * App-private files, excluded from backups. A path is relative, such as `downloads/book.epub`, and
 * is never built from untrusted text. A method that writes creates the parent directories, replaces
 * an existing file, and rejects with `DiskFullError` if the disk is full.
 */
export interface FileStore {
  /** The size in bytes, or null if the file does not exist. */
  getSize(path: string): Promise<number | null>;
  /** The direct children, in no particular order. A missing directory has none. */
  list(directory: string): Promise<FileEntry[]>;
  /** Removes a file, or a directory with its content. A missing path is not an error. */
  remove(path: string): Promise<void>;
  /** Moves a file. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  /** A range that passes the end of the file is truncated. */
  readBase64(path: string, range: ByteRange): Promise<string>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  writeBase64(path: string, base64: string): Promise<void>;
  /** Appends the content of `sourcePath`, which stays. A missing destination is created. */
  appendFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Lower-case hexadecimal. */
  calculateSha256(path: string): Promise<string>;
  getFreeBytes(): Promise<number>;
  /** A URI of an existing file, for `Image`. It is invalid after a restart, so never store it. */
  getUri(path: string): Promise<string>;
  /** Resolves for any HTTP status. Rejects on a network error, or once `signal` is aborted. */
  uploadRange(request: UploadRequest): Promise<UploadResponse>;
  /**
   * Writes the response body to `path` for any HTTP status, an error body too. Rejects on a network
   * error, or once `signal` is aborted; the content of `path` is then undefined.
   */
  downloadToFile(request: DownloadRequest): Promise<DownloadResponse>;
}
