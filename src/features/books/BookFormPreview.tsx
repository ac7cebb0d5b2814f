import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineAlert } from '../../components/InlineAlert';
import type { BookFormInput, BookFormOutput } from '../../domain/bookForm';
import { findDuplicateBook } from '../../domain/duplicateBook';
import { parseIsbn } from '../../domain/isbn';
import { useSnapshot } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { BookCover } from './BookCover';

// These components watch the typed text, so that a keystroke does not render the whole form.

const PREVIEW_DEBOUNCE_MS = 350;

interface PreviewProps {
  control: Control<BookFormInput, unknown, BookFormOutput>;
}

export function CoverPreview({ control }: PreviewProps): ReactElement {
  const styles = useStyles();
  const typedTitle = useWatch({ control, name: 'title' });
  const [title, setTitle] = useState(typedTitle);

  // Every letter gives another design, so an immediate preview would flash during typing.
  useEffect(() => {
    const timer = setTimeout(() => setTitle(typedTitle), PREVIEW_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [typedTitle]);

  return (
    <View style={styles.cover}>
      <BookCover title={title.trim()} width={84} />
    </View>
  );
}

export function DuplicateWarning({ control }: PreviewProps): ReactElement {
  const { t } = useTranslation();
  const [title, isbnText] = useWatch({ control, name: ['title', 'isbn'] });
  const bookTable = useSnapshot().tables.books;
  const books = useMemo(() => [...bookTable.values()], [bookTable]);
  const duplicate = findDuplicateBook(books, { title, isbn: parseIsbn(isbnText) });
  const messageKey = duplicate?.is_archived ? 'duplicateArchived' : 'duplicate';

  return (
    <InlineAlert
      tone="warning"
      message={duplicate && t(`books.form.${messageKey}`, { title: duplicate.title })}
    />
  );
}

const useStyles = createStyles(() => ({ cover: { alignItems: 'center' } }));
