import type { ZipEntry } from './types';

export interface ResolvedHref {
  path: string;
  fragment: string | null;
}

function isExternalHref(href: string): boolean {
  return /^([a-z][a-z0-9+.-]*:|\/\/)/i.test(href.trim());
}

function decodeComponent(component: string): string {
  try {
    return decodeURIComponent(component);
  } catch {
    // A file name with a literal percent sign.
    return component;
  }
}

/** Resolves `href` against the entry at `basePath`. Returns null for a URL outside the book. */
export function resolveHref(basePath: string, href: string): ResolvedHref | null {
  if (isExternalHref(href)) return null;
  const [, reference = '', encodedFragment] = /^([^?#]*)[^#]*(?:#(.*))?/.exec(href.trim()) ?? [];
  const fragment = encodedFragment ? decodeComponent(encodedFragment) : null;
  if (!reference) return { path: basePath, fragment };

  const segments = reference.startsWith('/') ? [] : basePath.split('/').slice(0, -1);
  for (const segment of reference.split(/[/\\]/).map(decodeComponent)) {
    if (segment === '..') segments.pop();
    else if (segment !== '.' && segment !== '') segments.push(segment);
  }
  return { path: segments.join('/').normalize('NFC'), fragment };
}

/** The inverse of `resolveHref('', href)`. */
export function formatHref({ path, fragment }: ResolvedHref): string {
  const escapeDelimiters = (text: string): string => text.replace(/[%#?:\s]/g, encodeURIComponent);
  return escapeDelimiters(path) + (fragment ? `#${escapeDelimiters(fragment)}` : '');
}

export type FindEntry = (path: string) => ZipEntry | undefined;

/** Prefers the exact path, then ignores case, as the file system that made the book may have. */
export function createEntryFinder(entries: readonly ZipEntry[]): FindEntry {
  const byPath = new Map(entries.map((entry) => [entry.path, entry]));
  const byLowerCasePath = new Map(entries.map((entry) => [entry.path.toLowerCase(), entry]));
  return (path) => byPath.get(path) ?? byLowerCasePath.get(path.toLowerCase());
}
