import { EpubError } from '../../src/epub/EpubError';
import { formatHref } from '../../src/epub/href';
import type { ManifestItem } from '../../src/epub/types';
import type { EntryStore } from './EntryStore';
import { EPUB_NAMESPACE, XHTML_MEDIA_TYPE, XHTML_NAMESPACE } from './namespaces';
import { replaceElement, sanitizeDocument } from './sanitizeDocument';

const SVG_MEDIA_TYPE = 'image/svg+xml';
const XML_NAME_PATTERN = /^[a-z_][\w.-]*$/i;
const SELF_CLOSING_TAG_PATTERN = /<(?!br\b)([a-z][\w:-]*)(\s[^<>]*)?\/>/gi;
// eslint-disable-next-line no-control-regex -- XML forbids these characters.
const CONTROL_CHARACTER_PATTERN = /[\0-\x08\x0b\x0c\x0e-\x1f\ufffe\uffff]/g;

export function createDocument(): Document {
  const markup = `<html xmlns="${XHTML_NAMESPACE}"><head></head><body></body></html>`;
  return new DOMParser().parseFromString(markup, XHTML_MEDIA_TYPE);
}

/** Starts at the root, which leaves out the doctype and any XSLT processing instruction. */
export function serializeDocument(doc: Document): string {
  const markup = new XMLSerializer().serializeToString(doc.documentElement);
  return markup.replace(CONTROL_CHARACTER_PATTERN, '');
}

function parseXml(markup: string): Document | null {
  // Entity declarations can expand without bound.
  const doc = new DOMParser().parseFromString(
    markup.includes('<!ENTITY') ? markup.replace(/<!DOCTYPE[^[>]*\[[^]*?\]\s*>/, '') : markup,
    XHTML_MEDIA_TYPE,
  );
  return doc.querySelector('parsererror') ? null : doc;
}

/** Removes what the HTML parser accepts and XML cannot represent. */
function makeSerializable(doc: Document): void {
  const walker = doc.createTreeWalker(doc, NodeFilter.SHOW_COMMENT | NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const isComment = node.nodeType === Node.COMMENT_NODE;
    node.nodeValue = isComment ? '' : node.nodeValue!.replace(CONTROL_CHARACTER_PATTERN, '');
  }
  for (const element of doc.querySelectorAll('*')) {
    for (const attribute of [...element.attributes]) {
      const { name, localName, value } = attribute;
      if (XML_NAME_PATTERN.test(localName) && !name.startsWith('xmlns')) continue;
      element.removeAttributeNode(attribute);
      if (name === 'epub:type') element.setAttributeNS(EPUB_NAMESPACE, name, value);
    }
    if (!XML_NAME_PATTERN.test(element.localName)) replaceElement(element, element.childNodes);
  }
}

/** Parses a chapter as XHTML, and as HTML if it is not well-formed. */
function parseChapter(markup: string): Document {
  const xhtml = parseXml(markup);
  if (xhtml?.body) return xhtml;
  const htmlMarkup = markup
    .replace(CONTROL_CHARACTER_PATTERN, '')
    .replace(SELF_CLOSING_TAG_PATTERN, '<$1$2></$1>');
  const html = new DOMParser().parseFromString(htmlMarkup, 'text/html');
  makeSerializable(html);
  return html;
}

function wrapSvg(markup: string, path: string): Document {
  const svg = parseXml(markup)?.documentElement;
  if (!svg) throw new EpubError('damaged_entry', `entry ${path} is not well-formed SVG`);
  const doc = createDocument();
  const [, , width, height] =
    svg
      .getAttribute('viewBox')
      ?.trim()
      .split(/[\s,]+/) ?? [];
  const viewport = doc.head.appendChild(doc.createElement('meta'));
  viewport.name = 'viewport';
  viewport.content = `width=${width},height=${height}`;
  doc.body.style.margin = '0';
  doc.body.append(svg);
  return doc;
}

function wrapImage(path: string): Document {
  const doc = createDocument();
  doc.body.style.margin = '0';
  const image = doc.body.appendChild(doc.createElement('img'));
  image.setAttribute('src', `/${formatHref({ path, fragment: null })}`);
  return doc;
}

async function readDocument(entries: EntryStore, item: ManifestItem): Promise<Document> {
  const { path, mediaType } = item;
  if (mediaType === SVG_MEDIA_TYPE) return wrapSvg(await entries.readText(path), path);
  if (mediaType.startsWith('image/')) return wrapImage(path);
  if (/html|xml|oeb1/.test(mediaType) || /\.x?html?$/i.test(path)) {
    return parseChapter(await entries.readText(path));
  }
  throw new EpubError('unsupported_content', `entry ${path} has mediaType ${mediaType}`);
}

/** Returns a sanitized, inert document with a head and a body, structured as it will be rendered. */
export async function parseDocument(entries: EntryStore, item: ManifestItem): Promise<Document> {
  const doc = await readDocument(entries, item);
  if (!doc.head) doc.documentElement.prepend(doc.createElement('head'));
  sanitizeDocument(doc);
  if (!doc.body) throw new EpubError('damaged_entry', `entry ${item.path} has no body`);
  return doc;
}
