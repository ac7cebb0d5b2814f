import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Book, ReadingLog } from '../../api/types';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { SheetControlProps } from '../../components/Sheet';
import { useSheet, type SheetController } from '../../components/useSheet';
import { useFormatters } from '../../i18n/useFormatters';
import { showToast } from '../../state/toastStore';
import { removeLog } from '../../sync/actions/readingActions';
import { useWriteContext } from '../../sync/hooks';
import { LogSessionSheet } from './LogSessionSheet';

function DeleteLogSheet({
  log,
  ...sheetProps
}: SheetControlProps & { log: ReadingLog }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMinutes } = useFormatters();
  const context = useWriteContext();
  const deletion = useMutation({
    mutationFn: () => removeLog(context, log),
    onSuccess: () => {
      sheetProps.onClose();
      showToast({ message: t('reading.deleteLog.done') });
    },
  });

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      title={t('reading.deleteLog.title')}
      message={t('reading.deleteLog.message', {
        duration: formatMinutes(log.seconds / 60),
        date: formatDate(log.date),
      })}
      confirmLabel={t('common.delete')}
      isBusy={deletion.isPending || deletion.isSuccess}
      error={deletion.isError ? t('reading.saveFailed') : undefined}
      onConfirm={() => deletion.mutate()}
    />
  );
}

interface LogEditorProps {
  book: Book;
  editor: SheetController<ReadingLog>;
}

/** The sheet that edits a manual log, and the confirmation that its Delete leads to. */
export function LogEditor({ book, editor }: LogEditorProps): ReactElement {
  const deleteSheet = useSheet<ReadingLog>();
  const log = editor.value;
  return (
    <>
      {log && (
        <LogSessionSheet
          {...editor.sheetProps}
          book={book}
          log={log}
          onDelete={() => editor.closeThen(() => deleteSheet.open(log))}
        />
      )}
      {deleteSheet.value && <DeleteLogSheet {...deleteSheet.sheetProps} log={deleteSheet.value} />}
    </>
  );
}
