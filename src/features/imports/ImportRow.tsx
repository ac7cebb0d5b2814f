import { useNavigation } from '@react-navigation/native';
import FileInput from 'lucide-react-native/icons/file-input';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';

export function ImportRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={FileInput}
      title={t('imports.title')}
      subtitle={t('imports.rowSubtitle')}
      onPress={() => navigation.navigate('Import')}
    />
  );
}
