import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { InlineAlert } from '../../components/InlineAlert';
import { Screen } from '../../components/Screen';
import { createServerUrlSchema, emailSchema } from '../../domain/validation';
import type { AuthDraft } from '../../navigation/routes';
import { useAppServices } from '../../state/appServices';
import { useFormSubmission } from '../sync/useFormSubmission';
import { getEmailProps, getServerUrlProps } from './authFields';
import { useRecoveryRequest, type CodeDelivery } from './useRecoveryRequest';

interface RecoveryEmailStepProps {
  draft: AuthDraft;
  onBack: () => void;
  onContinue: (draft: AuthDraft, delivery: CodeDelivery) => void;
}

export function RecoveryEmailStep({
  draft,
  onBack,
  onContinue,
}: RecoveryEmailStepProps): ReactElement {
  const { t } = useTranslation();
  const { config } = useAppServices();
  const requestCode = useRecoveryRequest();
  const form = useForm({
    resolver: zodResolver(
      z.object({ email: emailSchema, serverUrl: createServerUrlSchema(config.allowsHttp) }),
    ),
    defaultValues: draft,
  });
  const { submitForm, isPending, errorText } = useFormSubmission(form, async (values) =>
    onContinue(values, await requestCode(values)),
  );

  return (
    <Screen
      title={t('auth.recovery.title')}
      introduction={t('auth.recovery.message')}
      onBack={onBack}
      footer={
        <>
          <InlineAlert message={errorText} />
          <Button label={t('auth.recovery.send')} isBusy={isPending} onPress={submitForm} />
        </>
      }
    >
      <FormTextField
        {...getEmailProps(t)}
        control={form.control}
        name="email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <FormTextField
        {...getServerUrlProps(t)}
        control={form.control}
        name="serverUrl"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <Button
        variant="link"
        size="small"
        label={t('auth.recovery.haveCode')}
        onPress={() => form.handleSubmit((values) => onContinue(values, 'not_requested'))()}
      />
    </Screen>
  );
}
