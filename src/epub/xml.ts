import { XMLParser } from 'fast-xml-parser';
import { EpubError } from './EpubError';

/** Element and attribute names have no namespace prefix. Element names are in lower case. */
export interface XmlElement {
  name: string;
  attributes: Record<string, string | undefined>;
  children: (XmlElement | string)[];
}

type OrderedNode = Record<string, unknown>;

const ATTRIBUTES_KEY = ':@';
const TEXT_KEY = '#text';

const PARSER_OPTIONS = {
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  ignoreDeclaration: true,
  ignorePiTags: true,
  trimValues: false,
  // Otherwise the title 1984 becomes a number.
  parseTagValue: false,
  // Also enables numeric character references.
  htmlEntities: true,
};

function convertNode(node: OrderedNode): XmlElement | string {
  const name = Object.keys(node).find((key) => key !== ATTRIBUTES_KEY) ?? TEXT_KEY;
  if (name === TEXT_KEY) return node[TEXT_KEY] as string;
  return {
    name: name.toLowerCase(),
    attributes: node[ATTRIBUTES_KEY] ?? {},
    children: (node[name] as OrderedNode[]).map(convertNode),
  } as XmlElement;
}

/** Returns a nameless element that holds the document's root. */
export function parseXml(text: string, path: string): XmlElement {
  try {
    const nodes = new XMLParser(PARSER_OPTIONS).parse(text) as OrderedNode[];
    return { name: '', attributes: {}, children: nodes.map(convertNode) };
  } catch (error) {
    throw new EpubError('damaged_package', `parsing ${path} failed: ${String(error)}`);
  }
}

export function getChildren(parent: XmlElement | undefined, name?: string): XmlElement[] {
  return (parent?.children ?? []).filter(
    (child): child is XmlElement => typeof child !== 'string' && (!name || child.name === name),
  );
}

/** Returns the outermost descendants with this name, in document order. */
export function findElements(parent: XmlElement | undefined, name: string): XmlElement[] {
  return getChildren(parent).flatMap((child) =>
    child.name === name ? [child] : findElements(child, name),
  );
}

function joinText(node: XmlElement | string): string {
  if (typeof node === 'string') return node;
  return node.name === 'rt' || node.name === 'rp' ? '' : node.children.map(joinText).join('');
}

/** Returns the text without ruby annotations, with white space collapsed. */
export function getText(element: XmlElement | undefined): string {
  return element
    ? joinText(element)
        .replace(/[ \t\r\n]+/g, ' ')
        .trim()
    : '';
}

export function hasToken(attributeValue: string | undefined, token: string): boolean {
  return attributeValue?.split(/\s+/).includes(token) ?? false;
}
