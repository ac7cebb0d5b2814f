import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Hono } from 'hono';
import { z } from 'zod';
import type { Schemas } from '../../../src/api/types';
import { containsHan } from '../../../src/domain/lookup/characters';
import { splitFoldedWords } from '../../../src/domain/shelfSearch';
import { createTextSchema, isbnSchema, LIMITS } from '../../../src/domain/validation';
import { serverDirectory } from '../../commands/paths';
import { getCaller } from '../authorization';
import { RequestError } from '../errors';
import { validateInput } from '../input';
import type { ServerState } from '../serverState';

type CatalogEntry = Schemas['CatalogEntry'];
type StarterRecord = Pick<CatalogEntry, 'title' | 'authors'> & Partial<CatalogEntry>;

const maxResultCount = 20;
const searchSchema = z.object({ query: createTextSchema(LIMITS.titleLength) });
const lookupSchema = z.object({ isbn: isbnSchema });

function readStarterEntries(): CatalogEntry[] {
  return readFileSync(path.join(serverDirectory, 'catalog/data/starter.jsonl'), 'utf8')
    .trim()
    .split('\n')
    .map((line, index) => ({
      id: index + 1,
      isbn: null,
      page_count: null,
      published_year: null,
      ...(JSON.parse(line) as StarterRecord),
    }));
}

const starterEntries = readStarterEntries();

function isMatch({ title, authors }: CatalogEntry, queryWords: string[]): boolean {
  const words = splitFoldedWords([title, ...authors].join(' '));
  return queryWords.every((queryWord) =>
    containsHan(queryWord)
      ? words.join('').includes(queryWord)
      : words.some((word) => word.startsWith(queryWord)),
  );
}

/** An exact title is first, and the rest are in the file's order. Typos do not match. */
function searchEntries(query: string): CatalogEntry[] {
  const queryWords = splitFoldedWords(query);
  if (queryWords.length === 0) {
    return [];
  }
  const isExactTitle = ({ title }: CatalogEntry): boolean =>
    splitFoldedWords(title).join(' ') === queryWords.join(' ');
  return starterEntries
    .filter((entry) => isMatch(entry, queryWords))
    .sort((left, right) => Number(isExactTitle(right)) - Number(isExactTitle(left)))
    .slice(0, maxResultCount);
}

export function createCatalogRoutes(state: ServerState): Hono {
  const routes = new Hono();

  routes.get('/catalog/search', (context) => {
    getCaller(state, context);
    const { query } = validateInput(searchSchema, context.req.query());
    return context.json({ entries: searchEntries(query) });
  });

  routes.get('/catalog/isbn/:isbn', (context) => {
    getCaller(state, context);
    const { isbn } = validateInput(lookupSchema, context.req.param());
    const entry = starterEntries.find((candidate) => isbn !== null && candidate.isbn === isbn);
    if (!entry) {
      throw new RequestError('not_found', `The catalog has no entry with isbn ${isbn}`);
    }
    return context.json(entry);
  });

  return routes;
}
