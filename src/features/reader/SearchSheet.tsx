import { FlashList } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import type { SheetControlProps } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { SearchResult } from '../../epub/readerProtocol';
import { createStyles } from '../../theme/createStyles';
import { fonts } from '../../theme/typography';
import { ListSheet } from './ListSheet';
import type { BookSearch } from './useBookSearch';

const MAX_QUERY_LENGTH = 200;

interface ResultRowProps {
  result: SearchResult;
  onSelect: (cfi: string) => void;
}

function ResultRow({ result, onSelect }: ResultRowProps): ReactElement {
  const styles = useStyles();
  const { before, match, after } = result.excerpt;
  return (
    <Touchable testID="search-result" onPress={() => onSelect(result.cfi)} style={styles.result}>
      {result.tocLabel !== null && (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {result.tocLabel}
        </Text>
      )}
      <Text>
        {before}
        <Text color="accentText" style={styles.match}>
          {match}
        </Text>
        {after}
      </Text>
    </Touchable>
  );
}

interface SearchSheetProps extends SheetControlProps {
  bookTitle: string;
  search: BookSearch;
  onSelect: (cfi: string) => void;
}

export function SearchSheet({
  bookTitle,
  search,
  onSelect,
  ...sheetProps
}: SearchSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { query, results, isDone, isTruncated } = search;

  function getStatusText(): string {
    if (query.trim() === '') return t('reader.search.hint');
    if (!isDone) return t('reader.search.searching');
    const count = results.length;
    return isTruncated
      ? t('reader.search.truncated', { count })
      : t('reader.search.matches', { count });
  }
  useAnnouncement(isDone ? getStatusText() : undefined);

  return (
    <ListSheet {...sheetProps} title={t('reader.search.title')} subtitle={bookTitle}>
      <View style={styles.field}>
        <TextField
          label={t('reader.search.label')}
          hint={getStatusText()}
          autoFocus={query === ''}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChangeText={search.changeQuery}
          trailing={
            query !== '' && (
              <IconButton
                variant="plain"
                icon={X}
                label={t('reader.search.clear')}
                onPress={() => search.changeQuery('')}
              />
            )
          }
        />
      </View>
      <FlashList
        data={results}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        renderItem={({ item }) => <ResultRow result={item} onSelect={onSelect} />}
        ListEmptyComponent={
          isDone ? (
            <EmptyState
              icon={SearchX}
              title={t('reader.search.emptyTitle')}
              message={t('reader.search.emptyMessage')}
            />
          ) : null
        }
      />
    </ListSheet>
  );
}

const useStyles = createStyles(({ colors, sizes, spacing }) => ({
  field: { paddingHorizontal: sizes.gutter, paddingBottom: spacing.md },
  result: {
    gap: spacing.xs,
    marginHorizontal: sizes.gutter,
    paddingVertical: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
  match: { fontFamily: fonts.semiBold },
}));
