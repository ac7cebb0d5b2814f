import { StackActions, useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ListMusic from 'lucide-react-native/icons/list-music';
import Mic from 'lucide-react-native/icons/mic';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { AudioTrack, Book } from '../../api/types';
import { IconButton } from '../../components/IconButton';
import { useSheet } from '../../components/useSheet';
import { useSidePadding } from '../../components/useSidePadding';
import type { BookPlayer } from '../../playback/BookPlayer';
import { usePlaybackService } from '../../playback/hooks';
import { createStyles } from '../../theme/createStyles';
import { spacing } from '../../theme/tokens';
import { BookBackdrop } from '../books/BookBackdrop';
import { BookCover, COVER_HEIGHT_RATIO } from '../books/BookCover';
import { ReadingWithButton } from '../children/ReadingWithButton';
import { ReadingWithSheet } from '../children/ReadingWithSheet';
import { PlayerControls } from './PlayerControls';
import { PlayerNotice } from './PlayerNotice';
import { PlayerStatusLine } from './PlayerStatusLine';
import { TrackHeading } from './TrackHeading';
import { TrackListSheet } from './TrackListSheet';

const MAX_COVER_WIDTH = 250;

/** The full player. The cover takes the height that the controls leave. */
export function PlayerView({ book, player }: { book: Book; player: BookPlayer }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const playbackService = usePlaybackService();
  const insets = useSafeAreaInsets();
  const paddingHorizontal = useSidePadding();
  const trackSheet = useSheet();
  const readingWithSheet = useSheet();
  const [coverWidth, setCoverWidth] = useState(0);
  const memberId = useStore(player.store, (playback) => playback.memberId);
  const track = useStore(player.store, (playback) => playback.track);
  const tracks = useStore(player.store, (playback) => playback.tracks);
  const barInsets = { paddingHorizontal, marginTop: insets.top };
  const contentInsets = { paddingHorizontal, paddingBottom: insets.bottom + spacing.xl };

  function fitCover({ nativeEvent }: LayoutChangeEvent): void {
    const width = Math.floor(nativeEvent.layout.height / COVER_HEIGHT_RATIO);
    setCoverWidth(Math.min(width, MAX_COVER_WIDTH));
  }

  function selectTrack({ id }: AudioTrack): void {
    playbackService.playBook({ memberId, bookId: book.id, trackId: id });
    trackSheet.sheetProps.onClose();
  }

  function openRecorder(): void {
    player.pause();
    navigation.dispatch(StackActions.replace('RecordNarration', { bookId: book.id }));
  }

  return (
    <View style={styles.screen}>
      <View aria-hidden style={styles.backdrop}>
        <BookBackdrop book={book} />
      </View>
      <View style={[styles.bar, barInsets]}>
        <IconButton
          icon={ChevronDown}
          label={t('audio.player.minimize')}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.actions}>
          <ReadingWithButton bookId={book.id} onPress={() => readingWithSheet.open(true)} />
          <IconButton icon={Mic} label={t('audio.recorder.title')} onPress={openRecorder} />
          <IconButton
            icon={ListMusic}
            label={t('audio.tracks.title')}
            onPress={() => trackSheet.open(true)}
          />
        </View>
      </View>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, contentInsets]}
      >
        <View onLayout={fitCover} style={styles.coverArea}>
          <View style={styles.cover}>
            {coverWidth > 0 && <BookCover title={book.title} bookId={book.id} width={coverWidth} />}
          </View>
        </View>
        <PlayerNotice player={player} />
        <View style={styles.track}>
          <TrackHeading book={book} track={track} tracks={tracks} />
          <PlayerControls player={player} />
        </View>
        <PlayerStatusLine player={player} />
      </ScrollView>
      {readingWithSheet.value && (
        <ReadingWithSheet {...readingWithSheet.sheetProps} bookId={book.id} />
      )}
      {trackSheet.value && (
        <TrackListSheet
          {...trackSheet.sheetProps}
          book={book}
          tracks={tracks}
          currentTrackId={track.id}
          onSelect={selectTrack}
          onRecord={() => trackSheet.closeThen(openRecorder)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  bar: {
    height: sizes.topBar,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  actions: { flexDirection: 'row', gap: spacing.sm },
  content: { flexGrow: 1, gap: spacing.xl, paddingTop: spacing.xs },
  coverArea: { flexGrow: 1, minHeight: 120, alignItems: 'center', justifyContent: 'center' },
  // Out of the flow, so that the cover's size cannot change the height that it is derived from.
  cover: { position: 'absolute' },
  track: { gap: spacing.xs },
}));
