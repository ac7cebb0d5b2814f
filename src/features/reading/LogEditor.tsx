import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Book, ReadingLog } from '../../api/types';
import type { SheetControlProps } from '../../components/Sheet';
import { useSheet, type SheetController } from '../../components/useSheet';
import { useFormatters } from '../../i18n/useFormatters';
import { removeLog } from '../../sync/actions/readingActions';
import { useWriteContext } from '../../sync/hooks';
import { LinkedLogsNotice } from '../children/LinkedLogsNotice';
import { ConfirmActionSheet } from '../sync/ConfirmActionSheet';
import { LogSessionSheet } from './LogSessionSheet';
import { useLogEntries } from './useLogEntries';

/** Deletes `log`, and the automatic logs that are merged with it. */
function DeleteLogSheet({
  log,
  ...sheetProps
}: SheetControlProps & { log: ReadingLog }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMinutes } = useFormatters();
  const context = useWriteContext();
  const entries = useLogEntries(log.book_id);
  // The entry is gone from `entries` while the sheet closes.
  const [entry] = useState(() => entries.find(({ logs }) => logs.some(({ id }) => id === log.id)));

  async function removeLogs(): Promise<void> {
    for (const entryLog of entry?.logs ?? []) await removeLog(context, entryLog);
  }

  return (
    <ConfirmActionSheet
      {...sheetProps}
      isDestructive
      title={t('reading.deleteLog.title')}
      message={t('reading.deleteLog.message', {
        duration: formatMinutes(entry?.minutes ?? 0),
        date: formatDate(log.date),
      })}
      confirmLabel={t('common.delete')}
      successMessage={t('reading.deleteLog.done')}
      action={removeLogs}
    >
      <LinkedLogsNotice logs={entry?.logs ?? []} action="delete" />
    </ConfirmActionSheet>
  );
}

interface LogEditorProps {
  book: Book;
  editor: SheetController<ReadingLog>;
}

/** Edits or deletes a manual log. An automatic log can only be deleted. */
export function LogEditor({ book, editor }: LogEditorProps): ReactElement {
  const deleteSheet = useSheet<ReadingLog>();
  const log = editor.value;
  return (
    <>
      {log && log.source !== 'manual' && <DeleteLogSheet {...editor.sheetProps} log={log} />}
      {log?.source === 'manual' && (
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
