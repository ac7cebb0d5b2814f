import BookIcon from 'lucide-react-native/icons/book';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { useSheet } from '../../components/useSheet';
import { listHistoryBookIds, type HistoryFilter } from '../../domain/readingHistory';
import { useActiveMembers, useSnapshot } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { BookOptions } from '../words/BookOptions';

interface HistoryFiltersProps {
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

function BookFilterSheet({
  filter,
  onChange,
  ...sheetProps
}: SheetControlProps & HistoryFiltersProps): ReactElement {
  const { t } = useTranslation();
  const { tables } = useSnapshot();
  const books = useMemo(
    () => listHistoryBookIds(tables, filter.scope).flatMap((id) => tables.books.get(id) ?? []),
    [tables, filter.scope],
  );

  function selectBook(bookId: string | null): void {
    onChange({ ...filter, bookId });
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps} title={t('growth.history.chooseBook')}>
      <BookOptions<string | null>
        options={[{ id: null, title: t('growth.history.allBooks') }, ...books]}
        selectedId={filter.bookId}
        onSelect={selectBook}
      />
    </Sheet>
  );
}

export function HistoryFilters({ filter, onChange }: HistoryFiltersProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const members = useActiveMembers();
  const { books } = useSnapshot().tables;
  const bookSheet = useSheet();
  const scopeOptions = [{ id: null, display_name: t('growth.history.everyone') }, ...members];
  const bookTitle =
    filter.bookId === null
      ? t('growth.history.allBooks')
      : (books.get(filter.bookId)?.title ?? t('growth.removedBook'));

  return (
    <View>
      {members.length > 1 && (
        <View role="radiogroup" aria-label={t('growth.history.member')} style={styles.chips}>
          {scopeOptions.map(({ id, display_name: name }) => (
            <Chip
              key={id}
              role="radio"
              label={name}
              isSelected={id === filter.scope}
              onPress={() => onChange({ ...filter, scope: id })}
            />
          ))}
        </View>
      )}
      <View style={styles.chips}>
        <Chip
          icon={BookIcon}
          trailingIcon={ChevronDown}
          label={bookTitle}
          aria-label={t('growth.history.bookFilter', { title: bookTitle })}
          isSelected={filter.bookId !== null}
          onPress={() => bookSheet.open(true)}
        />
      </View>
      {bookSheet.value && (
        <BookFilterSheet {...bookSheet.sheetProps} filter={filter} onChange={onChange} />
      )}
    </View>
  );
}

const useStyles = createStyles(() => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
}));
