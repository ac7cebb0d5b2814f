import { useEffect, useState } from 'react';

import type { ReaderHost } from '../../epub/ReaderHost';
import { useDevice } from '../../state/appServices';
import { useWriteContext } from '../../sync/hooks';
import { ReaderTimeTracker } from './ReaderTimeTracker';
import { useHostEvent } from './useHostEvent';
import { useSaveFailureToast } from './useSaveFailureToast';

/**
 * While `isReading`, counts reading time and keeps the screen awake. Returns the function that
 * reports an interaction outside the page.
 */
export function useReaderTime(host: ReaderHost, bookId: string, isReading: boolean): () => void {
  const device = useDevice();
  const { engine, memberId } = useWriteContext();
  const onError = useSaveFailureToast();
  const [tracker] = useState(() => {
    const session = engine.sessionRecorder.startSession({ memberId, bookId, source: 'reader' });
    return new ReaderTimeTracker({ device, session, onError });
  });

  useEffect(() => {
    if (!isReading) return undefined;
    tracker.start();
    device.keepAwake.setEnabled(true);
    return () => {
      void tracker.stop();
      device.keepAwake.setEnabled(false);
    };
  }, [device, isReading, tracker]);

  const recordInteraction = (): void => tracker.recordInteraction();
  useHostEvent(host, 'interacted', recordInteraction);
  // A screen reader turns pages without any input that the page can see.
  useHostEvent(host, 'relocated', recordInteraction);
  return recordInteraction;
}
