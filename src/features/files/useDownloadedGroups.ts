import { useMemo } from 'react';

import type { Book } from '../../api/types';
import { findFile, isTrack, type FileKind, type StoredFile } from '../../domain/bookFiles';
import { useSnapshot } from '../../sync/hooks';
import { summarizeDownloads } from '../../transfers/downloadSummary';
import { useDownloads } from '../../transfers/hooks';

/** The requested and downloaded files of one book and kind. */
export interface DownloadedGroup {
  key: string;
  book: Book;
  kind: FileKind;
  files: StoredFile[];
}

/** The groups by title, and the bytes that they take on the device. */
export function useDownloadedGroups(): { groups: DownloadedGroup[]; usedBytes: number } {
  const { tables } = useSnapshot();
  const downloads = useDownloads();

  return useMemo(() => {
    const files = [...downloads.keys()].flatMap((fileId) => findFile(tables, fileId) ?? []);
    const groupsByKey = new Map<string, DownloadedGroup>();
    for (const file of files) {
      const book = tables.books.get(file.book_id);
      if (!book) continue;
      const kind = isTrack(file) ? file.kind : 'epub';
      const key = `${book.id}/${kind}`;
      groupsByKey.set(key, {
        key,
        book,
        kind,
        files: [...(groupsByKey.get(key)?.files ?? []), file],
      });
    }
    const groups = [...groupsByKey.values()].sort(
      (left, right) =>
        left.book.title.localeCompare(right.book.title) || left.key.localeCompare(right.key),
    );
    return { groups, usedBytes: summarizeDownloads(files, downloads).receivedBytes };
  }, [tables, downloads]);
}
