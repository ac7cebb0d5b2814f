declare module '*.woff2' {
  const base64: string;
  export default base64;
}

declare module 'foliate-js/epubcfi.js' {
  export interface CfiStep {
    index: number;
    id?: string;
  }
  /** One list of steps for each document on the way. */
  export type CfiPath = CfiStep[][];
  export type ParsedCfi = CfiPath | { parent: CfiPath; start: CfiPath; end: CfiPath };

  export function parse(cfi: string): ParsedCfi;
  export function joinIndir(...cfis: string[]): string;
  export function fromRange(range: Range): string;
  export function toRange(doc: Document, cfi: ParsedCfi): Range;
}

declare module 'foliate-js/paginator.js' {
  export class Paginator extends HTMLElement {
    /** The scroll offset. One blank page lies before the content and one after it. */
    containerPosition: number;
    readonly size: number;
    readonly pages: number;
    open(book: { sections: { load(): string }[] }): void;
    goTo(target: { index: number }): Promise<void>;
    render(): void;
    destroy(): void;
  }
}

declare module 'foliate-js/fixed-layout.js' {
  export class FixedLayout extends HTMLElement {
    open(book: { sections: { load(): string }[]; rendition: { spread: 'none' } }): void;
    goTo(target: { index: number }): Promise<void>;
    destroy(): void;
  }
}

interface Window {
  ReactNativeWebView?: { postMessage(message: string): void };
}
