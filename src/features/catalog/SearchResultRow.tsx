import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { findDuplicateBook } from '../../domain/duplicateBook';
import { useFormatters } from '../../i18n/useFormatters';
import { showToast } from '../../state/toastStore';
import { addBook } from '../../sync/actions/bookActions';
import { useWriteContext } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { createPaperBookFields } from './bookDrafts';
import type { CatalogEntry } from './catalogApi';
import { CatalogRow } from './CatalogRow';
import { useOpenBookForm } from './useOpenBookForm';
import { useShelfBooks } from './useShelfBooks';
import { useUndoAddBook } from './useUndoAddBook';

export function SearchResultRow({ entry }: { entry: CatalogEntry }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatList } = useFormatters();
  const context = useWriteContext();
  const openBookForm = useOpenBookForm();
  const undoAddBook = useUndoAddBook();
  const duplicate = findDuplicateBook(useShelfBooks(), entry);
  const adding = useMutation({
    mutationFn: () => addBook(context, createPaperBookFields(entry)),
    // The keyboard would cover the toast.
    onMutate: () => Keyboard.dismiss(),
    onSuccess: (bookId) =>
      showToast({
        message: t('catalog.added', { title: entry.title }),
        onUndo: undoAddBook ? () => void undoAddBook(bookId) : undefined,
      }),
    onError: () => showToast({ tone: 'error', message: t('books.form.saveFailed') }),
  });
  const duplicateLabel = t(duplicate?.is_archived ? 'catalog.inArchive' : 'catalog.onShelf');

  return (
    <CatalogRow
      testID="search-result"
      title={entry.title}
      subtitle={[formatList(entry.authors), entry.published_year].filter(Boolean).join(' · ')}
      status={duplicate && { label: duplicateLabel, color: 'success' }}
      onPress={() => openBookForm({ draft: entry })}
      action={
        duplicate ? (
          <View style={styles.check}>
            <Icon icon={Check} size="lg" color="success" />
          </View>
        ) : (
          <IconButton
            variant="tonal"
            icon={Plus}
            label={t('catalog.search.add', { title: entry.title })}
            isDisabled={adding.isPending}
            onPress={() => adding.mutate()}
          />
        )
      }
    />
  );
}

const useStyles = createStyles(({ sizes }) => ({
  check: { width: sizes.touchTarget, alignItems: 'center' },
}));
