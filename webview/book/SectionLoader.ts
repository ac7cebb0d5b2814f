import { getEntryErrorCode, type EntryErrorCode } from '../../src/epub/EpubError';
import type { EpubBook, SpineItem } from '../../src/epub/types';
import type { EntryStore } from './EntryStore';
import { XHTML_MEDIA_TYPE } from './namespaces';
import { createDocument, parseDocument, serializeDocument } from './parseDocument';
import { Resources } from './Resources';
import { REFERENCE_ATTRIBUTE } from './sanitizeDocument';
import { SectionImages } from './SectionImages';

const INITIAL_IMAGE_BUDGET_BYTES = { reflowable: 256 * 1024, 'pre-paginated': 32 * 1024 * 1024 };

/** A spine item that is ready for a frame. One that failed to load is a page with its message. */
export interface Section {
  spineIndex: number;
  isFixedLayout: boolean;
  url: string;
  images: SectionImages;
  failure: { code: EntryErrorCode; message: string } | null;
  dispose(): void;
}

function createMessageDocument(text: string): Document {
  const doc = createDocument();
  const paragraph = doc.body.appendChild(doc.createElement('p'));
  paragraph.textContent = text;
  paragraph.setAttribute('role', 'alert');
  paragraph.style.cssText = 'padding-top: calc(35 * var(--reader-vh)); text-align: center';
  return doc;
}

export class SectionLoader {
  private readonly resources: Resources;
  private prefetched: { spineIndex: number; section: Promise<Section> } | null = null;

  constructor(
    private readonly book: EpubBook,
    private readonly entries: EntryStore,
    private readonly errorTexts: Record<EntryErrorCode, string>,
  ) {
    this.resources = new Resources(book, entries);
  }

  /** The caller disposes of the section. */
  load(spineIndex: number): Promise<Section> {
    if (this.prefetched?.spineIndex !== spineIndex) return this.createSection(spineIndex);
    const { section } = this.prefetched;
    this.prefetched = null;
    return section;
  }

  prefetch(spineIndex: number): void {
    if (this.prefetched?.spineIndex === spineIndex) return;
    void this.prefetched?.section.then((section) => section.dispose());
    this.prefetched = { spineIndex, section: this.createSection(spineIndex) };
  }

  private async createSection(spineIndex: number): Promise<Section> {
    const item = this.book.spine[spineIndex]!;
    const images = new SectionImages(this.resources, item.path);
    let failure: Section['failure'] = null;
    const doc = await this.prepareDocument(item, images).catch((error: unknown) => {
      failure = { code: getEntryErrorCode(error), message: String(error) };
      return createMessageDocument(this.errorTexts[failure.code]);
    });
    const url = URL.createObjectURL(new Blob([serializeDocument(doc)], { type: XHTML_MEDIA_TYPE }));
    const dispose = (): void => {
      URL.revokeObjectURL(url);
      images.dispose();
    };
    const isFixedLayout = item.layout === 'pre-paginated' && !failure;
    return { spineIndex, isFixedLayout, url, images, failure, dispose };
  }

  private async prepareDocument(item: SpineItem, images: SectionImages): Promise<Document> {
    const doc = await parseDocument(this.entries, item);
    const { resources } = this;
    const context = { basePath: item.path, layout: item.layout, importDepth: 0 };
    doc.documentElement.lang ||= this.book.metadata.language ?? '';
    await Promise.all([
      images.loadInitial(doc, INITIAL_IMAGE_BUDGET_BYTES[item.layout]),
      ...Array.from(doc.querySelectorAll('link'), async (link) => {
        const reference = link.getAttribute(REFERENCE_ATTRIBUTE);
        const url = reference && (await resources.getStyleSheetUrl(reference, context));
        if (url) link.setAttribute('href', url);
      }),
      ...Array.from(doc.querySelectorAll('style'), async (style) => {
        style.textContent = await resources.rewriteCss(style.textContent, context);
      }),
      ...Array.from(doc.querySelectorAll('[style]'), async (element) => {
        const css = await resources.rewriteCss(element.getAttribute('style')!, context);
        element.setAttribute('style', css);
      }),
    ]);
    return doc;
  }
}
