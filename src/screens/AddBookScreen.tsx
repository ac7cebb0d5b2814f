import type { ReactElement } from 'react';

import { BookForm } from '../features/books/BookForm';
import type { RootScreenProps } from '../navigation/routes';
import { addBook } from '../sync/actions/bookActions';
import { useWriteContext } from '../sync/hooks';

export function AddBookScreen({ navigation }: RootScreenProps<'AddBook'>): ReactElement {
  const context = useWriteContext();
  return (
    <BookForm
      saveBook={(fields) => addBook(context, fields)}
      onSaved={(bookId) => navigation.replace('BookDetail', { bookId })}
    />
  );
}
