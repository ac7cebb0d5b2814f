import { useNavigation } from '@react-navigation/native';
import Headphones from 'lucide-react-native/icons/headphones';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Book } from '../../api/types';
import { Button } from '../../components/Button';
import { getRowsForBook } from '../../domain/tables';
import { useSnapshot } from '../../sync/hooks';
import { useOpenPlayer } from './useOpenPlayer';

/** Plays the book, or offers to record a narration of a book that has no tracks. */
export function ListenButton({ book }: { book: Book }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPlayer = useOpenPlayer();
  const hasTracks = getRowsForBook(useSnapshot().tables.audio_tracks, book.id).length > 0;

  return (
    <Button
      variant="raised"
      size="medium"
      icon={hasTracks ? Headphones : Mic}
      label={t(hasTracks ? 'audio.listen' : 'audio.record')}
      onPress={() =>
        hasTracks
          ? openPlayer(book.id)
          : navigation.navigate('RecordNarration', { bookId: book.id })
      }
    />
  );
}
