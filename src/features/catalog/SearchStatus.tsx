import CloudOff from 'lucide-react-native/icons/cloud-off';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { createStyles } from '../../theme/createStyles';
import { useErrorText } from '../sync/useErrorText';
import { CatalogRowSkeleton } from './CatalogRow';
import type { CatalogSearch } from './useCatalogSearch';

const SKELETON_ROW_COUNT = 5;

interface SearchStatusProps {
  search: CatalogSearch;
  onAddByHand: () => void;
}

/** What follows the search results, or stands in their place. */
export function SearchStatus({ search, onAddByHand }: SearchStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const errorText = useErrorText(search.error);
  const byHandProps = { icon: PencilLine, label: t('catalog.addByHand'), onPress: onAddByHand };

  switch (search.status) {
    case 'idle':
      return null;
    case 'loading':
      return (
        <View accessible aria-busy aria-label={t('common.loading')}>
          {Array.from({ length: SKELETON_ROW_COUNT }, (_, rowIndex) => (
            <CatalogRowSkeleton key={rowIndex} />
          ))}
        </View>
      );
    case 'found':
      return (
        <Button
          {...byHandProps}
          variant="link"
          label={t('catalog.search.notListed')}
          style={styles.notListed}
        />
      );
    case 'no_match':
      return (
        <EmptyState
          icon={SearchX}
          title={t('catalog.search.noMatchTitle')}
          message={t('catalog.search.noMatchMessage')}
          action={<Button {...byHandProps} />}
        />
      );
    case 'offline':
      return (
        <EmptyState
          icon={WifiOff}
          title={t('catalog.offline')}
          message={t('catalog.search.offlineMessage')}
          action={<Button {...byHandProps} />}
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon={CloudOff}
          title={t('catalog.search.failedTitle')}
          message={errorText ?? t('errors.unexpected')}
          action={
            <>
              <Button label={t('common.retry')} onPress={search.retrySearch} />
              <Button {...byHandProps} variant="link" />
            </>
          }
        />
      );
  }
}

const useStyles = createStyles(({ spacing }) => ({ notListed: { marginTop: spacing.sm } }));
