// Runs in a browser. It stands in for the app: it hosts the reader page in an iframe.
import { parseEpub } from '../../src/epub/parseEpub';
import { ReaderHost } from '../../src/epub/ReaderHost';
import { READER_HTML } from '../../src/epub/readerHtml.generated';
import type { OpenOptions, ReaderEvent, ReaderLocation } from '../../src/epub/readerProtocol';
import type { ByteSource, EpubBook } from '../../src/epub/types';
import { PageProbe } from './PageProbe';
import { CHAPTER_ERROR_TEXTS, DEFAULT_SETTINGS } from './readerDefaults';

export interface HarnessOptions extends Partial<Pick<OpenOptions, 'target' | 'highlights'>> {
  bookUrl: string;
  sizeBytes: number;
  /** Parsed from `bookUrl` when omitted. */
  book?: EpubBook;
  settings?: Partial<OpenOptions['settings']>;
  /** Of the reader page, in CSS pixels. The default fills the window. */
  size?: { width: number; height: number };
}

/** Reads like the phone's file API: one asynchronous call that returns base64. */
function createHttpSource({ bookUrl, sizeBytes }: HarnessOptions): ByteSource {
  return {
    sizeBytes,
    readBase64: async (offset, length) =>
      (await fetch(`${bookUrl}?offset=${offset}&length=${length}`)).text(),
  };
}

export class ReaderHarness {
  readonly events: ReaderEvent[] = [];
  readonly iframe = document.createElement('iframe');
  readonly probe = new PageProbe(this.iframe);
  /** What a page that was loaded before `open` has sent. */
  readonly earlyMessages: string[] = [];
  host!: ReaderHost;

  constructor() {
    this.iframe.style.cssText = 'position: fixed; inset: 0; width: 100%; height: 100%; border: 0';
  }

  /** Resolves once the first page is shown. */
  async open(options: HarnessOptions): Promise<void> {
    const source = createHttpSource(options);
    if (options.size) {
      this.iframe.style.width = `${options.size.width}px`;
      this.iframe.style.height = `${options.size.height}px`;
    }
    this.host = new ReaderHost({
      book: options.book ?? (await parseEpub(source)),
      source,
      postMessage: (message) => this.iframe.contentWindow?.postMessage(message, '*'),
      settings: { ...DEFAULT_SETTINGS, ...options.settings },
      target: options.target ?? {},
      highlights: options.highlights ?? [],
      chapterErrorTexts: CHAPTER_ERROR_TEXTS,
    });
    this.host.subscribe((event) => this.events.push(event));
    await this.waitForRelocation(() => {
      if (!this.iframe.isConnected) this.loadPage();
      for (const message of this.earlyMessages.splice(0)) this.host.handleMessage(message);
    });
  }

  /** Loads the reader page afresh, as the app does when the WebView's process dies. */
  loadPage(): void {
    this.iframe.remove();
    this.iframe.srcdoc = READER_HTML;
    document.body.append(this.iframe);
    // Chromium keeps the initial window object for the page; WebKit replaces it.
    this.injectBridge();
    this.iframe.onload = () => this.injectBridge();
  }

  /** Turns pages until the reader reports the end. Returns how many turns that took. */
  async turnToEnd(): Promise<number> {
    for (let turnCount = 0; ; turnCount++) {
      if (this.location.isAtEnd) return turnCount;
      await this.waitForRelocation(() => this.host.turnPage('next'));
    }
  }

  get location(): ReaderLocation {
    return this.events.findLast((event) => event.type === 'relocated')!.location;
  }

  /** Runs `action` and resolves with the next `relocated` or `turnedPastEnd` event. */
  waitForRelocation(action: () => void): Promise<ReaderEvent> {
    return new Promise((resolve, reject) => {
      const unsubscribe = this.host.subscribe((event) => {
        if (event.type === 'readerFailed') reject(new Error(event.message));
        if (event.type !== 'relocated' && event.type !== 'turnedPastEnd') return;
        unsubscribe();
        resolve(event);
      });
      action();
    });
  }

  private injectBridge(): void {
    const pageWindow = this.iframe.contentWindow!;
    if ('ReactNativeWebView' in pageWindow) return;
    this.probe.recordShadowRoots();
    const postMessage = (message: string): void =>
      queueMicrotask(() => {
        if (this.host) this.host.handleMessage(message);
        else this.earlyMessages.push(message);
      });
    Object.assign(pageWindow, { ReactNativeWebView: { postMessage } });
  }
}

declare global {
  interface Window {
    harness: ReaderHarness;
  }
}

window.harness = new ReaderHarness();
