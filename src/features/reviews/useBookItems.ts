import { useMemo } from 'react';

import { sortItemsLatestFirst, type BookItem, type ItemKind } from '../../domain/bookItems';
import { getRowsForBook } from '../../domain/tables';
import { useSnapshot } from '../../sync/hooks';

/** The whole family's reviews and excerpts of one book, the latest first. */
export function useBookItems(bookId: string): Record<ItemKind, BookItem[]> {
  const { reviews, excerpts } = useSnapshot().tables;
  return useMemo(
    () => ({
      review: sortItemsLatestFirst(getRowsForBook(reviews, bookId)),
      excerpt: sortItemsLatestFirst(getRowsForBook(excerpts, bookId)),
    }),
    [reviews, excerpts, bookId],
  );
}
