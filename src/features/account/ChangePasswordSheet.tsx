import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { InlineAlert } from '../../components/InlineAlert';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { newPasswordSchema, passwordSchema } from '../../domain/validation';
import { useAppServices } from '../../state/appServices';
import { showToast } from '../../state/toastStore';
import { changePassword } from '../../sync/actions/accountActions';
import { getNewPasswordProps, getPasswordProps } from '../auth/authFields';
import { useFormSubmission } from '../sync/useFormSubmission';

const formSchema = z.object({ current_password: passwordSchema, new_password: newPasswordSchema });

export function ChangePasswordSheet(sheetProps: SheetControlProps): ReactElement {
  const { t } = useTranslation();
  const { sessionManager } = useAppServices();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { current_password: '', new_password: '' },
  });
  const { submitForm, isPending, errorText } = useFormSubmission(form, async (fields) => {
    await changePassword(sessionManager, fields);
    sheetProps.onClose();
    showToast({ message: t('account.password.done') });
  });

  return (
    <Sheet
      {...sheetProps}
      title={t('account.password.title')}
      hasUnsavedChanges={form.formState.isDirty}
      footer={
        <>
          <InlineAlert message={errorText} />
          <Button label={t('account.password.confirm')} isBusy={isPending} onPress={submitForm} />
        </>
      }
    >
      <Text color="textSecondary">{t('account.password.message')}</Text>
      <FormTextField
        {...getPasswordProps(t)}
        control={form.control}
        name="current_password"
        label={t('account.password.currentLabel')}
        autoComplete="current-password"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('new_password')}
      />
      <FormTextField
        {...getNewPasswordProps(t)}
        control={form.control}
        name="new_password"
        returnKeyType="done"
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
