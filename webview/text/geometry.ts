import { findFirstIndex } from '../utilities';
import { isTextNode, type Leaf, type TextIndex, type TextSpan } from './TextIndex';

export interface Point {
  x: number;
  y: number;
}

export interface CharacterBox {
  offset: number;
  rect: DOMRect;
}

function getPaintedRects(target: Range | Element): DOMRect[] {
  return [...target.getClientRects()].filter((rect) => rect.width > 0 && rect.height > 0);
}

function getCharacterSpan({ text }: TextIndex, offset: number): TextSpan {
  const start = (text.codePointAt(offset - 1) ?? 0) > 0xffff ? offset - 1 : offset;
  return { start, end: start + ((text.codePointAt(start) ?? 0) > 0xffff ? 2 : 1) };
}

function findBoxInLeaf(index: TextIndex, leaf: Leaf, from: number, step: 1 | -1) {
  if (!isTextNode(leaf.node)) {
    const [rect] = getPaintedRects(leaf.node as Element);
    return rect && { offset: leaf.start, rect };
  }
  for (let offset = from; offset >= leaf.start && offset < leaf.end; offset += step) {
    if (/\s/.test(index.text.charAt(offset))) continue;
    const span = getCharacterSpan(index, offset);
    // After a hyphenated line break, the first rectangle is the hyphen's on the line before.
    const rect = getPaintedRects(index.createRange(span)).pop();
    if (rect) return { offset: span.start, rect };
    if (getPaintedRects(index.createRange(leaf)).length === 0) return undefined;
  }
  return undefined;
}

/** Finds the first painted character or picture from `offset` on, or from it backwards. */
export function findBox(index: TextIndex, offset: number, step: 1 | -1 = 1): CharacterBox | null {
  const firstIndex = Math.min(index.findLeafIndex(offset), index.leaves.length - 1);
  for (let leafIndex = firstIndex; index.leaves[leafIndex]; leafIndex += step) {
    const leaf = index.leaves[leafIndex]!;
    const from = step === 1 ? Math.max(offset, leaf.start) : Math.min(offset, leaf.end - 1);
    const box = findBoxInLeaf(index, leaf, from, step);
    if (box) return box;
  }
  return null;
}

export function findNearestBox(index: TextIndex, offset: number): CharacterBox | null {
  return findBox(index, offset) ?? findBox(index, offset, -1);
}

/** Bisects for the first painted offset whose box satisfies `isReached`, or the text's length. */
export function findFirstOffset(index: TextIndex, isReached: (rect: DOMRect) => boolean): number {
  const offset = findFirstIndex(index.text.length, (candidate) => {
    const box = findBox(index, candidate);
    return !box || isReached(box.rect);
  });
  return findBox(index, offset)?.offset ?? index.text.length;
}

/** Returns the rectangles of the text in `span`, without those of enclosing elements. */
export function getSpanRects(index: TextIndex, span: TextSpan): DOMRect[] {
  return index.getLeafRanges(span).flatMap(({ range }) => getPaintedRects(range));
}

/** Returns the distance from `point` to the nearest of `rects`: 0 inside one. */
export function getDistance({ x, y }: Point, rects: DOMRect[]): number {
  return rects.reduce((nearest, { left, right, top, bottom }) => {
    const distance = Math.hypot(Math.max(left - x, 0, x - right), Math.max(top - y, 0, y - bottom));
    return Math.min(nearest, distance);
  }, Infinity);
}

/**
 * Finds the character of `span` nearest to `point`. `caretRangeFromPoint` gives the nearest gap
 * between characters instead, which names the wrong character half the time.
 */
export function findCharacterAt(
  index: TextIndex,
  span: TextSpan,
  point: Point,
): (TextSpan & { distance: number }) | null {
  const measure = (start: number, end: number): number =>
    getDistance(point, getSpanRects(index, { start, end }));
  let { start, end } = span;
  while (end - start > 1) {
    const middle = (start + end) >>> 1;
    if (measure(start, middle) <= measure(middle, end)) end = middle;
    else start = middle;
  }
  const character = getCharacterSpan(index, start);
  const distance = measure(character.start, character.end);
  return distance === Infinity ? null : { ...character, distance };
}
