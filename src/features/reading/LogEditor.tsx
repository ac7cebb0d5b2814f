import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Book, ReadingLog } from '../../api/types';
import type { SheetControlProps } from '../../components/Sheet';
import { useSheet, type SheetController } from '../../components/useSheet';
import { useFormatters } from '../../i18n/useFormatters';
import { removeLog } from '../../sync/actions/readingActions';
import { useWriteContext } from '../../sync/hooks';
import { ConfirmActionSheet } from '../sync/ConfirmActionSheet';
import { LogSessionSheet } from './LogSessionSheet';

function DeleteLogSheet({
  log,
  ...sheetProps
}: SheetControlProps & { log: ReadingLog }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMinutes } = useFormatters();
  const context = useWriteContext();

  return (
    <ConfirmActionSheet
      {...sheetProps}
      isDestructive
      title={t('reading.deleteLog.title')}
      message={t('reading.deleteLog.message', {
        duration: formatMinutes(log.seconds / 60),
        date: formatDate(log.date),
      })}
      confirmLabel={t('common.delete')}
      successMessage={t('reading.deleteLog.done')}
      action={() => removeLog(context, log)}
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
