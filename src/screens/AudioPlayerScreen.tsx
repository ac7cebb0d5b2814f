import Headphones from 'lucide-react-native/icons/headphones';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { getRowsForBook } from '../domain/tables';
import { PlayerView } from '../features/audio/PlayerView';
import { MissingBook } from '../features/books/MissingBook';
import type { RootScreenProps } from '../navigation/routes';
import { useBookPlayer, usePlaybackService } from '../playback/hooks';
import { useCurrentMemberId, useSnapshot } from '../sync/hooks';

/** Shows the book's playback, which `useOpenPlayer` starts. */
export function AudioPlayerScreen({
  route,
  navigation,
}: RootScreenProps<'AudioPlayer'>): ReactElement {
  const { t } = useTranslation();
  const { bookId, trackId } = route.params;
  const { tables } = useSnapshot();
  const playbackService = usePlaybackService();
  const player = useBookPlayer();
  const memberId = useCurrentMemberId();
  const book = tables.books.get(bookId);

  if (!book) return <MissingBook />;
  if (player?.store.getState().bookId === bookId) return <PlayerView book={book} player={player} />;

  const hasTracks = getRowsForBook(tables.audio_tracks, bookId).length > 0;
  const action = hasTracks ? (
    <Button
      label={t('audio.listen')}
      onPress={() => playbackService.playBook({ memberId, bookId, trackId })}
    />
  ) : (
    <Button
      label={t('audio.recorder.title')}
      onPress={() => navigation.replace('RecordNarration', { bookId })}
    />
  );
  return (
    <Screen title={book.title} titleMode="bar" onBack={() => navigation.goBack()}>
      <EmptyState
        icon={Headphones}
        title={t(hasTracks ? 'audio.idle.title' : 'audio.idle.noTracksTitle')}
        message={t(hasTracks ? 'audio.idle.message' : 'audio.idle.noTracksMessage')}
        action={action}
      />
    </Screen>
  );
}
