import { useEffect, useState } from 'react';

import type { ReaderHost } from '../../epub/ReaderHost';
import type { SearchResult } from '../../epub/readerProtocol';
import { useHostEvent } from './useHostEvent';

const SEARCH_DELAY_MS = 300;

interface SearchProgress {
  results: SearchResult[];
  isDone: boolean;
  isTruncated: boolean;
}

export interface BookSearch extends SearchProgress {
  query: string;
  changeQuery(query: string): void;
}

const NO_PROGRESS: SearchProgress = { results: [], isDone: false, isTruncated: false };

/** Searches as the member types. The results outlive the sheet, so that the next can be visited. */
export function useBookSearch(host: ReaderHost): BookSearch {
  const [query, setQuery] = useState('');
  const [progress, setProgress] = useState(NO_PROGRESS);

  useEffect(() => {
    if (query.trim() === '') return undefined;
    const timer = setTimeout(() => host.search(query.trim()), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [host, query]);

  useHostEvent(host, 'searchProgressed', ({ results, isDone, isTruncated }) => {
    setProgress((previous) => ({
      results: [...previous.results, ...results],
      isDone,
      isTruncated,
    }));
  });

  function changeQuery(nextQuery: string): void {
    if (nextQuery === query) return;
    host.cancelSearch();
    setQuery(nextQuery);
    setProgress(NO_PROGRESS);
  }

  // A reloaded page has lost the search that was running.
  useHostEvent(host, 'ready', () => {
    if (!progress.isDone) changeQuery('');
  });

  return { ...progress, query, changeQuery };
}
