import { resolveHref } from '../../src/epub/href';
import type { EpubBook, Layout, ZipEntry } from '../../src/epub/types';
import { getOrCreate } from '../utilities';
import { deobfuscateFont } from './deobfuscateFont';
import type { EntryStore } from './EntryStore';
import { adaptCssForReflow, rewriteCssUrls } from './rewriteCss';

const MAX_IMPORT_DEPTH = 3;
const MAX_CACHED_SIZE_BYTES = 128 * 1024 * 1024;

export interface CssContext {
  basePath: string;
  layout: Layout;
  importDepth: number;
}

/** Turns entries into blob URLs. Style sheets, and what they refer to, are kept for the book. */
export class Resources {
  private readonly cachedUrls = new Map<string, Promise<string | null>>();
  private readonly mediaTypes: Map<string, string>;
  private cachedSizeBytes = 0;

  constructor(
    private readonly book: EpubBook,
    private readonly entries: EntryStore,
  ) {
    this.mediaTypes = new Map(book.manifest.map(({ path, mediaType }) => [path, mediaType]));
  }

  findEntry(basePath: string, href: string): ZipEntry | undefined {
    const target = resolveHref(basePath, href);
    return target ? this.entries.findEntry(target.path) : undefined;
  }

  /** The caller revokes the URL. Null if the entry is unreadable: the chapter does without it. */
  async createUrl({ path }: ZipEntry): Promise<string | null> {
    try {
      const bytes = await this.entries.readBytes(path);
      const font = this.book.obfuscatedFonts.find((candidate) => candidate.path === path);
      if (font) await deobfuscateFont(bytes, font);
      // Browsers detect raster images and fonts by content; only SVG needs its type.
      const isSvg = this.mediaTypes.get(path) === 'image/svg+xml' || /\.svg$/i.test(path);
      const type = isSvg ? 'image/svg+xml' : 'application/octet-stream';
      return URL.createObjectURL(new Blob([bytes], { type }));
    } catch {
      return null;
    }
  }

  async getStyleSheetUrl(href: string, context: CssContext): Promise<string | null> {
    const { layout, importDepth } = context;
    const entry = this.findEntry(context.basePath, href);
    if (!entry || importDepth > MAX_IMPORT_DEPTH) return null;
    // With the depth in the key, style sheets that import each other never await each other.
    return this.getCachedUrl(`${layout} ${importDepth} ${entry.path}`, entry, async () => {
      const css = await this.rewriteCss(await this.entries.readText(entry.path), {
        basePath: entry.path,
        layout,
        importDepth: importDepth + 1,
      });
      return URL.createObjectURL(new Blob([css], { type: 'text/css;charset=utf-8' }));
    });
  }

  async rewriteCss(source: string, context: CssContext): Promise<string> {
    const css = await rewriteCssUrls(source, async (href, isImport) => {
      if (isImport) return this.getStyleSheetUrl(href, context);
      const entry = this.findEntry(context.basePath, href);
      return entry ? this.getCachedUrl(entry.path, entry, () => this.createUrl(entry)) : null;
    });
    return context.layout === 'reflowable' ? adaptCssForReflow(css) : css;
  }

  private getCachedUrl(key: string, entry: ZipEntry, create: () => Promise<string | null>) {
    return getOrCreate(this.cachedUrls, key, async () => {
      if (this.cachedSizeBytes + entry.sizeBytes > MAX_CACHED_SIZE_BYTES) return null;
      this.cachedSizeBytes += entry.sizeBytes;
      return create().catch(() => null);
    });
  }
}
