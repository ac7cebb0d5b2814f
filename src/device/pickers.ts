/** A local copy in the `FileStore`. The caller moves or removes it. */
export interface PickedFile {
  /** `<directory>/<generated name>.<extension of name>`. */
  path: string;
  /** The original file name, with its extension. */
  name: string;
  sizeBytes: number;
}

export interface DocumentPickerOptions {
  /** The `FileStore` directory that receives the copies. */
  directory: string;
  allowsMultiple: boolean;
}

export interface DocumentPicker {
  /**
   * Offers files of every type, because providers disagree on the types of M4B, EPUB and CSV files.
   * Resolves with no files if the user cancels. Rejects with `DiskFullError`.
   */
  pickFiles(options: DocumentPickerOptions): Promise<PickedFile[]>;
}

export const MAX_PHOTO_DIMENSION_PX = 1600;

export interface PhotoPickerOptions {
  source: 'camera' | 'library';
  /** The `FileStore` directory that receives the copy. */
  directory: string;
}

export type PhotoPickerResult =
  | { outcome: 'picked'; file: PickedFile }
  /** `denied`: no camera permission. `unavailable`: no camera. */
  | { outcome: 'cancelled' | 'denied' | 'unavailable' };

export interface PhotoPicker {
  /**
   * Asks for the camera permission if `source` needs it. The copy is scaled down to
   * `MAX_PHOTO_DIMENSION_PX`. It is a JPEG, except that a PNG or GIF from the library keeps its format.
   */
  pickPhoto(options: PhotoPickerOptions): Promise<PhotoPickerResult>;
}

/** The extension comes from `originalName`, because players and share targets depend on it. */
export function createPickedPath(directory: string, uuid: string, originalName: string): string {
  const extension = /\.[a-z0-9]{1,8}$/.exec(originalName.toLowerCase())?.[0] ?? '';
  return `${directory}/${uuid}${extension}`;
}
