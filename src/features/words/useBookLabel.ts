import { useTranslation } from 'react-i18next';

import { useSnapshot } from '../../sync/hooks';

/** Returns a book's current title, or `savedTitle` with "book removed" once it is deleted. */
export function useBookLabel(): (bookId: string, savedTitle: string) => string {
  const { t } = useTranslation();
  const { books } = useSnapshot().tables;
  return (bookId, savedTitle) =>
    books.get(bookId)?.title ?? [t('words.bookRemoved'), savedTitle].filter(Boolean).join(' · ');
}
