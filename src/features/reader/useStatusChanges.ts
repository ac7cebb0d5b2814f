import { useRef } from 'react';

import type { ReadingStatus } from '../../api/types';
import { getReadingState } from '../../domain/readingState';
import type { ReaderHost } from '../../epub/ReaderHost';
import { setStatus } from '../../sync/actions/readingActions';
import { useWriteContext } from '../../sync/hooks';
import { isReadingMove } from './PositionSaver';
import { useHostEvent } from './useHostEvent';
import { useSaveFailureToast } from './useSaveFailureToast';

/**
 * Opening a book with status want sets reading. Reading onto the last page sets finished, and so does
 * turning past it, which also calls `onTurnedPastEnd`. A jump to the end changes nothing.
 */
export function useStatusChanges(
  host: ReaderHost,
  bookId: string,
  onTurnedPastEnd: () => void,
): void {
  const context = useWriteContext();
  const showSaveFailure = useSaveFailureToast();
  const wasAtEnd = useRef(false);

  function getStatus(): ReadingStatus {
    return getReadingState(context.engine.getSnapshot().tables, context.memberId, bookId).status;
  }

  useHostEvent(host, 'relocated', ({ cause, location }) => {
    const hasReadToEnd = isReadingMove(cause) && location.isAtEnd && !wasAtEnd.current;
    wasAtEnd.current = location.isAtEnd;
    if (hasReadToEnd) {
      setStatus(context, bookId, 'finished').catch(showSaveFailure);
    } else if (cause === 'open' && getStatus() === 'want') {
      setStatus(context, bookId, 'reading').catch(showSaveFailure);
    }
  });

  useHostEvent(host, 'turnedPastEnd', () => {
    setStatus(context, bookId, 'finished').then(onTurnedPastEnd, showSaveFailure);
  });
}
