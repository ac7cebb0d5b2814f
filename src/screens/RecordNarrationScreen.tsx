import { useEffect, useEffectEvent, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Book } from '../api/types';
import { DraftForm } from '../features/audio/DraftForm';
import { MicrophoneUnavailable } from '../features/audio/MicrophoneUnavailable';
import { RecorderFrame } from '../features/audio/RecorderFrame';
import { RecordingView } from '../features/audio/RecordingView';
import { UnsavedRecordingGuard } from '../features/audio/UnsavedRecordingGuard';
import { MissingBook } from '../features/books/MissingBook';
import type { RootScreenProps } from '../navigation/routes';
import { usePlaybackService } from '../playback/hooks';
import { NarrationRecorder } from '../playback/NarrationRecorder';
import { useDevice } from '../state/appServices';
import { showToast } from '../state/toastStore';
import { useCurrentMemberId, useSnapshot } from '../sync/hooks';
import { useTransfers } from '../transfers/hooks';

function RecorderContent({
  book,
  recorder,
}: {
  book: Book;
  recorder: NarrationRecorder;
}): ReactElement {
  const { phase, problem } = useStore(recorder.store);

  if (phase === 'restoring' || phase === 'saved') {
    return <RecorderFrame book={book} problem={null} />;
  }
  if (problem === 'denied' || problem === 'unavailable') {
    return <MicrophoneUnavailable book={book} reason={problem} />;
  }
  if (phase === 'stopped') return <DraftForm book={book} recorder={recorder} />;
  return <RecordingView book={book} recorder={recorder} phase={phase} />;
}

export function RecordNarrationScreen({
  route,
  navigation,
}: RootScreenProps<'RecordNarration'>): ReactElement {
  const { t } = useTranslation();
  const { bookId } = route.params;
  const book = useSnapshot().tables.books.get(bookId);
  const device = useDevice();
  const transfers = useTransfers();
  const playback = usePlaybackService();
  const memberId = useCurrentMemberId();
  const recorder = useMemo(
    () => new NarrationRecorder({ device, transfers, playback, memberId, bookId }),
    [device, transfers, playback, memberId, bookId],
  );
  const isSaved = useStore(recorder.store, ({ phase }) => phase === 'saved');
  const hasBook = book !== undefined;

  useEffect(() => (hasBook ? recorder.connect() : undefined), [recorder, hasBook]);

  const handleSaved = useEffectEvent(() => {
    showToast({ message: t('audio.recorder.saved') });
    navigation.goBack();
  });
  useEffect(() => {
    if (isSaved) handleSaved();
  }, [isSaved]);

  if (!book) return <MissingBook />;
  return (
    <>
      <RecorderContent book={book} recorder={recorder} />
      <UnsavedRecordingGuard recorder={recorder} />
    </>
  );
}
