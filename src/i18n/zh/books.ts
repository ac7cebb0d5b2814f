import type { books as english } from '../en/books';
import type { ChineseTranslation } from '../types';

export const books: ChineseTranslation<typeof english> = {
  title: '书架',
};
