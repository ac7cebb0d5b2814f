import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Chip } from '../../components/Chip';
import { ListGroup } from '../../components/ListGroup';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { BOOK_FORMATS, type BookFormat } from '../../domain/bookFormat';
import { sortMembers } from '../../domain/members';
import { DEFAULT_SHELF_FILTER, SHELF_SORTS, type ShelfFilter } from '../../domain/shelf';
import { useSnapshot } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import type { Shelf } from './useShelf';

function ChipGroup({ caption, children }: { caption: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <Text role="heading" variant="caption" color="textSecondary">
        {caption}
      </Text>
      <View style={styles.chips}>{children}</View>
    </View>
  );
}

/** Each choice applies at once, and the button shows how many books it leaves. */
export function ShelfFilterSheet({
  shelf,
  ...sheetProps
}: SheetControlProps & { shelf: Shelf }): ReactElement {
  const { t } = useTranslation();
  const { members, books } = useSnapshot().tables;
  const { filter, sort } = shelf.criteria;
  const adderIds = new Set([...books.values()].map((book) => book.added_by_id));
  const adders = sortMembers(members).filter(
    ({ id, is_active, display_name }) => is_active || (display_name !== '' && adderIds.has(id)),
  );

  function updateFilter(changes: Partial<ShelfFilter>): void {
    shelf.updateCriteria({ filter: { ...filter, ...changes } });
  }

  function toggleFormat(format: BookFormat): void {
    const formats = filter.formats.includes(format)
      ? filter.formats.filter((selected) => selected !== format)
      : [...filter.formats, format];
    updateFilter({ formats });
  }

  const footer = (
    <ButtonRow>
      <Button
        variant="raised"
        label={t('books.filter.reset')}
        onPress={() => shelf.updateCriteria({ filter: DEFAULT_SHELF_FILTER, sort: 'added' })}
      />
      <Button
        label={t('books.filter.show', { count: shelf.books.length })}
        onPress={sheetProps.onClose}
      />
    </ButtonRow>
  );

  return (
    <Sheet {...sheetProps} title={t('books.filter.title')} footer={footer}>
      <ChipGroup caption={t('books.filter.sort')}>
        {SHELF_SORTS.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`books.sorts.${option}`)}
            isSelected={option === sort}
            onPress={() => shelf.updateCriteria({ sort: option })}
          />
        ))}
      </ChipGroup>
      <ChipGroup caption={t('books.filter.format')}>
        {BOOK_FORMATS.map((format) => (
          <Chip
            key={format}
            role="checkbox"
            label={t(`books.formats.${format}`)}
            isSelected={filter.formats.includes(format)}
            onPress={() => toggleFormat(format)}
          />
        ))}
      </ChipGroup>
      <ChipGroup caption={t('books.filter.addedBy')}>
        <Chip
          role="radio"
          label={t('books.filter.anyone')}
          isSelected={filter.addedById === null}
          onPress={() => updateFilter({ addedById: null })}
        />
        {adders.map((member) => (
          <Chip
            key={member.id}
            role="radio"
            label={member.display_name}
            isSelected={filter.addedById === member.id}
            onPress={() => updateFilter({ addedById: member.id })}
          />
        ))}
      </ChipGroup>
      <ListGroup>
        <SwitchRow
          title={t('books.filter.archived')}
          subtitle={t('books.filter.archivedHint')}
          value={filter.isArchived}
          onChange={(isArchived) => updateFilter({ isArchived })}
        />
      </ListGroup>
    </Sheet>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  group: { gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
