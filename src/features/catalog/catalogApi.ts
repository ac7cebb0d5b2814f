import type { ApiClient } from '../../api/ApiClient';
import { hasErrorCode } from '../../api/errors';
import type { Schemas } from '../../api/types';
import { parseIsbn } from '../../domain/isbn';

export type CatalogEntry = Schemas['CatalogEntry'];

/** Resolves with null if the catalog has no entry for `isbn`. */
export async function lookUpIsbn(api: ApiClient, isbn: string): Promise<CatalogEntry | null> {
  try {
    return await api.fetchData((client) =>
      client.GET('/catalog/isbn/{isbn}', { params: { path: { isbn } } }),
    );
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}

/** Resolves with the best entry first. A `query` that is an ISBN is looked up instead. */
export async function searchCatalog(api: ApiClient, query: string): Promise<CatalogEntry[]> {
  const isbn = parseIsbn(query);
  if (isbn !== null) {
    const entry = await lookUpIsbn(api, isbn);
    return entry ? [entry] : [];
  }
  const { entries } = await api.fetchData((client) =>
    client.GET('/catalog/search', { params: { query: { query } } }),
  );
  return entries;
}
