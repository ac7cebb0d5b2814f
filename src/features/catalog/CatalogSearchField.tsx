import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { TextField } from '../../components/TextField';
import { LIMITS } from '../../domain/validation';
import { createStyles } from '../../theme/createStyles';

interface CatalogSearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

export function CatalogSearchField({ query, onChange }: CatalogSearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <TextField
      role="searchbox"
      label={t('catalog.search.label')}
      placeholder={t('books.shelf.searchPlaceholder')}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={LIMITS.titleLength}
      value={query}
      onChangeText={onChange}
      trailing={
        query === '' ? (
          <View style={styles.icon}>
            <Icon icon={Search} size="lg" color="textSecondary" />
          </View>
        ) : (
          <IconButton
            variant="plain"
            icon={X}
            label={t('common.clearSearch')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

const useStyles = createStyles(({ sizes }) => ({
  icon: { width: sizes.touchTarget, alignItems: 'center' },
}));
