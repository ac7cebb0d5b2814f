import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../components/Button';
import { InlineAlert } from '../components/InlineAlert';
import { LargeTitle } from '../components/LargeTitle';
import { Logo } from '../components/Logo';
import { Screen } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { Text } from '../components/Text';
import { useSheet } from '../components/useSheet';
import { NoFamilyDataGroup } from '../features/account/NoFamilyDataGroup';
import { SignOutSheet } from '../features/auth/SignOutSheet';
import { CreateFamilyForm } from '../features/family/CreateFamilyForm';
import { JoinFamilyForm } from '../features/family/JoinFamilyForm';
import { useSession } from '../state/appServices';
import { createStyles } from '../theme/createStyles';

export function FamilySetupScreen(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const session = useSession();
  const signOutSheet = useSheet();
  const [mode, setMode] = useState<'create' | 'join'>('create');

  if (session.status !== 'signed_in') {
    return null;
  }
  return (
    <Screen title={t('family.setup.title')} titleMode="custom">
      <View style={styles.header}>
        <Logo size={52} />
        <LargeTitle
          title={t('family.setup.title')}
          introduction={t('family.setup.message')}
          isCovered={false}
        />
      </View>
      {session.wasRemoved && <InlineAlert tone="warning" message={t('family.setup.removed')} />}
      <SegmentedControl
        label={t('family.setup.modeLabel')}
        variant="tonal"
        options={[
          { value: 'create', label: t('family.create.mode') },
          { value: 'join', label: t('family.join.mode') },
        ]}
        value={mode}
        onChange={setMode}
      />
      {/* Both forms stay mounted, so that switching keeps the typed text. */}
      <View style={[styles.form, mode !== 'create' && styles.hidden]}>
        <CreateFamilyForm />
      </View>
      <View style={[styles.form, mode !== 'join' && styles.hidden]}>
        <JoinFamilyForm />
      </View>
      <View style={styles.data}>
        <NoFamilyDataGroup />
      </View>
      <View>
        <Text variant="small" color="textSecondary" isCentered>
          {t('family.setup.signedInAs', { email: session.account.email })}
        </Text>
        <Button
          variant="link"
          size="small"
          label={t('auth.signOut.action')}
          onPress={() => signOutSheet.open(true)}
        />
      </View>
      {signOutSheet.value && <SignOutSheet {...signOutSheet.sheetProps} unsyncedCount={0} />}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.lg, marginTop: spacing.lg },
  form: { gap: spacing.lg, marginTop: spacing.xs },
  hidden: { display: 'none' },
  data: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: spacing.xxl },
}));
