import { z } from 'zod';

import { createTypedQuery } from './lookup/queries';
import { createTextSchema } from './validation';
import { MAX_CONTEXT_LENGTH } from './wordContext';

export const wordFormSchema = z.object({
  headword: z.string().refine((text) => createTypedQuery(text) !== null, 'required'),
  context: createTextSchema(MAX_CONTEXT_LENGTH),
});
