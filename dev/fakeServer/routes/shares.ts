import { Hono, type Context } from 'hono';
import { z } from 'zod';
import { getItemKind, isReview, type BookItem } from '../../../src/domain/bookItems';
import {
  publishShare,
  revokeShare,
  TABLE_BY_SHARE_KIND,
} from '../../../src/domain/reviewMutations';
import { shareIdSchema, type PublicShare } from '../../../src/domain/sharing';
import { authorizeAdult, authorizeMember, getCaller } from '../authorization';
import { RequestError } from '../errors';
import type { FamilyStore } from '../FamilyStore';
import { idSchema, readBody, validateInput } from '../input';
import type { Membership, ServerState } from '../serverState';

/** A share id that has been published or revoked. It is never published again. */
interface UsedShare {
  memberId: string;
  createdAt: string;
}

const publishSchema = z.object({
  member_id: idSchema,
  kind: z.enum(['review', 'excerpt']),
  item_id: z.string(),
});

function readShareId(context: Context): string {
  const path = { share_id: context.req.param('shareId') };
  return validateInput(z.object({ share_id: shareIdSchema }), path).share_id;
}

function findSharedItem({ tables }: FamilyStore, shareId: string): BookItem | undefined {
  const items = [...tables.reviews.values(), ...tables.excerpts.values()];
  return items.find((item) => item.share_id === shareId);
}

function findPublicShare(
  store: FamilyStore,
  shareId: string,
  { memberId, createdAt }: UsedShare,
): PublicShare | undefined {
  const item = findSharedItem(store, shareId);
  if (!item) {
    return undefined;
  }
  return {
    share_id: shareId,
    kind: getItemKind(item),
    book_title: store.getRow('books', item.book_id).title,
    text: item.text,
    rating: isReview(item) ? item.rating : null,
    author_name: store.getRow('members', memberId).display_name,
    created_at: createdAt,
  };
}

/** `GET /public/{share_id}` replies with JSON only. The HTML page is the real server's. */
export function createShareRoutes(state: ServerState): Hono {
  const routes = new Hono();
  const usedSharesById = new Map<string, UsedShare>();

  /** Throws if `shareId` is another member's. */
  function isShareIdUsed(caller: Membership, shareId: string): boolean {
    const usedShare = usedSharesById.get(shareId);
    if (usedShare) {
      authorizeMember(caller, usedShare.memberId);
    }
    return usedShare !== undefined;
  }

  function claimShareId(shareId: string, memberId: string): void {
    usedSharesById.set(shareId, { memberId, createdAt: state.clock.getNow().toISOString() });
  }

  routes.put('/shares/:shareId', async (context) => {
    const caller = getCaller(state, context);
    const shareId = readShareId(context);
    const { member_id, kind, item_id } = await readBody(context, publishSchema);
    authorizeAdult(caller);
    authorizeMember(caller, member_id);
    if (!isShareIdUsed(caller, shareId)) {
      const item = caller.store.getRow(TABLE_BY_SHARE_KIND[kind], item_id);
      authorizeMember(caller, item.member_id);
      claimShareId(shareId, member_id);
      caller.store.write((draft) => publishShare(draft, { shareId, kind, itemId: item.id }));
    }
    return context.body(null, 204);
  });

  routes.delete('/shares/:shareId', (context) => {
    const caller = getCaller(state, context);
    const shareId = readShareId(context);
    const query = validateInput(z.object({ member_id: idSchema }), context.req.query());
    authorizeMember(caller, query.member_id);
    if (!isShareIdUsed(caller, shareId)) {
      claimShareId(shareId, query.member_id);
    }
    const item = findSharedItem(caller.store, shareId);
    if (item) {
      const target = { shareId, kind: getItemKind(item), itemId: item.id };
      caller.store.write((draft) => revokeShare(draft, target));
    }
    return context.body(null, 204);
  });

  routes.get('/public/:shareId', (context) => {
    const shareId = context.req.param('shareId');
    const usedShare = usedSharesById.get(shareId);
    const share =
      usedShare &&
      [...state.families].map((store) => findPublicShare(store, shareId, usedShare)).find(Boolean);
    if (!share) {
      throw new RequestError('no_longer_shared', 'No longer shared');
    }
    return context.json(share);
  });

  return routes;
}
