import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Book } from '../../api/types';
import { Button } from '../../components/Button';
import { useSheet } from '../../components/useSheet';
import {
  calculateLogMinutes,
  pauseTimer,
  resumeTimer,
  startTimer,
  type ReadingTimer,
} from '../../domain/readingTimer';
import { useDevice } from '../../state/appServices';
import { useSnapshot } from '../../sync/hooks';
import { LogSessionSheet } from '../reading/LogSessionSheet';
import { ConfirmActionSheet } from '../sync/ConfirmActionSheet';
import { TimerCard } from './TimerCard';
import { useReadingTimer } from './useReadingTimer';

interface TimerPanelProps {
  /** The book for which a timer is offered while the member has none. */
  startableBookId?: string;
}

/** The member's reading timer. Stop only pauses it, so the time is kept until its log is saved. */
export function TimerPanel({ startableBookId }: TimerPanelProps): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const { books } = useSnapshot().tables;
  const { isLoading, timer, saveTimer } = useReadingTimer();
  const logSheet = useSheet<{ book: Book; date: string; minutes: number }>();
  const discardSheet = useSheet();
  // The timer of a deleted book is not shown, and the next one replaces it.
  const timedBook = timer && books.get(timer.bookId);

  function stopTimer(stopped: ReadingTimer, book: Book): void {
    const now = clock.getNow();
    void saveTimer(pauseTimer(stopped, now));
    logSheet.open({ book, date: stopped.startDate, minutes: calculateLogMinutes(stopped, now) });
  }

  return (
    <>
      {timer && timedBook && (
        <TimerCard
          book={timedBook}
          timer={timer}
          onPause={() => void saveTimer(pauseTimer(timer, clock.getNow()))}
          onResume={() => void saveTimer(resumeTimer(timer, clock.getNow()))}
          onStop={() => stopTimer(timer, timedBook)}
          onDiscard={() => discardSheet.open(true)}
        />
      )}
      {!timedBook && startableBookId !== undefined && (
        <Button
          variant="raised"
          size="medium"
          icon={Play}
          label={t('children.timer.start')}
          isDisabled={isLoading}
          onPress={() => saveTimer(startTimer(startableBookId, clock.getNow()))}
        />
      )}
      {logSheet.value && (
        <LogSessionSheet
          {...logSheet.sheetProps}
          book={logSheet.value.book}
          timedSession={logSheet.value}
          onSaved={() => saveTimer(null)}
        />
      )}
      {discardSheet.value && (
        <ConfirmActionSheet
          {...discardSheet.sheetProps}
          isDestructive
          title={t('children.timer.discardTitle')}
          message={t('children.timer.discardMessage')}
          confirmLabel={t('common.discard.confirm')}
          action={() => saveTimer(null)}
        />
      )}
    </>
  );
}
