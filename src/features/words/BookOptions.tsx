import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { foldText, splitFoldedWords } from '../../domain/shelfSearch';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 8;
const MAX_ROW_COUNT = 30;

export interface BookOption<Id> {
  id: Id;
  title: string;
  subtitle?: string;
}

interface BookOptionsProps<Id> {
  options: BookOption<Id>[];
  selectedId: Id;
  onSelect: (id: Id) => void;
}

/** A choice of one book inside a sheet. A long list is cut, and gets a search field. */
export function BookOptions<Id extends string | null>({
  options,
  selectedId,
  onSelect,
}: BookOptionsProps<Id>): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const terms = splitFoldedWords(query);
  const matches = options.filter(({ title }) =>
    terms.every((term) => foldText(title).includes(term)),
  );

  return (
    <>
      {options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH && (
        <SearchField label={t('words.add.searchBooks')} query={query} onChange={setQuery} />
      )}
      {matches.length === 0 ? (
        <Text color="textSecondary" isCentered>
          {t('words.add.noMatchingBook')}
        </Text>
      ) : (
        <ListGroup footnote={matches.length > MAX_ROW_COUNT ? t('words.add.moreBooks') : undefined}>
          {matches.slice(0, MAX_ROW_COUNT).map(({ id, title, subtitle }) => (
            <ListRow
              key={String(id)}
              title={title}
              subtitle={subtitle}
              isSelected={id === selectedId}
              onPress={() => onSelect(id)}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
