import type { Book } from '../../api/types';

export function BookFilesCard(_props: { book: Book }): null {
  return null;
}
