import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InlineAlert } from '../components/InlineAlert';
import { ListScreen } from '../components/ListScreen';
import { AddOptions } from '../features/catalog/AddOptions';
import { createDraftFromFiles, createDraftFromQuery } from '../features/catalog/bookDrafts';
import type { CatalogEntry } from '../features/catalog/catalogApi';
import { CatalogSearchField } from '../features/catalog/CatalogSearchField';
import { SearchResultRow } from '../features/catalog/SearchResultRow';
import { SearchStatus } from '../features/catalog/SearchStatus';
import { UnmatchedIsbnHeader, UnmatchedIsbnRow } from '../features/catalog/UnmatchedIsbnList';
import type { UnmatchedIsbn } from '../features/catalog/UnmatchedIsbnStore';
import { useCatalogSearch } from '../features/catalog/useCatalogSearch';
import { useFilePicker } from '../features/catalog/useFilePicker';
import { useOpenBookForm } from '../features/catalog/useOpenBookForm';
import { useUnmatchedIsbns } from '../features/catalog/useUnmatchedIsbns';
import { RefusalAlert } from '../features/files/RefusalAlert';
import type { RootScreenProps } from '../navigation/routes';

type ListItem = CatalogEntry | UnmatchedIsbn;

/** Lists search results while there is a query, and otherwise the scans left to complete. */
export function AddBookScreen({ navigation }: RootScreenProps<'AddBook'>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const search = useCatalogSearch(query);
  const unmatched = useUnmatchedIsbns();
  const openBookForm = useOpenBookForm();
  const picker = useFilePicker((files) =>
    openBookForm({ draft: createDraftFromFiles(files), files }),
  );
  const isIdle = search.status === 'idle';

  return (
    <ListScreen<ListItem>
      title={t('books.form.addTitle')}
      titleMode="bar"
      onBack={() => navigation.goBack()}
      list={{
        data: isIdle ? unmatched.entries : search.entries,
        keyExtractor: (item) => ('id' in item ? String(item.id) : item.isbn),
        keyboardDismissMode: 'on-drag',
        renderItem: ({ item }) =>
          'id' in item ? (
            <SearchResultRow entry={item} />
          ) : (
            <UnmatchedIsbnRow entry={item} updateStore={unmatched.updateStore} />
          ),
        ListFooterComponent: (
          <SearchStatus
            search={search}
            onAddByHand={() => openBookForm({ draft: createDraftFromQuery(query) })}
          />
        ),
      }}
    >
      <CatalogSearchField query={query} onChange={setQuery} />
      {isIdle && (
        <>
          {' '}
          <AddOptions
            isReadingFiles={picker.isReading}
            onScan={() => navigation.navigate('ScanBook')}
            onAddByHand={() => openBookForm({})}
            onPickFiles={picker.pickFiles}
          />
          <RefusalAlert refusals={picker.refusals ?? []} />
          <InlineAlert message={picker.errorText} />
        </>
      )}
      {isIdle && unmatched.entries.length > 0 && <UnmatchedIsbnHeader unmatched={unmatched} />}
    </ListScreen>
  );
}
