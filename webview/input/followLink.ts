import { formatHref, resolveHref } from '../../src/epub/href';
import type { BookMap } from '../book/BookMap';
import type { EntryStore } from '../book/EntryStore';
import { EPUB_NAMESPACE } from '../book/namespaces';
import { parseDocument } from '../book/parseDocument';
import { REFERENCE_ATTRIBUTE } from '../book/sanitizeDocument';
import { postEvent } from '../bridge';
import type { Navigator } from '../Navigator';
import { getReadableText } from '../text/sentence';
import { isBlockElement, TextIndex } from '../text/TextIndex';
import type { Frame } from '../views/Frame';

const MAX_NOTE_LENGTH = 4000;
const NOTE_MARKER_PATTERN = /^[[(（〔【]?(\d{1,4}|[*†‡§①-⑳]+|[注註]\s*\d*)[\])）〕】]?$/;

export interface LinkContext {
  map: BookMap;
  entries: EntryStore;
  navigator: Navigator;
}

export function findLink(target: Element): Element | null {
  return target.closest(`a[${REFERENCE_ATTRIBUTE}], area[${REFERENCE_ATTRIBUTE}]`);
}

function getSemantics(element: Element): string {
  return `${element.getAttributeNS(EPUB_NAMESPACE, 'type')} ${element.getAttribute('role')}`;
}

/** EPUB 2 has no note semantics, so a raised or bracketed marker counts too. */
function isNoteReference(link: Element): boolean {
  if (/noteref/.test(getSemantics(link))) return true;
  if (/backlink/.test(getSemantics(link))) return false;
  const marker = link.textContent.trim();
  const isRaised = Boolean(link.closest('sup') ?? link.querySelector('sup'));
  // The same marker at the start of a block is the note's link back.
  const isLeading = findBlock(link).textContent.trim().startsWith(marker);
  return NOTE_MARKER_PATTERN.test(marker) && (isRaised || !/^\d+$/.test(marker)) && !isLeading;
}

function findBlock(element: Element): Element {
  const { parentElement } = element;
  return isBlockElement(element) || !parentElement ? element : findBlock(parentElement);
}

function readNote(textIndex: TextIndex, fragment: string): string {
  const target = textIndex.findFragment(fragment);
  if (!target) return '';
  const note = textIndex.doc.implementation
    .createHTMLDocument()
    .importNode(findBlock(target), true);
  for (const link of note.querySelectorAll('a')) {
    if (/backlink/.test(getSemantics(link))) link.remove();
  }
  return getReadableText(new TextIndex(note.ownerDocument, note).text).trim();
}

/** Reports a footnote or an external link, or jumps to an internal one. */
export async function followLink(link: Element, frame: Frame, context: LinkContext): Promise<void> {
  const { map, entries, navigator } = context;
  const reference = link.getAttribute(REFERENCE_ATTRIBUTE)!.trim();
  const resolved = resolveHref(map.book.spine[frame.spineIndex]!.path, reference);
  // The app's schema drops any scheme but http, https and mailto.
  if (!resolved) return postEvent({ type: 'externalLinkTapped', url: reference });

  const href = formatHref(resolved);
  const target = map.resolveHref(href);
  if (!target) return;
  const linkRange = frame.doc.createRange();
  linkRange.selectNodeContents(link);
  const { start } = frame.textIndex.getSpan(linkRange);
  const originCfi = map.getCfi(frame.spineIndex, frame.textIndex, { start, end: start });

  if (target.fragment && isNoteReference(link)) {
    const doc =
      target.spineIndex === frame.spineIndex
        ? frame.doc
        : await parseDocument(entries, map.book.spine[target.spineIndex]!).catch(() => null);
    const text = doc ? readNote(new TextIndex(doc), target.fragment) : '';
    if (text && text.length <= MAX_NOTE_LENGTH) {
      return postEvent({ type: 'footnoteOpened', text, href, originCfi });
    }
  }
  postEvent({ type: 'internalLinkFollowed', originCfi });
  navigator.goTo({ href });
}
