import { zodResolver } from '@hookform/resolvers/zod';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useEffect, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useStore } from 'zustand';

import type { Book } from '../../api/types';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FormTextField } from '../../components/FormTextField';
import { InlineAlert } from '../../components/InlineAlert';
import { useSheet } from '../../components/useSheet';
import { MAX_TRACK_TITLE_LENGTH } from '../../domain/tracks';
import { createRequiredTextSchema } from '../../domain/validation';
import type { NarrationRecorder } from '../../playback/NarrationRecorder';
import { useCurrentMember } from '../../sync/hooks';
import { useFormSubmission } from '../sync/useFormSubmission';
import { DraftPreview } from './DraftPreview';
import { RecorderFrame } from './RecorderFrame';

const formSchema = z.object({ title: createRequiredTextSchema(MAX_TRACK_TITLE_LENGTH) });

/** A stopped recording: listen back, give it a title, and save it or record it again. */
export function DraftForm({
  book,
  recorder,
}: {
  book: Book;
  recorder: NarrationRecorder;
}): ReactElement {
  const { t } = useTranslation();
  const againSheet = useSheet();
  const draft = useStore(recorder.store);
  const name = useCurrentMember()?.display_name ?? '';
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { title: draft.title ?? t('audio.recorder.defaultTitle', { name }) },
  });
  const title = useWatch({ control: form.control, name: 'title' });
  const { submitForm, isPending, errorText } = useFormSubmission(form, (fields) =>
    recorder.saveRecording(fields.title),
  );

  useEffect(() => void recorder.setTitle(title), [recorder, title]);

  return (
    <RecorderFrame
      book={book}
      problem={draft.problem}
      footer={<Button label={t('audio.recorder.save')} isBusy={isPending} onPress={submitForm} />}
    >
      {draft.isRestored && <InlineAlert tone="info" message={t('audio.recorder.restored')} />}
      <FormTextField
        control={form.control}
        name="title"
        label={t('audio.recorder.titleLabel')}
        hint={t('audio.recorder.titleHint')}
        returnKeyType="done"
      />
      <InlineAlert message={errorText} />
      <DraftPreview
        path={recorder.audioPath}
        bookTitle={book.title}
        durationSeconds={draft.elapsedMs / 1000}
      />
      <Button
        variant="link"
        size="medium"
        icon={RotateCcw}
        label={t('audio.recorder.again')}
        isDisabled={isPending}
        onPress={() => againSheet.open(true)}
      />
      {againSheet.value && (
        <ConfirmSheet
          {...againSheet.sheetProps}
          isDestructive
          title={t('audio.recorder.againTitle')}
          message={t('audio.recorder.againMessage')}
          confirmLabel={t('audio.recorder.againConfirm')}
          onConfirm={() => againSheet.closeThen(() => void recorder.discardRecording())}
        />
      )}
    </RecorderFrame>
  );
}
