import { useMemo, type ReactElement } from 'react';

import { useSheet } from '../../components/useSheet';
import { createPressQuery } from '../../domain/lookup/queries';
import type { LookupQuery } from '../../domain/lookup/types';
import type { ReaderHost } from '../../epub/ReaderHost';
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

/** Opens the Lookup sheet for a long press on a word, and marks that word in the page. */
export function ReaderLookup({ host, bookId, fileId }: ReaderLookupProps): ReactElement | null {
  const dictionary = useBookDictionary(fileId);
  const sheet = useSheet<{ query: LookupQuery; source: WordSource }>();

  useHostEvent(host, 'wordPressed', ({ sentence, offset, cfi }) => {
    if (sheet.value) return;
    const query = createPressQuery(sentence, offset);
    const source = { book_id: bookId, context: sentence, epub_cfi: cfi, epub_file_id: fileId };
    // Punctuation has nothing to look up, so a press on it starts an excerpt.
    if (query) sheet.open({ query, source });
    else host.selectSpan();
  });

  function handleClosed(): void {
    host.clearMark();
    sheet.sheetProps.onClosed?.();
  }

  return (
    sheet.value && (
      <LookupSheet
        {...sheet.sheetProps}
        {...sheet.value}
        dictionary={dictionary}
        onClosed={handleClosed}
        onSpanChange={(span) => host.markSpan(span)}
        onSelectExcerpt={() => sheet.closeThen(() => host.selectSpan())}
      />
    )
  );
}
