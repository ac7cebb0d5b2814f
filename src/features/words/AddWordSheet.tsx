import { zodResolver } from '@hookform/resolvers/zod';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Book } from '../../api/types';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { FormTextField } from '../../components/FormTextField';
import { InlineAlert } from '../../components/InlineAlert';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { createTypedQuery } from '../../domain/lookup/queries';
import { indexMemberStates, sortBooks } from '../../domain/shelf';
import { wordFormSchema } from '../../domain/wordForm';
import { useFormatters } from '../../i18n/useFormatters';
import { showToast } from '../../state/toastStore';
import { saveWord } from '../../sync/actions/wordActions';
import { useCurrentMemberId, useSnapshot, useWriteContext } from '../../sync/hooks';
import { BookCover } from '../books/BookCover';
import { useDebouncedValue } from '../catalog/useDebouncedValue';
import { useFormSubmission } from '../sync/useFormSubmission';
import { BookOptions } from './BookOptions';
import { createServerDictionary } from './dictionaries';
import { LookupResult, LookupSkeleton } from './LookupResult';
import { useLookup } from './useLookup';

const LOOKUP_DELAY_MS = 300;
const COVER_WIDTH = 24;

/** Every book, with the one that the member read most recently first. */
function useBooksByActivity(): Book[] {
  const memberId = useCurrentMemberId();
  const { locale } = useFormatters();
  const { books, reading_states: states } = useSnapshot().tables;
  return useMemo(
    () => sortBooks([...books.values()], 'activity', indexMemberStates(states, memberId), locale),
    [books, states, memberId, locale],
  );
}

interface AddWordSheetProps extends SheetControlProps {
  initialBookId: string | null;
}

/** Looks up a typed word, and saves it for any book on the shelf. */
export function AddWordSheet({ initialBookId, ...sheetProps }: AddWordSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const writeContext = useWriteContext();
  const books = useBooksByActivity();
  const [bookId, setBookId] = useState(initialBookId);
  const [isChoosingBook, setIsChoosingBook] = useState(false);
  const book = books.find(({ id }) => id === bookId) ?? books[0];

  const form = useForm({
    resolver: zodResolver(wordFormSchema),
    defaultValues: { headword: '', context: '' },
  });
  const text = useWatch({ control: form.control, name: 'headword' });
  const debouncedText = useDebouncedValue(text, LOOKUP_DELAY_MS);
  const dictionary = createServerDictionary(writeContext.engine.api);
  const lookup = useLookup(dictionary, createTypedQuery(debouncedText), book?.id ?? '');
  const hasWord = createTypedQuery(text) !== null;
  const isLookingUp = hasWord && (text !== debouncedText || lookup.status === 'loading');

  const { submitForm, isPending, errorText } = useFormSubmission(form, async ({ context }) => {
    if (!lookup.word || !book) return;
    const source = { book_id: book.id, context, epub_cfi: null, epub_file_id: null };
    await saveWord(writeContext, lookup.word, source);
    sheetProps.onClose();
    showToast({ message: t('words.lookup.saved', { headword: lookup.word.headword }) });
  });
  const { isDirty } = form.formState;

  function selectBook(id: string): void {
    setBookId(id);
    setIsChoosingBook(false);
  }

  if (isChoosingBook) {
    return (
      <Sheet
        {...sheetProps}
        title={t('words.add.chooseBook')}
        onClose={() => setIsChoosingBook(false)}
      >
        <BookOptions
          options={books.map(({ id, title, authors }) => ({
            id,
            title,
            subtitle: formatList(authors) || undefined,
          }))}
          selectedId={book?.id ?? ''}
          onSelect={selectBook}
        />
      </Sheet>
    );
  }

  const footer = (
    <>
      <InlineAlert message={errorText} />
      <Button
        icon={BookmarkPlus}
        label={lookup.isAlreadySaved ? t('words.lookup.update') : t('words.lookup.save')}
        isBusy={isPending}
        isDisabled={isLookingUp || !book}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Sheet {...sheetProps} title={t('words.add.title')} hasUnsavedChanges={isDirty} footer={footer}>
      {book && (
        <Field label={t('words.add.book')}>
          <ListGroup>
            <ListRow
              leading={
                <BookCover
                  bookId={book.id}
                  title={book.title}
                  width={COVER_WIDTH}
                  hasTitle={false}
                />
              }
              title={book.title}
              onPress={() => setIsChoosingBook(true)}
            />
          </ListGroup>
        </Field>
      )}
      <FormTextField
        control={form.control}
        name="headword"
        label={t('words.add.word')}
        placeholder={t('words.add.wordPlaceholder')}
        errorMessages={{ required: t('words.add.wordRequired') }}
        autoCapitalize="none"
        returnKeyType="search"
      />
      {hasWord && (isLookingUp ? <LookupSkeleton /> : <LookupResult lookup={lookup} />)}
      <FormTextField
        control={form.control}
        name="context"
        label={t('words.add.sentence')}
        note={t('common.optional')}
        placeholder={t('words.add.sentencePlaceholder')}
        returnKeyType="done"
      />
    </Sheet>
  );
}
