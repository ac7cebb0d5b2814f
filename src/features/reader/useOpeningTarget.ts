import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { EpubFile } from '../../api/types';
import { getSavedPosition, type EpubPosition } from '../../domain/readerPosition';
import { getReadingState } from '../../domain/readingState';
import type { ReaderTarget } from '../../epub/readerProtocol';
import type { RootStackParamList } from '../../navigation/routes';
import { showToast } from '../../state/toastStore';
import { useWriteContext } from '../../sync/hooks';

export type RouteLocation = RootStackParamList['Reader']['location'];

export interface Opening {
  target: ReaderTarget;
  savedPosition: EpubPosition | null;
  /** The book opens at the route's location rather than at `savedPosition`. */
  isPreview: boolean;
}

/** Decides once where the book opens. A location in a replaced file is reported and ignored. */
export function useOpeningTarget(file: EpubFile, location: RouteLocation): Opening {
  const { t } = useTranslation();
  const { engine, memberId } = useWriteContext();
  const isLocationStale = location !== undefined && location.fileId !== file.id;
  const [opening] = useState((): Opening => {
    const state = getReadingState(engine.getSnapshot().tables, memberId, file.book_id);
    const savedPosition = getSavedPosition(state, file.id);
    const isPreview = location?.fileId === file.id;
    const target = { ...savedPosition, ...(isPreview && { cfi: location.cfi }) };
    return { target, savedPosition, isPreview };
  });

  useEffect(() => {
    if (isLocationStale) showToast({ tone: 'error', message: t('reader.staleLocation') });
  }, [isLocationStale, t]);

  return opening;
}
