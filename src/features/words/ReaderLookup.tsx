import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { useSheet } from '../../components/useSheet';
import { createPressQuery, createSelectionQuery } from '../../domain/lookup/queries';
import type { LookupQuery } from '../../domain/lookup/types';
import { countCodePoints } from '../../domain/validation';
import type { ReaderHost } from '../../epub/ReaderHost';
import type { ReaderSelection } from '../../epub/readerProtocol';
import { useDevice } from '../../state/appServices';
import type { WordSource } from '../../sync/actions/wordActions';
import { useSyncEngine } from '../../sync/hooks';
import { useDownload } from '../../transfers/hooks';
import { useHostEvent } from '../reader/useHostEvent';
import { createBookDictionary, createServerDictionary, type Dictionary } from './dictionaries';
import { LookupSheet } from './LookupSheet';

export interface ReaderLookupProps {
  host: ReaderHost;
  bookId: string;
  fileId: string;
  /** Renders the selection's controls, which can open the sheet. */
  children: (lookUpSelection: (selection: ReaderSelection) => void) => ReactNode;
}

function useBookDictionary(fileId: string): Dictionary {
  const { api } = useSyncEngine();
  const { files } = useDevice();
  const download = useDownload(fileId);
  const path = download.status === 'ready' ? download.dictionaryPath : null;

  return useMemo(() => {
    const server = createServerDictionary(api);
    return path === null ? server : createBookDictionary(files, path, server);
  }, [api, files, path]);
}

/** Opens the Lookup sheet for a long press on a word, which it marks in the page, or a selection. */
export function ReaderLookup({ host, bookId, fileId, children }: ReaderLookupProps): ReactElement {
  const dictionary = useBookDictionary(fileId);
  const sheet = useSheet<{ query: LookupQuery; source: WordSource; isPress: boolean }>();
  // Every selection starts from a press, so a short one usually lies in this sentence.
  const [pressedSentence, setPressedSentence] = useState('');

  useHostEvent(host, 'wordPressed', ({ sentence, offset, cfi }) => {
    if (sheet.value) return;
    setPressedSentence(sentence);
    const query = createPressQuery(sentence, offset);
    const source = { book_id: bookId, context: sentence, epub_cfi: cfi, epub_file_id: fileId };
    // Punctuation has nothing to look up, so a press on it starts an excerpt.
    if (query) sheet.open({ query, source, isPress: true });
    else host.selectSpan();
  });

  function lookUpSelection({ text, cfi }: ReaderSelection): void {
    const context = pressedSentence.includes(text) ? pressedSentence : text;
    const start = countCodePoints(context.slice(0, context.indexOf(text)));
    const query = createSelectionQuery(context, { start, end: start + countCodePoints(text) });
    if (!query) return;
    host.clearSelection();
    const source = { book_id: bookId, context, epub_cfi: cfi, epub_file_id: fileId };
    sheet.open({ query, source, isPress: false });
  }

  function handleClosed(): void {
    host.clearMark();
    sheet.sheetProps.onClosed?.();
  }

  const request = sheet.value;
  return (
    <>
      {children(lookUpSelection)}
      {request && (
        <LookupSheet
          {...sheet.sheetProps}
          query={request.query}
          source={request.source}
          dictionary={dictionary}
          onClosed={handleClosed}
          onSpanChange={(span) => {
            if (request.isPress) host.markSpan(span);
          }}
          onSelectExcerpt={() => sheet.closeThen(() => host.selectSpan())}
        />
      )}
    </>
  );
}
