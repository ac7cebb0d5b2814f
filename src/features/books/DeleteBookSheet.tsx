import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Book } from '../../api/types';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import type { SheetControlProps } from '../../components/Sheet';
import { countEntriesByMember } from '../../domain/logEntries';
import { showToast } from '../../state/toastStore';
import { deleteBook } from '../../sync/actions/bookActions';
import { useActiveMembers, useSyncStatus, useWriteContext } from '../../sync/hooks';
import { MemberAvatar } from '../family/MemberAvatar';
import { useLogEntries } from '../reading/useLogEntries';
import { useErrorText } from '../sync/useErrorText';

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
  const logCounts = countEntriesByMember(useLogEntries(book.id));
  const membersWithLogs = useActiveMembers().filter((member) => logCounts.has(member.id));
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
      message={t('books.delete.message')}
      confirmLabel={t('books.delete.confirm')}
      isBusy={deletion.isPending}
      error={isConnected ? errorText : t('errors.offline')}
      onConfirm={() => deletion.mutate()}
      alternative={
        !book.is_archived && (
          <Button icon={Archive} label={t('books.delete.archiveInstead')} onPress={onArchive} />
        )
      }
    >
      {membersWithLogs.length > 0 && (
        <ListGroup caption={t('books.delete.logsCaption')}>
          {membersWithLogs.map((member) => (
            <ListRow
              key={member.id}
              leading={<MemberAvatar memberId={member.id} />}
              title={member.display_name}
              value={t('books.delete.logCount', { count: logCounts.get(member.id) ?? 0 })}
            />
          ))}
        </ListGroup>
      )}
    </ConfirmSheet>
  );
}
