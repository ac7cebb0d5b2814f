import type { ApiClient } from '../../api/ApiClient';
import type { FileStore } from '../../device/files';
import { pickMatches } from '../../domain/lookup/matches';
import {
  openOfflineDictionary,
  type OfflineDictionary,
} from '../../domain/lookup/offlineDictionary';
import { listForms } from '../../domain/lookup/queries';
import type { EntriesByForm, LookupMatch, LookupQuery } from '../../domain/lookup/types';

export interface Dictionary {
  /** Rejects if no source can be reached. */
  getEntries(forms: readonly string[]): Promise<EntriesByForm>;
}

export function createServerDictionary(api: ApiClient): Dictionary {
  return {
    async getEntries(forms) {
      const body = { forms: [...forms] };
      const reply = await api.fetchData((client) => client.POST('/dictionary/lookup', { body }));
      return reply.entries;
    },
  };
}

async function openDictionaryFile(files: FileStore, path: string): Promise<OfflineDictionary> {
  const sizeBytes = (await files.getSize(path)) ?? 0;
  return openOfflineDictionary({ sizeBytes, readBase64: (range) => files.readBase64(path, range) });
}

/** Reads the offline file at `path`, and asks `fallback` if that is missing or damaged. */
export function createBookDictionary(
  files: FileStore,
  path: string,
  fallback: Dictionary,
): Dictionary {
  let offlineDictionary: OfflineDictionary | undefined;
  return {
    async getEntries(forms) {
      try {
        offlineDictionary ??= await openDictionaryFile(files, path);
        return await offlineDictionary.getEntries(forms);
      } catch {
        return fallback.getEntries(forms);
      }
    },
  };
}

export async function lookUpWord(
  dictionary: Dictionary,
  query: LookupQuery,
): Promise<LookupMatch[]> {
  const forms = listForms(query);
  return forms.length === 0 ? [] : pickMatches(query, await dictionary.getEntries(forms));
}
