import type { Book } from '../../api/types';
import { parseIsbn } from '../../domain/isbn';
import type { BookDraft } from '../../navigation/routes';
import type { BookFields } from '../../sync/actions/bookActions';
import type { PickedBookFiles } from '../files/pickBookFiles';

const EXTENSION_PATTERN = /\.[a-z0-9]{1,8}$/i;
/** What is left of "Heidi - Chapter 01" in a common prefix, after the title. */
const TRACK_NUMBER_PATTERN = /[\s.([-]*(\b(chapter|track|part|disc|cd)|第)?[\s.([-]*\d*$/i;

export type BookDetails = Pick<Book, 'title' | 'authors' | 'isbn' | 'page_count'>;

export function createPaperBookFields(details: BookDetails): BookFields {
  const { title, authors, isbn, page_count } = details;
  return { title, authors, isbn, page_count, description: '', has_paper_copy: true };
}

export function createDraftFromQuery(query: string): BookDraft {
  const isbn = parseIsbn(query);
  return isbn === null ? { title: query.trim() } : { isbn };
}

function findCommonPrefix([first = '', ...others]: readonly string[]): string {
  const characters = [...first];
  while (!others.every((text) => text.startsWith(characters.join('')))) characters.pop();
  return characters.join('');
}

/** Returns a single file's name, or what the names of numbered tracks have in common. */
export function deriveTitle(fileNames: readonly string[]): string {
  const stems = fileNames.map((name) => name.replace(EXTENSION_PATTERN, '').replace(/_/g, ' '));
  const prefix = findCommonPrefix(stems);
  return (stems.length > 1 ? prefix.replace(TRACK_NUMBER_PATTERN, '') : prefix).trim();
}

export function createDraftFromFiles({ epub, tracks }: PickedBookFiles): BookDraft {
  if (!epub) return { title: deriveTitle(tracks.map((track) => track.name)) };
  return { title: epub.title || deriveTitle([epub.file.name]), authors: epub.authors };
}
