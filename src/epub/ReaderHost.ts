import { readBase64 } from './byteSource';
import { createEntryFinder, type FindEntry } from './href';
import { ENTRY_CHUNK_SIZE_BYTES, MAX_ENTRY_SIZE_BYTES } from './limits';
import {
  parseReaderEvent,
  type OpenOptions,
  type ReaderCommand,
  type ReaderEvent,
  type ReaderEventOf,
  type ReaderHighlight,
  type ReaderPageSettings,
  type ReaderTarget,
  type SentenceSpan,
  type TurnDirection,
} from './readerProtocol';
import type { ByteSource } from './types';
import { assertReadable } from './zipRecord';

export interface ReaderHostOptions extends OpenOptions {
  source: ByteSource;
  postMessage(message: string): void;
}

/**
 * The app's side of the reader protocol. It opens the book whenever the page reports `ready`, so
 * a reloaded WebView resumes with the latest position, settings and highlights.
 */
export class ReaderHost {
  private readonly source: ByteSource;
  private readonly postMessage: (message: string) => void;
  private readonly findEntry: FindEntry;
  private readonly openOptions: OpenOptions;
  private readonly listeners = new Set<(event: ReaderEvent) => void>();
  private pageLoadCount = 0;
  private searchId = 0;

  constructor({ source, postMessage, ...openOptions }: ReaderHostOptions) {
    this.source = source;
    this.postMessage = postMessage;
    this.findEntry = createEntryFinder(openOptions.book.entries);
    this.openOptions = openOptions;
  }

  /** Takes the data of each WebView message. Invalid messages are dropped. */
  handleMessage(message: string): void {
    const event = parseReaderEvent(message);
    if (!event) return;
    if (event.type === 'searchProgressed' && event.searchId !== this.searchId) return;
    if (event.type === 'entryRequest') void this.answerEntryRequest(event);
    if (event.type === 'ready') {
      this.pageLoadCount++;
      this.send({ type: 'open', ...this.openOptions });
    }
    if (event.type === 'relocated') {
      const { cfi, percentage } = event.location;
      this.openOptions.target = { cfi, percentage };
    }
    for (const listener of [...this.listeners]) listener(event);
  }

  /** Subscribes to one type of event. Returns the function that unsubscribes. */
  on<Type extends ReaderEvent['type']>(
    type: Type,
    listener: (event: ReaderEventOf<Type>) => void,
  ): () => void {
    return this.subscribe((event) => {
      if (event.type === type) listener(event as ReaderEventOf<Type>);
    });
  }

  /** Subscribes to every event. Returns the function that unsubscribes. */
  subscribe(listener: (event: ReaderEvent) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  applySettings(settings: ReaderPageSettings): void {
    this.openOptions.settings = settings;
    this.send({ type: 'applySettings', settings });
  }

  setHighlights(highlights: ReaderHighlight[]): void {
    this.openOptions.highlights = highlights;
    this.send({ type: 'setHighlights', highlights });
  }

  turnPage(direction: TurnDirection): void {
    this.send({ type: 'turnPage', direction });
  }

  /** `shouldMark` marks the text of a range CFI, such as a search result, until the next move. */
  goTo(target: ReaderTarget, { shouldMark = false }: { shouldMark?: boolean } = {}): void {
    if (this.pageLoadCount === 0) this.openOptions.target = target;
    this.send({ type: 'goTo', target, shouldMark });
  }

  /** Replaces any running search. Results arrive in `searchProgressed` events. */
  search(query: string): void {
    this.send({ type: 'search', searchId: ++this.searchId, query });
  }

  cancelSearch(): void {
    this.searchId++;
    this.send({ type: 'cancelSearch' });
  }

  markSpan(span: SentenceSpan): void {
    this.send({ type: 'markSpan', span });
  }

  clearMark(): void {
    this.send({ type: 'clearMark' });
  }

  /** Selects `span`, or the whole pressed sentence, with handles that the member can drag. */
  selectSpan(span: SentenceSpan | null = null): void {
    this.send({ type: 'selectSpan', span });
  }

  clearSelection(): void {
    this.send({ type: 'clearSelection' });
  }

  private send(command: ReaderCommand): void {
    if (this.pageLoadCount > 0) this.postMessage(JSON.stringify(command));
  }

  private async answerEntryRequest({
    requestId,
    path,
    offset,
  }: ReaderEventOf<'entryRequest'>): Promise<void> {
    const { pageLoadCount } = this;
    const base64 = await this.readRecordChunk(path, offset).catch(() => null);
    // A reloaded page numbers its requests from the start again.
    if (pageLoadCount !== this.pageLoadCount) return;
    this.send({ type: 'entryResponse', requestId, base64 });
  }

  private async readRecordChunk(path: string, offset: number): Promise<string | null> {
    const entry = this.findEntry(path);
    if (!entry || offset >= entry.recordSizeBytes) return null;
    assertReadable(entry, MAX_ENTRY_SIZE_BYTES);
    const length = Math.min(ENTRY_CHUNK_SIZE_BYTES, entry.recordSizeBytes - offset);
    return readBase64(this.source, entry.recordOffset + offset, length);
  }
}
