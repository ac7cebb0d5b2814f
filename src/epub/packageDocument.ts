import { EpubError } from './EpubError';
import { resolveHref, type FindEntry } from './href';
import type { EpubBook, EpubMetadata, Layout, ManifestItem, SpineItem } from './types';
import { findElements, getChildren, getText, hasToken, type XmlElement } from './xml';

export interface PackageDocument extends Pick<
  EpubBook,
  'metadata' | 'cover' | 'layout' | 'pageProgression' | 'manifest' | 'spine'
> {
  /** The unique identifier first. */
  identifiers: string[];
  navPath: string | null;
  ncxPath: string | null;
}

interface DeclaredItem extends ManifestItem {
  id: string;
  properties: string | undefined;
}

const NCX_MEDIA_TYPE = 'application/x-dtbncx+xml';

function parseManifest(
  root: XmlElement,
  packagePath: string,
  findEntry: FindEntry,
): DeclaredItem[] {
  return findElements(getChildren(root, 'manifest')[0], 'item').flatMap(({ attributes }) => {
    const { id, href, properties } = attributes;
    const target = href ? resolveHref(packagePath, href) : null;
    if (!id || !href || !target) return [];
    // Some packages leave a percent sign or a number sign in a file name unescaped.
    const literalPath = packagePath.replace(/[^/]*$/, '') + href;
    const path = (findEntry(target.path) ?? findEntry(literalPath))?.path ?? target.path;
    return [{ id, path, mediaType: attributes['media-type']?.toLowerCase() ?? '', properties }];
  });
}

function parseMetadata(metadata: XmlElement | undefined): EpubMetadata {
  const metas = findElements(metadata, 'meta');
  const refinements = new Map(
    metas.map((meta) => [`${meta.attributes.refines} ${meta.attributes.property}`, getText(meta)]),
  );
  const getRefinement = ({ attributes }: XmlElement, property: string): string | undefined =>
    refinements.get(`#${attributes.id} ${property}`);

  const titles = findElements(metadata, 'title').filter(getText);
  const mainTitle = titles.find((title) => getRefinement(title, 'title-type') === 'main');
  const creators = findElements(metadata, 'creator').filter(getText);
  const authors = creators.filter(
    (creator) => (creator.attributes.role ?? getRefinement(creator, 'role') ?? 'aut') === 'aut',
  );
  return {
    title: getText(mainTitle ?? titles[0]),
    authors: [...new Set((authors.length > 0 ? authors : creators).map(getText))],
    language: getText(findElements(metadata, 'language')[0]) || null,
  };
}

function parseLayout(metas: XmlElement[]): Layout {
  const isFixed = metas.some(
    (meta) =>
      (meta.attributes.property === 'rendition:layout' && getText(meta) === 'pre-paginated') ||
      (meta.attributes.name === 'fixed-layout' && meta.attributes.content === 'true'),
  );
  return isFixed ? 'pre-paginated' : 'reflowable';
}

function getItemLayout(properties: string | undefined, bookLayout: Layout): Layout {
  if (hasToken(properties, 'rendition:layout-pre-paginated')) return 'pre-paginated';
  return hasToken(properties, 'rendition:layout-reflowable') ? 'reflowable' : bookLayout;
}

function parseSpine(
  spine: XmlElement | undefined,
  items: DeclaredItem[],
  bookLayout: Layout,
  findEntry: FindEntry,
): SpineItem[] {
  const itemsById = new Map<string | undefined, DeclaredItem>();
  for (const item of items) {
    const existing = itemsById.get(item.id);
    if (!existing || !findEntry(existing.path)) itemsById.set(item.id, item);
  }
  const spineItems = getChildren(spine, 'itemref').flatMap(({ attributes }, index) => {
    const item = itemsById.get(attributes.idref);
    if (!item) return [];
    return {
      id: item.id,
      path: item.path,
      mediaType: item.mediaType,
      cfiStep: (index + 1) * 2,
      isLinear: attributes.linear !== 'no',
      layout: getItemLayout(attributes.properties, bookLayout),
      sizeBytes: findEntry(item.path)?.sizeBytes ?? 0,
    };
  });
  const hasLinearItem = spineItems.some((item) => item.isLinear);
  return hasLinearItem ? spineItems : spineItems.map((item) => ({ ...item, isLinear: true }));
}

function findCover(metas: XmlElement[], items: DeclaredItem[]): ManifestItem | null {
  const images = items.filter((item) => item.mediaType.startsWith('image/'));
  const coverId = metas.find((meta) => meta.attributes.name === 'cover')?.attributes.content;
  const cover =
    images.find((item) => hasToken(item.properties, 'cover-image')) ??
    images.find((item) => item.id === coverId) ??
    images.find((item) => /cover[^/]*$/i.test(item.path));
  return cover ? { path: cover.path, mediaType: cover.mediaType } : null;
}

function parseIdentifiers(root: XmlElement, metadata: XmlElement | undefined): string[] {
  const identifiers = findElements(metadata, 'identifier');
  const uniqueId = root.attributes['unique-identifier'];
  const unique = identifiers.filter(({ attributes }) => attributes.id === uniqueId);
  return [...new Set([...unique, ...identifiers].map(getText))];
}

export function parsePackageDocument(
  document: XmlElement,
  packagePath: string,
  findEntry: FindEntry,
): PackageDocument {
  const [root] = getChildren(document, 'package');
  if (!root) throw new EpubError('damaged_package', `${packagePath} has no package element`);
  const [metadata] = getChildren(root, 'metadata');
  const [spineElement] = getChildren(root, 'spine');
  const metas = findElements(metadata, 'meta');
  const items = parseManifest(root, packagePath, findEntry);
  const presentItems = items.filter((item) => findEntry(item.path));
  const layout = parseLayout(metas);

  const spine = parseSpine(spineElement, items, layout, findEntry);
  if (!spine.some((item) => findEntry(item.path))) {
    throw new EpubError('damaged_package', `the spine of ${packagePath} names no existing entry`);
  }
  const direction = spineElement?.attributes['page-progression-direction'];
  const ncx =
    presentItems.find((item) => item.id === spineElement?.attributes.toc) ??
    presentItems.find((item) => item.mediaType === NCX_MEDIA_TYPE);
  return {
    metadata: parseMetadata(metadata),
    cover: findCover(metas, presentItems),
    layout,
    pageProgression: direction === 'ltr' || direction === 'rtl' ? direction : 'default',
    manifest: presentItems.map(({ path, mediaType }) => ({ path, mediaType })),
    spine,
    identifiers: parseIdentifiers(root, metadata),
    navPath: presentItems.find((item) => hasToken(item.properties, 'nav'))?.path ?? null,
    ncxPath: ncx?.path ?? null,
  };
}
