import type { ReaderSelection } from '../../epub/readerProtocol';
import type { ExcerptFields } from '../../sync/actions/excerptActions';

/** Leaves room for the percentage in `MAX_LOCATION_LENGTH`. */
const MAX_CHAPTER_LABEL_LENGTH = 200;

/** The location reads "Chapter 3 · 42%", or "42%" outside any chapter. */
export function createExcerptFields(selection: ReaderSelection, fileId: string): ExcerptFields {
  const chapter = Array.from(selection.tocLabel ?? '')
    .slice(0, MAX_CHAPTER_LABEL_LENGTH)
    .join('');
  return {
    text: selection.text.trim(),
    location: [chapter, `${Math.floor(selection.percentage)}%`].filter(Boolean).join(' · '),
    epub_cfi: selection.cfi,
    epub_file_id: fileId,
  };
}
