import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../components/Button';
import { FormTextField } from '../components/FormTextField';
import { InlineAlert } from '../components/InlineAlert';
import { Screen } from '../components/Screen';
import {
  createServerUrlSchema,
  displayNameSchema,
  emailSchema,
  LIMITS,
  newPasswordSchema,
} from '../domain/validation';
import {
  getDisplayNameProps,
  getEmailProps,
  getPasswordProps,
  getServerUrlProps,
} from '../features/auth/authFields';
import { useAuthDefaults } from '../features/auth/useAuthDefaults';
import { useFormSubmission } from '../features/sync/useFormSubmission';
import type { RootScreenProps } from '../navigation/routes';
import { useAppServices } from '../state/appServices';

export function SignUpScreen({ navigation, route }: RootScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation();
  const { config, sessionManager } = useAppServices();
  const defaults = useAuthDefaults(route.params);
  const form = useForm({
    resolver: zodResolver(
      z.object({
        display_name: displayNameSchema,
        email: emailSchema,
        password: newPasswordSchema,
        serverUrl: createServerUrlSchema(config.allowsHttp),
      }),
    ),
    defaultValues: { ...defaults, display_name: '', password: '' },
  });
  const { submitForm, isPending, errorText } = useFormSubmission(form, ({ serverUrl, ...body }) =>
    sessionManager.signUp(serverUrl, body),
  );

  function switchToSignIn(): void {
    const { email, serverUrl } = form.getValues();
    navigation.replace('SignIn', { email, serverUrl });
  }

  return (
    <Screen
      title={t('auth.signUp.title')}
      introduction={t('auth.signUp.message')}
      onBack={navigation.goBack}
      footer={
        <>
          <InlineAlert message={errorText} />
          <Button label={t('auth.signUp.action')} isBusy={isPending} onPress={submitForm} />
        </>
      }
    >
      <FormTextField
        {...getDisplayNameProps(t)}
        control={form.control}
        name="display_name"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        {...getEmailProps(t)}
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormTextField
        {...getPasswordProps(t)}
        control={form.control}
        name="password"
        hint={t('auth.password.hint', { min: LIMITS.minPasswordLength })}
        autoComplete="new-password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <FormTextField
        {...getServerUrlProps(t)}
        control={form.control}
        name="serverUrl"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Button
        variant="link"
        size="small"
        label={t('auth.signUp.switchAction')}
        onPress={switchToSignIn}
      />
    </Screen>
  );
}
