import { Hono, type Context } from 'hono';
import { z } from 'zod';
import { collectImageIds, MAX_IMAGE_BYTES } from '../../../src/domain/bookFiles';
import { authorizeMember, getCaller } from '../authorization';
import { RequestError } from '../errors';
import { idSchema, validateInput } from '../input';
import type { ServerState } from '../serverState';
import { authorizeBookChange } from './files';

/** JPEG, PNG, GIF or WebP. */
const imageHeaderPattern = /^(ffd8ff|89504e47|47494638|52494646.{8}57454250)/;
const imageQuerySchema = z.object({ image_id: idSchema });

/** Stores an image as it arrives, and serves it for both sizes. */
export function createImageRoutes(state: ServerState): Hono {
  const routes = new Hono();
  const contentsById = new Map<string, Buffer>();

  /** Returns the id of the stored image, or null for a `DELETE`. */
  async function receiveImage(context: Context): Promise<string | null> {
    if (context.req.method === 'DELETE') return null;
    const { image_id: imageId } = validateInput(imageQuerySchema, context.req.query());
    const content = Buffer.from(await context.req.arrayBuffer());
    if (content.length > MAX_IMAGE_BYTES) {
      throw new RequestError('image_too_large', `The image exceeds ${MAX_IMAGE_BYTES} bytes`);
    }
    if (!imageHeaderPattern.test(content.toString('hex', 0, 12))) {
      throw new RequestError('unsupported_file_type', 'The body is not an image');
    }
    contentsById.set(imageId, content);
    return imageId;
  }

  routes.on(['PUT', 'DELETE'], '/books/:bookId/cover', async (context) => {
    const caller = getCaller(state, context);
    const bookId = context.req.param('bookId');
    authorizeMember(caller, context.req.query('member_id') ?? caller.member.id);
    authorizeBookChange(caller, bookId);
    const imageId = await receiveImage(context);
    const book = caller.store.getRow('books', bookId);
    caller.store.write((draft) => draft.putRow('books', { ...book, cover_id: imageId }));
    return context.body(null, 204);
  });

  routes.on(['PUT', 'DELETE'], '/members/:memberId/avatar', async (context) => {
    const caller = getCaller(state, context);
    const memberId = context.req.param('memberId');
    authorizeMember(caller, memberId);
    const imageId = await receiveImage(context);
    const member = caller.store.getRow('members', memberId);
    caller.store.write((draft) => draft.putRow('members', { ...member, avatar_id: imageId }));
    return context.body(null, 204);
  });

  routes.get('/images/:imageId', (context) => {
    const { store } = getCaller(state, context);
    const imageId = context.req.param('imageId');
    const content = collectImageIds(store.tables).has(imageId) && contentsById.get(imageId);
    if (!content) throw new RequestError('not_found', `No image has id ${imageId}`);
    return new Response(new Uint8Array(content), { headers: { 'Content-Type': 'image/jpeg' } });
  });

  return routes;
}
