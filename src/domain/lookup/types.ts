import type { Schemas } from '../../api/types';

export type DictionaryEntry = Schemas['DictionaryEntry'];

/** What the server and a book's offline dictionary both return. A form without entries is absent. */
export type EntriesByForm = Record<string, DictionaryEntry[]>;

export type WordLanguage = DictionaryEntry['lang'] | 'other';

/** Code-point offsets into a sentence. `end` is exclusive. */
export interface Span {
  start: number;
  end: number;
}

export interface Candidate {
  /** The exact key to ask a dictionary for. */
  form: string;
  span: Span;
}

export interface LookupWord {
  headword: string;
  lang: WordLanguage;
  span: Span;
}

export interface LookupQuery {
  /** Best first. */
  candidates: Candidate[];
  /** What to show and save if no candidate has an entry, or no dictionary is reachable. */
  fallback: LookupWord;
}

export interface LookupMatch {
  entry: DictionaryEntry;
  span: Span;
}
