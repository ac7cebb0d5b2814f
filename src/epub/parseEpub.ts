import { addKeyIdentifier, parseEncryption } from './encryption';
import { EpubError } from './EpubError';
import { createEntryFinder, resolveHref, type FindEntry } from './href';
import { parsePackageDocument, type PackageDocument } from './packageDocument';
import { readEntryText } from './readEntry';
import { createLinkResolver, parseNav, parseNcx, type ParseToc } from './toc';
import { EPUB_FORMAT_VERSION, type ByteSource, type EpubBook, type TocEntry } from './types';
import { findElements, parseXml, type XmlElement } from './xml';
import { readZipIndex } from './zipIndex';

const CONTAINER_PATH = 'META-INF/container.xml';
const ENCRYPTION_PATH = 'META-INF/encryption.xml';

interface Archive {
  source: ByteSource;
  findEntry: FindEntry;
}

async function readXml({ source, findEntry }: Archive, path: string): Promise<XmlElement> {
  const entry = findEntry(path);
  if (!entry) throw new EpubError('damaged_package', `entry ${path} is missing`);
  return parseXml(await readEntryText(source, entry), path);
}

async function readPackageDocument(archive: Archive): Promise<PackageDocument> {
  const { findEntry } = archive;
  if (!findEntry(CONTAINER_PATH)) {
    throw new EpubError('not_epub', `entry ${CONTAINER_PATH} is missing`);
  }
  const [rootFile] = findElements(await readXml(archive, CONTAINER_PATH), 'rootfile');
  const fullPath = rootFile?.attributes['full-path'] ?? '';
  const path = findEntry(fullPath)?.path ?? resolveHref('', fullPath)?.path ?? fullPath;
  return parsePackageDocument(await readXml(archive, path), path, findEntry);
}

/** A book with damaged contents is still readable from its spine, so damage gives no entries. */
async function readToc(
  archive: Archive,
  path: string | null,
  parse: ParseToc,
): Promise<TocEntry[]> {
  if (!path) return [];
  try {
    return parse(await readXml(archive, path), createLinkResolver(path, archive.findEntry));
  } catch (error) {
    if (error instanceof EpubError && error.code !== 'read_failed') return [];
    throw error;
  }
}

/** Indexes the archive and parses its package. Rejects with an `EpubError`. */
export async function parseEpub(source: ByteSource): Promise<EpubBook> {
  const entries = await readZipIndex(source);
  const archive = { source, findEntry: createEntryFinder(entries) };
  const fonts = archive.findEntry(ENCRYPTION_PATH)
    ? parseEncryption(await readXml(archive, ENCRYPTION_PATH), archive.findEntry)
    : [];
  const { identifiers, navPath, ncxPath, ...publication } = await readPackageDocument(archive);
  const navToc = await readToc(archive, navPath, parseNav);
  return {
    formatVersion: EPUB_FORMAT_VERSION,
    fileSizeBytes: source.sizeBytes,
    ...publication,
    toc: navToc.length > 0 ? navToc : await readToc(archive, ncxPath, parseNcx),
    obfuscatedFonts: fonts.map((font) => addKeyIdentifier(font, identifiers)),
    entries,
  };
}

/** Returns the book in `json`, or null if it is unreadable, outdated or from another file. */
export function parseCachedBook(json: string, source: ByteSource): EpubBook | null {
  try {
    const book = JSON.parse(json) as EpubBook;
    const isCurrent =
      book.formatVersion === EPUB_FORMAT_VERSION && book.fileSizeBytes === source.sizeBytes;
    return isCurrent ? book : null;
  } catch {
    return null;
  }
}
