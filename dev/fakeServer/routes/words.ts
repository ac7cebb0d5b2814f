import { Hono } from 'hono';
import { z } from 'zod';
import type { TablesDraft } from '../../../src/domain/TablesDraft';
import {
  createIntegerSchema,
  createRequiredTextSchema,
  createTextSchema,
  LIMITS,
} from '../../../src/domain/validation';
import {
  createWordReview,
  deleteWord,
  getWordId,
  saveWord,
  updateWord,
  type WordKey,
} from '../../../src/domain/wordMutations';
import { authorizeMember, getCaller } from '../authorization';
import { createValidationError, RequestError } from '../errors';
import { cfiSchema, createChangedAtSchema, idSchema, readBody, validateInput } from '../input';
import { isRepeatedCreate, type ServerState } from '../serverState';

const syllableSchema = z.object({
  pinyin: createRequiredTextSchema(300),
  tone: createIntegerSchema(1, 5),
});
const readingSchema = syllableSchema.extend({
  syllables: z.array(syllableSchema).max(100, 'too_many'),
  definitions: z.array(createRequiredTextSchema(2000)).max(100, 'too_many'),
});
const definitionSchema = z.object({
  lang: z.enum(['zh', 'en', 'other']),
  readings: z.array(readingSchema).max(20, 'too_many'),
  chosen_reading_index: z.int().min(0, 'out_of_range').nullable(),
  definition: createTextSchema(10_000),
});
const keySchema = z.object({
  member_id: idSchema,
  book_id: idSchema,
  headword: createRequiredTextSchema(100),
});
const updateSchema = keySchema.extend(definitionSchema.partial().shape);
const saveSchema = keySchema.extend({
  ...definitionSchema.shape,
  book_title: createTextSchema(LIMITS.titleLength),
  is_definition_pending: z.boolean(),
  context: createTextSchema(2000),
  epub_cfi: cfiSchema.nullable(),
  epub_file_id: idSchema.nullable(),
});
const reviewSchema = z.object({
  id: idSchema,
  member_id: idSchema,
  word_id: z.string().min(1, 'required'),
  result: z.enum(['known', 'again']),
});

/** Call it after the change, which may have set either the index or the readings. */
function validateChosenReading(draft: TablesDraft, key: WordKey): void {
  const word = draft.getRow('vocab_words', getWordId(key));
  if (word && word.chosen_reading_index !== null && !word.readings[word.chosen_reading_index]) {
    throw createValidationError({ chosen_reading_index: 'out_of_range' });
  }
}

export function createWordRoutes(state: ServerState): Hono {
  const routes = new Hono();

  routes.put('/words', async (context) => {
    const caller = getCaller(state, context);
    const schema = saveSchema.extend({ changed_at: createChangedAtSchema(state.clock.getNow()) });
    const body = await readBody(context, schema);
    authorizeMember(caller, body.member_id);
    const { store } = caller;
    const bookTitle = store.hasTombstone('books', body.book_id)
      ? (store.findRow('vocab_words', getWordId(body)) ?? body).book_title
      : store.getRow('books', body.book_id).title;
    store.write((draft) => {
      saveWord(draft, { ...body, book_title: bookTitle });
      validateChosenReading(draft, body);
    });
    return context.body(null, 204);
  });

  routes.patch('/words', async (context) => {
    const caller = getCaller(state, context);
    const body = await readBody(context, updateSchema);
    authorizeMember(caller, body.member_id);
    caller.store.write((draft) => {
      updateWord(draft, body);
      validateChosenReading(draft, body);
    });
    return context.body(null, 204);
  });

  routes.delete('/words', (context) => {
    const caller = getCaller(state, context);
    const key = validateInput(keySchema, context.req.query());
    authorizeMember(caller, key.member_id);
    caller.store.write((draft) => deleteWord(draft, key));
    return context.body(null, 204);
  });

  routes.post('/word-reviews', async (context) => {
    const caller = getCaller(state, context);
    const reviewedAtSchema = createChangedAtSchema(state.clock.getNow());
    const body = await readBody(context, reviewSchema.extend({ reviewed_at: reviewedAtSchema }));
    authorizeMember(caller, body.member_id);
    if (!isRepeatedCreate(state, caller, 'word_reviews', body.id)) {
      // A deleted word keeps its version, and `createWordReview` drops its review.
      if (caller.store.findVersion('vocab_words', body.word_id)?.privateToId !== body.member_id) {
        throw new RequestError('not_found', `vocab_words has no row with id ${body.word_id}`);
      }
      caller.store.write((draft) => createWordReview(draft, body));
    }
    return context.body(null, 204);
  });

  return routes;
}
