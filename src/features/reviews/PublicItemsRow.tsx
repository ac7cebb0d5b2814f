import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { usePublicItems } from './shareHooks';

export function PublicItemsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const itemCount = usePublicItems().length;
  return (
    <ListRow
      icon={Globe}
      title={t('reviews.publicItems.title')}
      value={itemCount > 0 ? String(itemCount) : undefined}
      onPress={() => navigation.navigate('PublicItems')}
    />
  );
}
