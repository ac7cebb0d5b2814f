import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Button } from '../components/Button';
import { FormTextField } from '../components/FormTextField';
import { InlineAlert } from '../components/InlineAlert';
import { Screen } from '../components/Screen';
import { createServerUrlSchema, emailSchema, passwordSchema } from '../domain/validation';
import { getEmailProps, getPasswordProps, getServerUrlProps } from '../features/auth/authFields';
import { useAuthDefaults } from '../features/auth/useAuthDefaults';
import { useFormSubmission } from '../features/sync/useFormSubmission';
import type { RootScreenProps } from '../navigation/routes';
import { useAppServices, useSession } from '../state/appServices';
import { createStyles } from '../theme/createStyles';

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { config, sessionManager } = useAppServices();
  const session = useSession();
  const defaults = useAuthDefaults(route.params);
  const form = useForm({
    resolver: zodResolver(
      z.object({
        email: emailSchema,
        password: passwordSchema,
        serverUrl: createServerUrlSchema(config.allowsHttp),
      }),
    ),
    defaultValues: { ...defaults, password: '' },
  });
  const { submitForm, isPending, errorText } = useFormSubmission(form, ({ serverUrl, ...body }) =>
    sessionManager.signIn(serverUrl, body),
  );
  const isExpired = session.status === 'signed_out' && session.expiredEmail !== null;

  function switchToSignUp(): void {
    const { email, serverUrl } = form.getValues();
    navigation.replace('SignUp', { email, serverUrl });
  }

  function openRecovery(): void {
    const { email, serverUrl } = form.getValues();
    navigation.navigate('PasswordRecovery', { email, serverUrl });
  }

  return (
    <Screen
      title={t('auth.signIn.title')}
      introduction={t('auth.signIn.message')}
      onBack={navigation.goBack}
      footer={
        <>
          <InlineAlert message={errorText} />
          <Button label={t('auth.signIn.action')} isBusy={isPending} onPress={submitForm} />
        </>
      }
    >
      {isExpired && <InlineAlert tone="warning" message={t('auth.signIn.sessionExpired')} />}
      <FormTextField
        {...getEmailProps(t)}
        control={form.control}
        name="email"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <View>
        <FormTextField
          {...getPasswordProps(t)}
          control={form.control}
          name="password"
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        <Button
          variant="link"
          size="small"
          label={t('auth.recovery.link')}
          style={styles.recoveryLink}
          onPress={openRecovery}
        />
      </View>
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
        label={t('auth.signIn.switchAction')}
        onPress={switchToSignUp}
      />
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  recoveryLink: { alignSelf: 'flex-end', marginBottom: -spacing.lg },
}));
