import { CommonActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookFormOutput } from '../domain/bookForm';
import { BookForm } from '../features/books/BookForm';
import type { BookFormParams } from '../features/catalog/useOpenBookForm';
import { useUnmatchedIsbns } from '../features/catalog/useUnmatchedIsbns';
import type { RootScreenProps } from '../navigation/routes';
import { addBook } from '../sync/actions/bookActions';
import { useWriteContext } from '../sync/hooks';

export function AddBookByHandScreen({
  navigation,
  route,
}: RootScreenProps<'AddBookByHand'>): ReactElement {
  const { t } = useTranslation();
  const context = useWriteContext();
  const { updateStore } = useUnmatchedIsbns();
  const { draft, files, origin }: BookFormParams = route.params ?? {};

  async function saveBook(fields: BookFormOutput): Promise<string> {
    const bookId = await addBook(context, fields);
    const scannedIsbn = draft?.isbn;
    if (scannedIsbn) {
      await updateStore((store) => store.removeEntry(scannedIsbn)).catch(console.warn);
    }
    return bookId;
  }

  /** Replaces the screens of Add Book, so that Back returns to the shelf. */
  function openBookDetail(bookId: string): void {
    navigation.dispatch((state) =>
      CommonActions.reset({
        ...state,
        index: 1,
        routes: [...state.routes.slice(0, 1), { name: 'BookDetail', params: { bookId } }],
      }),
    );
  }

  return (
    <BookForm
      draft={{ ...draft, has_paper_copy: files === undefined }}
      initialFiles={files}
      notice={
        origin === 'isbn_not_found'
          ? t('books.form.isbnNotFound', { isbn: draft?.isbn ?? '' })
          : undefined
      }
      saveBook={saveBook}
      onSaved={origin === 'unmatched_list' ? () => navigation.goBack() : openBookDetail}
    />
  );
}
