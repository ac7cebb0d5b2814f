import { useTranslation } from 'react-i18next';

import { showToast } from '../../state/toastStore';
import { undoAddBook } from '../../sync/actions/bookActions';
import { useIsChildCurrent, useWriteContext } from '../../sync/hooks';

/**
 * The returned function resolves with whether the book left the shelf, and reports if not.
 * Null for a child profile, which may not delete or archive a book.
 */
export function useUndoAddBook(): ((bookId: string) => Promise<boolean>) | null {
  const { t } = useTranslation();
  const context = useWriteContext();
  const isChildCurrent = useIsChildCurrent();
  if (isChildCurrent) return null;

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
