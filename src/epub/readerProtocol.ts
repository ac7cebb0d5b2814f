import { z } from 'zod';
import { ENTRY_ERROR_CODES, type EntryErrorCode } from './EpubError';
import type { EpubBook } from './types';

/** CSS colours. `highlight` and `selection` are opaque; the page makes them translucent. */
export interface ReaderColors {
  page: string;
  text: string;
  link: string;
  highlight: string;
  selection: string;
  /** A dark theme overrides the publisher's text and background colours. */
  isDark: boolean;
}

export interface ReaderPageSettings {
  mode: 'paged' | 'scroll';
  /** In CSS pixels from the WebView's edges, so they include any safe-area inset. */
  paddingTop: number;
  paddingBottom: number;
  /** 1 is 18 px. */
  fontScale: number;
  font: 'publisher' | 'literata' | 'sans';
  /** Line height as a multiple of the font size. */
  lineSpacing: number;
  colors: ReaderColors;
  isMotionReduced: boolean;
}

/** The first field that resolves is used, in this order. With none, the book's start. */
export interface ReaderTarget {
  cfi?: string | null;
  /** From `TocEntry` or a `footnoteOpened` event. */
  href?: string | null;
  /** 0 to 100. */
  percentage?: number | null;
}

export interface ReaderHighlight {
  id: string;
  cfi: string;
}

/** Code-point offsets into the sentence of the last `wordPressed` event. `end` is exclusive. */
export interface SentenceSpan {
  start: number;
  end: number;
}

export type TurnDirection = 'next' | 'previous';

export interface OpenOptions {
  book: EpubBook;
  settings: ReaderPageSettings;
  target: ReaderTarget;
  highlights: ReaderHighlight[];
  /** Shown as the page of a chapter that cannot be loaded, in the member's language. */
  chapterErrorTexts: Record<EntryErrorCode, string>;
}

/** Messages from the app to the page. */
export type ReaderCommand =
  | ({ type: 'open' } & OpenOptions)
  /** `base64` is the entry's ZIP record, or null if the file could not be read. */
  | { type: 'entryResponse'; requestId: number; base64: string | null }
  | { type: 'applySettings'; settings: ReaderPageSettings }
  | { type: 'turnPage'; direction: TurnDirection }
  | { type: 'goTo'; target: ReaderTarget; shouldMark: boolean }
  | { type: 'search'; searchId: number; query: string }
  | { type: 'cancelSearch' }
  | { type: 'setHighlights'; highlights: ReaderHighlight[] }
  | { type: 'markSpan'; span: SentenceSpan }
  | { type: 'clearMark' }
  | { type: 'selectSpan'; span: SentenceSpan | null }
  | { type: 'clearSelection' };

const count = z.number().int().nonnegative();
const cfi = z.string().startsWith('epubcfi(');

/** Chinese and Japanese text is counted in characters, and all other text in words. */
const textAmountSchema = z.object({ wordCount: count, characterCount: count });

const locationSchema = z.object({
  cfi,
  percentage: z.number().min(0).max(100),
  spineIndex: count,
  /** The current contents entry. `tocIndex` counts entries in the order of `flattenToc`. */
  tocLabel: z.string().nullable(),
  tocIndex: count.nullable(),
  /** Estimated from file sizes beyond the current spine item. */
  remainingInChapter: textAmountSchema,
  remainingInBook: textAmountSchema,
  /** The end of the book is in view, and `percentage` is 100. */
  isAtEnd: z.boolean(),
});

const searchResultSchema = z.object({
  cfi,
  tocLabel: z.string().nullable(),
  excerpt: z.object({ before: z.string(), match: z.string(), after: z.string() }),
});

const selectionSchema = z.object({
  text: z.string(),
  cfi,
  tocLabel: z.string().nullable(),
  percentage: z.number().min(0).max(100),
  /** Vertical extent in the WebView, for placing a toolbar clear of the text. */
  top: z.number(),
  bottom: z.number(),
});

function defineEvent<Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) {
  return z.object({ type: z.literal(type), ...shape });
}

/** Messages from the page to the app. */
const readerEventSchema = z.discriminatedUnion('type', [
  defineEvent('ready', {}),
  /** Requests the chunk of the entry's ZIP record that starts at `offset`. */
  defineEvent('entryRequest', { requestId: count, path: z.string(), offset: count }),
  /** The member caused `pageTurn`, `scroll` and `jump`. Only the first two are reading. */
  defineEvent('relocated', {
    cause: z.enum(['open', 'pageTurn', 'scroll', 'jump', 'relayout']),
    location: locationSchema,
  }),
  /** The member tried to go on from the last page. */
  defineEvent('turnedPastEnd', {}),
  defineEvent('centerTapped', {}),
  /** A touch, wheel or key event; at most one a second. */
  defineEvent('interacted', {}),
  /** One batch. `isTruncated` means that the search stopped at its result limit. */
  defineEvent('searchProgressed', {
    searchId: count,
    results: z.array(searchResultSchema),
    isDone: z.boolean(),
    isTruncated: z.boolean(),
  }),
  defineEvent('footnoteOpened', { text: z.string(), href: z.string(), originCfi: cfi }),
  /** Precedes the `jump` that the link causes. */
  defineEvent('internalLinkFollowed', { originCfi: cfi }),
  defineEvent('externalLinkTapped', { url: z.string().regex(/^(https?:\/\/|mailto:)/i) }),
  defineEvent('selectionChanged', { selection: selectionSchema.nullable() }),
  defineEvent('highlightTapped', { id: z.string() }),
  /** `offset` is the pressed code point's index in `sentence`, and `cfi` its location. */
  defineEvent('wordPressed', { sentence: z.string(), offset: count, cfi }),
  /** The chapter now in view shows its `chapterErrorTexts` entry, and can be turned past. */
  defineEvent('chapterFailed', {
    code: z.enum(ENTRY_ERROR_CODES),
    spineIndex: count,
    message: z.string(),
  }),
  /** A command failed unexpectedly. Before the first `relocated`, nothing is on screen. */
  defineEvent('readerFailed', { message: z.string() }),
]);

export type ReaderEvent = z.infer<typeof readerEventSchema>;
export type ReaderEventOf<Type extends ReaderEvent['type']> = Extract<ReaderEvent, { type: Type }>;
export type RelocationCause = ReaderEventOf<'relocated'>['cause'];
export type ReaderLocation = z.infer<typeof locationSchema>;
export type ReaderSelection = z.infer<typeof selectionSchema>;
export type SearchResult = z.infer<typeof searchResultSchema>;
export type TextAmount = z.infer<typeof textAmountSchema>;

/** Returns null for anything that is not a valid event. */
export function parseReaderEvent(message: string): ReaderEvent | null {
  try {
    return readerEventSchema.parse(JSON.parse(message));
  } catch {
    return null;
  }
}
