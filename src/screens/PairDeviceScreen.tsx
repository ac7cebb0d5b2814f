import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../components/Button';
import { CodeField } from '../components/CodeField';
import { FormTextField } from '../components/FormTextField';
import { InlineAlert } from '../components/InlineAlert';
import { Screen } from '../components/Screen';
import { PAIRING_CODE_LENGTH, pairingCodeSchema } from '../domain/pairingCode';
import { createServerUrlSchema } from '../domain/validation';
import { getServerUrlProps } from '../features/auth/authFields';
import { useAuthDefaults } from '../features/auth/useAuthDefaults';
import { isRevokedChildSession } from '../features/children/isRevokedChildSession';
import { useFormSubmission } from '../features/sync/useFormSubmission';
import { getFieldErrorText } from '../i18n/fieldErrors';
import type { RootScreenProps } from '../navigation/routes';
import { useAppServices, useSession } from '../state/appServices';

export function PairDeviceScreen({ navigation }: RootScreenProps<'PairDevice'>): ReactElement {
  const { t } = useTranslation();
  const { config, sessionManager } = useAppServices();
  const isRevoked = isRevokedChildSession(useSession());
  const defaults = useAuthDefaults(undefined);
  const form = useForm({
    resolver: zodResolver(
      z.object({ code: pairingCodeSchema, serverUrl: createServerUrlSchema(config.allowsHttp) }),
    ),
    defaultValues: { code: '', serverUrl: defaults.serverUrl },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const { submitForm, isPending, errorText } = useFormSubmission(form, ({ serverUrl, code }) =>
    sessionManager.pairDevice(serverUrl, code),
  );
  const incompleteText = t('children.pairDevice.codeIncomplete', { length: PAIRING_CODE_LENGTH });

  return (
    <Screen
      title={t('children.pairDevice.title')}
      introduction={t('children.pairDevice.message')}
      onBack={navigation.goBack}
      footer={
        <>
          <InlineAlert message={errorText} />
          <Button
            label={t('children.pairDevice.confirm')}
            isBusy={isPending}
            onPress={submitForm}
          />
        </>
      }
    >
      {isRevoked && <InlineAlert tone="warning" message={t('children.pairDevice.revoked')} />}
      <CodeField
        label={t('children.pairDevice.codeLabel')}
        hint={t('children.pairDevice.codeHint')}
        error={getFieldErrorText(t, fieldState.error?.message, {
          required: incompleteText,
          invalid: incompleteText,
        })}
        code={field.value}
        cellCount={PAIRING_CODE_LENGTH}
        onChange={field.onChange}
        onSubmit={submitForm}
      />
      <FormTextField
        {...getServerUrlProps(t)}
        control={form.control}
        name="serverUrl"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
