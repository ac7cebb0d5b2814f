import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { SearchField } from '../../components/SearchField';
import { countActiveFilters, type ShelfFilter } from '../../domain/shelf';
import { useFormatters } from '../../i18n/useFormatters';
import { useSnapshot } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import type { Shelf, StatusFilter } from './useShelf';

const STATUS_FILTERS: StatusFilter[] = ['all', 'reading', 'want', 'finished', 'paused'];

/** One removable chip for each filter that the sheet has set. */
function ActiveFilterChips({ shelf }: { shelf: Shelf }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatList } = useFormatters();
  const { members } = useSnapshot().tables;
  const { filter } = shelf.criteria;

  function renderChip(name: string, clearedField: Partial<ShelfFilter>): ReactElement {
    return (
      <Chip
        label={name}
        aria-label={t('books.filter.remove', { name })}
        trailingIcon={X}
        onPress={() => shelf.updateCriteria({ filter: { ...filter, ...clearedField } })}
      />
    );
  }

  const formatNames = filter.formats.map((format) => t(`books.formats.${format}`));
  const adder = filter.addedById === null ? undefined : members.get(filter.addedById);
  return (
    <View style={styles.activeFilters}>
      {filter.isArchived && renderChip(t('books.detail.archived'), { isArchived: false })}
      {formatNames.length > 0 && renderChip(formatList(formatNames), { formats: [] })}
      {adder && renderChip(adder.display_name, { addedById: null })}
    </View>
  );
}

interface ShelfControlsProps {
  shelf: Shelf;
  onOpenFilter: () => void;
}

export function ShelfControls({ shelf, onOpenFilter }: ShelfControlsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { criteria, booksByStatus, updateCriteria } = shelf;
  const filterCount = countActiveFilters(criteria.filter);

  return (
    <View>
      <View style={styles.searchRow}>
        <View style={styles.searchField}>
          <SearchField
            label={t('books.shelf.search')}
            placeholder={t('books.shelf.searchPlaceholder')}
            query={criteria.query}
            onChange={(query) => updateCriteria({ query })}
            onFocus={shelf.prepareSearch}
          />
        </View>
        <IconButton
          icon={SlidersHorizontal}
          variant={filterCount > 0 ? 'tonal' : 'raised'}
          label={
            filterCount > 0
              ? t('books.filter.activeLabel', { count: filterCount })
              : t('books.filter.title')
          }
          onPress={onOpenFilter}
        />
      </View>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('books.shelf.statusFilter')}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.statusScroller}
        contentContainerStyle={styles.statusChips}
      >
        {STATUS_FILTERS.map((status) => (
          <Chip
            key={status}
            role="radio"
            label={status === 'all' ? t('books.shelf.all') : t(`reading.statuses.${status}`)}
            count={booksByStatus[status].length}
            isSelected={status === criteria.status}
            onPress={() => updateCriteria({ status })}
          />
        ))}
      </ScrollView>
      {filterCount > 0 && <ActiveFilterChips shelf={shelf} />}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  searchField: { flex: 1 },
  statusScroller: { marginTop: spacing.sm, marginHorizontal: -sizes.gutter },
  statusChips: { gap: spacing.sm, paddingHorizontal: sizes.gutter },
  activeFilters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
