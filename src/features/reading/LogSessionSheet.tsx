import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Book, ReadingLog } from '../../api/types';
import { Button } from '../../components/Button';
import { InlineAlert } from '../../components/InlineAlert';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { createLogFormInput, createLogFormSchema } from '../../domain/logForm';
import { getReadingState } from '../../domain/readingState';
import { useFormatters } from '../../i18n/useFormatters';
import { showToast } from '../../state/toastStore';
import { useToday } from '../../state/useToday';
import { addLog, editLog, type LogFields } from '../../sync/actions/readingActions';
import { useWriteContext } from '../../sync/hooks';
import { LinkedLogsNotice } from '../children/LinkedLogsNotice';
import { ReadWithField } from '../children/ReadWithField';
import { FinishCelebration } from './FinishCelebration';
import { LogFormFields } from './LogFormFields';

interface LogSessionSheetProps extends SheetControlProps {
  book: Book;
  /** The log to edit. Without one, the sheet adds a log. */
  log?: ReadingLog;
  /** Fills in a new log. */
  timedSession?: { date: string; minutes: number };
  /** Called once the log is persisted. */
  onSaved?: () => Promise<void>;
  onDelete?: () => void;
}

export function LogSessionSheet({
  book,
  log,
  timedSession,
  onSaved,
  onDelete,
  ...sheetProps
}: LogSessionSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatMinutes } = useFormatters();
  const context = useWriteContext();
  const today = useToday();
  const form = useForm({
    resolver: zodResolver(createLogFormSchema(book.page_count, today)),
    defaultValues: {
      ...createLogFormInput(book, today, log),
      ...(timedSession && { date: timedSession.date, minutes: String(timedSession.minutes) }),
    },
  });
  const [companionIds, setCompanionIds] = useState<string[]>([]);
  const { isDirty, isSubmitting } = form.formState;

  function isBookFinished(): boolean {
    const { tables } = context.engine.getSnapshot();
    return getReadingState(tables, context.memberId, book.id).status === 'finished';
  }

  const saving = useMutation({
    mutationFn: async (fields: LogFields) => {
      const wasFinished = isBookFinished();
      await (log ? editLog(context, log, fields) : addLog(context, book.id, fields, companionIds));
      await onSaved?.();
      return { didFinishBook: !wasFinished && isBookFinished() };
    },
    onSuccess: ({ didFinishBook }, { seconds }) => {
      Keyboard.dismiss();
      if (didFinishBook) return;
      const duration = formatMinutes(seconds / 60);
      sheetProps.onClose();
      showToast({
        message: log ? t('reading.session.updated') : t('reading.session.saved', { duration }),
      });
    },
  });

  if (saving.data?.didFinishBook) {
    return (
      <Sheet
        {...sheetProps}
        title={t('reading.celebration.title')}
        footer={<Button label={t('common.done')} onPress={sheetProps.onClose} />}
      >
        <FinishCelebration book={book} />
      </Sheet>
    );
  }

  const footer = (
    <>
      <InlineAlert message={saving.isError ? t('reading.saveFailed') : undefined} />
      <Button
        label={t('common.save')}
        isBusy={isSubmitting || saving.isPending || saving.isSuccess}
        onPress={form.handleSubmit((fields) => saving.mutate(fields))}
      />
    </>
  );
  return (
    <Sheet
      {...sheetProps}
      title={log ? t('reading.session.editTitle') : t('reading.session.title')}
      subtitle={book.title}
      hasUnsavedChanges={(isDirty || companionIds.length > 0) && !saving.isSuccess}
      footer={footer}
    >
      <LogFormFields form={form} book={book} today={today} />
      {log ? (
        <LinkedLogsNotice logs={[log]} action="edit" />
      ) : (
        <ReadWithField childIds={companionIds} onChange={setCompanionIds} />
      )}
      {onDelete && (
        <Button
          variant="raised"
          size="medium"
          icon={Trash}
          label={t('reading.deleteLog.action')}
          onPress={onDelete}
        />
      )}
    </Sheet>
  );
}
