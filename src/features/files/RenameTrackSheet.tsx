import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { AudioTrack } from '../../api/types';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { InlineAlert } from '../../components/InlineAlert';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { MAX_TRACK_TITLE_LENGTH } from '../../domain/tracks';
import { createRequiredTextSchema } from '../../domain/validation';
import { editTrack } from '../../sync/actions/fileActions';
import { useWriteContext } from '../../sync/hooks';
import { useFormSubmission } from '../sync/useFormSubmission';

const formSchema = z.object({ title: createRequiredTextSchema(MAX_TRACK_TITLE_LENGTH) });

export function RenameTrackSheet({
  track,
  ...sheetProps
}: SheetControlProps & { track: AudioTrack }): ReactElement {
  const { t } = useTranslation();
  const writeContext = useWriteContext();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { title: track.title },
  });
  const { submitForm, isPending, errorText } = useFormSubmission(form, async (fields) => {
    await editTrack(writeContext, track, fields);
    sheetProps.onClose();
  });

  return (
    <Sheet
      {...sheetProps}
      title={t('files.track.rename')}
      subtitle={track.file_name}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label={t('common.save')} isBusy={isPending} onPress={submitForm} />}
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t('files.track.title')}
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <InlineAlert message={errorText} />
    </Sheet>
  );
}
