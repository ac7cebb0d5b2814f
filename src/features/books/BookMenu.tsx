import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Book } from '../../api/types';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { useSheet, type SheetController } from '../../components/useSheet';
import { showToast } from '../../state/toastStore';
import { editBook } from '../../sync/actions/bookActions';
import { useWriteContext } from '../../sync/hooks';
import { DeleteBookSheet } from './DeleteBookSheet';

interface BookMenuProps {
  book: Book;
  menu: SheetController<true>;
}

/** The options of the owner or the adder, and the confirmation that Delete leads to. */
export function BookMenu({ book, menu }: BookMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useWriteContext();
  const deleteSheet = useSheet();
  const archiveKey = book.is_archived ? 'unarchive' : 'archive';

  function showSaveError(): void {
    showToast({ tone: 'error', message: t('books.form.saveFailed') });
  }

  function toggleArchived(): void {
    const changedBook = { ...book, is_archived: !book.is_archived };
    const undoChange = (): void => {
      editBook(context, changedBook, { is_archived: book.is_archived }).catch(showSaveError);
    };
    const message = changedBook.is_archived ? t('books.menu.archived') : t('books.menu.unarchived');
    editBook(context, book, { is_archived: changedBook.is_archived }).then(
      () => showToast({ message, onUndo: undoChange }),
      showSaveError,
    );
  }

  return (
    <>
      {menu.value && (
        <Sheet {...menu.sheetProps} title={book.title}>
          <ListGroup>
            <ListRow
              icon={Pencil}
              title={t('books.form.editTitle')}
              onPress={() =>
                menu.closeThen(() => navigation.navigate('EditBook', { bookId: book.id }))
              }
            />
            <ListRow
              icon={book.is_archived ? ArchiveRestore : Archive}
              title={t(`books.menu.${archiveKey}`)}
              subtitle={t(`books.menu.${archiveKey}Hint`)}
              hasChevron={false}
              onPress={() => menu.closeThen(toggleArchived)}
            />
            <ListRow
              isDestructive
              icon={Trash}
              title={t('books.delete.action')}
              onPress={() => menu.closeThen(() => deleteSheet.open(true))}
            />
          </ListGroup>
        </Sheet>
      )}
      {deleteSheet.value && (
        <DeleteBookSheet
          {...deleteSheet.sheetProps}
          book={book}
          onArchive={() => deleteSheet.closeThen(toggleArchived)}
        />
      )}
    </>
  );
}
