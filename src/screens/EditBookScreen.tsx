import { useState, type ReactElement } from 'react';

import { bookFormSchema, createBookFormInput } from '../domain/bookForm';
import { BookForm } from '../features/books/BookForm';
import { MissingBook } from '../features/books/MissingBook';
import type { RootScreenProps } from '../navigation/routes';
import { editBook } from '../sync/actions/bookActions';
import { useSnapshot, useWriteContext } from '../sync/hooks';

export function EditBookScreen({ navigation, route }: RootScreenProps<'EditBook'>): ReactElement {
  const context = useWriteContext();
  const currentBook = useSnapshot().tables.books.get(route.params.bookId);
  // Edits are compared with the book as it was opened, so that other members' edits survive.
  const [book] = useState(currentBook);

  if (!book || !currentBook) return <MissingBook />;
  return (
    <BookForm
      book={book}
      saveBook={async (fields) => {
        // The form may normalize a stored value, which is not an edit by the member.
        const initialFields = bookFormSchema.safeParse(createBookFormInput(book)).data;
        await editBook(context, { ...book, ...initialFields }, fields);
        return book.id;
      }}
      onSaved={() => navigation.goBack()}
    />
  );
}
