import type { ReaderEventOf, ReaderLocation, RelocationCause } from '../../epub/readerProtocol';
import { savePosition } from '../../sync/actions/positionActions';
import type { WriteContext } from '../../sync/actions/writeContext';

export const SAVE_DELAY_MS = 1000;

export function isReadingMove(cause: RelocationCause): boolean {
  return cause === 'pageTurn' || cause === 'scroll';
}

export interface PositionSaverOptions {
  context: WriteContext;
  bookId: string;
  fileId: string;
  /** The book opened at an excerpt or a word, so jumps are not saved until the member reads on. */
  isPreview: boolean;
  onError(): void;
}

/** Saves the moves of one member in one file, whoever and whatever is on screen by then. */
export class PositionSaver {
  private readonly options: PositionSaverOptions;
  private readonly savedCfis = new Set<string>();
  private isPreview: boolean;
  private unsavedLocation: ReaderLocation | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(options: PositionSaverOptions) {
    this.options = options;
    this.isPreview = options.isPreview;
  }

  handleRelocation({ cause, location }: ReaderEventOf<'relocated'>): void {
    if (isReadingMove(cause)) this.isPreview = false;
    if (this.isPreview || cause === 'open' || cause === 'relayout') return;
    this.unsavedLocation = location;
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.flush(), SAVE_DELAY_MS);
  }

  hasSaved(cfi: string): boolean {
    return this.savedCfis.has(cfi);
  }

  /** Saves the latest move now. Never rejects; a failure goes to `onError`. */
  async flush(): Promise<void> {
    clearTimeout(this.timer);
    if (!this.unsavedLocation) return;
    const { context, bookId, fileId, onError } = this.options;
    const { cfi, percentage } = this.unsavedLocation;
    this.unsavedLocation = null;
    this.savedCfis.add(cfi);
    await savePosition(context, bookId, {
      progress_pct: Math.floor(percentage),
      epub: { file_id: fileId, cfi, pct: percentage },
    }).catch(onError);
  }
}
