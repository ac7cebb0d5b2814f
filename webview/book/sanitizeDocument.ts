import { XHTML_NAMESPACE, XLINK_NAMESPACE } from './namespaces';

/** Holds the reference of a link, an image or a style sheet, where the browser does not act on it. */
export const REFERENCE_ATTRIBUTE = 'data-reader-reference';

function splitNames(names: string): Set<string> {
  return new Set(names.split(/\s+/));
}

const EMPTIED_ELEMENTS = splitNames(
  'script iframe frame frameset fencedframe portal embed applet base template source track ' +
    'param animate set animatemotion animatetransform',
);

/** Their children are fallback content, which stays. */
const UNWRAPPED_ELEMENTS = splitNames('object audio video form noscript');

const REMOVED_ATTRIBUTES = splitNames(
  'href src srcset imagesrcset srcdoc poster background data action formaction ping manifest ' +
    `base target download autofocus contenteditable loading ${REFERENCE_ATTRIBUTE}`,
);

const REFERRING_ELEMENTS = splitNames('a area img image link');

/** An element takes the place of each one removed, so that CFIs stay valid for the original file. */
export function replaceElement(element: Element, children: Iterable<Node> = []): void {
  const replacement = element.ownerDocument.createElementNS(XHTML_NAMESPACE, 'span');
  if (element.id) replacement.id = element.id;
  for (const child of [...children]) replacement.append(child);
  element.replaceWith(replacement);
}

function isAllowed(element: Element, name: string): boolean {
  if (name === 'link') return element.getAttribute('rel')?.trim().toLowerCase() === 'stylesheet';
  if (name !== 'meta') return !EMPTIED_ELEMENTS.has(name);
  const isPageSize =
    element.getAttribute('name') === 'viewport' &&
    /(?=.*width\s*=\s*\d)(?=.*height\s*=\s*\d)/.test(element.getAttribute('content') ?? '');
  return isPageSize && !element.hasAttribute('http-equiv');
}

function sanitizeAttributes(element: Element, name: string): void {
  const reference =
    element.getAttribute(name === 'img' ? 'src' : 'href') ??
    element.getAttributeNS(XLINK_NAMESPACE, 'href');
  for (const attribute of [...element.attributes]) {
    const attributeName = attribute.localName.toLowerCase();
    if (attributeName.startsWith('on') || REMOVED_ATTRIBUTES.has(attributeName)) {
      element.removeAttributeNode(attribute);
    }
  }
  if (reference === null) return;
  if (REFERRING_ELEMENTS.has(name)) element.setAttribute(REFERENCE_ATTRIBUTE, reference);
  // A link keeps an href for its styles and its accessibility role; SVG keeps local references.
  if (name === 'a' || name === 'area') element.setAttribute('href', '#');
  else if (reference.startsWith('#')) element.setAttribute('href', reference);
}

/** Removes everything that can run code, navigate or start a request. */
export function sanitizeDocument(doc: Document): void {
  for (const element of doc.querySelectorAll('*')) {
    const name = element.localName.toLowerCase();
    if (UNWRAPPED_ELEMENTS.has(name)) replaceElement(element, element.childNodes);
    else if (!isAllowed(element, name)) replaceElement(element);
    else if (element.hasAttributes()) sanitizeAttributes(element, name);
  }
}
