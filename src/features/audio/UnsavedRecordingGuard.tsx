import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useSheet } from '../../components/useSheet';
import type { NarrationRecorder } from '../../playback/NarrationRecorder';

/** Asks before the screen is left with a recording that has not been saved. */
export function UnsavedRecordingGuard({
  recorder,
}: {
  recorder: NarrationRecorder;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sheet = useSheet<NavigationAction>();
  const phase = useStore(recorder.store, (state) => state.phase);

  usePreventRemove(['recording', 'paused', 'stopped'].includes(phase), ({ data }) => {
    Keyboard.dismiss();
    void recorder.pauseRecording();
    sheet.open(data.action);
  });

  const action = sheet.value;
  if (!action) return null;

  const leaveAfter = (step: Promise<void>): void =>
    sheet.closeThen(() => void step.then(() => navigation.dispatch(action)));

  return (
    <ConfirmSheet
      {...sheet.sheetProps}
      isDestructive
      title={t('audio.recorder.leaveTitle')}
      message={t('audio.recorder.leaveMessage')}
      confirmLabel={t('audio.recorder.againConfirm')}
      cancelLabel={t('audio.recorder.stay')}
      alternative={
        <Button
          label={t('audio.recorder.keep')}
          onPress={() => leaveAfter(recorder.stopRecording())}
        />
      }
      onConfirm={() => leaveAfter(recorder.discardRecording())}
    />
  );
}
