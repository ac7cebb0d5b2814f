export interface SharedFile {
  /** A `FileStore` path. The recipient sees its last segment as the file name. */
  path: string;
  mimeType: string;
}

/** The system share sheet. Dismissing it is not an error. */
export interface Sharing {
  /** Shares plain text, which may be or contain a URL. */
  shareText(text: string): Promise<void>;
  /** Android may read the file after this resolves, so do not remove it at once. */
  shareFile(file: SharedFile): Promise<void>;
}
