import { Hono } from 'hono';
import { z } from 'zod';
import { MAX_FORM_LENGTH } from '../../../src/domain/lookup/queries';
import type { EntriesByForm } from '../../../src/domain/lookup/types';
import { createRequiredTextSchema } from '../../../src/domain/validation';
import { getAccount, getCaller } from '../authorization';
import { encodeOfflineFile } from '../dictionary/encodeOfflineFile';
import { dictionaryForms, findEntries } from '../dictionary/entries';
import { readBody } from '../input';
import type { ServerState } from '../serverState';

const maxFormCount = 32;

const lookupSchema = z.object({
  forms: z.array(createRequiredTextSchema(MAX_FORM_LENGTH)).max(maxFormCount, 'too_many'),
});

function getEntriesByForm(forms: string[]): EntriesByForm {
  const knownForms = forms.filter((form) => dictionaryForms.includes(form));
  return Object.fromEntries(knownForms.map((form) => [form, findEntries(form)]));
}

export function createDictionaryRoutes(state: ServerState): Hono {
  const routes = new Hono();

  routes.post('/dictionary/lookup', async (context) => {
    getAccount(state, context);
    const { forms } = await readBody(context, lookupSchema);
    return context.json({ entries: getEntriesByForm(forms) });
  });

  // The table is small, so every book's file has all of it.
  routes.get('/files/:fileId/dictionary', (context) => {
    getCaller(state, context).store.getRow('epub_files', context.req.param('fileId'));
    const bytes = encodeOfflineFile(getEntriesByForm(dictionaryForms));
    return context.body(bytes, 200, {
      'Content-Type': 'application/octet-stream',
      'Content-Length': String(bytes.length),
    });
  });

  return routes;
}
