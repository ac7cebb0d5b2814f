import { strToU8, zipSync, type Zippable } from 'fflate';

export interface ChapterSpec {
  title: string;
  /** XHTML content of the body element. */
  body: string;
  /** Relative to the package document. Defaults to `chapter-1.xhtml` and so on. */
  fileName?: string;
  head?: string;
  isLinear?: boolean;
}

export interface EpubSpec {
  title?: string;
  authors?: string[];
  language?: string;
  chapters: ChapterSpec[];
  /** Images, fonts and style sheets, by path relative to the package document. */
  resources?: Record<string, string | Uint8Array>;
  coverFileName?: string;
  isFixedLayout?: boolean;
  pageProgression?: 'ltr' | 'rtl';
}

/** Archive entries by path. Tests alter them before calling `zipEntries`. */
export type EpubEntries = Record<string, string | Uint8Array>;

export const PACKAGE_PATH = 'OEBPS/package.opf';
export const BOOK_IDENTIFIER = 'urn:uuid:5f1d7c52-9a0e-4b53-8c1f-2d6e3a7b9c40';

const XHTML_MEDIA_TYPE = 'application/xhtml+xml';

const MEDIA_TYPES: Record<string, string> = {
  css: 'text/css',
  jpg: 'image/jpeg',
  png: 'image/png',
  svg: 'image/svg+xml',
  woff2: 'font/woff2',
  xhtml: XHTML_MEDIA_TYPE,
};

const CONTAINER = `<?xml version="1.0"?>
<container version="1.0" xmlns="urn:oasis:names:tc:opendocument:xmlns:container">
<rootfiles><rootfile full-path="${PACKAGE_PATH}" media-type="application/oebps-package+xml"/></rootfiles>
</container>`;

export function escapeXml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/"/g, '&quot;');
}

function encodePath(path: string): string {
  return path.split('/').map(encodeURIComponent).join('/');
}

function getFileName(chapter: ChapterSpec, index: number): string {
  return chapter.fileName ?? `chapter-${index + 1}.xhtml`;
}

function buildXhtml({ title, body, head = '' }: ChapterSpec, language: string): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops" lang="${language}">
<head><title>${escapeXml(title)}</title>${head}</head>
<body>${body}</body>
</html>`;
}

function buildNav(chapters: ChapterSpec[]): ChapterSpec {
  const items = chapters.map(
    (chapter, index) =>
      `<li><a href="${encodePath(getFileName(chapter, index))}">${escapeXml(chapter.title)}</a></li>`,
  );
  return { title: 'Contents', body: `<nav epub:type="toc"><ol>${items.join('\n')}</ol></nav>` };
}

function buildPackage(spec: EpubSpec): string {
  const { title = 'Generated Book', authors = [], language = 'en', chapters } = spec;
  const chapterItems = chapters.map(
    (chapter, index) =>
      `<item id="chapter-${index + 1}" href="${encodePath(getFileName(chapter, index))}" media-type="${XHTML_MEDIA_TYPE}"/>`,
  );
  const resourceItems = Object.keys(spec.resources ?? {}).map((path, index) => {
    const mediaType = MEDIA_TYPES[path.split('.').pop() ?? ''] ?? 'application/octet-stream';
    const properties = path === spec.coverFileName ? ' properties="cover-image"' : '';
    return `<item id="resource-${index + 1}" href="${encodePath(path)}" media-type="${mediaType}"${properties}/>`;
  });
  const itemRefs = chapters.map(
    ({ isLinear = true }, index) =>
      `<itemref idref="chapter-${index + 1}"${isLinear ? '' : ' linear="no"'}/>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?>
<package xmlns="http://www.idpf.org/2007/opf" version="3.0" unique-identifier="book-id">
<metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
<dc:identifier id="book-id">${BOOK_IDENTIFIER}</dc:identifier>
<dc:title>${escapeXml(title)}</dc:title>
<dc:language>${language}</dc:language>
${authors.map((author) => `<dc:creator>${escapeXml(author)}</dc:creator>`).join('\n')}
<meta property="dcterms:modified">2020-01-01T00:00:00Z</meta>
${spec.isFixedLayout ? '<meta property="rendition:layout">pre-paginated</meta>' : ''}
</metadata>
<manifest>
<item id="nav" href="nav.xhtml" media-type="${XHTML_MEDIA_TYPE}" properties="nav"/>
${[...chapterItems, ...resourceItems].join('\n')}
</manifest>
<spine page-progression-direction="${spec.pageProgression ?? 'default'}">
${itemRefs.join('\n')}
</spine>
</package>`;
}

export function buildEntries(spec: EpubSpec): EpubEntries {
  const language = spec.language ?? 'en';
  const entries: EpubEntries = {
    mimetype: 'application/epub+zip',
    'META-INF/container.xml': CONTAINER,
    [PACKAGE_PATH]: buildPackage(spec),
    'OEBPS/nav.xhtml': buildXhtml(buildNav(spec.chapters), language),
  };
  spec.chapters.forEach((chapter, index) => {
    entries[`OEBPS/${getFileName(chapter, index)}`] = buildXhtml(chapter, language);
  });
  for (const [path, content] of Object.entries(spec.resources ?? {})) {
    entries[`OEBPS/${path}`] = content;
  }
  return entries;
}

/** Deflates text and stores binary entries. The same entries always give the same bytes. */
export function zipEntries(entries: EpubEntries): Uint8Array {
  const files: Zippable = {};
  for (const [path, content] of Object.entries(entries)) {
    const isText = typeof content === 'string';
    const level = isText && path !== 'mimetype' ? 6 : 0;
    files[path] = [isText ? strToU8(content) : content, { level }];
  }
  return zipSync(files, { mtime: new Date(2020, 0, 1) });
}

export function buildEpub(spec: EpubSpec): Uint8Array {
  return zipEntries(buildEntries(spec));
}
