import { useNavigation } from '@react-navigation/native';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';

export function RecordNarrationRow({ bookId }: { bookId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={Mic}
      title={t('audio.recorder.title')}
      onPress={() => navigation.navigate('RecordNarration', { bookId })}
    />
  );
}
