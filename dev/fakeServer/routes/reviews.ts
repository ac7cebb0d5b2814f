import { Hono, type Context } from 'hono';
import { z } from 'zod';
import type { Excerpt } from '../../../src/api/types';
import { excerptFormSchema, reviewFormSchema } from '../../../src/domain/reviewForms';
import {
  createExcerpt,
  getReviewId,
  saveReview,
  updateExcerpt,
} from '../../../src/domain/reviewMutations';
import { authorizeMember, getCaller } from '../authorization';
import { cfiSchema, createChangedAtSchema, idSchema, readBody, validateInput } from '../input';
import { isRepeatedCreate, type Membership, type ServerState } from '../serverState';

const excerptUpdateSchema = excerptFormSchema.partial().extend({ member_id: idSchema });

function readMemberId(context: Context): string {
  return validateInput(z.object({ member_id: idSchema }), context.req.query()).member_id;
}

function getEditableExcerpt(caller: Membership, excerptId: string): Excerpt {
  const excerpt = caller.store.getRow('excerpts', excerptId);
  authorizeMember(caller, excerpt.member_id);
  return excerpt;
}

export function createReviewRoutes(state: ServerState): Hono {
  const routes = new Hono();

  routes.put('/books/:bookId/review', async (context) => {
    const caller = getCaller(state, context);
    const schema = reviewFormSchema.extend({
      member_id: idSchema,
      changed_at: createChangedAtSchema(state.clock.getNow()),
    });
    const body = await readBody(context, schema);
    authorizeMember(caller, body.member_id);
    const book = caller.store.getRow('books', context.req.param('bookId'));
    caller.store.write((draft) => saveReview(draft, book.id, body));
    return context.body(null, 204);
  });

  routes.delete('/books/:bookId/review', (context) => {
    const caller = getCaller(state, context);
    const memberId = readMemberId(context);
    authorizeMember(caller, memberId);
    const book = caller.store.getRow('books', context.req.param('bookId'));
    const review = caller.store.findRow('reviews', getReviewId(memberId, book.id));
    if (review) {
      caller.store.write((draft) => draft.removeRow('reviews', review.id));
    }
    return context.body(null, 204);
  });

  routes.post('/excerpts', async (context) => {
    const caller = getCaller(state, context);
    const schema = excerptFormSchema.partial({ location: true }).extend({
      id: idSchema,
      member_id: idSchema,
      book_id: idSchema,
      epub_cfi: cfiSchema.nullish(),
      epub_file_id: idSchema.nullish(),
      changed_at: createChangedAtSchema(state.clock.getNow()),
    });
    const body = await readBody(context, schema);
    authorizeMember(caller, body.member_id);
    if (!isRepeatedCreate(state, caller, 'excerpts', body.id)) {
      caller.store.getRow('books', body.book_id);
      caller.store.write((draft) => createExcerpt(draft, body));
    }
    return context.body(null, 204);
  });

  routes.patch('/excerpts/:excerptId', async (context) => {
    const caller = getCaller(state, context);
    const body = await readBody(context, excerptUpdateSchema);
    authorizeMember(caller, body.member_id);
    const excerpt = getEditableExcerpt(caller, context.req.param('excerptId'));
    caller.store.write((draft) => updateExcerpt(draft, excerpt.id, body));
    return context.body(null, 204);
  });

  routes.delete('/excerpts/:excerptId', (context) => {
    const caller = getCaller(state, context);
    authorizeMember(caller, readMemberId(context));
    const excerptId = context.req.param('excerptId');
    if (!caller.store.hasTombstone('excerpts', excerptId)) {
      const excerpt = getEditableExcerpt(caller, excerptId);
      caller.store.write((draft) => draft.removeRow('excerpts', excerpt.id));
    }
    return context.body(null, 204);
  });

  return routes;
}
