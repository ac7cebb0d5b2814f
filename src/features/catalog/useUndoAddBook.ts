import { useTranslation } from 'react-i18next';

import { showToast } from '../../state/toastStore';
import { undoAddBook } from '../../sync/actions/bookActions';
import { useWriteContext } from '../../sync/hooks';

/** The returned function resolves with whether the book left the shelf, and reports if not. */
export function useUndoAddBook(): (bookId: string) => Promise<boolean> {
  const { t } = useTranslation();
  const context = useWriteContext();

  return async (bookId) => {
    try {
      const result = await undoAddBook(context, bookId);
      if (result === 'archived') showToast({ message: t('catalog.undo.archived') });
      return true;
    } catch {
      showToast({ tone: 'error', message: t('catalog.undo.failed') });
      return false;
    }
  };
}
