import { useState } from 'react';

import { addBook } from '../../sync/actions/bookActions';
import { useWriteContext } from '../../sync/hooks';
import { addScannedBook, type ScanOutcome } from './addScannedBook';
import { createPaperBookFields, type BookDetails } from './bookDrafts';
import { useUndoAddBook } from './useUndoAddBook';
import { useUnmatchedIsbns } from './useUnmatchedIsbns';

export type ScanState =
  | ScanOutcome
  | { status: 'looking_up' | 'save_failed' }
  | { status: 'updating' | 'undone'; details: BookDetails };

export interface Scan {
  id: string;
  isbn: string;
  state: ScanState;
}

export interface ScanSession {
  /** The latest scan first. */
  scans: Scan[];
  addedCount: number;
  unmatchedCount: number;
  canUndo: boolean;
  addIsbn(isbn: string): Promise<void>;
  /** Adds the book of a skipped or undone scan. */
  addCopy(scan: Scan, details: BookDetails): Promise<void>;
  undoScan(scan: Scan): Promise<void>;
}

/** The state of "Keep scanning". The books and the unmatched ISBNs outlive it. */
export function useScanSession(): ScanSession {
  const context = useWriteContext();
  const unmatched = useUnmatchedIsbns();
  const undoAddBook = useUndoAddBook();
  const [scans, setScans] = useState<Scan[]>([]);

  function setScanState(id: string, state: ScanState): void {
    setScans((previous) => previous.map((scan) => (scan.id === id ? { ...scan, state } : scan)));
  }

  async function addIsbn(isbn: string): Promise<void> {
    if (scans.some((scan) => scan.isbn === isbn && scan.state.status === 'looking_up')) return;
    const id = context.device.createUuid();
    const scannedAt = context.device.clock.getNow().toISOString();
    // An earlier row for the same ISBN is replaced, unless it holds an Undo.
    setScans((previous) => [
      { id, isbn, state: { status: 'looking_up' } },
      ...previous.filter((scan) => scan.isbn !== isbn || scan.state.status === 'added'),
    ]);
    try {
      const outcome = await unmatched.updateStore((store) =>
        addScannedBook(context, store, { isbn, scannedAt }),
      );
      setScanState(id, outcome);
    } catch {
      setScanState(id, { status: 'save_failed' });
    }
  }

  async function addCopy({ id }: Scan, details: BookDetails): Promise<void> {
    setScanState(id, { status: 'updating', details });
    try {
      const bookId = await addBook(context, createPaperBookFields(details));
      setScanState(id, { status: 'added', details, bookId });
    } catch {
      setScanState(id, { status: 'save_failed' });
    }
  }

  async function undoScan({ id, state }: Scan): Promise<void> {
    if (state.status !== 'added' || !undoAddBook) return;
    setScanState(id, { status: 'updating', details: state.details });
    const isUndone = await undoAddBook(state.bookId);
    setScanState(id, isUndone ? { status: 'undone', details: state.details } : state);
  }

  return {
    scans,
    addedCount: scans.filter((scan) => scan.state.status === 'added').length,
    unmatchedCount: unmatched.entries.length,
    canUndo: undoAddBook !== null,
    addIsbn,
    addCopy,
    undoScan,
  };
}
