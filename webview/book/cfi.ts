import * as CFI from 'foliate-js/epubcfi.js';
import type { SpineItem } from '../../src/epub/types';
import type { TextIndex, TextSpan } from '../text/TextIndex';

export interface CfiTarget {
  spineIndex: number;
  /** Returns null when the document has no such location. */
  findSpan(textIndex: TextIndex): TextSpan | null;
}

export function createCfi(item: SpineItem, range: Range): string {
  const escapedId = item.id.replace(/[\^[\](),;=]/g, '^$&');
  return CFI.joinIndir(`/6/${item.cfiStep}[${escapedId}]`, CFI.fromRange(range));
}

/** Returns null for a CFI that is malformed or names a spine item of another file. */
export function parseCfi(cfi: string, spine: SpineItem[]): CfiTarget | null {
  let parsed: CFI.ParsedCfi;
  try {
    parsed = CFI.parse(cfi);
  } catch {
    return null;
  }
  const path = Array.isArray(parsed) ? parsed : parsed.parent;
  const itemStep = path.shift()?.[1];
  const spineIndex = spine.findIndex(
    ({ id, cfiStep }) => cfiStep === itemStep?.index && id === (itemStep.id ?? id),
  );
  if (spineIndex < 0) return null;

  const findSpan = (textIndex: TextIndex): TextSpan | null => {
    if (path.length === 0) return { start: 0, end: 0 };
    try {
      return textIndex.getSpan(CFI.toRange(textIndex.doc, parsed));
    } catch {
      return null;
    }
  };
  return { spineIndex, findSpan };
}
