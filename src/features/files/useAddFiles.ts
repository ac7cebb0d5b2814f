import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Book } from '../../api/types';
import { useSheet, type SheetController } from '../../components/useSheet';
import { findEpub } from '../../domain/bookFiles';
import { useDevice } from '../../state/appServices';
import { showToast } from '../../state/toastStore';
import { useSnapshot, useWriteContext } from '../../sync/hooks';
import { useTransfers } from '../../transfers/hooks';
import { attachEpub, attachTracks } from './attachFiles';
import { getFileErrorText } from './failureText';
import { pickBookFiles, type FileRefusal, type PickedEpub } from './pickBookFiles';

export interface AddFiles {
  pickFiles(): void;
  isBusy: boolean;
  refusals: readonly FileRefusal[];
  errorText: string | undefined;
  /** Opens with a picked EPUB that would replace the book's own. */
  replaceSheet: SheetController<PickedEpub>;
  replaceEpub(epub: PickedEpub): Promise<void>;
}

/** Picks files for an existing book. A member who cannot manage it adds narrations only. */
export function useAddFiles(book: Book, canManage: boolean): AddFiles {
  const { t } = useTranslation();
  const device = useDevice();
  const { tables } = useSnapshot();
  const replaceSheet = useSheet<PickedEpub>();
  const target = { context: useWriteContext(), transfers: useTransfers(), book };

  const picking = useMutation({
    async mutationFn(): Promise<FileRefusal[]> {
      const { epub, tracks, refusals } = await pickBookFiles(device);
      await attachTracks(target, tracks, canManage ? 'audio' : 'narration');
      if (!epub) return refusals;
      if (!canManage) return [...refusals, { fileName: epub.file.name, cause: 'epub_forbidden' }];
      if (findEpub(tables.epub_files, book.id)) replaceSheet.open(epub);
      else await attachEpub(target, epub);
      return refusals;
    },
    // The causes are listed at the top of the screen, which may have scrolled away.
    onSuccess({ length: count }) {
      if (count > 0) showToast({ message: t('files.refusedCount', { count }), tone: 'error' });
    },
  });

  return {
    pickFiles: () => {
      if (!picking.isPending) picking.mutate();
    },
    isBusy: picking.isPending,
    refusals: picking.data ?? [],
    errorText: getFileErrorText(t, picking.error),
    replaceSheet,
    replaceEpub: (epub) => attachEpub(target, epub),
  };
}
