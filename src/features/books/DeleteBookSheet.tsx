import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Book } from '../../api/types';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { SheetControlProps } from '../../components/Sheet';
import { showToast } from '../../state/toastStore';
import { deleteBook } from '../../sync/actions/bookActions';
import { useSnapshot, useSyncStatus, useWriteContext } from '../../sync/hooks';
import { useErrorText } from '../sync/useErrorText';
import { DeletedHistoryCounts } from './DeletedHistoryCounts';

interface DeleteBookSheetProps extends SheetControlProps {
  book: Book;
  onArchive: () => void;
}

export function DeleteBookSheet({
  book,
  onArchive,
  ...sheetProps
}: DeleteBookSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useWriteContext();
  const { isConnected } = useSyncStatus();
  const { isHistoryLoaded } = useSnapshot();
  const deletion = useMutation({
    mutationFn: () => deleteBook(context, book.id),
    onSuccess: () => {
      if (navigation.isFocused()) navigation.goBack();
      showToast({ message: t('books.delete.done') });
    },
  });
  const errorText = useErrorText(deletion.error);

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      title={t('books.delete.title', { title: book.title })}
      message={t('reviews.deleteBook.message')}
      confirmLabel={t('books.delete.confirm')}
      isBusy={deletion.isPending || !isHistoryLoaded}
      error={isConnected ? errorText : t('errors.offline')}
      onConfirm={() => deletion.mutate()}
      alternative={
        !book.is_archived && (
          <Button icon={Archive} label={t('books.delete.archiveInstead')} onPress={onArchive} />
        )
      }
    >
      <DeletedHistoryCounts bookId={book.id} />
    </ConfirmSheet>
  );
}
