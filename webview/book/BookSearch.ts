import type { SearchResult } from '../../src/epub/readerProtocol';
import { postEvent } from '../bridge';
import { getReadableText } from '../text/sentence';
import { TextIndex } from '../text/TextIndex';
import type { BookMap } from './BookMap';
import type { EntryStore } from './EntryStore';
import { parseDocument } from './parseDocument';

const MAX_RESULT_COUNT = 300;
const CONTEXT_LENGTH = 40;

/** Removes accents and straightens quotation marks without changing any offset. */
function foldText(text: string): string {
  return text
    .replace(/[\u00c0-\u024f\u1e00-\u1eff]/g, (letter) => letter.normalize('NFD').charAt(0))
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

function createPattern(query: string): RegExp {
  const escape = (character: string): string => character.replace(/[\\^$.*+?()[\]{}|/]/, '\\$&');
  const words = foldText(query.normalize('NFC')).trim().split(/\s+/);
  return new RegExp(
    words.map((word) => Array.from(word, escape).join('\u00ad?')).join('\\s+'),
    'giu',
  );
}

function createExcerpt(text: string, start: number, end: number): SearchResult['excerpt'] {
  const readBetween = (from: number, to: number): string =>
    getReadableText(text.slice(Math.max(from, 0), to)).replace(/\s+/g, ' ');
  const before = readBetween(start - CONTEXT_LENGTH, start);
  const after = readBetween(end, end + CONTEXT_LENGTH);
  // A cut may fall inside a word or a surrogate pair, so the partial piece is dropped.
  return {
    before: start > CONTEXT_LENGTH ? before.replace(/^(\w*\s|[\udc00-\udfff])?/, '…') : before,
    match: readBetween(start, end),
    after:
      end + CONTEXT_LENGTH < text.length ? after.replace(/(\s\w*|[\ud800-\udbff])?$/, '…') : after,
  };
}

/** Searches one spine item at a time, ignoring case, accents, ruby annotations and soft hyphens. */
export class BookSearch {
  private activeSearchId: number | null = null;

  constructor(
    private readonly map: BookMap,
    private readonly entries: EntryStore,
  ) {}

  cancel(): void {
    this.activeSearchId = null;
  }

  async run(searchId: number, query: string): Promise<void> {
    this.activeSearchId = searchId;
    const pattern = createPattern(query);
    const items = query.trim() ? this.map.book.spine : [];
    const progress = { type: 'searchProgressed', searchId } as const;
    let remainingCount = MAX_RESULT_COUNT;
    for (const [spineIndex, item] of items.entries()) {
      // A damaged chapter has no text to find.
      const doc = await parseDocument(this.entries, item).catch(() => null);
      if (this.activeSearchId !== searchId) return;
      const results = doc ? this.findMatches(spineIndex, doc, pattern, remainingCount) : [];
      if (results.length === 0) continue;
      postEvent({ ...progress, results, isDone: false, isTruncated: false });
      remainingCount -= results.length;
      if (remainingCount === 0) break;
    }
    postEvent({ ...progress, results: [], isDone: true, isTruncated: remainingCount === 0 });
  }

  private findMatches(spineIndex: number, doc: Document, pattern: RegExp, maxCount: number) {
    const textIndex = new TextIndex(doc);
    const results: SearchResult[] = [];
    for (const match of foldText(textIndex.text).matchAll(pattern)) {
      const span = { start: match.index, end: match.index + match[0].length };
      const { current } = this.map.findChapter({ spineIndex, textIndex, offset: span.start });
      results.push({
        cfi: this.map.getCfi(spineIndex, textIndex, span),
        tocLabel: current?.label ?? null,
        excerpt: createExcerpt(textIndex.text, span.start, span.end),
      });
      if (results.length === maxCount) break;
    }
    return results;
  }
}
