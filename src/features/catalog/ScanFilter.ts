import { parseIsbn } from '../../domain/isbn';

/** A code that was not reported for this long has left the camera's view. */
export const REPEAT_TIMEOUT_MS = 2500;

/** Reduces the scanner's reports, one per frame, to one ISBN per presented book. */
export class ScanFilter {
  private readonly lastSeenMsByIsbn = new Map<string, number>();
  private latestIsbn: string | null = null;

  /** Returns the ISBN in `code`, or null for a repeat or a code that is not a book's. */
  acceptCode(code: string, nowMs: number): string | null {
    const isbn = parseIsbn(code);
    if (isbn === null) return null;
    const lastSeenMs = this.lastSeenMsByIsbn.get(isbn) ?? -Infinity;
    this.lastSeenMsByIsbn.set(isbn, nowMs);
    this.latestIsbn = isbn;
    return nowMs - lastSeenMs < REPEAT_TIMEOUT_MS ? null : isbn;
  }

  /** Call when the camera restarts: the latest book may have stayed in front of it. */
  restartTimeout(nowMs: number): void {
    if (this.latestIsbn !== null) this.lastSeenMsByIsbn.set(this.latestIsbn, nowMs);
  }
}
