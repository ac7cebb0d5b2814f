import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Book } from '../../api/types';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { InlineAlert } from '../../components/InlineAlert';
import { Screen } from '../../components/Screen';
import { useSheet } from '../../components/useSheet';
import { bookFormSchema, createBookFormInput, type BookFormOutput } from '../../domain/bookForm';
import { showToast } from '../../state/toastStore';
import { useWriteContext } from '../../sync/hooks';
import { useTransfers } from '../../transfers/hooks';
import { createDraftFromFiles } from '../catalog/bookDrafts';
import { saveAttachments } from '../catalog/saveAttachments';
import { useBookAttachments } from '../catalog/useBookAttachments';
import { useFilePicker } from '../catalog/useFilePicker';
import type { PickedBookFiles } from '../files/pickBookFiles';
import { BookFormCover } from './BookFormCover';
import { BookFormDuplicateWarning } from './BookFormDuplicateWarning';
import { BookFormFields } from './BookFormFields';
import { BookFormFiles } from './BookFormFiles';

interface BookFormProps {
  /** The book to edit. Without one, the form adds a book. */
  book?: Book;
  /** Pre-fills a new book. */
  draft?: Partial<Book>;
  /** Attached to a new book from the start. The form takes ownership of them. */
  initialFiles?: PickedBookFiles;
  /** Shown above the form. */
  notice?: string;
  /** Resolves with the book's id. */
  saveBook: (fields: BookFormOutput) => Promise<string>;
  /** Called once the screen can be left without a question. */
  onSaved: (bookId: string) => void;
}

/** The whole screen of Add Book and Edit Book. */
export function BookForm({
  book,
  draft,
  initialFiles,
  notice,
  saveBook,
  onSaved,
}: BookFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useWriteContext();
  const transfers = useTransfers();
  const editor = useBookAttachments(initialFiles);
  const discardSheet = useSheet<NavigationAction>();
  const form = useForm({
    resolver: zodResolver(bookFormSchema),
    defaultValues: createBookFormInput(book ?? draft),
  });

  function attachFiles(picked: PickedBookFiles): void {
    editor.addFiles(picked);
    const fileInput = createBookFormInput(createDraftFromFiles(picked));
    for (const name of ['title', 'authors'] as const) {
      if (form.getValues(name).trim() === '' && fileInput[name] !== '') {
        form.setValue(name, fileInput[name], { shouldDirty: true, shouldValidate: true });
      }
    }
  }

  async function saveForm(fields: BookFormOutput): Promise<string> {
    const bookId = await saveBook(fields);
    const failureCount = await saveAttachments(context, transfers, bookId, editor.attachments);
    if (failureCount > 0) showToast({ tone: 'error', message: t('books.form.attachFailed') });
    return bookId;
  }

  const picker = useFilePicker(attachFiles);
  const saving = useMutation({ mutationFn: saveForm });
  const savedBookId = saving.data;
  const isBusy = form.formState.isSubmitting || saving.isPending || saving.isSuccess;
  const hasChanges = form.formState.isDirty || editor.hasChanges;

  usePreventRemove(hasChanges && !saving.isSuccess, ({ data }) => {
    // Leaving would remove files that are on their way into the upload queue.
    if (saving.isPending) return;
    Keyboard.dismiss();
    discardSheet.open(data.action);
  });

  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (savedBookId !== undefined) handleSaved(savedBookId);
  }, [savedBookId]);

  const footer = (
    <>
      {!book && !isBusy && <BookFormDuplicateWarning control={form.control} />}
      <InlineAlert message={saving.isError ? t('books.form.saveFailed') : undefined} />
      <Button
        label={book ? t('common.save') : t('books.form.add')}
        isBusy={isBusy}
        isDisabled={picker.isReading}
        onPress={form.handleSubmit((fields) => saving.mutate(fields))}
      />
    </>
  );
  const blockedAction = discardSheet.value;

  return (
    <>
      <Screen
        title={book ? t('books.form.editTitle') : t('books.form.addTitle')}
        titleMode="bar"
        footer={footer}
        onBack={() => navigation.goBack()}
      >
        <InlineAlert tone="info" message={notice} />
        <BookFormCover control={form.control} bookId={book?.id} editor={editor} />
        <BookFormFields form={form} hasAutoFocus={!book && !draft?.title}>
          {!book && (
            <BookFormFiles
              editor={editor}
              picker={picker}
              initialRefusals={initialFiles?.refusals ?? []}
            />
          )}
        </BookFormFields>
      </Screen>
      {blockedAction && (
        <ConfirmSheet
          {...discardSheet.sheetProps}
          isDestructive
          title={t('common.discard.title')}
          message={t('common.discard.message')}
          confirmLabel={t('common.discard.confirm')}
          cancelLabel={t('common.discard.cancel')}
          onConfirm={() => discardSheet.closeThen(() => navigation.dispatch(blockedAction))}
        />
      )}
    </>
  );
}
