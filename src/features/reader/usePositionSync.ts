import { useEffect, useState } from 'react';

import type { EpubFile } from '../../api/types';
import { getSavedPosition, type EpubPosition } from '../../domain/readerPosition';
import { getReadingState } from '../../domain/readingState';
import type { ReaderHost } from '../../epub/ReaderHost';
import { useDevice } from '../../state/appServices';
import { useSnapshot, useWriteContext } from '../../sync/hooks';
import { PositionSaver } from './PositionSaver';
import { useHostEvent } from './useHostEvent';
import { useSaveFailureToast } from './useSaveFailureToast';

export interface PositionSync {
  /** A position that arrived from another device while the book was open. */
  remotePosition: EpubPosition | null;
  dismissRemotePosition(): void;
}

/** Saves the member's moves, and watches for those made on another device. */
export function usePositionSync(
  host: ReaderHost,
  file: EpubFile,
  isPreview: boolean,
): PositionSync {
  const { lifecycle } = useDevice();
  const context = useWriteContext();
  const onError = useSaveFailureToast();
  const [saver] = useState(
    () => new PositionSaver({ context, bookId: file.book_id, fileId: file.id, isPreview, onError }),
  );
  const state = getReadingState(useSnapshot().tables, context.memberId, file.book_id);
  const [seenCfi, setSeenCfi] = useState(state.epub_cfi);
  const [remotePosition, setRemotePosition] = useState<EpubPosition | null>(null);

  if (state.epub_cfi !== seenCfi) {
    setSeenCfi(state.epub_cfi);
    if (state.epub_cfi !== null && !saver.hasSaved(state.epub_cfi)) {
      setRemotePosition(getSavedPosition(state, file.id));
    }
  }

  useHostEvent(host, 'relocated', (event) => saver.handleRelocation(event));

  useEffect(() => {
    const unsubscribe = lifecycle.subscribe((isForeground) => {
      if (!isForeground) void saver.flush();
    });
    return () => {
      unsubscribe();
      void saver.flush();
    };
  }, [lifecycle, saver]);

  // Fetches another device's position before the member has read far from a stale one.
  useEffect(() => void context.engine.syncNow(), [context.engine]);

  return { remotePosition, dismissRemotePosition: () => setRemotePosition(null) };
}
