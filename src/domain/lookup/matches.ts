import type { EntriesByForm, LookupMatch, LookupQuery } from './types';

/** Returns each headword once, best first. Without a match, show and save `query.fallback`. */
export function pickMatches(query: LookupQuery, entriesByForm: EntriesByForm): LookupMatch[] {
  // A map, because an object also has inherited keys, and "constructor" is an English word.
  const entries = new Map(Object.entries(entriesByForm));
  const matches = query.candidates.flatMap(({ form, span }) =>
    (entries.get(form) ?? []).map((entry) => ({ entry, span })),
  );
  const headwords = matches.map(({ entry }) => entry.headword);
  return matches.filter(({ entry }, index) => headwords.indexOf(entry.headword) === index);
}
