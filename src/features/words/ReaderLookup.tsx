import type { ReaderHost } from '../../epub/ReaderHost';

export interface ReaderLookupProps {
  host: ReaderHost;
  bookId: string;
  fileId: string;
}

export function ReaderLookup(_props: ReaderLookupProps): null {
  return null;
}
