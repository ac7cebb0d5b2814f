import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { InlineAlert } from '../../components/InlineAlert';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { displayNameSchema } from '../../domain/validation';
import { addChild } from '../../sync/actions/childActions';
import { useWriteContext } from '../../sync/hooks';
import { useFormSubmission } from '../sync/useFormSubmission';
import { getChildNameProps } from './childNameField';

const formSchema = z.object({ display_name: displayNameSchema });

interface AddChildSheetProps extends SheetControlProps {
  onAdded: (childId: string) => void;
}

export function AddChildSheet({ onAdded, ...sheetProps }: AddChildSheetProps): ReactElement {
  const { t } = useTranslation();
  const { engine, device } = useWriteContext();
  // One id for every attempt, so that a retry after a lost reply adds no second child.
  const [id] = useState(() => device.createUuid());
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { display_name: '' } });
  const { submitForm, isPending, errorText } = useFormSubmission(form, async (fields) => {
    await addChild(engine, { id, ...fields });
    onAdded(id);
  });

  return (
    <Sheet
      {...sheetProps}
      title={t('children.add.action')}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label={t('children.add.confirm')} isBusy={isPending} onPress={submitForm} />}
    >
      <FormTextField
        {...getChildNameProps(t)}
        control={form.control}
        name="display_name"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <InlineAlert message={errorText} />
    </Sheet>
  );
}
