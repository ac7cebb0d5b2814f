import Archive from 'lucide-react-native/icons/archive';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { InviteCard } from '../family/InviteCard';
import { CoverFan } from './CoverFan';
import type { Shelf } from './useShelf';

/** The family has no books at all. */
export function EmptyShelf({ onAddBook }: { onAddBook: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        illustration={<CoverFan />}
        title={t('books.empty.title')}
        message={t('books.empty.message')}
        action={<Button icon={Plus} label={t('common.add')} onPress={onAddBook} />}
      />
      <InviteCard />
    </>
  );
}

/** The family has books, but the criteria or the archive hide all of them. */
export function NoMatchingBooks({ shelf }: { shelf: Shelf }): ReactElement {
  const { t } = useTranslation();

  if (shelf.hasCriteria) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('books.noMatch.title')}
        message={t('books.noMatch.message')}
        action={
          <Button
            variant="raised"
            label={t('books.noMatch.action')}
            onPress={shelf.clearCriteria}
          />
        }
      />
    );
  }
  const filter = { ...shelf.criteria.filter, isArchived: true };
  return (
    <EmptyState
      icon={Archive}
      title={t('books.allArchived.title')}
      message={t('books.allArchived.message')}
      action={
        <Button
          variant="raised"
          label={t('books.allArchived.action')}
          onPress={() => shelf.updateCriteria({ filter })}
        />
      }
    />
  );
}
