import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Member } from '../../api/types';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { InlineAlert } from '../../components/InlineAlert';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { displayNameSchema } from '../../domain/validation';
import { editProfile } from '../../sync/actions/memberActions';
import { useWriteContext } from '../../sync/hooks';
import { getDisplayNameProps } from '../auth/authFields';
import { getChildNameProps } from '../children/childNameField';
import { useFormSubmission } from '../sync/useFormSubmission';

const formSchema = z.object({ display_name: displayNameSchema });

export function EditNameSheet({
  member,
  ...sheetProps
}: SheetControlProps & { member: Member }): ReactElement {
  const { t } = useTranslation();
  const writeContext = useWriteContext();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { display_name: member.display_name },
  });
  const { submitForm, isPending, errorText } = useFormSubmission(form, async (fields) => {
    await editProfile(writeContext, member, fields);
    sheetProps.onClose();
  });

  return (
    <Sheet
      {...sheetProps}
      title={t('profile.name.edit')}
      hasUnsavedChanges={form.formState.isDirty}
      footer={<Button label={t('common.save')} isBusy={isPending} onPress={submitForm} />}
    >
      <FormTextField
        {...(member.id === writeContext.memberId ? getDisplayNameProps(t) : getChildNameProps(t))}
        control={form.control}
        name="display_name"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
      <InlineAlert message={errorText} />
    </Sheet>
  );
}
