import { z } from 'zod';

import type { KeyValueStorage } from '../../device/types';
import { createMemberStorage, createScopedStorage } from '../../sync/scopedStorage';

const unmatchedIsbnSchema = z.object({
  isbn: z.string(),
  /** `not_looked_up`: the catalog did not answer. */
  reason: z.enum(['not_found', 'not_looked_up']),
  scannedAt: z.string(),
});

/** A scanned ISBN that has not become a book yet. */
export type UnmatchedIsbn = z.infer<typeof unmatchedIsbnSchema>;

/** One member's unmatched ISBNs. Each has its own key, so concurrent scans cannot lose one. */
export class UnmatchedIsbnStore {
  private readonly storage: KeyValueStorage;

  constructor(deviceStorage: KeyValueStorage, serverUrl: string, memberId: string) {
    const memberStorage = createMemberStorage(deviceStorage, serverUrl, memberId);
    this.storage = createScopedStorage(memberStorage, 'unmatched-isbns');
  }

  /** Resolves with the latest scan first. Unreadable entries are skipped. */
  async loadEntries(): Promise<UnmatchedIsbn[]> {
    const isbns = await this.storage.getAllKeys();
    const results = await Promise.allSettled(isbns.map((isbn) => this.loadEntry(isbn)));
    return results
      .flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []))
      .sort((first, second) => Date.parse(second.scannedAt) - Date.parse(first.scannedAt));
  }

  saveEntry(entry: UnmatchedIsbn): Promise<void> {
    return this.storage.setItem(entry.isbn, JSON.stringify(entry));
  }

  removeEntry(isbn: string): Promise<void> {
    return this.storage.removeItems([isbn]);
  }

  private async loadEntry(isbn: string): Promise<UnmatchedIsbn> {
    const text = await this.storage.getItem(isbn);
    return unmatchedIsbnSchema.parse(JSON.parse(text ?? ''));
  }
}
