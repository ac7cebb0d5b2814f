import { Hono } from 'hono';
import { z } from 'zod';
import type { Book, ReadingLog } from '../../../src/api/types';
import {
  changeStatus,
  createLog,
  deleteLog,
  updateLog,
} from '../../../src/domain/readingMutations';
import {
  createIntegerSchema,
  createPageSchema,
  LIMITS,
  percentageSchema,
} from '../../../src/domain/validation';
import { authorizeMember, getCaller } from '../authorization';
import {
  createChangedAtSchema,
  createDateSchema,
  idSchema,
  readBody,
  readIndexSchema,
  validateInput,
} from '../input';
import { isRepeatedCreate, type Membership, type ServerState } from '../serverState';

const secondsSchema = createIntegerSchema(1, 86_400);
const manualSecondsSchema = createIntegerSchema(60, LIMITS.manualLogMinutes * 60).multipleOf(
  60,
  'invalid',
);
const positionFields = {
  pages_to: createPageSchema(null).nullish(),
  progress_pct: percentageSchema.nullish(),
};

function createWriteSchema(now: Date) {
  return z.object({
    member_id: idSchema,
    date: createDateSchema(now),
    changed_at: createChangedAtSchema(now),
  });
}

/** Checks the limits that depend on the log's source and its book. */
function validateLogFields(
  fields: Partial<ReadingLog>,
  source: ReadingLog['source'],
  book: Book,
): void {
  const schema = z.object({
    seconds: (source === 'manual' ? manualSecondsSchema : secondsSchema).optional(),
    pages_to: createPageSchema(book.page_count).nullish(),
  });
  validateInput(schema, fields);
}

function getEditableLog(caller: Membership, logId: string): ReadingLog {
  const log = caller.store.getRow('reading_logs', logId);
  authorizeMember(caller, log.member_id);
  return log;
}

export function createReadingRoutes(state: ServerState): Hono {
  const routes = new Hono();

  routes.put('/books/:bookId/state', async (context) => {
    const caller = getCaller(state, context);
    const schema = createWriteSchema(state.clock.getNow()).extend({
      status: z.enum(['want', 'reading', 'paused', 'finished']),
      read_index: readIndexSchema,
    });
    const body = await readBody(context, schema);
    authorizeMember(caller, body.member_id);
    const book = caller.store.getRow('books', context.req.param('bookId'));
    caller.store.write((draft) => changeStatus(draft, book.id, body));
    return context.body(null, 204);
  });

  routes.post('/logs', async (context) => {
    const caller = getCaller(state, context);
    const schema = createWriteSchema(state.clock.getNow()).extend({
      ...positionFields,
      id: idSchema,
      book_id: idSchema,
      seconds: secondsSchema,
      source: z.enum(['manual', 'reader', 'audio']),
      group_id: idSchema.nullish(),
      read_index: readIndexSchema,
    });
    const body = await readBody(context, schema);
    authorizeMember(caller, body.member_id);
    if (!isRepeatedCreate(state, caller, 'reading_logs', body.id)) {
      validateLogFields(body, body.source, caller.store.getRow('books', body.book_id));
      caller.store.write((draft) => createLog(draft, body));
    }
    return context.body(null, 204);
  });

  routes.patch('/logs/:logId', async (context) => {
    const caller = getCaller(state, context);
    const schema = createWriteSchema(state.clock.getNow())
      .partial({ date: true })
      .extend({ ...positionFields, seconds: secondsSchema.optional() });
    const body = await readBody(context, schema);
    authorizeMember(caller, body.member_id);
    const log = getEditableLog(caller, context.req.param('logId'));
    validateLogFields(body, log.source, caller.store.getRow('books', log.book_id));
    caller.store.write((draft) => updateLog(draft, log.id, body));
    return context.body(null, 204);
  });

  routes.delete('/logs/:logId', (context) => {
    const caller = getCaller(state, context);
    const query = validateInput(z.object({ member_id: idSchema }), context.req.query());
    authorizeMember(caller, query.member_id);
    const logId = context.req.param('logId');
    if (!caller.store.hasTombstone('reading_logs', logId)) {
      const log = getEditableLog(caller, logId);
      caller.store.write((draft) => deleteLog(draft, log.id));
    }
    return context.body(null, 204);
  });

  return routes;
}
