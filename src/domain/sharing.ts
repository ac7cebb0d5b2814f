import { z } from 'zod';
import type { Member, Schemas } from '../api/types';
import { getItemKind, sortItemsLatestFirst, type BookItem } from './bookItems';
import { canActFor } from './members';
import { MAX_REVIEW_LENGTH, ratingSchema } from './reviewForms';
import { TABLE_BY_SHARE_KIND } from './reviewMutations';
import type { Tables } from './tables';
import { createTextSchema, displayNameSchema, titleSchema } from './validation';

export type PublicShare = Schemas['PublicShare'];

/** Identifies one share on one server. */
export interface PublicLink {
  serverUrl: string;
  shareId: string;
}

/** `publishing` and `revoking` last until the server confirms. A `revoking` link still works. */
export type ShareState =
  { status: 'private' } | { status: 'publishing' | 'public' | 'revoking'; shareId: string };

export const shareIdSchema = z.string().regex(/^[0-9a-f]{64}$/, 'invalid');

/** A link can name any server, so its reply is checked against the API's limits. */
export const publicShareSchema: z.ZodType<PublicShare> = z.object({
  share_id: shareIdSchema,
  kind: z.enum(['review', 'excerpt']),
  book_title: titleSchema,
  text: createTextSchema(MAX_REVIEW_LENGTH),
  rating: ratingSchema.nullable(),
  author_name: displayNameSchema,
  created_at: z.iso.datetime({ offset: true }),
});

/** Whether `member` may make an item of `author` public. A child's needs a guardian. */
export function canPublish(member: Member, author: Member): boolean {
  return !member.is_child && canActFor(member, author);
}

/** Two version 4 UUIDs give 64 hex characters with 244 random bits. */
export function createShareId(createUuid: () => string): string {
  return `${createUuid()}${createUuid()}`.replace(/-/g, '').toLowerCase();
}

export function getPublicUrl({ serverUrl, shareId }: PublicLink): string {
  return `${serverUrl}/public/${shareId}`;
}

function findShareId(tables: Tables, item: BookItem): string | null {
  return tables[TABLE_BY_SHARE_KIND[getItemKind(item)]].get(item.id)?.share_id ?? null;
}

/** `tables` has the queued writes applied, and `confirmedTables` does not. */
export function getShareState(tables: Tables, confirmedTables: Tables, item: BookItem): ShareState {
  const shareId = findShareId(tables, item);
  const confirmedShareId = findShareId(confirmedTables, item);
  if (shareId !== null) {
    return { status: shareId === confirmedShareId ? 'public' : 'publishing', shareId };
  }
  return confirmedShareId === null
    ? { status: 'private' }
    : { status: 'revoking', shareId: confirmedShareId };
}

/** Returns the member's items that are not private, including one whose deletion is queued. */
export function listPublicItems(
  tables: Tables,
  confirmedTables: Tables,
  memberId: string,
): BookItem[] {
  const itemsById = new Map<string, BookItem>([
    ...confirmedTables.reviews,
    ...confirmedTables.excerpts,
    ...tables.reviews,
    ...tables.excerpts,
  ]);
  return sortItemsLatestFirst(
    [...itemsById.values()].filter(
      (item) =>
        item.member_id === memberId &&
        getShareState(tables, confirmedTables, item).status !== 'private',
    ),
  );
}

/** Returns the host and port of a normalized `serverUrl`. */
export function getServerHost(serverUrl: string): string {
  return serverUrl.replace(/^https?:\/\//, '').replace(/\/.*$/, '');
}
