import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReadingState, ReadingStatus } from '../../api/types';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { useSheet } from '../../components/useSheet';
import { showToast } from '../../state/toastStore';
import { setStatus, startReread } from '../../sync/actions/readingActions';
import { useUnsyncedWriteLookup, useWriteContext } from '../../sync/hooks';
import { FailedWriteActions } from '../sync/FailedWriteActions';

const STATUSES: ReadingStatus[] = ['want', 'reading', 'paused', 'finished'];

/** Sets the member's own status. Leaving Finished asks whether it is a re-read or a correction. */
export function StatusPicker({ state }: { state: ReadingState }): ReactElement {
  const { t } = useTranslation();
  const context = useWriteContext();
  const unsyncedWrite = useUnsyncedWriteLookup()('reading_states', state.id);
  const question = useSheet<Exclude<ReadingStatus, 'finished'>>();
  const requestedStatus = question.value;

  function showSaveError(): void {
    showToast({ tone: 'error', message: t('reading.saveFailed') });
  }

  function selectStatus(status: ReadingStatus): void {
    if (state.status === 'finished' && status !== 'finished') question.open(status);
    else setStatus(context, state.book_id, status).catch(showSaveError);
  }

  function answerQuestion(saving: Promise<void>): void {
    question.sheetProps.onClose();
    saving.catch(showSaveError);
  }

  return (
    <>
      <SegmentedControl
        variant="tonal"
        label={t('reading.statusLabel')}
        options={STATUSES.map((value) => ({ value, label: t(`reading.statuses.${value}`) }))}
        value={state.status}
        onChange={selectStatus}
      />
      <FailedWriteActions write={unsyncedWrite} />
      {requestedStatus && (
        <Sheet {...question.sheetProps} title={t('reading.leaveFinished.title')}>
          <ListGroup>
            <ListRow
              icon={RotateCcw}
              title={t('reading.leaveFinished.reread')}
              subtitle={t('reading.leaveFinished.rereadHint')}
              hasChevron={false}
              onPress={() => answerQuestion(startReread(context, state.book_id, requestedStatus))}
            />
            <ListRow
              icon={Undo2}
              title={t('reading.leaveFinished.correct')}
              subtitle={t('reading.leaveFinished.correctHint')}
              hasChevron={false}
              onPress={() => answerQuestion(setStatus(context, state.book_id, requestedStatus))}
            />
          </ListGroup>
        </Sheet>
      )}
    </>
  );
}
