import { buildEpub, escapeXml } from '../epub/buildEpub';
import type { DemoBook } from './books';

/** The content of a demo book's EPUB. */
export interface DemoText {
  book: DemoBook;
  language: string;
  chapters: { title: string; paragraphs: string[] }[];
}

export interface TextLocation {
  chapterTitle: string;
  cfi: string;
}

export function buildDemoEpub({ book, language, chapters }: DemoText): Uint8Array {
  return buildEpub({
    title: book.title,
    authors: [book.author],
    language,
    chapters: chapters.map(({ title, paragraphs }) => ({
      title,
      body: [
        `<h2>${escapeXml(title)}</h2>`,
        ...paragraphs.map((paragraph) => `<p>${escapeXml(paragraph)}</p>`),
      ].join('\n'),
    })),
  });
}

/** A CFI numbers an element's children 2, 4, 6 and so on. */
function getCfiStep(childIndex: number): number {
  return (childIndex + 1) * 2;
}

/** Locates `passage` within the first occurrence of `context` in the EPUB of `text`. */
export function locatePassage(text: DemoText, passage: string, context = passage): TextLocation {
  for (const [chapterIndex, { title, paragraphs }] of text.chapters.entries()) {
    for (const [paragraphIndex, paragraph] of paragraphs.entries()) {
      if (paragraph.includes(context) && context.includes(passage)) {
        const start = paragraph.indexOf(context) + context.indexOf(passage);
        // The heading is the body's first child.
        const path = `/6/${getCfiStep(chapterIndex)}!/4/${getCfiStep(paragraphIndex + 1)}`;
        const cfi = `epubcfi(${path},/1:${start},/1:${start + passage.length})`;
        return { chapterTitle: title, cfi };
      }
    }
  }
  throw new Error(`"${text.book.title}" has no passage "${passage}" in context "${context}"`);
}
