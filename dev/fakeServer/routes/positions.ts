import { Hono } from 'hono';
import { z } from 'zod';
import { setPosition } from '../../../src/domain/readingMutations';
import { percentageSchema } from '../../../src/domain/validation';
import { authorizeMember, getCaller } from '../authorization';
import { createValidationError } from '../errors';
import {
  cfiSchema,
  createChangedAtSchema,
  createDateSchema,
  idSchema,
  readBody,
  readIndexSchema,
} from '../input';
import type { ServerState } from '../serverState';

const nonNegativeSchema = z.number().min(0, 'out_of_range');

const positionSchema = z.object({
  member_id: idSchema,
  read_index: readIndexSchema,
  progress_pct: percentageSchema.nullable(),
  epub: z
    .object({ file_id: idSchema, cfi: cfiSchema, pct: nonNegativeSchema.max(100, 'out_of_range') })
    .optional(),
  audio: z.object({ track_id: idSchema, seconds: nonNegativeSchema }).optional(),
});

export function createPositionRoutes(state: ServerState): Hono {
  return new Hono().put('/books/:bookId/position', async (context) => {
    const caller = getCaller(state, context);
    const now = state.clock.getNow();
    const body = await readBody(
      context,
      positionSchema.extend({
        date: createDateSchema(now),
        changed_at: createChangedAtSchema(now),
      }),
    );
    if (Boolean(body.epub) === Boolean(body.audio)) {
      const code = body.epub ? 'invalid' : 'required';
      throw createValidationError({ epub: code, audio: code });
    }
    authorizeMember(caller, body.member_id);
    const book = caller.store.getRow('books', context.req.param('bookId'));
    caller.store.write((draft) => setPosition(draft, book.id, body));
    return context.body(null, 204);
  });
}
