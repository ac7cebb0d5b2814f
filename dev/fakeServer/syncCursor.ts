import { z } from 'zod';

const sortKeySchema = z.object({ tableIndex: z.int(), revision: z.int(), id: z.string() });

const cursorSchema = z.object({
  syncEpoch: z.string(),
  /** 0 in a full sync. */
  sinceRevision: z.int(),
  /** Present between the pages of one sync. */
  continuation: z.object({ untilRevision: z.int(), lastKey: sortKeySchema }).optional(),
});

export type SortKey = z.infer<typeof sortKeySchema>;
export type SyncCursor = z.infer<typeof cursorSchema>;

export function compareSortKeys(left: SortKey, right: SortKey): number {
  return (
    left.tableIndex - right.tableIndex ||
    left.revision - right.revision ||
    left.id.localeCompare(right.id)
  );
}

export function encodeCursor(cursor: SyncCursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

/** Returns undefined if `text` is unreadable. */
export function decodeCursor(text: string): SyncCursor | undefined {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    return undefined;
  }
}
