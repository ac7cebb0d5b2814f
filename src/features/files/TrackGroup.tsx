import { useMutation } from '@tanstack/react-query';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AudioTrack, Book, Member } from '../../api/types';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { canEditFile, type StoredFile } from '../../domain/bookFiles';
import { canManageBook } from '../../domain/members';
import { calculateMovedOrder, listBookTracks, type TrackKind } from '../../domain/tracks';
import { showToast } from '../../state/toastStore';
import { reorderTracks } from '../../sync/actions/fileActions';
import { useSnapshot, useWriteContext } from '../../sync/hooks';
import { BookFileRow } from './BookFileRow';
import { GroupHeader } from './GroupHeader';

interface TrackGroupProps {
  book: Book;
  member: Member;
  kind: TrackKind;
  onOpenMenu: (file: StoredFile) => void;
}

/** A book's tracks of one kind, in playing order. Renders nothing without any. */
export function TrackGroup({
  book,
  member,
  kind,
  onOpenMenu,
}: TrackGroupProps): ReactElement | null {
  const { t } = useTranslation();
  const context = useWriteContext();
  const { audio_tracks: trackTable, members } = useSnapshot().tables;
  const [isReordering, setIsReordering] = useState(false);
  const allTracks = listBookTracks(trackTable, book.id);
  const tracks = allTracks.filter((track) => track.kind === kind);
  const canReorder = canManageBook(member, book) && tracks.length > 1;
  const reordering = useMutation({
    mutationFn: (trackIds: string[]) => reorderTracks(context, book.id, trackIds),
    onError: () => showToast({ message: t('errors.unexpected'), tone: 'error' }),
  });

  function renderMoveButtons(track: AudioTrack, index: number): ReactElement {
    const name = track.title;
    const moveTrack = (step: -1 | 1): void =>
      reordering.mutate(calculateMovedOrder(allTracks, track, step));
    return (
      <>
        <IconButton
          variant="plain"
          icon={ArrowUp}
          label={t('files.track.moveUp', { name })}
          isDisabled={index === 0}
          onPress={() => moveTrack(-1)}
        />
        <IconButton
          variant="plain"
          icon={ArrowDown}
          label={t('files.track.moveDown', { name })}
          isDisabled={index === tracks.length - 1}
          onPress={() => moveTrack(1)}
        />
      </>
    );
  }

  if (tracks.length === 0) return null;
  return (
    <View>
      <GroupHeader caption={t(`files.kinds.${kind}`)}>
        {canReorder && (
          <Button
            variant="link"
            size="small"
            label={t(isReordering ? 'common.done' : 'files.track.reorder')}
            onPress={() => setIsReordering(!isReordering)}
          />
        )}
      </GroupHeader>
      <ListGroup>
        {tracks.map((track, index) => (
          <BookFileRow
            key={track.id}
            file={track}
            canEdit={canEditFile(member, book, track)}
            trackNumber={index + 1}
            readerName={
              kind === 'narration' ? members.get(track.added_by_id)?.display_name : undefined
            }
            actions={canReorder && isReordering ? renderMoveButtons(track, index) : undefined}
            onOpenMenu={onOpenMenu}
          />
        ))}
      </ListGroup>
    </View>
  );
}
