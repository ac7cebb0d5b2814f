import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { InlineAlert } from '../../components/InlineAlert';
import { splitAuthors, type BookFormInput, type BookFormOutput } from '../../domain/bookForm';
import { findDuplicateBook } from '../../domain/duplicateBook';
import { parseIsbn } from '../../domain/isbn';
import { useShelfBooks } from '../catalog/useShelfBooks';

interface DuplicateWarningProps {
  control: Control<BookFormInput, unknown, BookFormOutput>;
}

/** Watches the typed text itself, so that a keystroke does not render the whole form. */
export function BookFormDuplicateWarning({ control }: DuplicateWarningProps): ReactElement {
  const { t } = useTranslation();
  const [title, authorsText, isbnText] = useWatch({ control, name: ['title', 'authors', 'isbn'] });
  const duplicate = findDuplicateBook(useShelfBooks(), {
    title,
    authors: splitAuthors(authorsText),
    isbn: parseIsbn(isbnText),
  });
  const messageKey = duplicate?.is_archived ? 'duplicateArchived' : 'duplicate';

  return (
    <InlineAlert
      tone="warning"
      message={duplicate && t(`books.form.${messageKey}`, { title: duplicate.title })}
    />
  );
}
