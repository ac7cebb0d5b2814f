import { clamp, findFirstIndex } from '../utilities';

/** UTF-16 offsets into `TextIndex.text`. `end` is exclusive. */
export interface TextSpan {
  start: number;
  end: number;
}

/** A text node that is not blank, or a picture. */
export interface Leaf extends TextSpan {
  node: Node;
}

export const BLOCK_SEPARATOR = '\u2029';
export const PICTURE_CHARACTER = '\ufffc';

const SKIPPED_ELEMENTS = new Set(['rt', 'rp', 'rtc', 'style', 'title', 'desc']);
const BLOCK_ELEMENT_PATTERN =
  /^(p|div|h[1-6]|li|d[dt]|t[dh]|blockquote|pre|section|article|aside|header|footer|figure|(fig)?caption|hr|text)$/;

export function isBlockElement(element: Element): boolean {
  return BLOCK_ELEMENT_PATTERN.test(element.localName);
}

export function isTextNode(node: Node): node is Text {
  return node.nodeType === Node.TEXT_NODE || node.nodeType === Node.CDATA_SECTION_NODE;
}

function isPicture(element: Element): boolean {
  return (
    element.localName === 'img' || (element.localName === 'svg' && !element.querySelector('text'))
  );
}

/**
 * A document's text as one string, without ruby annotations, mapped to its nodes. It needs no
 * layout, so an offset means the same in every mode, font and size, and in a search.
 */
export class TextIndex {
  readonly leaves: Leaf[] = [];
  text = '';
  private pendingSeparator = '';

  constructor(
    readonly doc: Document,
    root: Element = doc.body,
  ) {
    this.indexChildren(root);
  }

  /** Returns the index of the leaf that holds `offset`, or of the next one. */
  findLeafIndex(offset: number): number {
    return findFirstIndex(this.leaves.length, (index) => this.leaves[index]!.end > offset);
  }

  /** Returns the parts of leaves that lie in `span`, as offsets with their nodes' ranges. */
  getLeafRanges({ start, end }: TextSpan): (TextSpan & { range: Range })[] {
    return this.leaves
      .slice(this.findLeafIndex(start), this.findLeafIndex(end - 1) + 1)
      .map((leaf) => ({ start: Math.max(start, leaf.start), end: Math.min(end, leaf.end) }))
      .filter((span) => span.start < span.end)
      .map((span) => ({ ...span, range: this.createRange(span) }));
  }

  createRange({ start, end }: TextSpan): Range {
    const range = this.doc.createRange();
    const first = this.getNearestLeaf(start);
    if (!first) {
      range.setStart(this.doc.body, 0);
      return range;
    }
    range.setStart(first.node, this.getNodeOffset(first, start));
    if (end > start) {
      const last = this.getNearestLeaf(end - 1)!;
      range.setEnd(last.node, this.getNodeOffset(last, end));
    }
    return range;
  }

  getSpan(range: Range): TextSpan {
    return {
      start: this.getOffset(range.startContainer, range.startOffset),
      end: this.getOffset(range.endContainer, range.endOffset),
    };
  }

  findFragment(fragment: string): Element | null {
    return this.doc.getElementById(fragment) ?? this.doc.getElementsByName(fragment)[0] ?? null;
  }

  /** Returns 0 for a fragment that the document lacks. */
  getFragmentOffset(fragment: string | null): number {
    const element = fragment ? this.findFragment(fragment) : null;
    return element ? this.getOffset(element, 0) : 0;
  }

  private getOffset(node: Node, nodeOffset: number): number {
    const point = this.doc.createRange();
    point.setStart(node, nodeOffset);
    const leafIndex = findFirstIndex(this.leaves.length, (index) => {
      const leafNode = this.leaves[index]!.node;
      return leafNode === node || point.comparePoint(leafNode, 0) >= 0;
    });
    const leaf = this.leaves[leafIndex];
    if (!leaf) return this.text.length;
    return leaf.start + (leaf.node === node && isTextNode(node) ? nodeOffset : 0);
  }

  private getNearestLeaf(offset: number): Leaf | undefined {
    return this.leaves[Math.min(this.findLeafIndex(offset), this.leaves.length - 1)];
  }

  private getNodeOffset(leaf: Leaf, offset: number): number {
    return isTextNode(leaf.node) ? clamp(offset, leaf.start, leaf.end) - leaf.start : 0;
  }

  private indexChildren(parent: Node): void {
    for (let node = parent.firstChild; node; node = node.nextSibling) {
      if (node.nodeType === Node.ELEMENT_NODE) this.indexElement(node as Element);
      else if (!isTextNode(node)) continue;
      else if (/\S/.test(node.data)) this.addLeaf(node, node.data);
      else if ((parent as Element).localName !== 'ruby') this.pendingSeparator ||= node.data;
    }
  }

  private indexElement(element: Element): void {
    if (SKIPPED_ELEMENTS.has(element.localName)) return;
    if (isPicture(element)) return this.addLeaf(element, PICTURE_CHARACTER);
    if (element.localName === 'br') this.pendingSeparator ||= '\n';
    const isBlock = isBlockElement(element);
    if (isBlock) this.pendingSeparator = BLOCK_SEPARATOR;
    this.indexChildren(element);
    if (isBlock) this.pendingSeparator = BLOCK_SEPARATOR;
  }

  private addLeaf(node: Node, text: string): void {
    if (this.leaves.length > 0) this.text += this.pendingSeparator;
    this.pendingSeparator = '';
    this.leaves.push({ node, start: this.text.length, end: this.text.length + text.length });
    this.text += text;
  }
}
