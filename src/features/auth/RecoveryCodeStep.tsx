import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { CodeField } from '../../components/CodeField';
import { FormTextField } from '../../components/FormTextField';
import { InlineAlert } from '../../components/InlineAlert';
import { Screen } from '../../components/Screen';
import { LIMITS, newPasswordSchema } from '../../domain/validation';
import { getFieldErrorText } from '../../i18n/fieldErrors';
import type { AuthDraft } from '../../navigation/routes';
import { useAppServices } from '../../state/appServices';
import { showToast } from '../../state/toastStore';
import { useErrorText } from '../sync/useErrorText';
import { useFormSubmission } from '../sync/useFormSubmission';
import { getNewPasswordProps } from './authFields';
import { useRecoveryRequest, type CodeDelivery } from './useRecoveryRequest';

const CODE_LENGTH = 8;

const formSchema = z.object({
  code: z.string().length(CODE_LENGTH, 'invalid'),
  new_password: newPasswordSchema,
});

interface RecoveryCodeStepProps {
  draft: AuthDraft;
  delivery: CodeDelivery;
  onBack: () => void;
}

export function RecoveryCodeStep({ draft, delivery, onBack }: RecoveryCodeStepProps): ReactElement {
  const { t } = useTranslation();
  const { sessionManager } = useAppServices();
  const { email, serverUrl } = draft;
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '', new_password: '' },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const { submitForm, isPending, errorText } = useFormSubmission(form, async (values) => {
    await sessionManager.confirmRecovery(serverUrl, { ...values, email });
    showToast({ message: t('auth.recovery.done') });
  });

  const requestCode = useRecoveryRequest();
  const resend = useMutation({
    mutationFn: () => requestCode(draft),
    onSuccess: (result) => {
      if (result === 'requested') showToast({ message: t('auth.recovery.resent') });
    },
  });
  const resendErrorText = useErrorText(resend.error);
  const latestDelivery = resend.data ?? delivery;

  return (
    <Screen
      title={t('auth.recovery.codeTitle')}
      introduction={
        latestDelivery === 'requested'
          ? t('auth.recovery.sent', { email })
          : t('auth.recovery.enterCode', { email })
      }
      onBack={onBack}
      footer={
        <>
          <InlineAlert message={errorText ?? resendErrorText} />
          <Button label={t('auth.recovery.confirm')} isBusy={isPending} onPress={submitForm} />
        </>
      }
    >
      {latestDelivery === 'unavailable' && (
        <InlineAlert tone="info" message={t('errors.api.email_not_configured')} />
      )}
      <CodeField
        label={t('auth.recovery.codeLabel')}
        error={getFieldErrorText(t, fieldState.error?.message, {
          invalid: t('auth.recovery.codeIncomplete', { length: CODE_LENGTH }),
        })}
        code={field.value}
        cellCount={CODE_LENGTH}
        onChange={field.onChange}
        onSubmit={() => form.setFocus('new_password')}
      />
      <FormTextField
        {...getNewPasswordProps(t)}
        control={form.control}
        name="new_password"
        hint={t('auth.recovery.passwordHint', { min: LIMITS.minPasswordLength })}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {latestDelivery !== 'unavailable' && (
        <Button
          variant="link"
          size="small"
          label={t('auth.recovery.resend')}
          isBusy={resend.isPending}
          onPress={() => resend.mutate()}
        />
      )}
    </Screen>
  );
}
