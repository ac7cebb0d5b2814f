import type { Book } from '../../api/types';

export function ListenButton(_props: { book: Book }): null {
  return null;
}
