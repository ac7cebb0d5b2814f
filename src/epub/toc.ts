import { formatHref, resolveHref, type FindEntry } from './href';
import type { TocEntry } from './types';
import { findElements, getChildren, getText, hasToken, type XmlElement } from './xml';

type ResolveLink = (href: string | undefined) => string | null;

export type ParseToc = (document: XmlElement, resolveLink: ResolveLink) => TocEntry[];

export function createLinkResolver(basePath: string, findEntry: FindEntry): ResolveLink {
  return (href) => {
    const target = href?.trim() ? resolveHref(basePath, href) : null;
    const entry = target && findEntry(target.path);
    return entry ? formatHref({ path: entry.path, fragment: target.fragment }) : null;
  };
}

function parseNavList(parent: XmlElement | undefined, resolveLink: ResolveLink): TocEntry[] {
  return findElements(parent, 'li').map((item) => {
    const heading = {
      ...item,
      children: item.children.filter(
        (child) => typeof child === 'string' || (child.name !== 'ol' && child.name !== 'ul'),
      ),
    };
    const [link] = findElements(heading, 'a');
    return {
      label: getText(link) || getText(heading) || (link?.attributes.title ?? ''),
      href: resolveLink(link?.attributes.href),
      children: parseNavList(item, resolveLink),
    };
  });
}

/** Parses an EPUB 3 navigation document. */
export function parseNav(document: XmlElement, resolveLink: ResolveLink): TocEntry[] {
  const navs = findElements(document, 'nav');
  const tocNav = navs.find((nav) => hasToken(nav.attributes.type, 'toc')) ?? navs[0];
  return parseNavList(tocNav, resolveLink);
}

function parseNavPoints(parent: XmlElement | undefined, resolveLink: ResolveLink): TocEntry[] {
  return getChildren(parent, 'navpoint').map((point) => ({
    label: getText(getChildren(point, 'navlabel')[0]),
    href: resolveLink(getChildren(point, 'content')[0]?.attributes.src),
    children: parseNavPoints(point, resolveLink),
  }));
}

/** Parses an EPUB 2 NCX document. */
export function parseNcx(document: XmlElement, resolveLink: ResolveLink): TocEntry[] {
  return parseNavPoints(findElements(document, 'navmap')[0], resolveLink);
}

/** Lists every entry in reading order, with 0 as the depth of the top level. */
export function flattenToc(toc: readonly TocEntry[], depth = 0): (TocEntry & { depth: number })[] {
  return toc.flatMap((entry) => [{ ...entry, depth }, ...flattenToc(entry.children, depth + 1)]);
}
