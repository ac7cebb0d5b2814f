import { useNavigation } from '@react-navigation/native';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Book } from '../../api/types';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useDevice } from '../../state/appServices';
import { createStyles } from '../../theme/createStyles';
import { RecorderFrame } from './RecorderFrame';

interface MicrophoneUnavailableProps {
  book: Book;
  reason: 'denied' | 'unavailable';
}

export function MicrophoneUnavailable({ book, reason }: MicrophoneUnavailableProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { permissions } = useDevice();

  const action =
    reason === 'denied' ? (
      <Button
        label={t('audio.recorder.openSettings')}
        onPress={() => permissions.openSettings().catch(console.warn)}
      />
    ) : (
      <Button
        label={t('audio.recorder.openFiles')}
        onPress={() => navigation.navigate('BookFiles', { bookId: book.id })}
      />
    );

  return (
    <RecorderFrame book={book} problem={reason}>
      <View style={styles.centered}>
        <EmptyState
          icon={MicOff}
          title={t(`audio.recorder.${reason}.title`)}
          message={t(`audio.recorder.${reason}.message`)}
          action={action}
        />
      </View>
    </RecorderFrame>
  );
}

const useStyles = createStyles(() => ({ centered: { flexGrow: 0.7, justifyContent: 'center' } }));
