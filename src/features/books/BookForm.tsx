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
import { BookFormFields } from './BookFormFields';
import { CoverPreview, DuplicateWarning } from './BookFormPreview';

interface BookFormProps {
  /** The book to edit. Without one, the form adds a book. */
  book?: Book;
  /** Resolves with the book's id. */
  saveBook: (fields: BookFormOutput) => Promise<string>;
  /** Called once the screen can be left without a question. */
  onSaved: (bookId: string) => void;
}

/** The whole screen of Add Book and Edit Book. */
export function BookForm({ book, saveBook, onSaved }: BookFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const discardSheet = useSheet<NavigationAction>();
  const form = useForm({
    resolver: zodResolver(bookFormSchema),
    defaultValues: createBookFormInput(book),
  });
  const saving = useMutation({ mutationFn: saveBook });
  const savedBookId = saving.data;
  const isBusy = form.formState.isSubmitting || saving.isPending || saving.isSuccess;

  usePreventRemove(form.formState.isDirty && !saving.isSuccess, ({ data }) => {
    Keyboard.dismiss();
    discardSheet.open(data.action);
  });

  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (savedBookId !== undefined) handleSaved(savedBookId);
  }, [savedBookId]);

  const footer = (
    <>
      {!book && !isBusy && <DuplicateWarning control={form.control} />}
      <InlineAlert message={saving.isError ? t('books.form.saveFailed') : undefined} />
      <Button
        label={book ? t('common.save') : t('books.form.add')}
        isBusy={isBusy}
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
        <CoverPreview control={form.control} />
        <BookFormFields form={form} isNewBook={!book} />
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
