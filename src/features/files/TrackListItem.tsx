import { useMutation } from '@tanstack/react-query';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AudioTrack, Book, Member } from '../../api/types';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListGroupCell } from '../../components/ListGroupCell';
import { canEditFile, type StoredFile } from '../../domain/bookFiles';
import { canManageBook } from '../../domain/members';
import { calculateMovedOrder, listBookTracks } from '../../domain/tracks';
import { showToast } from '../../state/toastStore';
import { reorderTracks } from '../../sync/actions/fileActions';
import { useSnapshot, useWriteContext } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { useNarratorName } from '../audio/useNarratorName';
import { BookFileRow } from './BookFileRow';
import { GroupHeader } from './GroupHeader';

export interface TrackListEntry {
  track: AudioTrack;
  /** Among the `trackCount` tracks of the same kind. */
  index: number;
  trackCount: number;
}

interface TrackListItemProps {
  book: Book;
  member: Member;
  entry: TrackListEntry;
  isReordering: boolean;
  onToggleReordering: () => void;
  onOpenMenu: (file: StoredFile) => void;
}

function MoveButtons({ track, index, trackCount }: TrackListEntry): ReactElement {
  const { t } = useTranslation();
  const context = useWriteContext();
  const { audio_tracks: trackTable } = useSnapshot().tables;
  const move = useMutation({
    mutationFn: (step: -1 | 1) => {
      const trackIds = calculateMovedOrder(listBookTracks(trackTable, track.book_id), track, step);
      return reorderTracks(context, track.book_id, trackIds);
    },
    onError: () => showToast({ message: t('errors.unexpected'), tone: 'error' }),
  });

  return (
    <>
      <IconButton
        variant="plain"
        icon={ArrowUp}
        label={t('files.track.moveUp', { name: track.title })}
        isDisabled={index === 0}
        onPress={() => move.mutate(-1)}
      />
      <IconButton
        variant="plain"
        icon={ArrowDown}
        label={t('files.track.moveDown', { name: track.title })}
        isDisabled={index === trackCount - 1}
        onPress={() => move.mutate(1)}
      />
    </>
  );
}

/** One track on Book Files. The first track of a kind also shows the caption of its group. */
export function TrackListItem({
  book,
  member,
  entry,
  isReordering,
  onToggleReordering,
  onOpenMenu,
}: TrackListItemProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const getNarratorName = useNarratorName();
  const { track, index, trackCount } = entry;
  const isLast = index === trackCount - 1;
  const canReorder = canManageBook(member, book) && trackCount > 1;

  return (
    <View style={isLast && styles.groupEnd}>
      {index === 0 && (
        <GroupHeader caption={t(`files.kinds.${track.kind}`)}>
          {canReorder && (
            <Button
              variant="link"
              size="small"
              label={t(isReordering ? 'common.done' : 'files.track.reorder')}
              onPress={onToggleReordering}
            />
          )}
        </GroupHeader>
      )}
      <ListGroupCell isFirst={index === 0} isLast={isLast}>
        <BookFileRow
          file={track}
          canEdit={canEditFile(member, book, track)}
          trackNumber={index + 1}
          readerName={track.kind === 'narration' ? getNarratorName(track) : undefined}
          actions={canReorder && isReordering ? <MoveButtons {...entry} /> : undefined}
          onOpenMenu={onOpenMenu}
        />
      </ListGroupCell>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ groupEnd: { paddingBottom: spacing.lg } }));
