import BookText from 'lucide-react-native/icons/book-text';
import type { ReactElement, ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/FormTextField';
import { ListGroup } from '../../components/ListGroup';
import { SwitchRow } from '../../components/SwitchRow';
import type { BookFormInput, BookFormOutput } from '../../domain/bookForm';
import { LIMITS } from '../../domain/validation';

interface BookFormFieldsProps {
  form: UseFormReturn<BookFormInput, unknown, BookFormOutput>;
  hasAutoFocus: boolean;
  /** Shown between the authors and the other optional fields. */
  children: ReactNode;
}

export function BookFormFields({
  form,
  hasAutoFocus,
  children,
}: BookFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  const { field: paperCopy } = useController({ control, name: 'has_paper_copy' });
  const pageCountError = t('books.form.pageCountInvalid', { max: LIMITS.pageCount });

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('books.form.title')}
        errorMessages={{
          required: t('books.form.titleRequired'),
          too_long: t('books.form.tooLong', { max: LIMITS.titleLength }),
        }}
        autoFocus={hasAutoFocus}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('authors')}
      />
      <FormTextField
        control={control}
        name="authors"
        label={t('books.form.authors')}
        note={t('common.optional')}
        hint={t('books.form.authorsHint')}
        errorMessages={{
          too_long: t('books.form.authorTooLong', { max: LIMITS.authorLength }),
          too_many: t('books.form.tooManyAuthors', { max: LIMITS.authorCount }),
        }}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('page_count')}
      />
      {children}
      <FormTextField
        control={control}
        name="page_count"
        label={t('books.form.pageCount')}
        note={t('common.optional')}
        hint={t('books.form.pageCountHint')}
        errorMessages={{ invalid: pageCountError, out_of_range: pageCountError }}
        keyboardType="number-pad"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('isbn')}
      />
      <FormTextField
        control={control}
        name="isbn"
        label={t('books.form.isbn')}
        note={t('common.optional')}
        errorMessages={{ invalid: t('books.form.isbnInvalid') }}
        // An ISBN-10 can end in X, which a number pad lacks.
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="next"
        onSubmitEditing={() => setFocus('description')}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('books.form.description')}
        note={t('common.optional')}
        errorMessages={{ too_long: t('books.form.tooLong', { max: LIMITS.descriptionLength }) }}
        multiline
      />
      <ListGroup>
        <SwitchRow
          icon={BookText}
          title={t('books.form.paperCopy')}
          value={paperCopy.value}
          onChange={paperCopy.onChange}
        />
      </ListGroup>
    </>
  );
}
